import type { Day } from '@planner/core/time/days';

import type { ScreenRoutes } from './screenRoute';

export type CalendarParams = {
  Stats: undefined;
  DayRoute: { date: Day };
};

export const calendarRoutes: ScreenRoutes<CalendarParams> = {};
