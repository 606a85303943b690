import type { Transaction } from '@planner/core/money/transaction';

export const BANK_MARK_ICONS = {
  pending: 'time-outline',
  merged: 'git-merge-outline',
  transfer: 'swap-horizontal',
  hidden: 'eye-off-outline',
} as const;

type BankMark = keyof typeof BANK_MARK_ICONS;

/** What the bank's rules say of a row, as keys of `bank.marks`. */
export function bankMarksOf({ bank, mergedWith }: Transaction): BankMark[] {
  const marks: (BankMark | false | null | undefined)[] = [
    bank?.isPending && 'pending',
    mergedWith && 'merged',
    bank?.isTransfer && 'transfer',
    bank?.isHidden && 'hidden',
  ];
  return marks.filter((mark) => !!mark);
}
