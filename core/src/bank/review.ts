import { newestFirst } from '../money/monthList';
import type { Transaction } from '../money/transaction';
import { type BankRow, byContent, isBankRow, isRealMoney } from './bankRow';
import { daysApart } from './nearby';
import { canMerge } from './pairs';

const MERGE_CHOICES = 20;

/** The bank rows that wait for the user, and those that they hid. */
export function reviewLists(rows: readonly Transaction[]) {
  const imported = rows.filter(isBankRow);
  const listOf = (test: (row: BankRow) => boolean) => imported.filter(test).sort(newestFirst);
  return {
    unfiled: listOf((row) => row.categoryId === null && !row.mergedWith && isRealMoney(row)),
    merged: listOf(({ mergedWith }) => mergedWith?.state === 'new'),
    hidden: listOf(({ bank }) => bank.isHidden),
  };
}

export type ReviewList = keyof ReturnType<typeof reviewLists>;

/** The free entries most likely to be this bank row. A day apart weighs as much as 3% in amount. */
export function mergeChoices(row: BankRow, rows: readonly Transaction[]): Transaction[] {
  const unlikeness = ({ date, amountCents }: Transaction) =>
    daysApart(date, row.date) * 0.03 + Math.abs(Math.log(amountCents / row.amountCents));
  return rows
    .filter((entry) => !entry.mergedWith && canMerge(entry, row))
    .sort((a, b) => unlikeness(a) - unlikeness(b) || byContent(a, b))
    .slice(0, MERGE_CHOICES);
}
