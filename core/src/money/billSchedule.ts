import {
  addMonths,
  type Day,
  dayInMonth,
  type Month,
  monthNumber,
  monthOf,
  monthsBetween,
} from '../time/days';
import type { Bill, BillInstance } from './bill';

export interface BillRows {
  bills: readonly Bill[];
  /** The stored instances of the months asked about. Unpaid ones are undated, so always come too. */
  instances: readonly BillInstance[];
}

const billInstanceId = (billId: string, month: Month): string => `${billId}:${month}`;

function fallsIn({ repeat, firstDueDate }: Bill, month: Month): boolean {
  const monthsOn = monthNumber(month) - monthNumber(monthOf(firstDueDate));
  if (repeat === 'once') return monthsOn === 0;
  return monthsOn >= 0 && (repeat === 'monthly' || monthsOn % 12 === 0);
}

/** What the bill's present terms give for these months, from its `openFrom` on. */
export const scheduledInstances = (bill: Bill, from: Month, to: Month): BillInstance[] =>
  monthsBetween(from > bill.openFrom ? from : bill.openFrom, to)
    .filter((month) => fallsIn(bill, month))
    .map((month) => ({
      id: billInstanceId(bill.id, month),
      billId: bill.id,
      month,
      dueDate: dayInMonth(month, bill.dueDay),
      name: bill.name,
      amountCents: bill.amountCents,
      currency: bill.currency,
      status: 'due',
      transactionId: null,
      transactionDate: null,
    }));

const byDueDate = (a: BillInstance, b: BillInstance) =>
  `${a.dueDate} ${a.name} ${a.id}` < `${b.dueDate} ${b.name} ${b.id}` ? -1 : 1;

/** Every instance of the months `from` to `to`, stored or not, by due date. */
export function billInstancesIn(rows: BillRows, from: Month, to: Month): BillInstance[] {
  const stored = rows.instances.filter(({ month }) => month >= from && month <= to);
  const storedIds = new Set(stored.map(({ id }) => id));
  const unstored = rows.bills
    .flatMap((bill) => scheduledInstances(bill, from, to))
    .filter(({ id }) => !storedIds.has(id));
  return [...stored, ...unstored].sort(byDueDate);
}

/** A bill whose debit has been found is not late: it only waits to be confirmed. */
export const isOverdue = ({ status, dueDate }: BillInstance, today: Day): boolean =>
  status === 'due' && dueDate < today;

/** A month's instances. The current month also carries what is overdue from earlier ones. */
export function billsDueIn(rows: BillRows, month: Month, today: Day): BillInstance[] {
  if (month !== monthOf(today)) return billInstancesIn(rows, month, month);
  return billInstancesIn(rows, '1900-01', month).filter(
    (instance) => instance.month === month || instance.status !== 'paid',
  );
}

/** Cents that have still to leave the user's accounts, by currency. */
export function leftToPay(instances: readonly BillInstance[]): Map<string, number> {
  const left = new Map<string, number>();
  for (const { status, currency, amountCents } of instances) {
    if (status === 'due') left.set(currency, (left.get(currency) ?? 0) + amountCents);
  }
  return left;
}

/** The first due date from today on that the bill's present terms give. */
export function nextDueDate(bill: Bill, today: Day): Day | undefined {
  const from = [monthOf(today), monthOf(bill.firstDueDate), bill.openFrom].reduce((a, b) =>
    a > b ? a : b,
  );
  const upcoming = scheduledInstances(bill, from, addMonths(from, 12));
  return upcoming.find(({ dueDate }) => dueDate >= today)?.dueDate;
}
