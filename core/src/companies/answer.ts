import { deepEqual } from 'fast-equals';

import { Refusal } from '../refusals/refusal';
import type { Activity } from '../schedule/activity';
import { type Candidate, requireFree } from '../schedule/clashes';
import { onceAt, type Slot, windowOfSlot } from '../schedule/timing';
import type { Book } from '../sync/book';
import type { Day } from '../time/days';
import type { Answer, Assignment } from './assignment';
import { allowsStep, statusAfter } from './assignmentStatus';
import { type AssignmentRef, patchAssignment, requireCurrent } from './currentAssignment';

export const awaitsAnswer = ({ status, assignment }: Assignment): boolean =>
  allowsStep(status, 'accept') && !assignment.readOnly;

/** Accepting may overlap only a proposed assignment, or a pending one that arrived later. */
export const acceptanceOf = ({ id, timing, assignment }: Assignment): Candidate => ({
  timing,
  activityId: id,
  ignores: (other: Activity) =>
    other.status === 'proposed' ||
    (other.status === 'pending' && (other.assignment?.assignedAt ?? 0) > assignment.assignedAt),
});

/** A proposed time must be wholly free, both when it is offered and when the admin accepts it. */
export const proposalOf = ({ id }: Assignment, slot: Slot): Candidate => ({
  timing: onceAt(slot),
  activityId: id,
});

export const isSameTime = (one: Slot, other: Slot): boolean =>
  deepEqual(windowOfSlot(one), windowOfSlot(other));

/** The worker's answer. A refusal can name one of their activities, so it is for them alone. */
export async function answerAssignment(book: Book, ref: AssignmentRef, answer: Answer, today: Day) {
  const activity = await requireCurrent(book, ref);
  const status = statusAfter(activity.status, answer.type);
  switch (answer.type) {
    case 'accept':
      await requireFree(book, acceptanceOf(activity), today);
      return patchAssignment(book, activity, { status });
    case 'decline': {
      const assignment = { declineReason: answer.reason || null };
      return patchAssignment(book, activity, { status, assignment });
    }
    case 'propose':
      if (isSameTime(answer.slot, activity.timing)) throw new Refusal('proposalUnchanged');
      await requireFree(book, proposalOf(activity, answer.slot), today);
      return patchAssignment(book, activity, { status, assignment: { proposed: answer.slot } });
  }
}
