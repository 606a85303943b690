import type { Book } from '../sync/book';
import type { RowSource } from '../sync/rowSource';
import { type Day, monthOf } from '../time/days';
import { markId, type OccurrenceMark } from './occurrenceMark';

export type MarkState = Pick<OccurrenceMark, 'done' | 'skipped' | 'moved' | 'details'>;

const UNMARKED: MarkState = { done: false, skipped: false, moved: null, details: null };

/** A series' marks from `first` to `last`, or to its end. */
export async function readMarks(source: RowSource, activityId: string, first: Day, last?: Day) {
  const marks = await source.list('occurrenceMarks', {
    from: monthOf(first),
    to: last && monthOf(last),
    where: { activityId },
  });
  return marks.filter(({ day }) => day >= first && (!last || day <= last));
}

export const findMark = async (source: RowSource, activityId: string, day: Day) =>
  (await readMarks(source, activityId, day, day))[0];

/** Patches an occurrence's mark, of which `stored` is the row if any. An empty mark has no row. */
export function writeMark(
  book: Book,
  { activityId, day }: Pick<OccurrenceMark, 'activityId' | 'day'>,
  stored: OccurrenceMark | undefined,
  patch: Partial<MarkState>,
): void {
  const mark = { ...UNMARKED, ...stored, ...patch, id: markId(activityId, day), activityId, day };
  const details = mark.details && Object.keys(mark.details).length > 0 ? mark.details : null;
  const saysNothing = !mark.done && !mark.skipped && !mark.moved && !details;
  if (stored && saysNothing) book.remove('occurrenceMarks', stored);
  else if (stored) book.update('occurrenceMarks', stored, { ...mark, details });
  else if (!saysNothing) book.insert('occurrenceMarks', { ...mark, details });
}
