import fc from 'fast-check';

import { MemoryAccount } from '../../sync/testing/memoryAccount';
import { addDays } from '../../time/days';
import type { BillFields } from '../billFields';
import { DEFAULT_CATEGORY_IDS } from '../defaultCategories';
import type { MonthLedger } from '../summarizeMonth';
import type { Transaction } from '../transaction';
import { manualEntry, type TransactionFields } from '../transactionFields';

export const defaultCategories = new MemoryAccount().rows('categories');

export const entryFields = (fields: Partial<TransactionFields> = {}): TransactionFields => ({
  type: 'expense',
  amountCents: 2000,
  date: '2027-01-01',
  categoryId: 'food',
  note: '',
  accountId: null,
  ...fields,
});

export const billFields = (fields: Partial<BillFields> = {}): BillFields => ({
  name: 'Rent',
  amountCents: 95_000,
  firstDueDate: '2027-01-05',
  dueDay: Number((fields.firstDueDate ?? '2027-01-05').slice(8)),
  repeat: 'monthly',
  reminderDays: 3,
  categoryId: 'home',
  ...fields,
});

let made = 0;

export const spent = (
  date: string,
  amountCents: number,
  categoryId: string | null,
  rest: Partial<Transaction> = {},
): Transaction => ({
  ...manualEntry(`t${made++}`, 'USD', entryFields({ date, amountCents })),
  categoryId,
  ...rest,
});

export const ledgerOf = (
  month: string,
  transactions: Transaction[],
  today = '2030-01-01',
): MonthLedger => ({
  month,
  today,
  currency: 'USD',
  categories: defaultCategories,
  transactions,
});

const dayNearMarch = fc.integer({ min: 0, max: 70 }).map((days) => addDays('2027-01-27', days));

/** March 2027, with refunds, uncategorised rows, a second currency and rows outside both months. */
export const anyLedger = fc
  .tuple(
    fc.array(
      fc
        .record({
          date: dayNearMarch,
          amountCents: fc.oneof(
            fc.constantFrom(500, 1000),
            fc.integer({ min: 1, max: 9_999_999_999 }),
          ),
          categoryId: fc.constantFrom(null, 'food', 'dining', ...DEFAULT_CATEGORY_IDS),
          type: fc.constantFrom('expense', 'expense', 'income'),
          currency: fc.constantFrom('USD', 'USD', 'USD', 'EUR'),
          note: fc.constantFrom('', 'a', 'b', 'c', 'd', 'e', 'f', 'g'),
        })
        .map((row) => spent(row.date, row.amountCents, row.categoryId, row)),
      { maxLength: 80, size: 'max' },
    ),
    dayNearMarch,
  )
  .map(([transactions, today]) => ledgerOf('2027-03', transactions, today));
