import { useEffect } from 'react';
import { useApplication, useApplicationState } from '../hooks/useApplication';

/** Opens the screen that a notification or a call asked for, once `isReady` is true. */
export function useNavigationRequest(navigationRef, isReady) {
  const { clearNavigationRequest } = useApplication();
  const request = useApplicationState(state => state.navigationRequest);

  useEffect(() => {
    if (!request || !isReady) {
      return;
    }
    if (request.screen === 'alertDetail') {
      navigationRef.navigate('AlertDetail', { alertId: request.alertId });
    } else {
      navigationRef.navigate('Tabs', { screen: 'OpenAlerts' }, { pop: true });
    }
    clearNavigationRequest();
  }, [request, isReady, navigationRef, clearNavigationRequest]);
}
