import type { RefusalData } from '@planner/core/refusals/refusal';
import type { Edit } from '@planner/core/sync/edits';
import type { RowChange } from '@planner/core/sync/rowChange';
import type { Row, TableName } from '@planner/core/sync/tables';

export const OUTBOX_FORMAT = 1;

export type EntryState =
  | { status: 'queued' }
  /** Applied by the server. It is kept until the cache has caught up. */
  | { status: 'sent' }
  /** In "Needs attention". */
  | { status: 'refused'; refusal: RefusalData }
  /** In "Needs attention" with the refused edit that it depends on. */
  | { status: 'waiting'; forKey: string };

export interface OutboxEntry {
  format: typeof OUTBOX_FORMAT;
  /** The idempotency key. */
  key: string;
  /** A count, not a time: the device's clock may be wrong. */
  order: number;
  edit: Edit;
  /** What the rule gave on this device. It is shown until the server's rows arrive. */
  changes: RowChange[];
  state: EntryState;
}

export const isShown = ({ state }: OutboxEntry): boolean =>
  state.status === 'queued' || state.status === 'sent';

/** The rows of a table as the edit would have left them. */
export const rowsOfEntry = <T extends TableName>({ changes }: OutboxEntry, table: T): Row<T>[] =>
  changes.flatMap((change) => (change.table === table && change.row ? [change.row as Row<T>] : []));

const changedFields = ({ edit }: OutboxEntry) =>
  'changes' in edit ? Object.keys(edit.changes) : [];

/** Whether `later` uses a row that `earlier` created, or a field's value that it set. */
export function dependsOn(later: OutboxEntry, earlier: OutboxEntry): boolean {
  const editText = JSON.stringify(later.edit);
  const sharesField = changedFields(later).some((field) => changedFields(earlier).includes(field));
  return earlier.changes.some(({ table, id, isNew }) => {
    const sharesRow = later.changes.some((change) => change.table === table && change.id === id);
    return isNew ? sharesRow || editText.includes(`"${id}"`) : sharesRow && sharesField;
  });
}
