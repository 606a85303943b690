import type { Day } from '@planner/core/time/days';

import { screenRoute, type ScreenRoutes } from './screenRoute';

export type CalendarParams = {
  Stats: { date?: Day } | undefined;
  DayRoute: { date?: Day } | undefined;
};

export const calendarRoutes: ScreenRoutes<CalendarParams> = {
  Stats: screenRoute('stats', () => import('@Screens/Stats/StatsScreen')),
  DayRoute: screenRoute('route', () => import('@Screens/DayRoute/DayRouteScreen')),
};
