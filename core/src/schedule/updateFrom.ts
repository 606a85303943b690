import { deepEqual } from 'fast-equals';

import type { Book } from '../sync/book';
import { addDays, type Day } from '../time/days';
import { dayOfWall } from '../time/wallClock';
import type { Activity, StoredDetails } from './activity';
import type { Candidate } from './clashes';
import { type MarkState, readMarks, writeMark } from './markStore';
import { slotOn } from './occurrences';
import { fallsOn, firstDateOf } from './recurrence';
import { endingBefore, hasLiveDate, readParts } from './series';
import { repeats, slotOf, type Timing } from './timing';

type Details = Partial<StoredDetails>;

const withoutEnd = (timing: Timing) => ({ ...timing, rule: { ...timing.rule, until: null } });

/** What needs checking when one timing replaces another. A new last date adds only later dates. */
function candidateOf({ id, timing }: Activity, before: Timing): Candidate | null {
  if (!deepEqual(withoutEnd(timing), withoutEnd(before))) return { activityId: id, timing };
  const { until } = before.rule;
  const grows = until !== null && (timing.rule.until === null || timing.rule.until > until);
  return grows ? { activityId: id, timing, fromDay: addDays(until, 1) } : null;
}

function updateSingle(book: Book, activity: Activity, details: Details, timing: Timing): Activity {
  if (!repeats(timing)) return book.update('activities', activity, { ...details, timing });
  const { id, done } = activity;
  const day = firstDateOf(timing);
  if (day) writeMark(book, { activityId: id, day }, undefined, { done });
  return book.update('activities', activity, { ...details, timing, done: false, seriesId: id });
}

/** The edited occurrence takes the new values even where it had its own. */
function yielding(state: MarkState, details: Details, slotChanged: boolean): MarkState {
  const kept = Object.entries(state.details ?? {}).filter(([name]) => !(name in details));
  return { ...state, details: Object.fromEntries(kept), moved: slotChanged ? null : state.moved };
}

async function splitSeries(
  book: Book,
  series: Activity,
  day: Day,
  newId: string,
  details: Details,
  timing: Timing,
): Promise<Activity> {
  const past = endingBefore(series.timing, day);
  const keepsPast = await hasLiveDate(book, series.id, past);
  const marks = await readMarks(book, series.id, keepsPast ? day : dayOfWall(past.start));

  for (const part of await readParts(book, series)) {
    const isLater = part.id !== series.id && dayOfWall(part.timing.start) >= day;
    if (isLater) book.update('activities', part, details);
  }

  const done = marks.some((mark) => mark.day === day && mark.done);
  const patch = { ...details, timing, ...(!repeats(timing) && { seriesId: null, done }) };
  // With no past to keep, the row keeps its id, which other devices' queued edits name.
  if (keepsPast) book.update('activities', series, { timing: past });
  const saved = keepsPast
    ? book.insert('activities', { ...series, ...patch, id: newId })
    : book.update('activities', series, patch);

  const slotChanged = !deepEqual(slotOf(timing), slotOn(series, day));
  for (const mark of marks) {
    book.remove('occurrenceMarks', mark);
    if (!repeats(timing) || mark.day < day || !fallsOn(timing, mark.day)) continue;
    const state = mark.day === day ? yielding(mark, details, slotChanged) : mark;
    writeMark(book, { activityId: saved.id, day: mark.day }, undefined, state);
  }
  return saved;
}

/**
 * Changes a single activity, or a series from `day` on. Marks stay on every date that the new
 * timing still generates, and new details also reach the parts split off earlier for later dates.
 */
export async function updateFrom(
  book: Book,
  activity: Activity,
  day: Day,
  newId: string,
  details: Details,
  newTiming?: Timing,
) {
  const before = { ...slotOn(activity, day), rule: activity.timing.rule };
  const timing = newTiming ?? before;
  const saved = repeats(before)
    ? await splitSeries(book, activity, day, newId, details, timing)
    : updateSingle(book, activity, details, timing);
  return { saved, candidate: candidateOf(saved, before) };
}
