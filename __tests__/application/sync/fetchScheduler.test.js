import {
  buildAlert,
  buildAlerts,
  buildPushForAlert,
} from '../../support/fixtures';
import { advanceTime, startApplication } from '../../support/startApplication';

jest.useFakeTimers();

test('fetches the first changed alert at once', async () => {
  const { server } = await startApplication();

  server.alertStore.addAlert(buildAlert());
  await advanceTime();

  expect(server.getRoutes()).toEqual(['GET /alerts/a-1']);
});

test('covers later changes with one refresh 5 s after the first', async () => {
  const { server, getState } = await startApplication();

  for (const alert of buildAlerts(5)) {
    server.alertStore.addAlert(alert);
    await advanceTime(1000);
  }

  expect(server.getRoutes()).toEqual(['GET /alerts/a-1', 'GET /alerts']);
  expect(getState().alertsById.size).toBe(5);
});

test('fetches once for the push and the socket event of one change', async () => {
  const { server, deliverPush } = await startApplication();

  const alert = server.alertStore.addAlert(buildAlert());
  await deliverPush(buildPushForAlert(alert));
  await advanceTime(5000);

  expect(server.getRoutes()).toEqual(['GET /alerts/a-1']);
});

test('fetches for an event that has no updatedAt', async () => {
  const { server } = await startApplication({ alerts: [buildAlert()] });

  server.emitAlertEvent({ alertId: 'a-1' });
  await advanceTime();

  expect(server.getRoutes()).toEqual(['GET /alerts/a-1']);
});

test('ignores an event that names no alert', async () => {
  const { server } = await startApplication();

  server.emitAlertEvent(null);
  await advanceTime(5000);

  expect(server.getRoutes()).toEqual([]);
});

test('does not fetch for an event that precedes the reply to its action', async () => {
  const { application, server } = await startApplication({
    alerts: [buildAlert()],
  });
  const releaseReply = server.deferNextReply(/acknowledge/);
  application.acknowledge('a-1');
  await advanceTime(500);

  releaseReply();
  await advanceTime(5000);

  expect(server.getRoutes()).toEqual(['POST /alerts/a-1/acknowledge']);
});
