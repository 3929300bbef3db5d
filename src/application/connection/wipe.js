import { buildDisconnectNotice } from '../../domain/noticePlan';
import { ignoreFailure } from '../ignoreFailure';
import { createSessionState } from '../state';
import { eraseStoredConnection } from './storedConnection';

/** The steps that remove a connection from the state and from the phone. */
export function createWipe({ store, adapters }) {
  const { backgroundTasks, notifications, pushService } = adapters;
  let isDisconnectUnreported = false;

  /** `reason` is the Welcome notice to show, or null for none. */
  function resetState(reason, pendingActions) {
    isDisconnectUnreported = reason === 'revoked';
    const unsentActionCount = pendingActions.length;
    store.setState({
      ...createSessionState(),
      phase: 'unpaired',
      welcomeNotice: reason && { reason, unsentActionCount },
    });
  }

  /**
   * Posts the disconnect message once the app is in the background. Being in the
   * foreground does not prove that the user saw Welcome: Android's lock screen
   * call counts as foreground too.
   */
  async function reportDisconnect() {
    const { isForeground, welcomeNotice } = store.getState();
    if (isDisconnectUnreported && welcomeNotice && !isForeground) {
      isDisconnectUnreported = false;
      const notice = buildDisconnectNotice(welcomeNotice, Date.now());
      await ignoreFailure(notifications.display(notice));
    }
  }

  async function erasePhoneData() {
    await Promise.allSettled([
      eraseStoredConnection(adapters),
      notifications.cancelAll(),
      notifications.setBadgeCount(0),
      backgroundTasks.cancelRetry(),
      pushService.unregister(),
    ]);
    await reportDisconnect();
  }

  return { resetState, erasePhoneData, reportDisconnect };
}
