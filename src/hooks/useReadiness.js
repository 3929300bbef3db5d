import { selectReadinessChecks } from '../application/selectors';
import { useApplicationState } from './useApplication';

export function useReadinessChecks() {
  return useApplicationState(selectReadinessChecks);
}

/** Returns the failed checks, except the ringtone, which is the user's own choice. */
export function useFailedSystemChecks() {
  return useReadinessChecks().filter(
    ({ id, problem }) => problem && id !== 'ringtone',
  );
}
