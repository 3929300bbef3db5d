import { selectReadinessChecks } from '../application/selectors';
import { useApplicationState } from './useApplication';

export function useReadinessChecks() {
  return useApplicationState(selectReadinessChecks);
}
