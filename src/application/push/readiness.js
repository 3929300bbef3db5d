import { selectReadinessChecks } from '../selectors';

/** Reads what could stop an alert from waking the user, and leads to the fix. */
export function createReadiness({ scope, adapters, registration }) {
  const { pushService, systemSettings } = adapters;

  async function refreshReadiness() {
    const [permission, systemStatus] = await Promise.all([
      pushService.getPermission(),
      systemSettings.readStatus(),
    ]);
    registration.setPermission(permission);
    scope.setState({ systemStatus });
    await registration.refreshToken();
  }

  async function fixReadinessProblem(checkId) {
    const state = scope.getState();
    const check = selectReadinessChecks(state).find(({ id }) => id === checkId);
    const isPromptPossible =
      state.pushRegistration.permission === 'undetermined';
    if (checkId === 'ringtone') {
      await registration.setRingEnabled(true);
    } else if (checkId === 'permission' && isPromptPossible) {
      await pushService.requestPermission();
      await refreshReadiness();
    } else if (check?.problem?.settingsScreen) {
      await systemSettings.openScreen(check.problem.settingsScreen);
    } else {
      await refreshReadiness();
    }
  }

  return { refreshReadiness, fixReadinessProblem };
}
