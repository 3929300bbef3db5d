import {
  buildAlert,
  buildPush,
  buildPushForAlert,
  DEVICE_ID,
} from '../../support/fixtures';
import { advanceTime, startApplication } from '../../support/startApplication';

jest.useFakeTimers();

/** The server has confirmed that another user acknowledged `a-1`. */
async function startAfterAcknowledgement() {
  const alert = buildAlert();
  const context = await startApplication({ alerts: [alert] });
  context.server.applyRemoteAction('a-1', 'acknowledge');
  await advanceTime(6000);
  context.server.failRequests(/./);
  return { ...context, latePush: buildPushForAlert(alert, { ring: true }) };
}

test('rings and notifies before any request is answered', async () => {
  const { phone, server, deliverPush } = await startApplication();
  server.interceptRequests(/./, () => new Promise(() => {}));

  await deliverPush(buildPush({ ring: true }));

  expect(phone.getDeviceState().isRinging).toBe(true);
  expect(phone.getDeviceState().notifications).toContainEqual({
    id: 'a-1',
    title: 'Disk 86% full on logs-3',
    body: 'High · logging',
  });
});

test('keeps ringing when the server does not know the alert yet', async () => {
  const { phone, server, deliverPush } = await startApplication();

  await deliverPush(buildPush({ ring: true }));

  expect(server.getRoutes()).toEqual(['GET /alerts/a-1']);
  expect(phone.getDeviceState().isRinging).toBe(true);
});

test('notifies without ringing when ring is false', async () => {
  const { phone, getState, deliverPush } = await startApplication();

  await deliverPush(buildPush());

  expect(getState().incomingCall).toBeNull();
  expect(phone.notifications.getDisplayed()).toMatchObject([
    { kind: 'alert', isSilent: false },
  ]);
});

test('ignores a repeated pushId, also after a restart', async () => {
  const { phone, restart, deliverPush } = await startApplication({
    alerts: [buildAlert()],
  });
  const push = buildPush({ ring: true });
  await deliverPush(push);
  await advanceTime(60_000);
  await restart();

  await deliverPush(push);

  expect(phone.getDeviceState().isRinging).toBe(false);
});

test('remembers the last 1,000 push ids', async () => {
  const { phone, getState } = await startApplication();
  const pushes = Array.from({ length: 1010 }, () => buildPush());

  pushes.forEach(push => phone.pushService.deliver(push));
  await advanceTime();

  const expectedIds = pushes.slice(10).map(({ pushId }) => pushId);
  expect(getState().recentPushIds).toEqual(expectedIds);
});

describe('after a confirmed acknowledgement', () => {
  test('a late push neither rings nor notifies', async () => {
    const { phone, deliverPush, latePush } = await startAfterAcknowledgement();

    await deliverPush(latePush);

    expect(phone.getDeviceState()).toMatchObject({
      ringCount: 0,
      notifications: [],
    });
  });

  test.each([
    ['a later updatedAt', () => new Date().toISOString()],
    ['no updatedAt', () => undefined],
  ])('a push with %s rings', async (_, getUpdatedAt) => {
    const { phone, deliverPush, latePush } = await startAfterAcknowledgement();

    await deliverPush({ ...latePush, updatedAt: getUpdatedAt() });

    expect(phone.getDeviceState().isRinging).toBe(true);
  });

  test('the call of a push without updatedAt can be acknowledged', async () => {
    const { application, getState, deliverPush, latePush } =
      await startAfterAcknowledgement();
    await deliverPush({ ...latePush, updatedAt: undefined });

    application.acknowledgeIncomingCall('a-1');

    expect(getState().pendingActions).toHaveLength(1);
  });
});

test('rings for an alert whose acknowledgement is still unsent', async () => {
  const { application, phone, server, deliverPush } = await startApplication({
    alerts: [buildAlert()],
  });
  server.failRequests(/./);
  application.acknowledge('a-1');

  await deliverPush(buildPush({ ring: true }));

  expect(phone.getDeviceState().isRinging).toBe(true);
});

test('rings however old the push is by the phone’s clock', async () => {
  const { phone, deliverPush } = await startApplication();

  await deliverPush(buildPush({ ring: true, updatedAt: '2001-01-01T00:00Z' }));

  expect(phone.getDeviceState().isRinging).toBe(true);
});

test('ignores a push for another device', async () => {
  const { phone, deliverPush } = await startApplication();

  await deliverPush(buildPush({ deviceId: 'd-2', ring: true }));

  expect(phone.getDeviceState().notifications).toEqual([]);
});

test('ignores a push while unpaired', async () => {
  const { phone, deliverPush } = await startApplication({ isPaired: false });

  await deliverPush(buildPush({ ring: true }));

  expect(phone.getDeviceState().notifications).toEqual([]);
  expect(phone.storage.getEntries()).toEqual({});
});

test.each([
  [undefined],
  [null],
  [42],
  [''],
  ['{"alertId":'],
  ['null'],
  [[]],
  [{ deviceId: DEVICE_ID, ring: true }],
  [{ deviceId: DEVICE_ID, alertId: {} }],
])('ignores the payload %j', async payload => {
  const { phone } = await startApplication();

  await phone.pushService.deliver(payload);

  expect(phone.getDeviceState().notifications).toEqual([]);
});

test.each([
  [{}],
  [{ type: 'page', status: 'firing', severity: 'P1', updatedAt: 'today' }],
  [{ title: { text: 'Disk full' }, service: 7, pushId: [], ring: {} }],
])('notifies for a payload that names an alert, with %j', async fields => {
  const { phone, deliverPush } = await startApplication();

  await deliverPush(
    JSON.stringify({ deviceId: DEVICE_ID, alertId: 'a-1', ...fields }),
  );

  expect(phone.getDeviceState().notifications).toMatchObject([{ id: 'a-1' }]);
});
