import { isConfirmed } from '@planner/core/schedule/activity';
import type { Occurrence } from '@planner/core/schedule/occurrences';
import { commitEdit } from '@Stores/edits';

import { useAction } from './useAction';

/** Marks an occurrence done or takes that back. Null where neither is allowed. */
export function useToggleDone({ activity, day, done }: Occurrence) {
  const { run } = useAction(() =>
    commitEdit({ action: 'activity.markDone', id: activity.id, day, done: !done }),
  );
  return isConfirmed(activity) && !activity.assignment?.readOnly ? run : null;
}
