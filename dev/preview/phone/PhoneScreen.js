import { useSyncExternalStore } from 'react';
import {
  SafeAreaInsetsContext,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { App } from '../../../src/App';
import { FakeShimmer } from '../../fakes/FakeShimmer';
import { LockScreen } from './LockScreen';
import { SYSTEM_BAR_INSETS, SystemBars } from './SystemBars';

function SystemBarInsetsProvider({ children }) {
  return (
    <SafeAreaProvider>
      <SafeAreaInsetsContext value={SYSTEM_BAR_INSETS}>
        {children}
      </SafeAreaInsetsContext>
    </SafeAreaProvider>
  );
}

export function PhoneScreen({ simulator, hasSystemUi }) {
  const { phone, camera, store } = simulator;
  const application = useStore(store, state => state.application);
  const launchCount = useStore(store, state => state.launchCount);
  const isForeground = useSyncExternalStore(
    phone.appState.onChange,
    phone.appState.isForeground,
  );
  const isLocked = hasSystemUi && !isForeground;
  const rootProps = {
    application,
    haptics: phone.haptics,
    onError: console.error,
    InsetsProvider: hasSystemUi ? SystemBarInsetsProvider : SafeAreaProvider,
  };

  return (
    <>
      <div className="screen-layer" inert={isLocked}>
        <App
          key={launchCount}
          {...rootProps}
          QrCamera={camera.QrCamera}
          cameraPermission={phone.cameraPermission}
          Shimmer={FakeShimmer}
        />
      </div>
      {isLocked && <LockScreen phone={phone} rootProps={rootProps} />}
      {hasSystemUi && <SystemBars store={store} />}
    </>
  );
}
