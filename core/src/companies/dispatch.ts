import type { Language } from '../account/language';
import { PROFILE_ID } from '../account/profile';
import { Refusal } from '../refusals/refusal';
import { DEFAULT_REMINDER_MIN } from '../schedule/activity';
import { findClashes } from '../schedule/clashes';
import { typeForKind } from '../schedule/defaultTypes';
import { readOccurrences } from '../schedule/readSchedule';
import { onceAt, type Slot, windowOfSlot } from '../schedule/timing';
import type { Book } from '../sync/book';
import { editContextOf } from '../sync/edits';
import { isSameTime, proposalOf } from './answer';
import type { Assignment, AssignmentFields, AssignmentKind } from './assignment';
import { type AssignmentStep, statusAfter } from './assignmentStatus';
import {
  type AssignmentPatch,
  type AssignmentRef,
  patchAssignment,
  requireCurrent,
} from './currentAssignment';
import type { Membership } from './membership';

// What an admin does to a worker's book. No refusal here may tell anything of the rest of it.

const KIND_NAMES: Record<AssignmentKind, Record<Language, string>> = {
  visit: { en: 'Visit', es: 'Visita' },
  service: { en: 'Service', es: 'Servicio' },
};

async function detailsFor(book: Book, fields: AssignmentFields, companyName: string) {
  const { locale } = await book.require('profiles', PROFILE_ID);
  const { kind, notes, address, lat, lng } = fields;
  const point = lat === null || lng === null ? { lat: null, lng: null } : { lat, lng };
  const title = `${KIND_NAMES[kind][locale]} · ${companyName}`;
  return { title, kind, notes, address: address || null, ...point };
}

/** Later than every assignment that the slot overlaps, even if two servers' clocks disagree. */
async function arrivalAt(book: Book, slot: Slot, now: number): Promise<number> {
  const rivals = await readOccurrences(book, windowOfSlot(slot));
  return Math.max(now, ...rivals.map(({ activity }) => (activity.assignment?.assignedAt ?? 0) + 1));
}

function takeStep(book: Book, activity: Assignment, step: AssignmentStep, patch: AssignmentPatch) {
  return patchAssignment(book, activity, {
    ...patch,
    status: statusAfter(activity.status, step),
    assignment: { ...patch.assignment, version: activity.assignment.version + 1 },
  });
}

/** It is delivered even if it clashes: the worker then declines it or proposes another time. */
export async function deliverAssignment(
  book: Book,
  { companyId, companyName }: Pick<Membership, 'companyId' | 'companyName'>,
  { id, ...fields }: AssignmentFields & { id: string },
  now: number,
): Promise<Assignment> {
  const activity: Assignment = {
    id,
    ...(await detailsFor(book, fields, companyName)),
    typeId: typeForKind(await book.list('activityTypes'), 'visit').id,
    reminderMin: DEFAULT_REMINDER_MIN,
    timing: onceAt(fields.slot),
    status: 'pending',
    done: false,
    seriesId: null,
    assignment: {
      companyId,
      companyName,
      version: 1,
      assignedAt: await arrivalAt(book, fields.slot, now),
      declineReason: null,
      proposed: null,
      readOnly: false,
    },
  };
  book.insert('activities', activity);
  return activity;
}

/** A changed time must be answered again. */
export async function editAssignment(
  book: Book,
  ref: AssignmentRef,
  fields: AssignmentFields,
  now: number,
): Promise<Assignment> {
  const activity = await requireCurrent(book, ref);
  const details = await detailsFor(book, fields, activity.assignment.companyName);
  if (isSameTime(fields.slot, activity.timing)) return takeStep(book, activity, 'amend', details);
  const assignedAt = await arrivalAt(book, fields.slot, now);
  return takeStep(book, activity, 'reschedule', {
    ...details,
    timing: onceAt(fields.slot),
    done: false,
    assignment: { assignedAt, declineReason: null, proposed: null },
  });
}

export const cancelAssignment = (book: Book, activity: Assignment): Assignment =>
  takeStep(book, activity, 'cancel', { done: false, assignment: { proposed: null } });

export async function decideProposal(
  book: Book,
  ref: AssignmentRef,
  step: 'acceptProposal' | 'rejectProposal',
  now: number,
): Promise<Assignment> {
  const activity = await requireCurrent(book, ref);
  const { proposed } = activity.assignment;
  const patch: AssignmentPatch = { assignment: { proposed: null } };
  if (proposed && step === 'acceptProposal') {
    const { today } = await editContextOf(book, now);
    const clashes = await findClashes(book, proposalOf(activity, proposed), today);
    if (clashes.length > 0) throw new Refusal('proposedTimeTaken');
    patch.timing = onceAt(proposed);
  }
  return takeStep(book, activity, step, patch);
}
