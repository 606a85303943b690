import { Refusal } from '@planner/core/refusals/refusal';
import { type Conflict, conflictOf, type SaveEdit } from '@planner/core/schedule/draft';
import { editContextOf } from '@planner/core/sync/edits';
import { currentReplica, readBook } from '@Stores/edits';
import { deepEqual } from 'fast-equals';
import { useEffect, useReducer, useState } from 'react';

const PAUSE_MS = 60;

/** What a save would clash with among the rows on this device. */
export async function findConflict(edit: SaveEdit): Promise<Conflict | null> {
  const book = readBook();
  return conflictOf(book, edit, await editContextOf(book, Date.now()));
}

/**
 * The live check of a memoised edit: its conflict, null when it is free, or undefined when that is
 * not known. It runs again when rows change, and on `recheck`, and renders only for a new answer.
 */
export function useConflict(edit: SaveEdit | null) {
  const [conflict, setConflict] = useState<Conflict | null>();
  const [round, recheck] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    let latest: ReturnType<typeof setTimeout> | undefined;
    function checkSoon() {
      clearTimeout(latest);
      const show = (found?: Conflict | null) =>
        timer === latest && setConflict((known) => (deepEqual(known, found) ? known : found));
      // It waits for a pause, so that neither opening a form nor typing a time is held up.
      const timer = setTimeout(() => {
        if (!edit) return show(undefined);
        findConflict(edit).then(show, (fault: unknown) => {
          // Any other refusal is the save's to report.
          if (!(fault instanceof Refusal)) throw fault;
          show(undefined);
        });
      }, PAUSE_MS);
      latest = timer;
    }
    checkSoon();
    const stopListening = currentReplica().state.subscribe(checkSoon);
    return () => {
      stopListening();
      clearTimeout(latest);
      latest = undefined;
    };
  }, [edit, round]);

  return { conflict, recheck };
}
