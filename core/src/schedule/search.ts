import { foldText } from '../text/userText';
import { type Day, dayFromNumber, dayNumber, LAST_DAY } from '../time/days';
import { dayNumberOfWall, dayOfWall } from '../time/wallClock';
import type { Activity, StoredDetails } from './activity';
import { markId } from './occurrenceMark';
import { type Occurrence, occurrenceOn, type ScheduleRows } from './occurrences';
import { datesBetween, nextDates } from './recurrence';
import { sortByStart } from './sortByStart';
import { repeats } from './timing';

/** How many of a series' dates are tried, in search of one that is not skipped. */
const DATES_TRIED = 400;

// Rows are never changed in place, so each is folded once however much is typed.
const foldedTexts = new WeakMap<object, string>();

function textOf(details: StoredDetails): string {
  const known = foldedTexts.get(details);
  if (known !== undefined) return known;
  const { title, notes, address } = details;
  const text = foldText(`${title} ${notes} ${address ?? ''}`);
  foldedTexts.set(details, text);
  return text;
}

const singles = new WeakMap<Activity, Occurrence>();

function onlyOccurrence(activity: Activity): Occurrence {
  const known = singles.get(activity);
  if (known) return known;
  const occurrence = occurrenceOn(activity, dayOfWall(activity.timing.start));
  singles.set(activity, occurrence);
  return occurrence;
}

/** A series' next dates, then its past ones from the latest. */
function* nearestDates({ timing }: Activity, today: Day) {
  const next = nextDates(timing, today, 1);
  yield* next;
  if (next.length > 0) yield* nextDates(timing, today, DATES_TRIED).slice(1);
  const last = Math.min(dayNumber(today) - 1, dayNumber(timing.rule.until ?? LAST_DAY));
  for (const date of datesBetween(timing, dayNumberOfWall(timing.start), last).reverse()) {
    yield dayFromNumber(date);
  }
}

/**
 * The activities whose title, notes or address hold every word, ignoring case and accents. A series
 * appears once, at its nearest date, and so does each occurrence that matches by text of its own.
 */
export function searchSchedule(rows: ScheduleRows, query: string, today: Day, now: number) {
  const words = foldText(query).split(' ');
  const matches = (details: StoredDetails) => {
    const text = textOf(details);
    return words.every((word) => text.includes(word));
  };
  const marks = new Map(rows.marks.map((mark) => [mark.id, mark]));
  const series = new Map<string, Activity>();
  const found: Occurrence[] = [];

  for (const activity of rows.activities) {
    if (repeats(activity.timing)) series.set(activity.id, activity);
    else if (matches(activity)) found.push(onlyOccurrence(activity));
  }
  for (const activity of [...series.values()].filter(matches)) {
    for (const day of nearestDates(activity, today)) {
      const mark = marks.get(markId(activity.id, day));
      const occurrence = occurrenceOn(activity, day, mark);
      if (mark?.skipped || !matches(occurrence.activity)) continue;
      found.push(occurrence);
      break;
    }
  }
  for (const mark of rows.marks) {
    const activity = mark.details && !mark.skipped && series.get(mark.activityId);
    if (!activity || matches(activity)) continue;
    const occurrence = occurrenceOn(activity, mark.day, mark);
    if (matches(occurrence.activity)) found.push(occurrence);
  }

  const sorted = sortByStart(found);
  return {
    upcoming: sorted.filter(({ end }) => end > now),
    past: sorted.filter(({ end }) => end <= now).reverse(),
  };
}
