import { Refusal } from '@planner/core/refusals/refusal';
import { type Conflict, conflictOf, type SaveEdit } from '@planner/core/schedule/draft';
import { editContextOf } from '@planner/core/sync/edits';
import type { Month } from '@planner/core/time/days';
import { readBook } from '@Stores/edits';
import { useEffect, useReducer, useState } from 'react';

import { useScheduleRows } from './useOccurrences';

const PAUSE_MS = 60;

/** What a save would clash with among the rows on this device. */
export async function findConflict(edit: SaveEdit): Promise<Conflict | null> {
  const book = readBook();
  return conflictOf(book, edit, await editContextOf(book, Date.now()));
}

/**
 * The live check of a memoised edit: its conflict, null when it is free, or undefined when that is
 * not known. It runs again when a series, or an activity in `month`, changes, and on `recheck`.
 */
export function useConflict(edit: SaveEdit | null, month: Month) {
  const [conflict, setConflict] = useState<Conflict | null>();
  const [round, recheck] = useReducer((count: number) => count + 1, 0);
  const { rows } = useScheduleRows({ from: month, to: month });

  useEffect(() => {
    let isCurrent = true;
    const show = (found?: Conflict | null) => isCurrent && setConflict(found);
    // It waits for a pause, so that neither opening a form nor typing a time is held up.
    const timer = setTimeout(() => {
      if (!edit) return show(undefined);
      findConflict(edit).then(show, (fault: unknown) => {
        // Any other refusal is the save's to report.
        if (!(fault instanceof Refusal)) throw fault;
        show(undefined);
      });
    }, PAUSE_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [edit, rows, round]);

  return { conflict, recheck };
}
