import isEqual from 'fast-deep-equal';

export async function fetchPushToken(pushService, vapidPublicKey) {
  try {
    const pushToken = await pushService.getToken({ vapidPublicKey });
    return { pushToken, errorCode: null };
  } catch (error) {
    return { pushToken: null, errorCode: error.code ?? 'registrationFailed' };
  }
}

/** Keeps the server informed of push token, permission and ringtone setting. */
export function createPushRegistration({ scope, adapters, api }) {
  const { device, pushService } = adapters;
  let sentBody = null;

  function updateRegistration(changes) {
    const { pushRegistration } = scope.getState();
    scope.setState({ pushRegistration: { ...pushRegistration, ...changes } });
  }

  /** After a failure, the next foreground or reconnect sends it again. */
  const sendRegistration = scope.createSerialTask(async () => {
    const { phase, pushRegistration, ringEnabled } = scope.getState();
    const { pushToken, permission } = pushRegistration;
    const { platform } = device;
    const body = { pushToken, platform, permission, ringEnabled };
    // Without readable records, `body` would erase the server's push token.
    if (phase === 'unreadable' || isEqual(body, sentBody)) {
      return;
    }
    try {
      await api.updateDevice(body);
      sentBody = body;
      updateRegistration({ sentPushToken: pushToken, lastSentAt: Date.now() });
    } catch {
      sentBody = null;
    }
  });

  async function refreshToken() {
    const { connection } = scope.getState();
    if (!scope.isActive() || !connection) {
      return;
    }
    const result = await fetchPushToken(pushService, connection.vapidPublicKey);
    // Registration also fails offline, where the previous token stays valid.
    const isTokenKnown = result.errorCode !== 'registrationFailed';
    updateRegistration(isTokenKnown ? result : { errorCode: result.errorCode });
    await sendRegistration();
  }

  return {
    sendRegistration,
    refreshToken,

    setPermission(permission) {
      updateRegistration({ permission });
      return sendRegistration();
    },

    setRingEnabled(ringEnabled) {
      scope.setState({ ringEnabled });
      return sendRegistration();
    },

    setPushToken(pushToken) {
      const errorCode = pushToken === null ? 'unregistered' : null;
      updateRegistration({ pushToken, errorCode });
      return sendRegistration();
    },
  };
}
