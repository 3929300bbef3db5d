import { StyleSheet, View } from 'react-native';
import { AppProviders } from './components/AppProviders';
import { ErrorBoundary } from './components/ErrorBoundary';
import { SheetHost } from './components/sheet/SheetHost';
import { useApplication, useApplicationState } from './hooks/useApplication';
import { RootNavigator } from './navigation/RootNavigator';
import { IncomingCallScreen } from './screens/incomingCall/IncomingCallScreen';
import { CrashScreen } from './screens/startup/CrashScreen';
import { LaunchScreen } from './screens/startup/LaunchScreen';
import { UnreadableConnectionScreen } from './screens/startup/UnreadableConnectionScreen';

export function App({ onError, ...providerProps }) {
  return (
    <AppProviders {...providerProps}>
      <AppLayers onError={onError} />
    </AppProviders>
  );
}

/** Each layer has its own error boundary, so that a crashed screen cannot hide a call. */
function AppLayers({ onError }) {
  const application = useApplication();
  const hasIncomingCall = useApplicationState(
    state => state.incomingCall !== null,
  );

  return (
    <>
      <View
        aria-hidden={hasIncomingCall}
        collapsable={false}
        style={styles.layer}
      >
        <ErrorBoundary Fallback={CrashScreen} onError={onError}>
          <SheetHost>
            <PhaseScreen />
          </SheetHost>
        </ErrorBoundary>
      </View>
      {hasIncomingCall && (
        <View style={StyleSheet.absoluteFill}>
          <ErrorBoundary Fallback={CrashScreen} onError={onError}>
            <IncomingCallScreen
              onAcknowledge={application.acknowledgeIncomingCall}
              onOpen={application.openIncomingCall}
            />
          </ErrorBoundary>
        </View>
      )}
    </>
  );
}

function PhaseScreen() {
  const phase = useApplicationState(state => state.phase);

  if (phase === 'launching') {
    return <LaunchScreen />;
  }
  if (phase === 'unreadable') {
    return <UnreadableConnectionScreen />;
  }
  return <RootNavigator isPaired={phase === 'paired'} />;
}

const styles = StyleSheet.create({ layer: { flex: 1 } });
