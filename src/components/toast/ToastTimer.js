import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import {
  useApplication,
  useApplicationState,
} from '../../hooks/useApplication';

const DURATION_MS_BY_TONE = {
  success: 3000,
  pending: 4000,
  warning: 5000,
  error: 6000,
};

function selectVisibleToast(state) {
  return state.isForeground && !state.incomingCall
    ? state.toasts[0]
    : undefined;
}

/**
 * Announces each toast and dismisses it, whichever screen or sheet draws it.
 * Its time runs only while the user can see it.
 */
export function ToastTimer() {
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

  return null;
}
