import { useHeaderHeight } from '@react-navigation/elements';
import {
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { KeyboardAvoidingArea } from '../components/KeyboardAvoidingArea';
import { ToastTimer } from '../components/toast/ToastTimer';
import { AlertDetailScreen } from '../screens/alertDetail/AlertDetailScreen';
import { ManualEntryScreen } from '../screens/manualEntry/ManualEntryScreen';
import { PairingProgressScreen } from '../screens/pairingProgress/PairingProgressScreen';
import { QrScannerScreen } from '../screens/qrScanner/QrScannerScreen';
import { WelcomeScreen } from '../screens/welcome/WelcomeScreen';
import { darkColors } from '../theme/colors';
import { TabNavigator } from './TabNavigator';
import { useNavigationRequest } from './useNavigationRequest';
import { useNavigationTheme } from './useNavigationTheme';

const Stack = createNativeStackNavigator();

const SCREEN_OPTIONS = {
  headerBackButtonDisplayMode: 'minimal',
  headerShadowVisible: false,
  headerTitleAlign: 'center',
};
const QR_SCANNER_OPTIONS = {
  title: 'Scan QR code',
  headerTransparent: true,
  headerTintColor: darkColors.text,
};

export function RootNavigator({ isPaired }) {
  const theme = useNavigationTheme();
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);

  useNavigationRequest(navigationRef, isReady && isPaired);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {isPaired ? (
          <>
            <Stack.Screen
              name="Tabs"
              component={TabNavigator}
              options={{ title: 'Alerts', headerShown: false }}
            />
            <Stack.Screen
              name="AlertDetail"
              component={AlertDetailScreen}
              options={{ title: 'Alert' }}
            />
          </>
        ) : (
          <>
            <Stack.Screen
              name="Welcome"
              component={WelcomeScreen}
              options={{ title: 'Welcome', headerShown: false }}
            />
            <Stack.Screen
              name="QrScanner"
              component={QrScannerScreen}
              options={QR_SCANNER_OPTIONS}
            />
            <Stack.Screen
              name="ManualEntry"
              component={ManualEntryRoute}
              options={{ title: 'Enter manually' }}
            />
            <Stack.Screen
              name="PairingProgress"
              component={PairingProgressScreen}
              options={{ title: 'Pairing' }}
            />
          </>
        )}
      </Stack.Navigator>
      <ToastTimer />
    </NavigationContainer>
  );
}

function ManualEntryRoute(screenProps) {
  return (
    <KeyboardAvoidingArea topOffset={useHeaderHeight()}>
      <ManualEntryScreen {...screenProps} />
    </KeyboardAvoidingArea>
  );
}
