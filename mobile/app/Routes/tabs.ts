import type { IconName } from '@Components/Icon';
import type { Day, Month } from '@planner/core/time/days';
import CalendarScreen from '@Screens/Calendar/CalendarScreen';

import { type ScreenRoute, screenRoute } from './screenRoute';

export type TabParams = {
  Calendar: { date?: Day; view?: 'day' | 'week' | 'month' } | undefined;
  Money: { month?: Month } | undefined;
  Companies: undefined;
  Settings: undefined;
};

export type TabName = keyof TabParams;

export const tabRoutes: Record<TabName, ScreenRoute> = {
  Calendar: { path: '', Component: CalendarScreen, preload: async () => {} },
  Money: screenRoute('money', () => import('@Screens/Money/MoneyScreen')),
  Companies: screenRoute('companies', () => import('@Screens/Companies/CompaniesScreen')),
  Settings: screenRoute('settings', () => import('@Screens/Settings/SettingsScreen')),
};

export const TAB_ICONS = {
  Calendar: 'calendar',
  Money: 'wallet',
  Companies: 'business',
  Settings: 'settings',
} as const satisfies Record<TabName, IconName>;
