import { Refusal } from '../refusals/refusal';
import { slotOf } from '../schedule/timing';
import type { Book } from '../sync/book';
import { type Assignment, isAssignment } from './assignment';

/** An assignment, and the version of it that the user was looking at. */
export interface AssignmentRef {
  id: string;
  version: number;
}

/** Refuses a private activity as if it were missing, and an outdated version with the current one. */
export async function requireCurrent(book: Book, { id, version }: AssignmentRef) {
  const activity = await book.get('activities', id);
  if (!activity || !isAssignment(activity)) throw new Refusal('notFound');
  const { status, timing, assignment } = activity;
  if (assignment.readOnly) throw new Refusal('assignmentCopyReadOnly');
  if (assignment.version !== version) {
    const current = { version: assignment.version, status, ...slotOf(timing) };
    throw new Refusal('assignmentOutdated', current);
  }
  return activity;
}

export type AssignmentPatch = Partial<Omit<Assignment, 'assignment'>> & {
  assignment?: Partial<Assignment['assignment']>;
};

export const patchAssignment = (book: Book, activity: Assignment, patch: AssignmentPatch) =>
  book.update('activities', activity, {
    ...patch,
    assignment: { ...activity.assignment, ...patch.assignment },
  }) as Assignment;
