import { emitNativeEvent, startHeadlessTask } from '../support/nativeEvents';
import { nativeModules } from '../support/nativeModules';
import { createBackgroundTasks } from '../../../src/adapters/backgroundTasks/backgroundTasks';

jest.useFakeTimers();

const { finish, scheduleTask, stop } = nativeModules.RNBackgroundFetch;
const taskId = 'app.pagebell.retry';

const onRetry = jest.fn();
const backgroundTasks = createBackgroundTasks({ onError: jest.fn() });
backgroundTasks.onRetry(onRetry);
let nativeCalls;

function startJob({ hasTimedOut = false } = {}) {
  return startHeadlessTask('BackgroundFetch', { taskId, timeout: hasTimedOut });
}

beforeEach(() => {
  nativeCalls = [];
  onRetry.mockReset();
  for (const [name, method] of Object.entries({ finish, scheduleTask, stop })) {
    method.mockImplementation(async () => nativeCalls.push(name));
  }
});

test('schedules a job that needs a network and survives a reboot', async () => {
  await backgroundTasks.scheduleRetry();

  expect(scheduleTask.mock.lastCall[0]).toMatchObject({
    taskId,
    requiredNetworkType: 1,
    enableHeadless: true,
    startOnBoot: true,
    stopOnTerminate: false,
  });
});

test('cancels the job', async () => {
  await backgroundTasks.cancelRetry();

  expect(stop).toHaveBeenCalledWith(taskId);
});

test('runs the callback in a headless process', async () => {
  await startJob();

  expect(onRetry).toHaveBeenCalledTimes(1);
});

test('runs the callback in a headless task while an activity exists', async () => {
  const { runTask } = nativeModules.PagebellHeadlessTask;
  await emitNativeEvent('fetch', { taskId, timeout: false });
  expect(onRetry).not.toHaveBeenCalled();

  await startHeadlessTask(...runTask.mock.lastCall);

  expect(onRetry).toHaveBeenCalledTimes(1);
});

test('applies scheduleRetry from the callback after the run has finished', async () => {
  onRetry.mockImplementation(backgroundTasks.scheduleRetry);

  await startJob();

  expect(nativeCalls).toEqual(['finish', 'scheduleTask']);
});

test('lets the run finish when the callback calls cancelRetry', async () => {
  onRetry.mockImplementation(backgroundTasks.cancelRetry);

  await startJob();

  expect(nativeCalls).toEqual(['finish', 'stop']);
});

test('schedules the job again after a run times out', async () => {
  onRetry.mockReturnValue(new Promise(() => {}));
  await startJob();

  await startJob({ hasTimedOut: true });

  expect(nativeCalls).toEqual(['finish', 'scheduleTask']);
});

test('finishes the run when the callback rejects', async () => {
  onRetry.mockRejectedValue(new Error('Callback failed'));

  await startJob();

  expect(finish).toHaveBeenCalledWith(taskId);
});
