import { emitNativeEvent } from '../support/nativeEvents';
import { nativeModules } from '../support/nativeModules';
import { createBackgroundTasks } from '../../../src/adapters/backgroundTasks/backgroundTasks';

jest.useFakeTimers();

const { finish, stop } = nativeModules.RNBackgroundFetch;
const taskId = 'react-native-background-fetch';

async function runAppRefresh(onRetry) {
  const backgroundTasks = createBackgroundTasks({ onError: jest.fn() });
  backgroundTasks.onRetry(() => onRetry(backgroundTasks));
  await backgroundTasks.scheduleRetry();
  await emitNativeEvent('fetch', { taskId, timeout: false });
}

test('runs the callback during an app refresh, then finishes it', async () => {
  const onRetry = jest.fn();

  await runAppRefresh(onRetry);

  expect(onRetry).toHaveBeenCalledTimes(1);
  expect(finish).toHaveBeenCalledWith(taskId);
});

test('stops the app refresh when the callback requests no retry', async () => {
  await runAppRefresh(jest.fn());

  expect(stop).toHaveBeenCalledTimes(1);
});

test('keeps the app refresh when the callback requests a retry', async () => {
  await runAppRefresh(backgroundTasks => backgroundTasks.scheduleRetry());

  expect(stop).not.toHaveBeenCalled();
});
