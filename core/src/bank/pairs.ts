import type { Transaction } from '../money/transaction';
import type { Book } from '../sync/book';
import { followRef } from './bankRow';
import { choosePairs, PAIR_REACH, pairCandidates } from './pairCandidates';
import { readAffected, type Scope } from './scope';
import type { BankPair } from './transactionDetails';

const isFixed = (row: Transaction) => row.mergedWith?.state === 'fixed';

const sideOf = ({ id, date, amountCents }: Transaction, state: BankPair['state']): BankPair => ({
  id,
  date,
  amountCents,
  state,
});

/** One manual entry and one visible bank row, in the same direction and currency. */
export const canMerge = (a: Transaction, b: Transaction): boolean =>
  !a.bank !== !b.bank &&
  a.type === b.type &&
  a.currency === b.currency &&
  !(a.bank ?? b.bank)?.isHidden;

/** Writes both sides of a pair, and returns them. */
export const writePair = (book: Book, a: Transaction, b: Transaction, state: BankPair['state']) => [
  book.update('transactions', a, { mergedWith: sideOf(b, state) }),
  book.update('transactions', b, { mergedWith: sideOf(a, state) }),
];

function setPair(book: Book, scope: Scope, row: Transaction, side: BankPair | null) {
  const stored = row.mergedWith;
  const isSame =
    stored?.id === side?.id &&
    stored?.date === side?.date &&
    stored?.amountCents === side?.amountCents &&
    stored?.state === side?.state;
  if (isSame) return;
  scope.add(row);
  scope.add(book.update('transactions', row, { mergedWith: side }));
}

/** A fixed pair follows its two rows wherever they move, and ends when either is gone. */
export async function tendFixedPairs(book: Book, scope: Scope): Promise<void> {
  const rows = await book.list('transactions', scope.months(0));
  for (const row of rows.filter(isFixed).filter(scope.touches(0))) {
    const other = row.mergedWith && (await followRef(book, row.mergedWith));
    const holds = other && other.mergedWith?.id === row.id && canMerge(row, other);
    setPair(book, scope, row, holds ? sideOf(other, 'fixed') : null);
  }
}

/** De-duplication: pairs manual entries with the bank rows that repeat them. */
export async function pairDuplicates(book: Book, scope: Scope): Promise<void> {
  const { nodes, affected, found } = await readAffected(scope, PAIR_REACH, async (months) => {
    const rows = (await book.list('transactions', months)).filter((row) => !isFixed(row));
    const found = pairCandidates(rows);
    return { nodes: rows, found, candidates: [...found.exact, ...found.billed] };
  });
  const partners = new Map<Transaction, Transaction>();
  for (const [entry, row] of choosePairs(found)) partners.set(entry, row).set(row, entry);

  for (const row of nodes) {
    if (!affected.has(row)) continue;
    const partner = partners.get(row);
    const entry = row.bank ? partner : row;
    // A later row can shift a chain of like pairs. The user has already agreed to these merges.
    const state = entry?.mergedWith?.state ?? 'new';
    setPair(book, scope, row, partner ? sideOf(partner, state) : null);
  }
}
