import { buildPush, DEVICE_ID } from '../../support/fixtures';
import { advanceTime, startApplication } from '../../support/startApplication';

jest.useFakeTimers();

const TEST_PUSH = { type: 'test', pushId: 'test-1', deviceId: DEVICE_ID };

test('reports how long the test push took', async () => {
  const { application, getState, deliverPush } = await startApplication();
  await application.sendTestPush();
  await advanceTime(400);

  await deliverPush(TEST_PUSH);

  expect(getState().testPush).toMatchObject({
    status: 'arrived',
    durationMs: 400,
  });
});

test('rings for four seconds', async () => {
  const { phone, deliverPush } = await startApplication();
  await deliverPush(TEST_PUSH);
  await advanceTime(3999);
  expect(phone.getDeviceState().isRinging).toBe(true);

  await advanceTime(1);

  expect(phone.getDeviceState().isRinging).toBe(false);
});

test('does not interrupt a call', async () => {
  const { phone, deliverPush } = await startApplication();
  await deliverPush(buildPush({ ring: true }));

  await deliverPush(TEST_PUSH);
  await advanceTime(4000);

  expect(phone.getDeviceState()).toMatchObject({
    isRinging: true,
    ringCount: 1,
  });
});

test('reports a push that has not arrived after 30 s', async () => {
  const { application, getState } = await startApplication();
  await application.sendTestPush();

  await advanceTime(30_000);

  expect(getState().testPush.status).toBe('notArrived');
});

test.each([
  [409, 'noPushToken'],
  [502, 'failed'],
])('reports the status %i as %s', async (status, expectedStatus) => {
  const { application, server, getState } = await startApplication();
  server.stubResponse('POST /device/test-push', { status });

  await application.sendTestPush();

  expect(getState().testPush.status).toBe(expectedStatus);
});
