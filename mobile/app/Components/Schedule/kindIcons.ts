import type { IconName } from '@Components/Icon';
import type { ActivityKind } from '@planner/core/schedule/activityType';

export const KIND_ICONS: Record<ActivityKind, IconName> = {
  general: 'calendar',
  visit: 'location',
  service: 'construct',
};

const DEFAULT_TYPE_ICONS = new Map<string, IconName>([
  ['work', 'briefcase'],
  ['study', 'school'],
  ['personal', 'heart'],
]);

export const iconOf = (kind: ActivityKind, typeId: string): IconName =>
  (kind === 'general' && DEFAULT_TYPE_ICONS.get(typeId)) || KIND_ICONS[kind];
