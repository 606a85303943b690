import { FADE_MS } from '@Constants/Theme';
import { useAnnounceNotifications } from '@Hooks/useNotifications';
import { useOpenTappedReminder } from '@Hooks/useOpenTappedReminder';
import { useProfileIfAny } from '@Hooks/useProfile';
import { useTheme } from '@Hooks/useTheme';
import { useTranslation } from '@Hooks/useTranslation';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import FirstSyncScreen from '@Screens/FirstSync/FirstSyncScreen';
import { appFrame } from '@Services/appFrame';
import { navigationRef } from '@Services/navigationRef';
import { usePreferences } from '@Stores/preferences';
import { useSession } from '@Stores/session';
import { useEffect, useLayoutEffect, useMemo } from 'react';

import { signedOutRoutes } from './account';
import { STACK_SCENE_OPTIONS } from './Components/Scene';
import { screenLayout } from './Components/ScreenBoundary';
import { TabBar } from './Components/TabBar';
import { linking } from './linking';
import type { ScreenRoute } from './screenRoute';
import { stackRoutes } from './stack';
import { tabRoutes } from './tabs';

const PRELOAD_DELAY_MS = 500;
const FADE = { animation: 'fade', animationDuration: FADE_MS } as const;

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

function Tabs() {
  useOpenTappedReminder();
  useAnnounceNotifications();
  useEffect(() => {
    const timer = setTimeout(() => {
      const routes = Object.values({ ...tabRoutes, ...stackRoutes });
      void Promise.allSettled(routes.map(({ preload }) => preload()));
    }, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Tab.Navigator
      backBehavior="history"
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={screenLayout}
      screenOptions={{ headerShown: false }}
    >
      {Object.entries(tabRoutes).map(([name, { Component }]) => (
        <Tab.Screen key={name} name={name} component={Component} />
      ))}
    </Tab.Navigator>
  );
}

const stackScreens = (routes: Record<string, ScreenRoute>) =>
  Object.entries(routes).map(([name, { Component }]) => (
    <Stack.Screen key={name} name={name} component={Component} />
  ));

function RootStack() {
  const token = useSession((state) => state.session?.token);
  const hasSeenIntro = usePreferences((state) => state.hasSeenIntro);
  const { locale, region } = useProfileIfAny() ?? {};
  const { Intro, ...signInRoutes } = signedOutRoutes;

  useLayoutEffect(() => {
    if (locale && region) usePreferences.setState({ locale, region, hasSeenIntro: true });
  }, [locale, region]);

  return (
    <Stack.Navigator
      // A link that was opened while signed out is followed after signing in.
      UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
      screenLayout={screenLayout}
      screenOptions={{ headerShown: false, ...STACK_SCENE_OPTIONS }}
    >
      {!token && stackScreens(hasSeenIntro ? { ...signInRoutes, Intro } : signedOutRoutes)}
      {token && !locale && (
        <Stack.Screen name="FirstSync" component={FirstSyncScreen} options={FADE} />
      )}
      {token && locale && (
        <Stack.Group navigationKey={token}>
          <Stack.Screen name="Tabs" component={Tabs} options={FADE} />
          {stackScreens(stackRoutes)}
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}

export function Routes() {
  const { t } = useTranslation();
  const { mode, colors } = useTheme();
  const theme = useMemo(
    () => ({
      ...DarkTheme,
      dark: mode === 'dark',
      colors: { ...DarkTheme.colors, background: colors.background },
    }),
    [mode, colors],
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      onReady={appFrame.onFirstScreen}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <RootStack />
    </NavigationContainer>
  );
}
