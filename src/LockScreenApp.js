import { useEffect, useRef } from 'react';
import { AppProviders } from './components/AppProviders';
import { ErrorBoundary } from './components/ErrorBoundary';
import { useApplication, useApplicationState } from './hooks/useApplication';
import { IncomingCallScreen } from './screens/incomingCall/IncomingCallScreen';
import { CrashScreen } from './screens/startup/CrashScreen';

/** Android's root over the lock screen. It exposes the incoming call and nothing else. */
export function LockScreenApp({ lockScreen, onError, ...providerProps }) {
  return (
    <AppProviders colorScheme="dark" {...providerProps}>
      <LockScreenCall lockScreen={lockScreen} onError={onError} />
    </AppProviders>
  );
}

function LockScreenCall({ lockScreen, onError }) {
  const application = useApplication();
  const hasIncomingCall = useApplicationState(
    state => state.incomingCall !== null,
  );
  const hasSeveralAlerts = useApplicationState(
    state => state.incomingCall?.alerts.length > 1,
  );
  const isLaunching = useApplicationState(state => state.phase === 'launching');
  const isOpeningAppRef = useRef(false);

  // openApp finishes the activity itself. Closing it first would cancel the unlock prompt.
  useEffect(() => {
    if (!hasIncomingCall && !isLaunching && !isOpeningAppRef.current) {
      lockScreen.close();
    }
  }, [hasIncomingCall, isLaunching, lockScreen]);

  function openApp() {
    isOpeningAppRef.current = true;
    lockScreen.openApp();
  }

  function acknowledgeAlert(alertId) {
    if (hasSeveralAlerts) {
      openApp();
    }
    application.acknowledgeIncomingCall(alertId);
  }

  function openAlert(alertId) {
    openApp();
    application.openIncomingCall(alertId);
  }

  // The boundary is below the effect, so that a crashed call still closes.
  return (
    <ErrorBoundary Fallback={CrashScreen} onError={onError}>
      {hasIncomingCall && (
        <IncomingCallScreen
          onAcknowledge={acknowledgeAlert}
          onOpen={openAlert}
        />
      )}
    </ErrorBoundary>
  );
}
