import { deepEqual } from 'fast-equals';
import { z } from 'zod';

import { Refusal } from '../refusals/refusal';
import type { Book } from '../sync/book';
import { idSchema } from '../sync/defineTable';
import { fieldChangesSchema, mergeFields } from '../sync/fieldChanges';
import { type Day, daySchema } from '../time/days';
import {
  type Activity,
  type ActivityDetails,
  activityDetailsSchema,
  type ActivityFields,
  activityFieldsSchema,
  detailsOf,
  type StoredDetails,
} from './activity';
import { hasAddress } from './activityType';
import type { Candidate } from './clashes';
import { writeMark } from './markStore';
import { occurrenceOn, slotOn } from './occurrences';
import { locateLive, skipDates } from './series';
import { onceAt, repeats, slotSchema } from './timing';
import { updateFrom } from './updateFrom';

/** Leaves room for the date that a mark's id adds. */
export const activityIdSchema = idSchema.max(80);
export const occurrenceShape = { id: activityIdSchema, day: daySchema };

/** The dates to leave out of a series, for "Skip those dates and save". */
const skipSchema = z.array(daySchema).max(1000).optional();

export const createShape = { id: activityIdSchema, fields: activityFieldsSchema, skip: skipSchema };

/** A single activity, or a series from `day` on. `newId` names the later half if it splits. */
export const updateShape = {
  ...occurrenceShape,
  newId: activityIdSchema,
  changes: fieldChangesSchema(activityFieldsSchema),
  skip: skipSchema,
};

export const updateOneShape = {
  ...occurrenceShape,
  changes: fieldChangesSchema(activityDetailsSchema.extend({ slot: slotSchema })),
};

type Payload<Shape extends z.ZodRawShape> = z.output<z.ZodObject<Shape>>;

/** What an update from `day` on is compared with: the row as if it started that day. */
export const fieldsFrom = (activity: Activity, day: Day): ActivityFields => ({
  ...detailsOf(activity),
  timing: { ...slotOn(activity, day), rule: activity.timing.rule },
});

export function requireEditable({ assignment }: Activity, fields: readonly string[]): void {
  if (assignment?.readOnly) throw new Refusal('assignmentCopyReadOnly');
  const workers = ['typeId', 'reminderMin', 'done'];
  if (assignment && !fields.every((field) => workers.includes(field))) {
    throw new Refusal('assignmentLocked');
  }
}

/** The fields that follow from a type. */
async function typeDetails(book: Book, typeId: string) {
  const kind = (await book.get('activityTypes', typeId))?.kind;
  if (!kind) throw new Refusal('notFound', { field: 'typeId' });
  return hasAddress(kind) ? { kind } : { kind, address: null, lat: null, lng: null };
}

async function withType(
  book: Book,
  activity: Activity,
  patch: Partial<ActivityDetails>,
): Promise<Partial<StoredDetails>> {
  if (patch.typeId === undefined) return patch;
  const details = await typeDetails(book, patch.typeId);
  // The company chose an assignment's kind and address.
  return activity.assignment ? patch : { ...patch, ...details };
}

// Each of these writes its rows and returns the timing to check, or null when no time changed.

export async function createActivity(
  book: Book,
  { id, fields, skip }: Payload<typeof createShape>,
): Promise<Candidate> {
  const activity = book.insert('activities', {
    ...fields,
    ...(await typeDetails(book, fields.typeId)),
    id,
    status: 'active',
    done: false,
    seriesId: repeats(fields.timing) ? id : null,
    assignment: null,
  });
  await skipDates(book, activity, skip);
  return { activityId: id, timing: fields.timing };
}

export async function updateActivity(
  book: Book,
  edit: Payload<typeof updateShape>,
): Promise<Candidate | null> {
  const { activity, day } = await locateLive(book, edit.id, edit.day);
  const patch = mergeFields(fieldsFrom(activity, day), edit.changes);
  if (Object.keys(patch).length === 0) return null;
  requireEditable(activity, Object.keys(patch));

  const { timing, ...changed } = patch;
  const details = await withType(book, activity, changed);
  const { saved, candidate } = await updateFrom(book, activity, day, edit.newId, details, timing);
  await skipDates(book, saved, edit.skip);
  return candidate;
}

export async function updateOccurrence(
  book: Book,
  edit: Payload<typeof updateOneShape>,
): Promise<Candidate | null> {
  const { activity, day, mark } = await locateLive(book, edit.id, edit.day);
  // Another device has turned the series into a single activity.
  if (!repeats(activity.timing)) throw new Refusal('changedElsewhere', { field: 'timing' });
  const ownSlot = slotOn(activity, day);
  const shown = {
    ...detailsOf(occurrenceOn(activity, day, mark).activity),
    slot: mark?.moved ?? ownSlot,
  };
  const { slot = null, ...changed } = mergeFields(shown, edit.changes);

  const edited = { ...mark?.details, ...(await withType(book, activity, changed)) };
  const differing = Object.entries(edited).filter(
    ([name, value]) => value !== activity[name as keyof StoredDetails],
  );
  writeMark(book, { activityId: activity.id, day }, mark, {
    details: Object.fromEntries(differing),
    ...(slot && { moved: deepEqual(slot, ownSlot) ? null : slot }),
  });
  return slot && { activityId: activity.id, occurrenceDay: day, timing: onceAt(slot) };
}
