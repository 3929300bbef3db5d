import pLimit from 'p-limit';
import { buildDisconnectNotice } from '../../domain/noticePlan';
import { createServerApi } from '../serverApi';
import { createSessionState } from '../state';
import { restoreRecords } from '../storage/records';
import { showToast } from '../toasts';
import { startSession } from './session';
import {
  eraseStoredConnection,
  readStoredConnection,
  writeStoredConnection,
} from './storedConnection';

const LOST_QUEUE_TOAST = {
  message: 'Your unsent actions couldn’t be read. Check your open alerts.',
  tone: 'error',
};

/** Moves the application between its phases, one transition at a time. */
export function createLifecycle({ store, adapters }) {
  const { backgroundTasks, notifications, pushService, serverClient } =
    adapters;
  const runTransition = pLimit(1);
  let session = null;

  function beginSession({ deviceId, isStorageReadable, state }) {
    store.setState({ ...createSessionState(), ...state });
    session = startSession({
      store,
      adapters,
      deviceId,
      isStorageReadable,
      onRevoked: () => wipeConnection('revoked'),
    });
  }

  async function endSession() {
    const endedSession = session;
    session = null;
    await endedSession?.end();
  }

  async function loadConnection() {
    const [stored, isOnline] = await Promise.all([
      readStoredConnection(adapters),
      adapters.network.getIsOnline(),
    ]);
    const { phase, connection, deviceId } = stored;
    if (session && phase === 'unreadable') {
      return;
    }
    await endSession();
    if (!deviceId) {
      store.setState({ ...createSessionState(), phase, isOnline });
      if (phase === 'unpaired') {
        await eraseStoredConnection(adapters);
      }
      return;
    }
    const records = restoreRecords(stored.records, store.getState());
    beginSession({
      deviceId,
      isStorageReadable: Boolean(stored.records),
      state: { ...records, phase, connection, isOnline },
    });
    if (stored.isQueueCorrupt) {
      showToast(store, LOST_QUEUE_TOAST);
    }
  }

  /** `reason` is the Welcome notice to show, or null for none. */
  function wipeConnection(reason) {
    const sessionEnd = endSession();
    const { pendingActions, isForeground } = store.getState();
    const unsentActionCount = pendingActions.length;
    store.setState({
      ...createSessionState(),
      phase: 'unpaired',
      welcomeNotice: reason && { reason, unsentActionCount },
    });
    return runTransition(async () => {
      await sessionEnd;
      await Promise.allSettled([
        eraseStoredConnection(adapters),
        notifications.cancelAll(),
        notifications.setBadgeCount(0),
        backgroundTasks.cancelRetry(),
        pushService.unregister(),
      ]);
      // Android's lock screen call counts as foreground but shows no Welcome.
      const isUnseen = !isForeground || !store.getState().isForeground;
      if (reason === 'revoked' && isUnseen) {
        const now = Date.now();
        await Promise.allSettled([
          notifications.display(
            buildDisconnectNotice({ unsentActionCount, now }),
          ),
        ]);
      }
    });
  }

  return {
    endSession,
    getSession: () => session,
    launch: () => runTransition(loadConnection),
    discardConnection: () => wipeConnection('unpairedLocally'),

    retryLaunch: () =>
      runTransition(async () => {
        if (store.getState().phase === 'unreadable') {
          await loadConnection();
        }
      }),

    /** Rejects, with nothing stored, when a store cannot be written. */
    saveConnection: (connection, records) =>
      runTransition(async () => {
        try {
          await writeStoredConnection(adapters, { connection, records });
        } catch (error) {
          await eraseStoredConnection(adapters);
          throw error;
        }
        beginSession({
          deviceId: connection.deviceId,
          isStorageReadable: true,
          state: {
            ...records,
            phase: 'paired',
            connection,
            pairing: null,
            welcomeNotice: null,
          },
        });
      }),

    async unpair() {
      if (!session) {
        return;
      }
      const { connection } = store.getState();
      await endSession();
      const reason = await createServerApi({ serverClient, connection })
        .deleteDevice()
        .then(
          () => null,
          error => (error.code === 'unauthorized' ? null : 'unpairedLocally'),
        );
      await wipeConnection(reason);
    },

    /**
     * Runs the handler of a system event once the application has launched, and
     * resolves when all the work that followed from it has ended.
     */
    async runInSession(handleEvent) {
      const currentSession = await runTransition(() => session);
      if (currentSession) {
        await handleEvent(currentSession);
        await currentSession.waitUntilIdle();
        // The event may have led to a wipe.
        await runTransition(() => {});
      }
    },
  };
}
