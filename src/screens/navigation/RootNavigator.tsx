import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo, type ReactNode } from 'react';
import { AnswerBanner } from '../ask/AnswerBanner';
import { useReducedMotion } from '../shared/hooks/useReducedMotion';
import { useWording } from '../shared/hooks/useWording';
import { useTheme } from '../shared/theme/theme';
import { BadLinkScreen } from './BadLinkScreen';
import * as screens from './deferredScreens';
import { navigationTheme } from './navigationTheme';
import type { StackRoutes } from './routes';
import { frameScreen } from './ScreenFrame';
import { Tabs } from './Tabs';
import { useLinking } from './useLinking';

const Stack = createStackNavigator<StackRoutes>();

export function RootNavigator(): ReactNode {
  const { t } = useWording();
  const theme = useTheme();
  const animation = useReducedMotion() ? 'none' : undefined;
  return (
    <NavigationContainer
      linking={useLinking()}
      theme={useMemo(() => navigationTheme(theme), [theme])}
      documentTitle={{ formatter: () => t('common:appName') }}
    >
      {/* A detached screen has no height, and a long list in it would then lay out every row. */}
      <Stack.Navigator
        detachInactiveScreens={false}
        screenLayout={frameScreen}
        screenOptions={{ headerShown: false, cardStyle: { flex: 1 }, animation }}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Search" component={screens.SearchScreen} />
        <Stack.Screen name="Potential" component={screens.PotentialScreen} />
        <Stack.Screen name="AlertDetail" component={screens.AlertDetailScreen} />
        <Stack.Screen name="StormMap" component={screens.StormMapScreen} />
        <Stack.Screen name="Event" component={screens.EventScreen} />
        <Stack.Screen name="Replay" component={screens.ReplayScreen} />
        <Stack.Screen name="WarningDetail" component={screens.WarningDetailScreen} />
        <Stack.Screen name="Sources" component={screens.SourcesScreen} />
        <Stack.Screen name="Ask" component={screens.AskScreen} />
        <Stack.Screen name="BadLink" component={BadLinkScreen} />
      </Stack.Navigator>
      <AnswerBanner />
    </NavigationContainer>
  );
}
