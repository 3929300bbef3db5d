import { useEffect, useState } from 'react';
import { useApplication } from '../../hooks/useApplication';
import { useUiAdapters } from '../../hooks/useUiAdapters';

/** Asks for the camera on mount. Returns 'requesting', 'granted' or 'denied'. */
export function useCameraPermission() {
  const { cameraPermission } = useUiAdapters();
  const { store } = useApplication();
  const [status, setStatus] = useState(() =>
    cameraPermission.isGranted() ? 'granted' : 'requesting',
  );

  useEffect(() => {
    if (status === 'requesting') {
      cameraPermission
        .request()
        .then(isGranted => setStatus(isGranted ? 'granted' : 'denied'));
    }
  }, [cameraPermission, status]);

  // No event reports a permission that was granted in the system settings.
  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        const hasResumed = state.isForeground && !previousState.isForeground;
        if (hasResumed && cameraPermission.isGranted()) {
          setStatus('granted');
        }
      }),
    [cameraPermission, store],
  );

  return status;
}
