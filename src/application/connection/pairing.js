import { isLocalNetworkUrl } from '../../domain/pairingInput';
import { ignoreFailure } from '../ignoreFailure';
import { fetchPushToken } from '../push/pushRegistration';
import { API_VERSION, createServerApi } from '../serverApi';

const PASSTHROUGH_CODES = ['unreachable', 'certificate'];

function getPairingErrorCode(error, step) {
  if (PASSTHROUGH_CODES.includes(error.code)) {
    return error.code;
  }
  if (step === 'server') {
    return 'notAlertingServer';
  }
  return error.code === 'unauthorized' ? 'invalidToken' : 'serverError';
}

export function createPairing({ store, adapters, lifecycle }) {
  const { device, pushService, serverClient, systemSettings } = adapters;
  let currentAttempt = null;

  async function probeServer(api, serverUrl) {
    if (isLocalNetworkUrl(serverUrl)) {
      await systemSettings.requestLocalNetworkPermission();
      return api.getVersion();
    }
    try {
      return await api.getVersion();
    } catch (error) {
      // A public host name can resolve to an address on the local network.
      const isNewlyPermitted =
        error.code === 'unreachable' &&
        (await systemSettings.requestLocalNetworkPermission());
      if (isNewlyPermitted) {
        return api.getVersion();
      }
      throw error;
    }
  }

  async function completePairing(connection, pushRegistration) {
    try {
      await lifecycle.saveConnection(connection, { pushRegistration });
      return null;
    } catch {
      // The server would otherwise page a device that can never answer.
      const api = createServerApi({ serverClient, connection });
      await ignoreFailure(api.deleteDevice());
      return 'storage';
    }
  }

  function isCancelled(attempt) {
    return attempt !== currentAttempt;
  }

  function publishStep(attempt, step, errorCode = null) {
    attempt.step = step;
    if (!isCancelled(attempt)) {
      const { serverUrl } = attempt;
      store.setState({ pairing: { serverUrl, step, errorCode } });
    }
  }

  /** Resolves with an error code, or with null when paired or cancelled. */
  async function runSteps(attempt) {
    const { serverUrl, token } = attempt;
    const api = createServerApi({ serverClient, connection: { serverUrl } });

    publishStep(attempt, 'server');
    const { apiVersion, vapidPublicKey } = await probeServer(api, serverUrl);
    if (apiVersion > API_VERSION) {
      return 'appOutdated';
    }

    if (isCancelled(attempt)) {
      return null;
    }
    publishStep(attempt, 'notifications');
    const permission = await pushService.requestPermission();
    const { pushToken, errorCode } = await fetchPushToken(
      pushService,
      vapidPublicKey,
    );

    if (isCancelled(attempt)) {
      return null;
    }
    publishStep(attempt, 'device');
    const reply = await api.pairDevice({
      token,
      pushToken,
      platform: device.platform,
      deviceName: await device.getDeviceName(),
    });
    const pairedAt = Date.now();
    return completePairing(
      { ...reply, serverUrl, vapidPublicKey, pairedAt },
      {
        pushToken,
        sentPushToken: pushToken,
        permission,
        errorCode,
        lastSentAt: pairedAt,
      },
    );
  }

  function isRunning() {
    const { pairing } = store.getState();
    return pairing !== null && pairing.errorCode === null;
  }

  async function pair({ serverUrl, token }) {
    if (isRunning() || store.getState().phase !== 'unpaired') {
      return;
    }
    const attempt = { serverUrl, token };
    currentAttempt = attempt;
    const errorCode = await runSteps(attempt).catch(error =>
      getPairingErrorCode(error, attempt.step),
    );
    if (errorCode) {
      if (attempt.step === 'device') {
        await ignoreFailure(pushService.unregister());
      }
      publishStep(attempt, attempt.step, errorCode);
    }
  }

  /** A submitted token is spent, so that step always runs to its end. */
  function cancelPairing() {
    if (!isRunning() || currentAttempt.step !== 'device') {
      currentAttempt = null;
      store.setState({ pairing: null });
    }
  }

  async function retryPairing() {
    if (currentAttempt) {
      await pair(currentAttempt);
    }
  }

  return { pair, retryPairing, cancelPairing };
}
