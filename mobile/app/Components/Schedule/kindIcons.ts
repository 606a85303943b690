import type { IconName } from '@Components/Icon';
import type { ActivityKind } from '@planner/core/schedule/activityType';

export const KIND_ICONS: Record<ActivityKind, IconName> = {
  general: 'calendar',
  visit: 'location',
  service: 'construct',
};
