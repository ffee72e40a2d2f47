import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { ExplorerScreen } from '../explorer/ExplorerScreen';
import { HomeScreen } from '../home/HomeScreen';
import { useAlertBadge } from '../shared/alerts/useAlertBadge';
import { Icon, type IconName } from '../shared/components/Icon';
import { useWording } from '../shared/hooks/useWording';
import { tokens, useTheme } from '../shared/theme/theme';
import { AlertsScreen, OutlooksScreen, SettingsScreen } from './deferredScreens';
import type { TabRoutes } from './routes';
import { frameScreen } from './ScreenFrame';

const Tab = createBottomTabNavigator<TabRoutes>();

const ICONS: Record<keyof TabRoutes, { focused: IconName; resting: IconName }> = {
  Home: { focused: 'home-variant', resting: 'home-variant-outline' },
  Explorer: { focused: 'map', resting: 'map-outline' },
  Alerts: { focused: 'bell', resting: 'bell-outline' },
  Outlooks: { focused: 'layers', resting: 'layers-outline' },
  Settings: { focused: 'cog', resting: 'cog-outline' },
};

export function Tabs(): ReactNode {
  const { t } = useWording();
  const { colors } = useTheme();
  // The tabs stay mounted under every screen, so this also keeps the alerts refreshing everywhere.
  const badge = useAlertBadge();
  return (
    <Tab.Navigator
      screenLayout={frameScreen}
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`common:tabs.${route.name}`),
        tabBarIcon: ({ focused, color }) => (
          <Icon name={ICONS[route.name][focused ? 'focused' : 'resting']} color={color} />
        ),
        tabBarInactiveTintColor: colors.textTertiary,
        // The bar has a fixed height.
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { ...tokens.type.caption, lineHeight: 13, marginTop: -2 },
      })}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Explorer" component={ExplorerScreen} />
      <Tab.Screen
        name="Alerts"
        component={AlertsScreen}
        options={{
          tabBarBadge: badge?.text,
          tabBarBadgeStyle: {
            backgroundColor: badge?.fill,
            color: badge?.ink,
            fontFamily: 'Inter-Bold',
            fontSize: 11,
          },
          tabBarAccessibilityLabel: badge?.spokenLabel,
        }}
      />
      <Tab.Screen name="Outlooks" component={OutlooksScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
