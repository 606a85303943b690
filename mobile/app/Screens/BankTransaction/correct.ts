import type { BankRow } from '@planner/core/bank/bankRow';
import { locatorOf, type RowWord, rowWordOf } from '@planner/core/bank/rowEdits';
import { diffFields } from '@planner/core/sync/fieldChanges';
import { commitEdit } from '@Stores/edits';

/** Saves the user's word on a bank row. */
export function correct(row: BankRow, word: Partial<RowWord>) {
  const before = rowWordOf(row);
  const changes = diffFields(before, { ...before, ...word });
  return commitEdit({ action: 'bankRow.update', ...locatorOf(row), changes });
}
