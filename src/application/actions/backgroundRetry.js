import { ignoreFailure } from '../ignoreFailure';

function selectHasUnsentWork({ pendingActions, pushRegistration }) {
  return (
    pendingActions.length > 0 ||
    pushRegistration.pushToken !== pushRegistration.sentPushToken
  );
}

/**
 * Nothing wakes JavaScript when the network returns, so a system job stays
 * scheduled while anything is unsent. Returns that job's handler.
 */
export function startBackgroundRetry({ scope, adapters, sendUnsentWork }) {
  const { backgroundTasks, network } = adapters;

  // The system can refuse a job; the next launch or foreground then sends.
  const updateSchedule = scope.createSerialTask(() =>
    ignoreFailure(
      selectHasUnsentWork(scope.getState())
        ? backgroundTasks.scheduleRetry()
        : backgroundTasks.cancelRetry(),
    ),
  );
  scope.watchState(selectHasUnsentWork, updateSchedule);

  return async function handleBackgroundRetry() {
    scope.setState({ isOnline: await network.getIsOnline() });
    await sendUnsentWork();
    await updateSchedule();
  };
}
