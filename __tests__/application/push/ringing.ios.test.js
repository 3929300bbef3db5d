import { buildAlert, buildPush } from '../../support/fixtures';
import { advanceTime, startApplication } from '../../support/startApplication';

jest.useFakeTimers();

/** iOS has shown a push for `a-1` while the app was not running. */
async function deliverToStoppedApp() {
  const context = await startApplication();
  const { application, phone, server } = context;
  application.stop();
  phone.appState.setForeground(false);
  server.alertStore.addAlert(buildAlert());
  await context.deliverPush(buildPush());
  phone.appState.setForeground(true);
  return context;
}

test('loops in the app once the notification sound has ended', async () => {
  const { phone, deliverPush } = await startApplication();
  const startRinger = jest.spyOn(phone.ringer, 'start');
  await deliverPush(buildPush({ ring: true }));
  await advanceTime(27_999);
  expect(startRinger).not.toHaveBeenCalled();

  await advanceTime(1);

  expect(startRinger).toHaveBeenCalledWith(32_000);
});

test('posts nothing for a push that iOS showed in the background', async () => {
  const { phone, deliverPush } = await startApplication();
  phone.appState.setForeground(false);

  await deliverPush(buildPush({ ring: true }));
  await advanceTime(1000);

  expect(phone.notifications.getPostLog()).toEqual([]);
  expect(phone.getDeviceState().isRinging).toBe(true);
});

test('lists the alert of a delivered push while offline', async () => {
  const { phone, restart, getState } = await deliverToStoppedApp();
  phone.network.setOnline(false);

  await restart();

  expect(getState().alertsById.has('a-1')).toBe(true);
});

test('keeps a delivered push whose alert is still triggered', async () => {
  const { phone, restart } = await deliverToStoppedApp();

  await restart();

  expect(phone.getDeviceState().notifications).toMatchObject([{ id: 'a-1' }]);
});

test.each(['acknowledge', 'resolve'])(
  'removes a delivered push after a remote %s',
  async action => {
    const { phone, server, restart } = await deliverToStoppedApp();
    server.applyRemoteAction('a-1', action);

    await restart();

    expect(phone.getDeviceState().notifications).toEqual([]);
  },
);

test('acknowledges from a push that started the app', async () => {
  const { phone, server, restart } = await deliverToStoppedApp();

  phone.notifications.respond('a-1', 'acknowledge');
  await restart();

  expect(server.alertStore.getDetail('a-1').alert.status).toBe('acknowledged');
});

test('removes the notification of a call that expired after process death', async () => {
  const { application, phone, restart, deliverPush } = await startApplication({
    alerts: [buildAlert()],
  });
  await deliverPush(buildPush({ ring: true }));
  application.stop();
  await advanceTime(120_000);

  await restart();

  expect(phone.getDeviceState().notifications).toMatchObject([{ id: 'a-1' }]);
});
