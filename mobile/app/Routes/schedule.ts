import type { Day } from '@planner/core/time/days';

import type { ScreenRoutes } from './screenRoute';

export type ScheduleParams = {
  /** `start` is a wall-clock time, `YYYY-MM-DDTHH:mm`. */
  ActivityEditor:
    | { start?: string; durationMin?: number; kind?: 'visit'; activityId?: string; date?: Day }
    | undefined;
  ActivityDetail: { activityId: string; date: Day };
  Types: undefined;
  Search: undefined;
};

export const scheduleRoutes: ScreenRoutes<ScheduleParams> = {};
