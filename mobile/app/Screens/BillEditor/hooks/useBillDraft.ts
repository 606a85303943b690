import { useParams } from '@Hooks/useAppNavigation';
import { useFirstValue } from '@Hooks/useFirstValue';
import { useToday } from '@Hooks/useNow';
import { useRefusedEdit } from '@Hooks/useReplica';
import { useRows } from '@Hooks/useRows';
import type { Bill } from '@planner/core/money/bill';
import { type BillFields, billFieldsOf } from '@planner/core/money/billFields';
import { nextDueDate } from '@planner/core/money/billSchedule';
import { mergeFields, overwriting } from '@planner/core/sync/fieldChanges';
import { dayOfMonth } from '@planner/core/time/days';
import { newId } from '@Services/ids';
import { rowsOfEntry } from '@Stores/replica/outboxEntry';

const DEFAULT_REMINDER_DAYS = 3;

export interface BillDraft {
  id: string;
  /** The bill as it stood when the editor opened. Missing for a new one. */
  stored?: Bill;
  /** The date that stands for a stored bill's schedule: its next one, not one of years ago. */
  shownDate?: string;
  fields: BillFields;
  fixKey?: string;
}

/** What the editor starts from: a blank, a stored bill, or what a refused edit held. */
export function useBillDraft(): BillDraft | 'gone' | undefined {
  const params = useParams<'BillEditor'>();
  const today = useToday();
  const { rows } = useRows('bills');
  const refused = useRefusedEdit(params.fixKey);
  const edit = refused?.edit;

  return useFirstValue((): BillDraft | 'gone' => {
    const id = edit && 'id' in edit ? edit.id : params.billId;
    if (id === undefined) {
      const due = { firstDueDate: today, dueDay: dayOfMonth(today), repeat: 'monthly' } as const;
      return {
        id: newId(),
        fields: {
          name: '',
          amountCents: 0,
          categoryId: '',
          reminderDays: DEFAULT_REMINDER_DAYS,
          ...due,
        },
      };
    }
    const stored = rows.find((bill) => bill.id === id);
    const bill = stored ?? (refused && rowsOfEntry(refused, 'bills')[0]);
    if (!bill) return 'gone';
    const shownDate = (stored && nextDueDate(stored, today)) ?? bill.firstDueDate;
    const fields = { ...billFieldsOf(bill), firstDueDate: shownDate };
    const fixes = edit?.action === 'bill.update' && mergeFields(fields, overwriting(edit.changes));
    return { id, stored, shownDate, fields: { ...fields, ...fixes }, fixKey: refused?.key };
  });
}
