import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import Archive from 'lucide-react-native/icons/archive';
import Bell from 'lucide-react-native/icons/bell';
import Settings from 'lucide-react-native/icons/settings';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ClosedAlertsScreen } from '../screens/closedAlerts/ClosedAlertsScreen';
import { OpenAlertsScreen } from '../screens/openAlerts/OpenAlertsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { spacing } from '../theme/metrics';
import { createThemedStyles, useColors } from '../theme/theme';
import { typography } from '../theme/typography';

const TAB_BAR_HEIGHT = 58;

const Tabs = createBottomTabNavigator();

function buildTabOptions(title, Icon) {
  return { title, tabBarIcon: ({ color }) => <Icon size={24} color={color} /> };
}

export function TabNavigator() {
  const styles = useStyles();
  const colors = useColors();
  const heightStyle = { height: TAB_BAR_HEIGHT + useSafeAreaInsets().bottom };
  const screenOptions = {
    headerShown: false,
    tabBarActiveTintColor: colors.link,
    tabBarInactiveTintColor: colors.textMuted,
    // The bar's height is fixed, as on both platforms' own tab bars.
    tabBarAllowFontScaling: false,
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: typography.caption,
    tabBarStyle: [styles.tabBar, heightStyle],
  };

  return (
    <Tabs.Navigator screenOptions={screenOptions}>
      <Tabs.Screen
        name="OpenAlerts"
        component={OpenAlertsScreen}
        options={buildTabOptions('Open', Bell)}
      />
      <Tabs.Screen
        name="ClosedAlerts"
        component={ClosedAlertsScreen}
        options={buildTabOptions('Closed', Archive)}
      />
      <Tabs.Screen
        name="Settings"
        component={SettingsScreen}
        options={buildTabOptions('Settings', Settings)}
      />
    </Tabs.Navigator>
  );
}

const useStyles = createThemedStyles(colors => ({
  tabBar: { paddingTop: spacing.xxs, backgroundColor: colors.surface },
}));
