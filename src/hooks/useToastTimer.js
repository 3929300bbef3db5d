import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useApplication, useApplicationState } from './useApplication';

const DURATION_MS_BY_TONE = {
  success: 2500,
  pending: 4000,
  warning: 6000,
  error: 8000,
};

function selectVisibleToast(state) {
  return state.isForeground && !state.incomingCall
    ? state.toasts[0]
    : undefined;
}

/** Announces each toast and dismisses it. Its time runs only while it can be seen. */
export function useToastTimer() {
  const { dismissToast } = useApplication();
  const toast = useApplicationState(selectVisibleToast);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(
      () => dismissToast(toast.id),
      DURATION_MS_BY_TONE[toast.tone],
    );
    return () => clearTimeout(timeout);
  }, [toast, dismissToast]);
}
