import { TEST_RING_DURATION_MS } from '../../domain/ringPlan';

const ARRIVAL_TIMEOUT_MS = 30_000;

/** Asks the server for a test push and times its arrival. */
export function createTestPush({ scope, api, registration }) {
  let requestedAt = null;
  let cancelTimer = null;

  function isWaiting() {
    return scope.getState().testPush?.status === 'waiting';
  }

  function setStatus(status) {
    scope.setState({ testPush: { status, durationMs: null } });
  }

  function reportFailure(status) {
    if (isWaiting()) {
      setStatus(status);
    }
  }

  async function sendTestPush() {
    if (isWaiting()) {
      return;
    }
    cancelTimer?.();
    setStatus('waiting');
    await registration.sendRegistration();
    requestedAt = Date.now();
    cancelTimer = scope.setTimer(
      () => reportFailure('notArrived'),
      ARRIVAL_TIMEOUT_MS,
    );
    try {
      await api.requestTestPush();
    } catch (error) {
      reportFailure(error.code === 'conflict' ? 'noPushToken' : 'failed');
    }
  }

  function handleTestPush({ isPresentedBySystem }) {
    const arrivedAt = Date.now();
    const durationMs = requestedAt === null ? null : arrivedAt - requestedAt;
    const shouldRing = scope.getState().ringEnabled && !isPresentedBySystem;
    requestedAt = null;
    scope.setState({
      testPush: { status: 'arrived', durationMs, arrivedAt },
      testRingStartedAt: shouldRing ? arrivedAt : null,
    });
    scope.setTrackedTimer(
      () => scope.setState({ testRingStartedAt: null }),
      TEST_RING_DURATION_MS,
    );
  }

  return { sendTestPush, handleTestPush };
}
