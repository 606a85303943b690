import type { Book } from '../sync/book';
import { addMonths, type Month } from '../time/days';
import type { Bill, BillInstance } from './bill';
import { type BillRows, scheduledInstances } from './billSchedule';

export async function readBillRows(book: Book, from: Month, to: Month): Promise<BillRows> {
  return {
    bills: await book.list('bills'),
    instances: await book.list('billInstances', { from, to }),
  };
}

/** Stores the bill's instances before `month`, so that its terms no longer decide them. */
export async function closeMonthsBefore(book: Book, bill: Bill, month: Month): Promise<Bill> {
  if (month <= bill.openFrom) return bill;
  const to = addMonths(month, -1);
  const stored = await book.list('billInstances', {
    from: bill.openFrom,
    to,
    where: { billId: bill.id },
  });
  for (const instance of scheduledInstances(bill, bill.openFrom, to)) {
    if (!stored.some(({ id }) => id === instance.id)) book.insert('billInstances', instance);
  }
  return book.update('bills', bill, { openFrom: month });
}

type InstanceState = Pick<BillInstance, 'status' | 'transactionId' | 'transactionDate'>;

/** The way to change an instance, stored or not. It is kept only while it holds something. */
export async function setInstanceState(
  book: Book,
  instance: BillInstance,
  patch: Partial<InstanceState>,
): Promise<void> {
  const { id, billId, month } = instance;
  const [stored] = await book.list('billInstances', { from: month, to: month, where: { id } });
  const changed = { ...(stored ?? instance), ...patch };
  const bill = await book.get('bills', billId);
  const isBlank = changed.status === 'due';
  const isKept = changed.status === 'paid' || (bill && (!isBlank || month < bill.openFrom));

  if (stored && isKept) book.update('billInstances', stored, patch);
  else if (stored) book.remove('billInstances', stored);
  else if (isKept) book.insert('billInstances', changed);
  if (bill && changed.status === 'paid') await closeMonthsBefore(book, bill, addMonths(month, 1));
}
