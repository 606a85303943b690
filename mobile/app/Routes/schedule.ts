import type { Scope } from '@planner/core/schedule/deleteActivity';
import type { Day } from '@planner/core/time/days';
import type { WallTime } from '@planner/core/time/wallClock';

import { screenRoute, type ScreenRoutes } from './screenRoute';

export type ScheduleParams = {
  /** A new activity, the occurrence on `date`, or the refused edit that `fixKey` names. */
  ActivityEditor:
    | {
        start?: WallTime;
        durationMin?: number;
        kind?: 'visit';
        activityId?: string;
        date?: Day;
        scope?: Scope;
        fixKey?: string;
      }
    | undefined;
  ActivityDetail: { activityId: string; date: Day };
  Types: undefined;
  Search: undefined;
};

export const scheduleRoutes: ScreenRoutes<ScheduleParams> = {
  ActivityEditor: screenRoute(
    'activity-editor',
    () => import('@Screens/ActivityEditor/ActivityEditorScreen'),
  ),
  ActivityDetail: screenRoute(
    'activity/:activityId/:date',
    () => import('@Screens/ActivityDetail/ActivityDetailScreen'),
  ),
  Types: screenRoute('types', () => import('@Screens/Types/TypesScreen')),
  Search: screenRoute('search', () => import('@Screens/Search/SearchScreen')),
};
