import { useMemo } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import {
  ApplicationContext,
  useApplicationState,
} from '../hooks/useApplication';
import { UiAdaptersContext } from '../hooks/useUiAdapters';
import {
  ColorSchemeContext,
  createThemedStyles,
  useIsDarkTheme,
} from '../theme/theme';

/** What both React roots need. `colorScheme` overrides the system's. */
export function AppProviders({
  application,
  QrCamera,
  cameraPermission,
  Shimmer,
  haptics,
  InsetsProvider = SafeAreaProvider,
  colorScheme,
  children,
}) {
  const systemColorScheme = useColorScheme();
  const uiAdapters = useMemo(
    () => ({ QrCamera, cameraPermission, Shimmer, haptics }),
    [QrCamera, cameraPermission, Shimmer, haptics],
  );

  return (
    <ApplicationContext value={application}>
      <UiAdaptersContext value={uiAdapters}>
        <ColorSchemeContext value={colorScheme ?? systemColorScheme}>
          <RootView>
            <InsetsProvider>{children}</InsetsProvider>
          </RootView>
        </ColorSchemeContext>
      </UiAdaptersContext>
    </ApplicationContext>
  );
}

function RootView({ children }) {
  const styles = useStyles();
  const barStyle = useIsDarkTheme() ? 'light-content' : 'dark-content';
  // StatusBar styles only Android's current activity, and does so on each render.
  // After a lock screen call, the main activity needs a render when it returns.
  useApplicationState(state => state.isForeground);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle={barStyle} />
      {children}
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles(colors => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
