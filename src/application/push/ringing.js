import { planRing } from '../../domain/ringPlan';

// The length of ringtone.wav. iOS plays a notification's sound only once.
const IOS_SOUND_DURATION_MS = 28_000;

/**
 * Plays the one sound that the state calls for. Returns a function that
 * resolves once the current sound has been started or stopped.
 */
export function startRinging({ scope, adapters }) {
  const { device, notifications, ringer } = adapters;
  const restoredRing = planRing(scope.getState());
  // A notification keeps ringing after the process that posted it has died.
  let activeRing = restoredRing?.notification ? restoredRing : null;
  let cancelHandover = null;

  function switchToRinger() {
    const { incomingCall, isForeground } = scope.getState();
    if (incomingCall?.soundSource === 'notification' && isForeground) {
      scope.setState({
        incomingCall: { ...incomingCall, soundSource: 'ringer' },
      });
    }
  }

  async function postRingNotification({ id, endsAt, notification }) {
    try {
      const timeoutMs = Math.max(endsAt - Date.now(), 1);
      await notifications.display({ ...notification, id, timeoutMs });
    } catch {
      switchToRinger();
      return;
    }
    if (device.platform === 'ios') {
      cancelHandover = scope.setTimer(switchToRinger, IOS_SOUND_DURATION_MS);
    }
  }

  async function startRinger({ id, endsAt }) {
    // The ringer ignores channel settings. If they cannot be read, it rings.
    const isSilenced = await notifications
      .isCallChannelSilenced()
      .catch(() => false);
    const isCurrent = scope.isActive() && planRing(scope.getState())?.id === id;
    if (isCurrent && !isSilenced) {
      ringer.start(endsAt - Date.now());
    }
  }

  async function stopRing({ id, notification }) {
    cancelHandover?.();
    if (notification) {
      await Promise.allSettled([notifications.cancel(id)]);
    } else {
      ringer.stop();
    }
  }

  const applyRing = scope.createSerialTask(async () => {
    const previousRing = activeRing;
    const ring = planRing(scope.getState());
    if (ring?.id === previousRing?.id) {
      return;
    }
    activeRing = ring;
    if (previousRing) {
      await stopRing(previousRing);
    }
    if (ring && scope.isActive()) {
      await (ring.notification
        ? postRingNotification(ring)
        : startRinger(ring));
    }
  });

  scope.watchState(state => planRing(state)?.id, applyRing);
  scope.addCleanup(() => ringer.stop());

  return applyRing;
}
