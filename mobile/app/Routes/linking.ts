import type { LinkingOptions } from '@react-navigation/native';

import { signedOutRoutes } from './account';
import type { ScreenRoute } from './screenRoute';
import { stackRoutes } from './stack';
import { tabRoutes } from './tabs';

const pathsOf = (routes: Record<string, ScreenRoute>) =>
  Object.fromEntries(Object.entries(routes).map(([name, { path }]) => [name, path]));

export const linking: LinkingOptions<ReactNavigation.RootParamList> = {
  prefixes: ['planner://'],
  config: {
    // A screen opened from a link still has the tabs to go back to.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: pathsOf(tabRoutes) },
      ...pathsOf({ ...stackRoutes, ...signedOutRoutes }),
    },
  },
};
