import { planRing } from '../../domain/ringPlan';
import { ignoreFailure } from '../ignoreFailure';

// The length of ringtone.wav. iOS plays a notification's sound only once.
const IOS_SOUND_DURATION_MS = 28_000;

/**
 * Plays the one sound that the state calls for. Returns a function that
 * resolves once the current sound has been started or stopped.
 */
export function startRinging({ scope, adapters }) {
  const { device, notifications, ringer } = adapters;
  // A notification keeps ringing after the process that posted it has died.
  let activeRingId = scope.getState().postedRingId;
  let cancelRingerTimer = null;

  function replaceSoundSource(currentSource, soundSource) {
    const { incomingCall } = scope.getState();
    if (incomingCall?.soundSource === currentSource) {
      scope.setState({ incomingCall: { ...incomingCall, soundSource } });
    }
  }

  function continueInApp() {
    if (scope.getState().isForeground) {
      replaceSoundSource('notification', 'ringer');
    }
  }

  async function postRingNotification({ id, endsAt, notification }) {
    try {
      const timeoutMs = Math.max(endsAt - Date.now(), 1);
      await notifications.display({ ...notification, id, timeoutMs });
    } catch {
      // With 'none', the alert's own notification makes the sound.
      const { isForeground } = scope.getState();
      replaceSoundSource('notification', isForeground ? 'ringer' : 'none');
      return;
    }
    scope.setState({ postedRingId: id });
    if (device.platform === 'ios') {
      cancelRingerTimer = scope.setTimer(continueInApp, IOS_SOUND_DURATION_MS);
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

  async function stopRing() {
    const { postedRingId } = scope.getState();
    cancelRingerTimer?.();
    if (postedRingId) {
      await ignoreFailure(notifications.cancel(postedRingId));
      scope.setState({ postedRingId: null });
    } else {
      ringer.stop();
    }
  }

  const applyRing = scope.createSerialTask(async () => {
    const ring = planRing(scope.getState());
    const ringId = ring?.id ?? null;
    if (ringId === activeRingId) {
      return;
    }
    if (activeRingId) {
      await stopRing();
    }
    activeRingId = ringId;
    if (ring && scope.isActive()) {
      await (ring.notification
        ? postRingNotification(ring)
        : startRinger(ring));
    }
  });

  // Both platforms mute the in-app ringer in the background.
  scope.watchState(
    state => state.isForeground,
    isForeground => {
      if (!isForeground) {
        replaceSoundSource('ringer', 'notification');
      }
    },
  );
  scope.watchState(state => planRing(state)?.id, applyRing);
  scope.addCleanup(() => ringer.stop());

  return applyRing;
}
