import type { Scope } from '@planner/core/schedule/deleteActivity';
import type { Occurrence } from '@planner/core/schedule/occurrences';
import { repeats } from '@planner/core/schedule/timing';
import { choose } from '@Stores/dialogs';
import { useCallback } from 'react';

import { useScheduleText } from './useScheduleText';
import { useTranslation } from './useTranslation';

/** Asks "this occurrence or all future" of a series. Gives null when the user cancels. */
export function useAskScope() {
  const { t } = useTranslation();
  const text = useScheduleText();
  return useCallback(
    async (
      { activity, day }: Occurrence,
      action: 'edit' | 'move' | 'delete',
    ): Promise<Scope | null> => {
      if (!repeats(activity.timing)) return 'this';
      return choose({
        title: t(`schedule.scope.${action}`),
        message: t('schedule.scope.hint', { day: text.date(day) }),
        choices: (['this', 'future'] as const).map((value) => ({
          value,
          label: t(`schedule.scope.${value}`),
          isDestructive: action === 'delete',
        })),
      });
    },
    [t, text],
  );
}
