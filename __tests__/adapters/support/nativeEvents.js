import { AppRegistry, DeviceEventEmitter } from 'react-native';

export const HEADLESS_TASK_ID = 1;

/** Requires fake timers. */
export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

export async function emitNativeEvent(eventName, event) {
  DeviceEventEmitter.emit(eventName, event);
  await flushPromises();
}

export async function startHeadlessTask(taskName, event) {
  AppRegistry.startHeadlessTask(HEADLESS_TASK_ID, taskName, event);
  await flushPromises();
}
