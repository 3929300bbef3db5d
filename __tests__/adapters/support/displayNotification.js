import { nativeModules } from './nativeModules';
import { createNotifications } from '../../../src/adapters/notifications/notifications';

export function rethrowError(error) {
  throw error;
}

/** Returns the validated notification that reaches the native module. */
export async function displayNotification(overrides) {
  await createNotifications({ onError: rethrowError }).display({
    id: 'a-1',
    kind: 'alert',
    title: 'Queue depth above 10,000',
    body: 'Critical · billing',
    postedAt: Date.now(),
    alertId: 'a-1',
    ...overrides,
  });
  return nativeModules.NotifeeApiModule.displayNotification.mock.lastCall[0];
}
