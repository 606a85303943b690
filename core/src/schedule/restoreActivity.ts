import { z } from 'zod';

import { Refusal } from '../refusals/refusal';
import { Book } from '../sync/book';
import type { RowSource } from '../sync/rowSource';
import { addDays, type Day, daySchema, monthOf } from '../time/days';
import {
  type Activity,
  activityDetailsSchema,
  activityFieldsSchema,
  isConfirmed,
} from './activity';
import { kindSchema } from './activityType';
import { type Candidate, requireFree } from './clashes';
import { deleteActivity, type Deletion } from './deleteActivity';
import { readMarks, writeMark } from './markStore';
import { slotOn } from './occurrences';
import { fallsOn } from './recurrence';
import { activityIdSchema } from './saveActivity';
import { skipDates } from './series';
import { onceAt, repeats, slotSchema } from './timing';

const MAX_PARTS = 50;
const MAX_MARKS = 1500;
const MAX_MOVES = 100;

const markSchema = z.object({
  activityId: activityIdSchema,
  day: daySchema,
  done: z.boolean(),
  skipped: z.boolean(),
  moved: slotSchema.nullable(),
  details: activityDetailsSchema.extend({ kind: kindSchema }).partial().nullable(),
});

const rowSchema = activityFieldsSchema.extend({
  id: activityIdSchema,
  kind: kindSchema,
  done: z.boolean(),
  seriesId: activityIdSchema.nullable(),
});

export const restoreSchema = z.object({
  activities: z.array(rowSchema).min(1).max(MAX_PARTS),
  marks: z
    .array(markSchema)
    .max(MAX_MARKS)
    .refine((marks) => marks.filter(({ moved }) => moved).length <= MAX_MOVES),
  /** Whether a series that still exists gets its old last date back. */
  extend: z.boolean(),
});

type Restore = z.infer<typeof restoreSchema>;

/** What takes a delete back, worked out before it is made. Null when it removes too much. */
export async function undoOf(source: RowSource, deletion: Deletion): Promise<Restore | null> {
  const deleted = await deleteActivity(new Book(source), deletion);
  return restoreSchema.safeParse({ ...deleted, extend: deletion.scope === 'future' }).data ?? null;
}

async function restoreRow(book: Book, row: Restore['activities'][number], extend: boolean) {
  const { id, timing } = row;
  const month = monthOf(timing.start);
  const [stored] = await book.list('activities', { from: month, to: month, where: { id } });
  if (!stored) {
    await book.require('activityTypes', row.typeId);
    const activity = book.insert('activities', {
      ...row,
      ...(repeats(timing) ? { seriesId: row.seriesId ?? id, done: false } : { seriesId: null }),
      status: 'active',
      assignment: null,
    });
    return { activity, added: [{ activityId: id, timing }] };
  }
  if (!repeats(stored.timing)) throw new Refusal('alreadyExists');

  const { rule } = stored.timing;
  const { until } = timing.rule;
  const grows = extend && rule.until !== null && (until === null || until > rule.until);
  if (!grows || rule.until === null) return { activity: stored, added: [] };
  const longer = { ...stored.timing, rule: { ...rule, until } };
  return {
    activity: book.update('activities', stored, { timing: longer }),
    added: [{ activityId: id, timing: longer, fromDay: addDays(rule.until, 1) }],
  };
}

async function restoreMarks(book: Book, series: Activity, marks: Restore['marks']) {
  const marksByDay = new Map(marks.map((mark) => [mark.day, mark]));
  const days = [...marksByDay.keys()].sort();
  const stored = days[0] ? await readMarks(book, series.id, days[0], days[days.length - 1]) : [];
  const storedByDay = new Map(stored.map((mark) => [mark.day, mark]));
  const added: Candidate[] = [];
  for (const [day, mark] of marksByDay) {
    if (!repeats(series.timing) || !fallsOn(series.timing, day)) continue;
    const before = storedByDay.get(day);
    writeMark(book, mark, before, mark);
    if (!mark.skipped && (mark.moved || before?.skipped || before?.moved)) {
      const timing = onceAt(mark.moved ?? slotOn(series, day));
      added.push({ activityId: series.id, occurrenceDay: day, timing });
    }
  }
  return added;
}

export async function restoreActivity(
  book: Book,
  { activities, marks, extend }: Restore,
  today: Day,
) {
  for (const typeId of new Set(marks.map(({ details }) => details?.typeId))) {
    if (typeId) await book.require('activityTypes', typeId);
  }
  const candidates: Candidate[] = [];
  for (const row of activities) {
    const { activity, added } = await restoreRow(book, row, extend);
    const own = marks.filter(({ activityId }) => activityId === row.id);
    candidates.push(...added, ...(await restoreMarks(book, activity, own)));
    await skipDates(book, activity);
  }
  // An unanswered assignment may well have been on top of it before the delete.
  const ignores = (other: Activity) => !isConfirmed(other);
  for (const candidate of candidates) await requireFree(book, { ...candidate, ignores }, today);
}
