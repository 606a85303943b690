import type { Transaction } from '../money/transaction';
import { addDays } from '../time/days';
import { type BankRow, byContent, carriesUsersWord } from './bankRow';
import { bestMatching, type Candidate } from './matching';
import { daysApart, groupBy, nearbyFinder } from './nearby';
import { POSTING_DAYS } from './pairCandidates';

/** A row that lost its provider id, and the row that takes its place. */
type Succession = Candidate<BankRow>;

const key = (...parts: (string | number | boolean | null)[]) => parts.join('\0');
const merchantOf = ({ accountId, type, currency, bank }: BankRow) =>
  key(accountId, type, currency, bank.merchant);
const contentOf = (row: BankRow) =>
  key(merchantOf(row), row.date, row.amountCents, row.bank.description, row.bank.isPending);

const distance = (a: Transaction, b: Transaction) =>
  Math.abs(a.amountCents - b.amountCents) * (POSTING_DAYS + 1) + daysApart(a.date, b.date);

/** The same in every way. When twins outnumber their successors, the user's word is kept first. */
export function sameRows(known: readonly BankRow[], arrived: readonly BankRow[]): Succession[] {
  if (known.length === 0) return [];
  const byWord = (a: BankRow, b: BankRow) =>
    Number(carriesUsersWord(b)) - Number(carriesUsersWord(a)) || byContent(a, b);
  const twins = groupBy([...known].sort(byWord), contentOf);
  return arrived.flatMap((row): Succession[] => {
    const twin = twins.get(contentOf(row))?.shift();
    return twin ? [[twin, row]] : [];
  });
}

function nearestAtMerchant(
  known: readonly BankRow[],
  arrived: readonly BankRow[],
  fits: (before: BankRow, after: BankRow) => boolean,
): Succession[] {
  if (known.length === 0) return [];
  const near = nearbyFinder(arrived, merchantOf, byContent);
  const candidates = [...known].sort(byContent).flatMap((before) =>
    near(merchantOf(before), before.date, POSTING_DAYS)
      .filter((after) => fits(before, after))
      .map((after): Succession => [before, after]),
  );
  return bestMatching(candidates, distance);
}

/** A pending row that is gone, and a posted one within 7 days for up to 30% more. */
export const postedRows = (known: readonly BankRow[], arrived: readonly BankRow[]) =>
  nearestAtMerchant(
    known.filter(({ bank }) => bank.isPending),
    arrived,
    (pending, posted) =>
      !posted.bank.isPending &&
      // A bank may date the posted row by the purchase, a time zone earlier than the hold.
      posted.date >= addDays(pending.date, -1) &&
      posted.amountCents >= pending.amountCents &&
      posted.amountCents * 10 <= pending.amountCents * 13,
  );

/** After a re-link: a row of which the bank changed one of date, amount and wording meanwhile. */
export const revisedRows = (known: readonly BankRow[], arrived: readonly BankRow[]) =>
  nearestAtMerchant(
    known,
    arrived,
    (before, after) =>
      (before.bank.isPending || !after.bank.isPending) &&
      [
        before.date !== after.date,
        before.amountCents !== after.amountCents,
        before.bank.description !== after.bank.description,
      ].filter(Boolean).length <= 1,
  );
