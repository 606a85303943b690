import { Refusal } from '@planner/core/refusals/refusal';
import { Book } from '@planner/core/sync/book';
import type { Edit } from '@planner/core/sync/edits';
import { overwriting } from '@planner/core/sync/fieldChanges';
import type { RowChange } from '@planner/core/sync/rowChange';

import type { OutboxEntry } from './replica/outboxEntry';
import type { Replica } from './replica/replica';
import { useSession } from './session';

/** Lets the tap that made an edit paint before the work of sending it begins. */
const SEND_DELAY_MS = 150;

export function currentReplica(): Replica {
  const { replica } = useSession.getState();
  if (!replica) throw new Refusal('signedOut');
  return replica;
}

/** Resolves once what was queued has been sent and the server's changes are shown, or that failed. */
export const syncNow = (): Promise<void> => currentReplica().sync();

/**
 * Saves an edit on this device and sends it when it can. Rejects with the rule's `Refusal`.
 * `replaces` is the key of the refused edit that this one fixes.
 */
export async function commitEdit(edit: Edit, replaces?: string): Promise<RowChange[]> {
  const replica = currentReplica();
  const changes = await replica.commit(edit, replaces);
  setTimeout(() => void replica.sync(), SEND_DELAY_MS);
  return changes;
}

/** What `commitEdit` would change or refuse. Nothing is saved. */
export const previewEdit = (edit: Edit): Promise<RowChange[]> => currentReplica().preview(edit);

/** The rows on this device, unsent edits included, for core's functions that read a book. */
export const readBook = (): Book => new Book(currentReplica().rows);

export const retryEdit = ({ edit, key }: OutboxEntry) => commitEdit(edit, key);

/** Sends a refused edit again, this time over whatever was changed elsewhere. */
export const forceEdit = ({ edit, key }: OutboxEntry) =>
  commitEdit(
    'changes' in edit ? ({ ...edit, changes: overwriting(edit.changes) } as Edit) : edit,
    key,
  );

/** Also discards the edits that wait for it. */
export const discardEdit = ({ key }: OutboxEntry): Promise<void> => currentReplica().discard(key);
