import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useAskScope } from '@Hooks/useAskScope';
import type { Occurrence } from '@planner/core/schedule/occurrences';

/** Opens an occurrence's editor, after asking which dates of a series are meant. */
export function useOpenEditor(occurrence: Occurrence) {
  const { navigate } = useAppNavigation();
  const askScope = useAskScope();
  return async () => {
    const scope = await askScope(occurrence, 'edit');
    if (scope)
      navigate('ActivityEditor', {
        activityId: occurrence.activity.id,
        date: occurrence.day,
        scope,
      });
  };
}
