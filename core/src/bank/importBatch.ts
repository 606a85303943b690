import { deepEqual } from 'fast-equals';

import { indexCategories } from '../money/category';
import type { Transaction } from '../money/transaction';
import type { Book } from '../sync/book';
import { addDays, type Day, DAY_MS, monthOf } from '../time/days';
import { AggregatorError, providerKey, type ProviderRef, type ProviderRow } from './aggregator';
import { type Filing, rowReader } from './arrivingRow';
import { type BankRow, carriesUsersWord, followRef, isBankRow } from './bankRow';
import { canMerge, writePair } from './pairs';
import { type ImportPlan, planImport, withoutProviderIds } from './planImport';
import { type Listing, recogniseAccounts } from './recogniseAccounts';
import { reconcile } from './reconcile';
import { linkRefunds } from './refunds';

const WITHDRAWN_KEPT_MS = 90 * DAY_MS;
/** How far before an arrival a row that it replaces is looked for. */
const LOOK_BACK_DAYS = 45;

/** A row that the bank took away. It is in no table and no total. */
export interface WithdrawnRow {
  row: BankRow;
  /** Epoch milliseconds. */
  at: number;
}

/** All that one sync brought, with its pages folded together. */
export interface Batch extends Listing {
  rows: readonly ProviderRow[];
  removed: readonly ProviderRef[];
}

interface ImportContext extends Pick<Filing, 'categoryOfMerchant'> {
  now: number;
  /** Later ids must sort later: of two rows that say the same, the older one pairs first. */
  newId: () => string;
  withdrawn: readonly WithdrawnRow[];
  /** The date of the oldest stored row that the batch names by id. Nothing earlier is read. */
  oldestNamed: Day | null;
}

/** An account's ids have changed, so its rows can only be recognised against its whole history. */
export class WholeHistoryNeeded extends Error {}

const earliest = (days: readonly Day[]) => days.reduce((a, b) => (a < b ? a : b));

/** A pair that moved to another row, came back or became fixed is only on its bank side so far. */
async function restorePair(book: Book, row: BankRow, changed: Transaction[]) {
  const { mergedWith } = row;
  if (mergedWith?.state !== 'fixed') return;
  const entry = await followRef(book, mergedWith);
  const other = entry?.mergedWith?.state === 'fixed' && (await followRef(book, entry.mergedWith));
  if (!entry || other || entry.keptApart || !canMerge(entry, row)) return;
  changed.push(entry, ...writePair(book, entry, row, 'fixed'));
}

/** Writes the plan, and returns each changed row as it was and as it is. */
async function writePlan(book: Book, stored: readonly BankRow[], plan: ImportPlan) {
  const storedById = new Map(stored.map((row) => [row.id, row]));
  const changed: Transaction[] = [];
  for (const id of [...plan.withdrawn.map((row) => row.id), ...plan.absorbedIds]) {
    const before = storedById.get(id);
    if (!before) continue;
    book.remove('transactions', before);
    changed.push(before);
  }
  for (const row of plan.rows) {
    const before = storedById.get(row.id);
    if (!before) changed.push(book.insert('transactions', row));
    else if (!deepEqual(before, row))
      changed.push(before, book.update('transactions', before, row));
  }
  for (const row of plan.rows.filter(({ mergedWith }) => mergedWith)) {
    await restorePair(book, row, changed);
  }
  return changed;
}

/** The user may have deleted its category while the row was away. */
function withKnownCategory(row: BankRow, { categories }: Filing): BankRow {
  if (row.categoryId === null || categories.has(row.categoryId)) return row;
  return { ...row, categoryId: null, bank: { ...row.bank, categorySource: 'automatic' } };
}

/** Applies one sync to the book. Returns the withdrawn rows to pass to the next one. */
export async function importBatch(
  book: Book,
  batch: Batch,
  context: ImportContext,
): Promise<WithdrawnRow[]> {
  const { now, newId } = context;
  const { idOf, relinkedAccountIds } = await recogniseAccounts(book, batch, newId);
  if (relinkedAccountIds.size > 0 && !batch.isWholeHistory) throw new WholeHistoryNeeded();
  const waiting = context.withdrawn
    .filter(({ at }) => now - at < WITHDRAWN_KEPT_MS)
    .map(({ row, at }) => ({
      row: relinkedAccountIds.has(row.accountId ?? '') ? withoutProviderIds(row) : row,
      at,
    }));
  const days = [
    ...batch.rows.map(({ date }) => date),
    ...(context.oldestNamed ? [context.oldestNamed] : []),
  ];
  if (days.length === 0 && relinkedAccountIds.size === 0) return waiting;

  const rules = await book.list('merchantRules');
  const filing: Filing = {
    categories: indexCategories(await book.list('categories')),
    learned: new Map(rules.map(({ id, categoryId }) => [id, categoryId])),
    categoryOfMerchant: context.categoryOfMerchant,
  };
  const readRow = rowReader(filing);
  const arrivals = batch.rows
    .filter(({ accountId, amountCents }) => amountCents !== 0 && idOf.get(accountId) !== null)
    .map((row) => {
      const accountId = idOf.get(row.accountId);
      // Skipping the row would lose it for good, so the whole sync waits instead.
      if (!accountId) throw new AggregatorError('unavailable');
      return { row: readRow(row, newId(), accountId), pendingId: row.pendingId };
    });
  const voided = batch.rows.filter(({ amountCents }) => amountCents === 0);
  const removedKeys = new Set(
    [...batch.removed, ...voided].map(({ accountId, id }) =>
      providerKey(idOf.get(accountId) ?? null, id),
    ),
  );

  const accountIds = new Set(idOf.values());
  const isOurs = ({ accountId }: Transaction) => accountId !== null && accountIds.has(accountId);
  const months =
    relinkedAccountIds.size > 0 ? {} : { from: monthOf(addDays(earliest(days), -LOOK_BACK_DAYS)) };
  const stored = (await book.list('transactions', months)).filter(isBankRow).filter(isOurs);
  const withdrawn = waiting.map(({ row }) => withKnownCategory(row, filing)).filter(isOurs);
  const plan = planImport({ stored, withdrawn, arrivals, removedKeys, relinkedAccountIds });

  const changed = await writePlan(book, stored, plan);
  if (changed.length > 0) {
    const refunds = await linkRefunds(book, earliest(changed.map(({ date }) => date)));
    await reconcile(book, [...changed, ...refunds]);
  }

  const backIds = new Set(waiting.length > 0 ? plan.rows.map(({ id }) => id) : []);
  return [
    ...waiting.filter(({ row }) => !backIds.has(row.id) && !plan.absorbedIds.has(row.id)),
    ...plan.withdrawn
      .filter((row) => row.bank.isPending || row.bank.whilePending || carriesUsersWord(row))
      .map((row) => ({ row, at: now })),
  ];
}
