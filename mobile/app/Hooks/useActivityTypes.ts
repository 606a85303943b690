import type { ActivityType } from '@planner/core/schedule/activityType';
import { sortTypes, TYPE_COLORS, typeName } from '@planner/core/schedule/defaultTypes';
import { useMemo } from 'react';

import { useRows } from './useRows';
import { useTranslation } from './useTranslation';

/** A type with its name in the user's language. */
export type NamedType = ActivityType & { name: string };

/** Shown for a moment when another device deletes the type of an activity that is still unsent. */
const MISSING_TYPE: NamedType = { id: '', name: '', color: TYPE_COLORS.grey, kind: 'general' };

export function useActivityTypes() {
  const { rows } = useRows('activityTypes');
  const { language } = useTranslation();
  return useMemo(() => {
    const types = sortTypes(rows).map((type): NamedType => ({
      ...type,
      name: typeName(type, language),
    }));
    const byId = new Map(types.map((type) => [type.id, type]));
    return { types, typeOf: ({ typeId }: { typeId: string }) => byId.get(typeId) ?? MISSING_TYPE };
  }, [rows, language]);
}
