import { Refusal } from '../refusals/refusal';
import type { Book } from '../sync/book';
import { UNDATED } from '../sync/defineTable';
import type { RowSource } from '../sync/rowSource';
import { addDays, type Day, dayFromNumber, dayNumber, firstDayOf, monthOf } from '../time/days';
import { dayNumberOfWall, dayOfWall } from '../time/wallClock';
import type { Activity } from './activity';
import { findMark, readMarks, writeMark } from './markStore';
import { datesBetween, fallsOn } from './recurrence';
import { repeats, type Timing } from './timing';

/** The rows that "all future" has split one series into. */
export function readParts(source: RowSource, { seriesId, timing }: Activity) {
  // A series is undated, so any one month finds it.
  const month = monthOf(timing.start);
  return source.list('activities', { from: month, to: month, where: { seriesId } });
}

/**
 * The row and mark behind an occurrence. When its series has been split since the caller saw it,
 * this is the part that now holds that date.
 */
export async function locate(book: Book, id: string, day: Day) {
  const named = await book.require('activities', id);
  if (!repeats(named.timing)) return { activity: named, day: dayOfWall(named.timing.start) };
  const activity = fallsOn(named.timing, day)
    ? named
    : (await readParts(book, named)).find(({ timing }) => fallsOn(timing, day));
  if (!activity) throw new Refusal('notFound');
  return { activity, day, mark: await findMark(book, activity.id, day) };
}

/** Like `locate`, but a deleted occurrence refuses the edit. */
export async function locateLive(book: Book, id: string, day: Day) {
  const found = await locate(book, id, day);
  if (found.mark?.skipped) throw new Refusal('notFound');
  return found;
}

export function endingBefore(timing: Timing, day: Day): Timing {
  const { until } = timing.rule;
  if (until !== null && until < day) return timing;
  return { ...timing, rule: { ...timing.rule, until: addDays(day, -1) } };
}

/** Whether any date of a series is not skipped. It reads marks a month at a time, from the end. */
export async function hasLiveDate(book: Book, id: string, timing: Timing): Promise<boolean> {
  if (timing.rule.until === null) return true;
  const dates = datesBetween(timing, dayNumberOfWall(timing.start), dayNumber(timing.rule.until));
  let month = UNDATED;
  let skipped = new Set<Day>();
  for (const date of dates.reverse()) {
    const day = dayFromNumber(date);
    if (monthOf(day) !== month) {
      month = monthOf(day);
      const marks = await readMarks(book, id, firstDayOf(month), day);
      skipped = new Set(marks.filter((mark) => mark.skipped).map((mark) => mark.day));
    }
    if (!skipped.has(day)) return true;
  }
  return false;
}

/** Skips those of the dates that the series generates, and refuses to leave it empty. */
export async function skipDates(book: Book, { id, timing }: Activity, days: readonly Day[] = []) {
  if (!repeats(timing)) return;
  const dates = [...new Set(days)].filter((day) => fallsOn(timing, day)).sort();
  const marks = dates[0] ? await readMarks(book, id, dates[0], dates[dates.length - 1]) : [];
  const markOn = new Map(marks.map((mark) => [mark.day, mark]));
  for (const day of dates) {
    writeMark(book, { activityId: id, day }, markOn.get(day), { skipped: true });
  }
  if (!(await hasLiveDate(book, id, timing))) throw new Refusal('everyDateSkipped');
}
