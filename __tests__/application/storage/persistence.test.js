import { selectOpenAlerts } from '../../../src/application/selectors';
import { ACCESS_TOKEN, buildAlert, buildAlerts } from '../../support/fixtures';
import { advanceTime, startApplication } from '../../support/startApplication';

jest.useFakeTimers();

function spyOnWrittenKeys(storage) {
  const setMany = jest.spyOn(storage, 'setMany');
  return () => setMany.mock.calls.flatMap(([entries]) => Object.keys(entries));
}

async function startWithQueuedAction() {
  const context = await startApplication({ alerts: buildAlerts(2) });
  context.server.failRequests(/acknowledge/);
  context.application.acknowledge('a-1');
  await advanceTime();
  return context;
}

test('serves 5,000 alerts offline after a restart', async () => {
  const { phone, restart, getState } = await startApplication({
    alerts: buildAlerts(5000),
  });
  const expectedAlerts = selectOpenAlerts(getState());
  phone.network.setOnline(false);

  await restart();

  expect(selectOpenAlerts(getState())).toEqual(expectedAlerts);
});

test('rewrites no alert on an unchanged refresh', async () => {
  const { application, phone } = await startApplication({
    alerts: buildAlerts(20),
  });
  await advanceTime(1000);
  const getWrittenKeys = spyOnWrittenKeys(phone.storage);

  application.refresh();
  await advanceTime();

  expect(getWrittenKeys()).toEqual(['cache:metadata']);
});

test('rewrites only the alert that changed', async () => {
  const { phone, server } = await startApplication({ alerts: buildAlerts(20) });
  const getWrittenKeys = spyOnWrittenKeys(phone.storage);

  server.applyRemoteAction('a-7', 'acknowledge');
  await advanceTime();

  expect(getWrittenKeys()).toEqual(['cache:alert:a-7']);
});

test('keeps the timelines of the 30 most recently viewed alerts', async () => {
  const alerts = buildAlerts(32);
  const { application, restart, getState } = await startApplication({ alerts });
  for (const { id } of alerts) {
    application.watchAlertDetail(id);
    await advanceTime();
  }

  await restart();

  const expectedIds = alerts.slice(2).map(({ id }) => id);
  expect(new Set(getState().timelines.keys())).toEqual(new Set(expectedIds));
});

test('caches the row of an alert that exceeds the value size limit', async () => {
  const alert = buildAlert({ description: 'x'.repeat(3_000_000) });
  const { phone, restart, getState } = await startApplication({
    alerts: [alert],
  });
  phone.network.setOnline(false);

  await restart();

  expect(getState().alertsById.get('a-1').title).toBe(alert.title);
});

describe.each([
  ['is not JSON', { 'cache:alert:a-2': '{"id":' }],
  ['has another shape', { 'cache:alert:a-2': '{}' }],
  ['has another format', { 'cache:metadata': '{"formatVersion":99}' }],
])('a cache that %s', (_, corruptEntries) => {
  test('is fetched again', async () => {
    const { phone, restart, getState } = await startWithQueuedAction();
    await phone.storage.setMany(corruptEntries);

    await restart();

    expect([...getState().alertsById.keys()]).toEqual(['a-1', 'a-2']);
  });

  test('costs neither the pairing nor the queue', async () => {
    const { phone, restart, getState } = await startWithQueuedAction();
    await phone.storage.setMany(corruptEntries);

    await restart();

    expect(getState().phase).toBe('paired');
    expect(getState().pendingActions).toMatchObject([{ alertId: 'a-1' }]);
  });
});

test('reports a queue that cannot be read', async () => {
  const { phone, restart, getState } = await startWithQueuedAction();
  await phone.storage.setMany({ 'record:pendingActions': '[{"id":' });

  await restart();

  expect(getState().toasts[0].message).toMatch(/couldn’t be read/);
});

describe('an action that cannot be saved', () => {
  async function acknowledgeWithFailingStorage() {
    const context = await startApplication({ alerts: [buildAlert()] });
    context.phone.storage.setFailing(true);
    context.application.acknowledge('a-1');
    await advanceTime();
    return context;
  }

  test('is still sent', async () => {
    const { server } = await acknowledgeWithFailingStorage();

    expect(server.getRoutes()).toEqual(['POST /alerts/a-1/acknowledge']);
  });

  test('flags the storage', async () => {
    const { getState } = await acknowledgeWithFailingStorage();

    expect(getState().hasStorageError).toBe(true);
  });
});

test('saves the queue while cache writes fail', async () => {
  const { application, phone, server, restart, getState } =
    await startWithQueuedAction();
  const { setMany } = phone.storage;
  phone.storage.setMany = entries =>
    'cache:alert:a-3' in entries
      ? Promise.reject(new Error('The disk is full'))
      : setMany(entries);
  server.alertStore.addAlert(buildAlert({ id: 'a-3' }));
  await advanceTime();

  application.acknowledge('a-2');
  await advanceTime();
  await restart();

  expect(getState().pendingActions).toHaveLength(2);
});

test('repeats a failed write once the storage recovers', async () => {
  const { application, phone, restart, getState } =
    await startWithQueuedAction();
  phone.storage.setFailing(true);
  application.acknowledge('a-2');
  await advanceTime();

  phone.storage.setFailing(false);
  await advanceTime(2000);
  await restart();

  expect(getState().pendingActions).toHaveLength(2);
});

test('never writes the access token to storage', async () => {
  const { phone } = await startWithQueuedAction();

  const storedText = JSON.stringify(phone.storage.getEntries());

  expect(storedText).not.toContain(ACCESS_TOKEN);
});
