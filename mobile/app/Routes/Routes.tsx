import { useTheme } from '@Hooks/useTheme';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { navigationRef } from '@Services/navigationRef';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { screenLayout } from './Components/ScreenBoundary';
import { TabBar } from './Components/TabBar';
import { linking } from './linking';
import { stackRoutes } from './stack';
import { tabRoutes } from './tabs';

const PRELOAD_DELAY_MS = 500;

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

function Tabs() {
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
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <Stack.Navigator
        screenLayout={screenLayout}
        screenOptions={{ headerShown: false, animation: 'slide_from_right' }}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        {Object.entries(stackRoutes).map(([name, { Component }]) => (
          <Stack.Screen key={name} name={name} component={Component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
