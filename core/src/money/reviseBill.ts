import type { Book } from '../sync/book';
import { addMonths, type Day, monthOf } from '../time/days';
import type { Bill, BillInstance } from './bill';
import type { BillFields } from './billFields';
import { scheduledInstances } from './billSchedule';
import { closeMonthsBefore } from './billStore';

/** Gives a bill new terms. Instances that are paid or fell due before today keep the old ones. */
export async function reviseBill(
  book: Book,
  bill: Bill,
  patch: Partial<BillFields>,
  today: Day,
): Promise<void> {
  const thisMonth = monthOf(today);
  const revised = { ...bill, ...patch };
  // A one-off bill is its single instance, so correcting it moves that instance even when overdue.
  const oneOffMonth =
    bill.repeat === 'once' && revised.repeat === 'once' ? monthOf(bill.firstDueDate) : null;
  const isSettled = ({ status, dueDate, month }: BillInstance) =>
    status === 'paid' || (dueDate < today && month !== oneOffMonth);

  const closed = await closeMonthsBefore(book, bill, addMonths(thisMonth, 1));
  const from = revised.repeat === 'once' ? monthOf(revised.firstDueDate) : thisMonth;
  const stored = await book.list('billInstances', { from, where: { billId: bill.id } });
  const reopened = book.update('bills', closed, { ...patch, openFrom: from });

  for (const instance of stored.filter((one) => !isSettled(one))) {
    const [next] = scheduledInstances(reopened, instance.month, instance.month);
    if (next && instance.status === 'match_pending') {
      const { name, amountCents, dueDate } = next;
      book.update('billInstances', instance, { name, amountCents, dueDate });
    } else {
      book.remove('billInstances', instance);
    }
  }

  const settledMonths = stored.filter(isSettled).map(({ month }) => month);
  const lastSettled = settledMonths.sort().pop();
  if (lastSettled) await closeMonthsBefore(book, reopened, addMonths(lastSettled, 1));
}
