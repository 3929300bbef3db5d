import { useShallow } from 'zustand/react/shallow';
import {
  selectAlert,
  selectClosedAlerts,
  selectConnectionStatus,
} from '../application/selectors';
import { useApplicationState } from './useApplication';

export function useClosedAlerts() {
  return useApplicationState(useShallow(selectClosedAlerts));
}

export function useAlert(alertId) {
  return useApplicationState(useShallow(state => selectAlert(state, alertId)));
}

export function useConnectionStatus() {
  return useApplicationState(selectConnectionStatus);
}
