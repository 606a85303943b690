import { showToast } from '@Components/toast';
import type { BankRow } from '@planner/core/bank/bankRow';
import { locatorOf, type RowWord, rowWordOf } from '@planner/core/bank/rowEdits';
import { diffFields } from '@planner/core/sync/fieldChanges';
import { commitEdit } from '@Stores/edits';
import type { TFunction } from 'i18next';

/** Saves the user's word on a bank row. */
export function correct(row: BankRow, word: Partial<RowWord>) {
  const before = rowWordOf(row);
  const changes = diffFields(before, { ...before, ...word });
  return commitEdit({ action: 'bankRow.update', ...locatorOf(row), changes });
}

/** Gives the merchant's other rows the category that this one has, and says how many changed. */
export async function refileMerchant(row: BankRow, t: TFunction): Promise<void> {
  const changes = await commitEdit({ action: 'bankRow.refileMerchant', ...locatorOf(row) });
  const count = changes.length;
  showToast(count > 0 ? t('bank.row.applied', { count }) : t('bank.row.noneToApply'));
}
