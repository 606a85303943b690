import { useParams } from '@Hooks/useAppNavigation';
import { useFirstValue } from '@Hooks/useFirstValue';
import { useToday } from '@Hooks/useNow';
import { useRefusedEdit } from '@Hooks/useReplica';
import { useRows } from '@Hooks/useRows';
import type { Transaction } from '@planner/core/money/transaction';
import { type TransactionFields, transactionFieldsOf } from '@planner/core/money/transactionFields';
import { mergeFields, overwriting } from '@planner/core/sync/fieldChanges';
import { firstDayOf, monthOf } from '@planner/core/time/days';
import { newId } from '@Services/ids';
import { rowsOfEntry } from '@Stores/replica/outboxEntry';

export interface EntryDraft {
  id: string;
  /** The entry as it stood when the editor opened. Missing for a new one. */
  stored?: Transaction;
  fields: TransactionFields;
  fixKey?: string;
}

/** What the editor starts from: a blank, a stored entry, or what a refused edit held. */
export function useEntryDraft(): EntryDraft | 'gone' | undefined {
  const params = useParams<'TransactionEditor'>();
  const today = useToday();
  const refused = useRefusedEdit(params.fixKey);
  const edit = refused?.edit;
  const id = edit && 'id' in edit ? edit.id : params.transactionId;
  const typed = refused && rowsOfEntry(refused, 'transactions').find((row) => row.id === id);
  const month = params.month ?? monthOf(today);
  // Another device may have moved a refused entry to any month.
  const { rows, loading } = useRows('transactions', refused ? {} : { from: month, to: month });

  function draft(): EntryDraft | 'gone' | undefined {
    if (id === undefined) {
      const date = month === monthOf(today) ? today : firstDayOf(month);
      const type = params.type === 'income' ? 'income' : 'expense';
      return {
        id: newId(),
        fields: { type, amountCents: 0, date, categoryId: '', note: '', accountId: null },
      };
    }
    const stored = rows.find((row) => row.id === id && !row.bank);
    if (!stored && loading) return undefined;
    const row = stored ?? typed;
    if (!row) return 'gone';
    const fields = transactionFieldsOf(row);
    const fixes =
      edit?.action === 'transaction.update' && mergeFields(fields, overwriting(edit.changes));
    return { id, stored, fields: { ...fields, ...fixes }, fixKey: refused?.key };
  }

  return useFirstValue(draft);
}
