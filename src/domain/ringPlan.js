import { isCallRinging, RING_TIMEOUT_MS } from './incomingCall';
import { describeNotifiedAlert } from './trayPlan';

export const TEST_RING_DURATION_MS = 4000;

/**
 * Returns the one sound that should be playing, or null. The sound restarts
 * when `id` changes.
 */
export function planRing({ incomingCall, testRingStartedAt }) {
  if (isCallRinging(incomingCall)) {
    return planCallRing(incomingCall);
  }
  return testRingStartedAt === null ? null : planTestRing(testRingStartedAt);
}

function planCallRing({ soundSource, ringStartedAt, ringAlert }) {
  const id = `pagebell:call:${ringStartedAt}`;
  const endsAt = ringStartedAt + RING_TIMEOUT_MS;
  if (soundSource === 'ringer') {
    return { id, endsAt, notification: null };
  }
  return {
    id: `${id}:${ringAlert.alertId}`,
    endsAt,
    notification: {
      ...describeNotifiedAlert(ringAlert),
      kind: 'incomingCall',
      postedAt: ringStartedAt,
    },
  };
}

function planTestRing(startedAt) {
  return {
    id: `pagebell:test:${startedAt}`,
    endsAt: startedAt + TEST_RING_DURATION_MS,
    notification: {
      kind: 'testRing',
      title: 'Test notification',
      body: 'This is how an alert call sounds.',
      postedAt: startedAt,
    },
  };
}
