import type { BillInstance } from '../money/bill';
import { billInstancesIn } from '../money/billSchedule';
import { readBillRows, setInstanceState } from '../money/billStore';
import type { Book } from '../sync/book';
import type { MonthSpan } from '../sync/rowSource';
import { addMonths, type Day, monthOf } from '../time/days';
import { type BankRow, byContent, followRef, isBankRow } from './bankRow';
import { BILL_DAYS, billDistance, isBillAmount } from './billTolerance';
import { bestMatching, type Candidate } from './matching';
import { nearbyFinder } from './nearby';
import { readAffected, type Scope } from './scope';

interface Due {
  date: Day;
  amountCents: number;
  instance: BillInstance;
}

// A transfer can pay a bill: a card's payment or a standing order to savings.
const canPayBill = ({ type, bank }: BankRow) =>
  type === 'expense' && !bank.isPending && !bank.isHidden;

/** The months in which a match could exist, or does now. */
async function monthsWithMatches(book: Book, debits: readonly BankRow[]) {
  const matched = await book.list('billInstances', { where: { status: 'match_pending' } });
  const dates = [...debits.map(({ date }) => date), ...matched.map(({ dueDate }) => dueDate)];
  const months = [...new Set(dates.map(monthOf))].sort();
  const [first, last] = [months[0], months.at(-1)];
  return first && last ? { from: addMonths(first, -1), to: addMonths(last, 1) } : undefined;
}

async function readCandidates(book: Book, span: MonthSpan) {
  const rows = await book.list('transactions', span);
  const debits = rows.filter(isBankRow).filter(canPayBill);
  const { from, to } = span.from ? span : ((await monthsWithMatches(book, debits)) ?? {});
  if (!from || !to) return { nodes: [], dues: [], candidates: [] };

  const billRows = await readBillRows(book, addMonths(from, -1), addMonths(to, 1));
  const paidWith = new Set(
    billRows.instances.filter(({ status }) => status === 'paid').map((one) => one.transactionId),
  );
  const dues = billInstancesIn(billRows, from, to)
    .filter(({ status }) => status !== 'paid')
    .map((instance): Due => ({
      date: instance.dueDate,
      amountCents: instance.amountCents,
      instance,
    }));

  const byId = new Map(rows.map((row) => [row.id, row]));
  const paysRecordedBill = async ({ mergedWith }: BankRow) =>
    mergedWith && (byId.get(mergedWith.id) ?? (await followRef(book, mergedWith)))?.billInstanceId;
  const debitsNear = nearbyFinder(debits, ({ currency }) => currency, byContent);
  const candidates: Candidate<Due, BankRow>[] = [];
  for (const due of dues) {
    for (const debit of debitsNear(due.instance.currency, due.date, BILL_DAYS)) {
      if (!isBillAmount(due, debit) || paidWith.has(debit.id)) continue;
      if (debit.bank.rejectedBillInstanceIds.includes(due.instance.id)) continue;
      if (!(await paysRecordedBill(debit))) candidates.push([due, debit]);
    }
  }
  return { nodes: [...dues, ...debits], dues, candidates };
}

/** Offers each unpaid bill the debit that paid it, for the user to confirm. */
export async function matchBills(book: Book, scope: Scope): Promise<void> {
  if ((await book.list('bills')).length === 0) return;
  const { dues, candidates, affected } = await readAffected(scope, BILL_DAYS, (span) =>
    readCandidates(book, span),
  );
  const open = candidates.filter(([due]) => affected.has(due));
  const debitOf = new Map(bestMatching(open, billDistance));
  for (const due of dues.filter((one) => affected.has(one))) {
    const debit = debitOf.get(due);
    const [transactionId, transactionDate] = [debit?.id ?? null, debit?.date ?? null];
    const { instance } = due;
    if (instance.transactionId === transactionId && instance.transactionDate === transactionDate) {
      continue;
    }
    const status = debit ? 'match_pending' : 'due';
    await setInstanceState(book, instance, { status, transactionId, transactionDate });
  }
}
