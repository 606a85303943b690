import { Book } from '../sync/book';
import type { EditContext } from '../sync/defineEdit';
import type { EditOf } from '../sync/edits';
import { diffFields, overwriting } from '../sync/fieldChanges';
import type { RowSource } from '../sync/rowSource';
import { type Day, weekdayOf } from '../time/days';
import { dayOfWall } from '../time/wallClock';
import { type Activity, type ActivityFields, detailsOf } from './activity';
import { checkedOccurrences, type Clash, clashesIn, readAround } from './clashes';
import type { Scope } from './deleteActivity';
import { freeTimesIn, reachMs } from './freeTimes';
import type { OccurrenceMark } from './occurrenceMark';
import { occurrenceOn, slotOn } from './occurrences';
import { createActivity, fieldsFrom, updateActivity, updateOccurrence } from './saveActivity';
import { canonicalRule, onceAt, repeats, type Slot, slotOf, type Timing } from './timing';

export type SaveEdit = EditOf<'activity.create' | 'activity.update' | 'activity.updateOccurrence'>;

/** What an editor has open. */
export interface EditTarget {
  activity: Activity;
  day: Day;
  mark?: OccurrenceMark;
  scope: Scope;
}

export const isOneOfSeries = ({ activity, scope }: EditTarget): boolean =>
  scope === 'this' && repeats(activity.timing);

/** The values that an editor starts from. */
export function draftOf(target: EditTarget): ActivityFields {
  const { activity, day, mark } = target;
  if (!isOneOfSeries(target)) return fieldsFrom(activity, day);
  const timing = onceAt(mark?.moved ?? slotOn(activity, day));
  return { ...detailsOf(occurrenceOn(activity, day, mark).activity), timing };
}

/** The edit that saves a draft: of the target, or with none of a new activity. */
export function editOfDraft(
  target: EditTarget | null,
  draft: ActivityFields,
  newId: string,
  skip?: Day[],
): SaveEdit {
  if (!target) return { action: 'activity.create', id: newId, fields: draft, skip };
  const place = { id: target.activity.id, day: target.day };
  const before = draftOf(target);
  if (!isOneOfSeries(target)) {
    return { action: 'activity.update', ...place, newId, changes: diffFields(before, draft), skip };
  }
  const withSlot = (fields: ActivityFields) => ({
    ...detailsOf(fields),
    slot: slotOf(fields.timing),
  });
  const changes = diffFields(withSlot(before), withSlot(draft));
  return { action: 'activity.updateOccurrence', ...place, changes };
}

/** The same save, set to win over whatever has been changed since the editor opened. */
export const overwritingSave = (edit: SaveEdit): SaveEdit =>
  'changes' in edit ? ({ ...edit, changes: overwriting(edit.changes) } as SaveEdit) : edit;

/** What was typed into an update, laid over what its target holds now. */
export function draftOfEdit(
  edit: Exclude<SaveEdit, { action: 'activity.create' }>,
  current: ActivityFields,
): ActivityFields {
  const typed = Object.entries(edit.changes).flatMap(([name, change]) => {
    if (!change) return [];
    return [name === 'slot' ? ['timing', onceAt(change.to as Slot)] : [name, change.to]];
  });
  return { ...current, ...(Object.fromEntries(typed) as Partial<ActivityFields>) };
}

/** The timing at another slot. A weekly rule swaps the old start's weekday for the new one. */
export function movedTo({ start, rule }: Timing, slot: Slot): Timing {
  const [left, reached] = [weekdayOf(dayOfWall(start)), weekdayOf(dayOfWall(slot.start))];
  const swaps = rule.weekdays.includes(left) && !rule.weekdays.includes(reached);
  const weekdays = rule.weekdays.map((weekday) => (swaps && weekday === left ? reached : weekday));
  return { ...slotOf(slot), rule: canonicalRule({ ...rule, weekdays }) };
}

export interface Conflict {
  clashes: [Clash, ...Clash[]];
  /** Whether skipping the clashing dates would leave a series with others. */
  canSkip: boolean;
  freeTimes: Timing[];
}

function write(book: Book, edit: SaveEdit) {
  if (edit.action === 'activity.create') return createActivity(book, edit);
  return edit.action === 'activity.update'
    ? updateActivity(book, edit)
    : updateOccurrence(book, edit);
}

/** What a save would clash with, and the ways out. It runs the save's own rule and keeps nothing. */
export async function conflictOf(
  source: RowSource,
  edit: SaveEdit,
  { today, now }: Pick<EditContext, 'today' | 'now'>,
): Promise<Conflict | null> {
  const book = new Book(source);
  const candidate = await write(book, edit);
  if (!candidate) return null;
  const [first, ...rest] = clashesIn(await readAround(book, candidate, today), candidate, today);
  if (!first) return null;

  const whole = { ...candidate, fromDay: undefined };
  const rows = await readAround(book, whole, today, reachMs(candidate.timing));
  const clashes: Conflict['clashes'] = [first, ...rest];
  // The last checked date has no next one to overlap, so it alone proves nothing.
  const free = checkedOccurrences(whole, rows, today).starts.length - clashes.length;
  return {
    clashes,
    canSkip: free > (clashes.some(({ other }) => !other) ? 1 : 0),
    freeTimes: freeTimesIn(rows, candidate, today, now),
  };
}
