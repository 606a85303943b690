import { indexCategories } from '../../money/category';
import { postingOf } from '../../money/posting';
import type { TransactionFields } from '../../money/transactionFields';
import { MemoryAccount } from '../../sync/testing/memoryAccount';
import { FIRST_DAY } from '../../time/days';
import type { ProviderAccount, ProviderRow } from '../aggregator';
import { type BankRow, isBankRow } from '../bankRow';
import { importBatch, type WithdrawnRow } from '../importBatch';
import { locatorOf, type RowWord } from '../rowEdits';

const ACCOUNTS = ['checking', 'savings', 'card'] as const;

export const bankRow = (
  id: string,
  date: string,
  amountCents: number,
  fields: Partial<ProviderRow> = {},
): ProviderRow => ({
  accountId: 'checking',
  id,
  date,
  amountCents,
  currency: 'USD',
  description: 'MARLOW GROCER',
  isPending: false,
  pendingId: null,
  hint: null,
  ...fields,
});

/** A Premium account with one bank, whose syncs the test writes itself. */
export class LinkedAccount extends MemoryAccount {
  private withdrawn: WithdrawnRow[] = [];
  private links = 1;
  private ids = 0;

  static async open(now = '2026-06-30T16:00:00Z') {
    const account = new LinkedAccount(Date.parse(now));
    await account.setPremiumUntil(account.now * 2);
    return account;
  }

  setPremiumUntil(premiumUntil: number) {
    return this.write(async (book) =>
      book.update('profiles', await book.require('profiles', 'me'), { premiumUntil }),
    );
  }

  /** `removed` holds ids, as `account/id` outside the checking account. */
  sync(rows: ProviderRow[], removed: string[] = [], isWholeHistory = false) {
    const accounts = ACCOUNTS.map((type, index): ProviderAccount => ({
      id: type,
      name: type,
      mask: `000${index}`,
      type,
      balanceCents: 0,
      currency: 'USD',
      isClosed: false,
    }));
    const refs = removed.map((ref) => {
      const [id = '', accountId = 'checking'] = ref.split('/').reverse();
      return { accountId, id };
    });
    const link = { id: `link${this.links}`, institution: { id: 'bank', name: 'Sample bank' } };
    return this.write(async (book) => {
      this.withdrawn = await importBatch(
        book,
        { link, accounts, rows, removed: refs, isWholeHistory },
        {
          now: this.now,
          newId: () => `row${String(this.ids++).padStart(6, '0')}`,
          categoryOfMerchant: (description) =>
            description.includes('GROCER') ? 'groceries' : null,
          withdrawn: this.withdrawn,
          oldestNamed: FIRST_DAY,
        },
      );
    });
  }

  /** A new link to the same accounts, with the history that it serves. */
  relink(rows: ProviderRow[]) {
    this.links++;
    return this.sync(rows, [], true);
  }

  enter(id: string, date: string, amountCents: number, fields: Partial<TransactionFields> = {}) {
    const type = amountCents < 0 ? 'expense' : 'income';
    const categoryId = type === 'expense' ? 'dining' : 'salary';
    return this.edit({
      action: 'transaction.create',
      id,
      fields: {
        type,
        date,
        amountCents: Math.abs(amountCents),
        categoryId,
        note: '',
        accountId: null,
        ...fields,
      },
    });
  }

  addBill(
    id: string,
    firstDueDate: string,
    amountCents: number,
    dueDay = Number(firstDueDate.slice(8)),
  ) {
    return this.edit({
      action: 'bill.create',
      id,
      fields: {
        name: id,
        amountCents,
        firstDueDate,
        dueDay,
        repeat: 'monthly',
        reminderDays: 1,
        categoryId: 'home',
      },
    });
  }

  imported(providerId: string): BankRow {
    const row = this.rows('transactions')
      .filter(isBankRow)
      .find(({ bank }) => bank.providerId === providerId);
    if (!row) throw new Error(`No bank row ${providerId}`);
    return row;
  }

  entry(id: string) {
    const row = this.rows('transactions').find((one) => one.id === id);
    if (!row) throw new Error(`No entry ${id}`);
    return row;
  }

  correct(row: BankRow, word: Partial<RowWord>) {
    const changes = Object.fromEntries(Object.entries(word).map(([field, to]) => [field, { to }]));
    return this.edit({ action: 'bankRow.update', ...locatorOf(row), changes });
  }

  /** Cents by `month kind category`, without the zeros. */
  totals(): Record<string, number> {
    const categories = indexCategories(this.rows('categories'));
    const totals: Record<string, number> = {};
    for (const row of this.rows('transactions')) {
      const { kind, subcategoryId, cents } = postingOf(row, categories);
      const key = `${row.date.slice(0, 7)} ${kind} ${subcategoryId}`;
      totals[key] = (totals[key] ?? 0) + cents;
    }
    return Object.fromEntries(Object.entries(totals).filter(([, cents]) => cents !== 0));
  }

  /** Each bill instance that waits for "Confirm payment", with its debit's provider id. */
  matches() {
    return this.rows('billInstances')
      .filter(({ status }) => status === 'match_pending')
      .map(({ billId, month, transactionId }) => ({
        billId,
        month,
        debitId: this.entry(transactionId ?? '').bank?.providerId,
      }))
      .sort((a, b) => (a.billId + ' ' + a.month < b.billId + ' ' + b.month ? -1 : 1));
  }
}
