import type { Transaction } from '../money/transaction';
import { type BankRow, byContent, compareText, isBankRow, isRealMoney } from './bankRow';
import { BILL_DAYS, billDistance, isBillAmount } from './billTolerance';
import { bestMatching, type Candidate, firstFree } from './matching';
import { daysApart, nearbyFinder } from './nearby';

const PAIR_DAYS = 3;
/** How long a pending row takes to post, as far as the rules look. */
export const POSTING_DAYS = 7;
export const PAIR_REACH = PAIR_DAYS + POSTING_DAYS;

type Pair = Candidate<Transaction, BankRow>;

interface PairCandidates {
  /** Equal amounts, in the order in which they get their turn. */
  exact: Pair[];
  /** An expense that "Mark paid" recorded, and a debit within the bill tolerance. */
  billed: Pair[];
}

const kindKey = ({ type, currency }: Transaction) => type + currency;

/** A posted row first pairs as it did while pending, so a tip or a later date loses no pair. */
function firstSeen(row: BankRow) {
  const { whilePending } = row.bank;
  return whilePending && daysApart(whilePending.date, row.date) <= POSTING_DAYS
    ? whilePending
    : row;
}

/** `rows` holds nothing from a fixed pair. */
export function pairCandidates(rows: readonly Transaction[]): PairCandidates {
  const manual = rows.filter((row) => !row.bank && !row.keptApart);
  const bank = manual.length > 0 ? rows.filter(isBankRow).filter(isRealMoney) : [];
  const manualAmounts = new Set(manual.map(({ amountCents }) => amountCents));
  const manualNear = nearbyFinder(manual, (row) => kindKey(row) + row.amountCents, byContent);

  // Bank rows in date order, each taking the earliest free entry, make the most pairs.
  const inTurn = (turns: { row: BankRow; as: { date: string; amountCents: number } }[]) =>
    turns
      .filter(({ as }) => manualAmounts.has(as.amountCents))
      .sort((a, b) => compareText(a.as.date, b.as.date) || byContent(a.row, b.row))
      .flatMap(({ row, as }) =>
        manualNear(kindKey(row) + as.amountCents, as.date, PAIR_DAYS).map((entry): Pair => [
          entry,
          row,
        ]),
      );
  const firstTurns = bank.map((row) => ({ row, as: firstSeen(row) }));
  const secondTurns = firstTurns
    .filter(({ row, as }) => as !== row)
    .map(({ row }) => ({ row, as: row }));

  const recorded = manual.filter((row) => row.billInstanceId).sort(byContent);
  const debitsNear = nearbyFinder(recorded.length > 0 ? bank : [], kindKey, byContent);
  const billed = recorded.flatMap((entry) =>
    debitsNear(kindKey(entry), entry.date, BILL_DAYS)
      .filter((debit) => isBillAmount(entry, debit))
      .map((debit): Pair => [entry, debit]),
  );
  return { exact: [...inTurn(firstTurns), ...inTurn(secondTurns)], billed };
}

export function choosePairs({ exact, billed }: PairCandidates): Pair[] {
  const pairs = firstFree(exact);
  const taken = new Set(pairs.flat());
  const open = billed.filter(([entry, debit]) => !taken.has(entry) && !taken.has(debit));
  return [...pairs, ...bestMatching(open, billDistance)];
}
