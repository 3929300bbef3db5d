import pLimit from 'p-limit';
import { ignoreFailure } from '../ignoreFailure';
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
import { createWipe } from './wipe';

const LOST_QUEUE_TOAST = {
  message: 'Your unsent actions couldn’t be read. Check your open alerts.',
  tone: 'error',
};

/** Moves the application between its phases, one transition at a time. */
export function createLifecycle({ store, adapters }) {
  const { notifications, serverClient } = adapters;
  const wipe = createWipe({ store, adapters });
  const runTransition = pLimit(1);
  let session = null;
  let retryPromise = null;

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

  function wipeConnection(reason) {
    const sessionEnd = endSession();
    wipe.resetState(reason, store.getState().pendingActions);
    return runTransition(() => sessionEnd.then(wipe.erasePhoneData));
  }

  async function loadConnection() {
    const { phase, connection, deviceId, records, isQueueCorrupt } =
      await readStoredConnection(adapters);
    if (session && phase === 'unreadable') {
      return;
    }
    await endSession();
    // The user chose to pair again during the read.
    if (store.getState().phase === 'unpaired') {
      return;
    }

    if (deviceId) {
      const restored = restoreRecords(records, store.getState());
      const state = { ...restored, phase, connection };
      beginSession({ deviceId, isStorageReadable: Boolean(records), state });
    } else if (phase === 'unreadable') {
      store.setState({ phase });
    } else if (records) {
      wipe.resetState('revoked', records.pendingActions ?? []);
      await wipe.erasePhoneData();
    } else {
      wipe.resetState(null, []);
      await eraseStoredConnection(adapters);
    }
    if (isQueueCorrupt) {
      showToast(store, LOST_QUEUE_TOAST);
    }
  }

  function waitForTransitions() {
    return runTransition(() => {});
  }

  /** Calls that are made during a retry share its result. */
  async function retryLaunch() {
    if (store.getState().phase === 'unreadable') {
      retryPromise ??= runTransition(loadConnection).finally(() => {
        retryPromise = null;
      });
      await retryPromise;
    }
  }

  /** Rejects, with nothing stored, when a store cannot be written. */
  function saveConnection(connection, records) {
    return runTransition(async () => {
      await writeStoredConnection(adapters, { connection, records });
      await ignoreFailure(notifications.cancelAll());
      const phaseState = {
        phase: 'paired',
        pairing: null,
        welcomeNotice: null,
      };
      beginSession({
        deviceId: connection.deviceId,
        isStorageReadable: true,
        state: { ...records, ...phaseState, connection },
      });
    });
  }

  async function unpair() {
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
  }

  return {
    getSession: () => session,
    launch: () => runTransition(loadConnection),
    discardConnection: () => wipeConnection('unpairedLocally'),
    reportDisconnect: () => runTransition(wipe.reportDisconnect),
    endSession,
    retryLaunch,
    saveConnection,
    unpair,
    waitForTransitions,
  };
}
