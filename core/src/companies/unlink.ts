import { type Slot, windowOfSlot } from '../schedule/timing';
import type { Book } from '../sync/book';
import { type Assignment, type AssignmentStatus, isAssignment } from './assignment';
import { patchAssignment } from './currentAssignment';
import { cancelAssignment } from './dispatch';
import type { Membership } from './membership';

/** Accepted work that has begun is past. Unconfirmed work is still to come until it ends. */
function isStillToCome(status: AssignmentStatus, slot: Slot, now: number): boolean {
  const { from, to } = windowOfSlot(slot);
  return (status === 'accepted' ? from : to) > now;
}

/** What the warning before unlinking or removal lists. */
export const isCancelledByUnlinking = (status: AssignmentStatus, slot: Slot, now: number) =>
  status !== 'declined' && status !== 'cancelled' && isStillToCome(status, slot, now);

export const isLinkedTo = ({ assignment }: Assignment, companyId: string): boolean =>
  assignment.companyId === companyId && !assignment.readOnly;

/** Ends a membership in the member's own book. Returns how many assignments that cancelled. */
export async function unlink(book: Book, membership: Membership, now: number): Promise<number> {
  const { companyId } = membership;
  const assignments = (await book.list('activities', { where: { assignment: { companyId } } }))
    .filter(isAssignment)
    .filter((activity) => isLinkedTo(activity, companyId));
  let cancelledCount = 0;
  for (const activity of assignments) {
    const { status, timing } = activity;
    const isCancelled = isCancelledByUnlinking(status, timing, now);
    if (isCancelled) cancelledCount += 1;
    patchAssignment(book, isCancelled ? cancelAssignment(book, activity) : activity, {
      ...(isStillToCome(status, timing, now) && { address: null, lat: null, lng: null, notes: '' }),
      assignment: { readOnly: true },
    });
  }
  book.remove('memberships', membership);
  return cancelledCount;
}
