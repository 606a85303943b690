import { z } from 'zod';

import type { Book } from '../sync/book';
import type { Day } from '../time/days';
import { dayOfWall } from '../time/wallClock';
import type { Activity } from './activity';
import { readMarks, writeMark } from './markStore';
import { markId, type OccurrenceMark } from './occurrenceMark';
import { requireEditable } from './saveActivity';
import { endingBefore, hasLiveDate, locate, readParts } from './series';
import { repeats } from './timing';

export const scopeSchema = z.enum(['this', 'future']);
export type Scope = z.infer<typeof scopeSchema>;

export interface Deletion {
  id: string;
  day: Day;
  scope: Scope;
}

/** The rows that a delete touched, as they were before it. */
interface Deleted {
  activities: Activity[];
  marks: OccurrenceMark[];
}

async function removeMarks(book: Book, { id }: Activity, from: Day) {
  const marks = await readMarks(book, id, from);
  for (const mark of marks) book.remove('occurrenceMarks', mark);
  return marks;
}

function removeSeries(book: Book, series: Activity) {
  book.remove('activities', series);
  return removeMarks(book, series, dayOfWall(series.timing.start));
}

async function deleteFuture(book: Book, series: Activity, day: Day): Promise<Deleted> {
  const deleted: Deleted = { activities: [], marks: [] };
  for (const part of await readParts(book, series)) {
    const timing = endingBefore(part.timing, day);
    if (timing === part.timing) continue;
    deleted.activities.push(part);
    if (await hasLiveDate(book, part.id, timing)) {
      book.update('activities', part, { timing });
      deleted.marks.push(...(await removeMarks(book, part, day)));
    } else {
      deleted.marks.push(...(await removeSeries(book, part)));
    }
  }
  return deleted;
}

export async function deleteActivity(book: Book, deletion: Deletion): Promise<Deleted> {
  const { activity, day, mark } = await locate(book, deletion.id, deletion.day);
  requireEditable(activity, ['timing']);
  if (!repeats(activity.timing)) {
    book.remove('activities', activity);
    return { activities: [activity], marks: [] };
  }
  if (deletion.scope === 'future') return deleteFuture(book, activity, day);

  const place = { activityId: activity.id, day };
  writeMark(book, place, mark, { skipped: true });
  const id = markId(activity.id, day);
  const before = mark ?? { ...place, id, done: false, skipped: false, moved: null, details: null };
  const isEmpty = !(await hasLiveDate(book, activity.id, activity.timing));
  const others = isEmpty ? await removeSeries(book, activity) : [];
  return { activities: [activity], marks: [before, ...others.filter((other) => other.id !== id)] };
}
