import { showError, showToast } from '@Components/toast';
import {
  type Conflict,
  draftOf,
  editOfDraft,
  movedTo,
  type SaveEdit,
} from '@planner/core/schedule/draft';
import type { Occurrence } from '@planner/core/schedule/occurrences';
import { requireEditable } from '@planner/core/schedule/saveActivity';
import { locateLive } from '@planner/core/schedule/series';
import { repeats, slotOfWindow, type Timing, windowOfSlot } from '@planner/core/schedule/timing';
import { parseEdit } from '@planner/core/sync/edits';
import type { Day } from '@planner/core/time/days';
import { newId } from '@Services/ids';
import { choose } from '@Stores/dialogs';
import { commitEdit, readBook } from '@Stores/edits';
import { useCallback } from 'react';

import { useAskScope } from './useAskScope';
import { findConflict } from './useConflict';
import { useScheduleText } from './useScheduleText';
import { useTranslation } from './useTranslation';

interface WayOut {
  label: string;
  timing: Timing;
  skip?: Day[];
}

function useAskWayOut() {
  const { t } = useTranslation();
  const text = useScheduleText();
  return useCallback(
    async (
      { clashes, freeTimes, canSkip }: Conflict,
      wanted: Timing,
    ): Promise<WayOut | undefined> => {
      const count = clashes.length;
      const ways = freeTimes.map((timing): WayOut => {
        const window = windowOfSlot(timing);
        const when = repeats(timing) ? text.hours(window) : text.when(window);
        return { label: t('schedule.conflict.moveTo', { when }), timing };
      });
      const skip = clashes.map(({ day }) => day);
      if (canSkip)
        ways.push({ label: t('schedule.conflict.skip', { count }), timing: wanted, skip });

      const [{ other }] = clashes;
      const details = [
        other ? text.when({ from: other.start, to: other.end }) : t('schedule.conflict.itselfHint'),
        count > 1 && t('schedule.conflict.dates', { count }),
      ];
      const picked = await choose({
        title: other
          ? t('schedule.conflict.with', { title: other.activity.title })
          : t('schedule.conflict.itself'),
        message: details.filter(Boolean).join('\n'),
        choices: ways.map(({ label }, index) => ({ value: String(index), label })),
      });
      return picked === null ? undefined : ways[Number(picked)];
    },
    [t, text],
  );
}

/**
 * Moves or resizes an occurrence. It asks a series' scope, offers the ways out of a clash and shows
 * any refusal itself, then resolves to whether something was saved.
 */
export function useMoveOccurrence() {
  const { t } = useTranslation();
  const text = useScheduleText();
  const askScope = useAskScope();
  const askWayOut = useAskWayOut();

  return useCallback(
    async (occurrence: Occurrence, { start, end }: { start: number; end: number }) => {
      if (start === occurrence.start && end === occurrence.end) return false;
      try {
        requireEditable(occurrence.activity, ['timing']);
        const scope = await askScope(occurrence, 'move');
        if (!scope) return false;

        const target = {
          ...(await locateLive(readBook(), occurrence.activity.id, occurrence.day)),
          scope,
        };
        const draft = draftOf(target);
        const editFor = ({ timing, skip }: Omit<WayOut, 'label'>) =>
          editOfDraft(target, { ...draft, timing }, newId(), skip);
        const timing = movedTo(
          draft.timing,
          slotOfWindow({ from: start, to: end }, draft.timing.timeZone),
        );
        const conflict = await findConflict(parseEdit(editFor({ timing })) as SaveEdit);
        const way = conflict ? await askWayOut(conflict, timing) : { timing };
        if (!way) return false;

        await commitEdit(editFor(way));
        showToast(t('schedule.moved', { when: text.when(windowOfSlot(way.timing)) }));
        return true;
      } catch (fault) {
        showError(fault);
        return false;
      }
    },
    [askScope, askWayOut, t, text],
  );
}
