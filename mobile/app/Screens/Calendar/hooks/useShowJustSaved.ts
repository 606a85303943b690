import type { GridScroll } from '@Components/TimeGrid/useGridScroll';
import type { Segment } from '@planner/core/calendar/segments';
import type { Occurrence } from '@planner/core/schedule/occurrences';
import { useLayoutEffect, useRef } from 'react';

/** Scrolls to an activity when its edit joins the outbox, so that a save is seen to have worked. */
export function useShowJustSaved(
  segments: readonly Segment<Occurrence>[],
  isQueued: (occurrence: Occurrence) => boolean,
  scroll: GridScroll,
) {
  const shownIds = useRef<string[]>([]);
  useLayoutEffect(() => {
    const queued = segments.filter(({ item, beganEarlier }) => !beganEarlier && isQueued(item));
    const fresh = queued.find(({ item }) => !shownIds.current.includes(item.activity.id));
    shownIds.current = queued.map(({ item }) => item.activity.id);
    if (fresh) scroll.show(fresh);
  });
}
