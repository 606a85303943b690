import { locatorOf } from '@planner/core/bank/rowEdits';

import type { BankUser } from './bankUser';
import type { TrueEntry, TrueRow } from './referenceTotals';
import { type dice, RENT_CENTS, type SimulatedBank } from './simulatedBank';

/** A person who enters expenses and corrects the import at random, and what they have said. */
export class SimulatedUser {
  entries: TrueEntry[] = [];
  readonly notes = new Map<TrueRow, string>();
  readonly refusedMatches: { instanceId: string; debitId: string }[] = [];
  readonly paidMonths = new Set<string>();
  private count = 0;

  constructor(
    private readonly user: BankUser,
    private readonly bank: SimulatedBank,
    private readonly random: ReturnType<typeof dice>,
  ) {}

  addRentBill() {
    const fields = {
      name: 'Rent',
      amountCents: RENT_CENTS,
      firstDueDate: '2026-11-01',
      dueDay: 1,
      repeat: 'monthly',
      reminderDays: 1,
      categoryId: 'home',
    } as const;
    return this.user.edit({ action: 'bill.create', id: 'rent', fields });
  }

  readonly events: Record<string, () => Promise<unknown>> = {
    enter: () => {
      const { roll, pick, day, cents } = this.random;
      const [type, amountCents] = [roll(0, 6) ? 'expense' : 'income', cents()] as const;
      const categoryId = type === 'income' ? 'otherIncome' : pick(['transport', 'travel'])!;
      const { id, date } = this.record({
        date: day(),
        cents: type === 'income' ? amountCents : -amountCents,
        category: categoryId,
      });
      const fields = { type, amountCents, date, categoryId, note: '', accountId: null };
      return this.user.edit({ action: 'transaction.create', id, fields });
    },
    move: () =>
      this.withEntry((entry, locator) => {
        entry.date = this.random.day();
        return this.user.edit({
          action: 'transaction.update',
          ...locator,
          changes: { date: { to: entry.date } },
        });
      }),
    erase: () =>
      this.withEntry((entry, locator) => {
        this.entries = this.entries.filter((one) => one !== entry);
        return this.user.edit({ action: 'transaction.delete', ...locator });
      }),
    keepApart: () =>
      this.withEntry((entry, locator) => {
        Object.assign(entry, { keptApart: true, mergedByHand: undefined });
        return this.user.edit({ action: 'pair.keepApart', ...locator });
      }),
    merge: () =>
      this.withEntry((entry, entryLocator) =>
        this.withRow(async (row, locator) => {
          if (row.isHidden || row.account === 'foreign' || row.cents * entry.cents < 0) return;
          this.unmerge(row);
          Object.assign(entry, { keptApart: false, mergedByHand: row });
          if (row.transferMark) row.transferMark = undefined;
          await this.user.edit({ action: 'pair.merge', entry: entryLocator, row: locator });
        }),
      ),
    correct: () =>
      this.withRow((row, locator) => {
        const { roll, pick } = this.random;
        const update = (changes: object) =>
          this.user.edit({ action: 'bankRow.update', ...locator, changes });
        const kind = roll(0, 3);
        if (kind === 0) {
          const to = pick(['education', 'entertainment'].filter((id) => id !== row.chosen))!;
          this.bank.learned.set(row.merchant + Math.sign(row.cents), (row.chosen = to));
          return update({ categoryId: { to } });
        }
        if (kind === 1)
          return update({ note: { to: this.notes.set(row, `note ${this.count++}`).get(row) } });
        const field = kind === 2 ? 'isHidden' : 'transferMark';
        row[field] = kind === 2 ? !row.isHidden : roll(0, 1) === 1;
        if (row[field]) this.unmerge(row);
        return update({ [field]: { to: row[field] } });
      }),
    payRent: async () => {
      const month = this.random.pick(['2026-11', '2026-12'])!;
      const instance = (await this.user.rows('billInstances')).find((one) => one.month === month);
      const bill = { billId: 'rent', month };
      if (instance?.status === 'paid') return;
      if (instance?.status !== 'match_pending') {
        const { id, date } = this.record({
          date: `${month}-01`,
          cents: -RENT_CENTS,
          category: 'home',
          paysBill: true,
        });
        await this.user.edit({
          action: 'bill.markPaid',
          ...bill,
          expense: { id, date, amountCents: RENT_CENTS },
        });
        return this.paidMonths.add(month);
      }
      const debit = locatorOf({ id: instance.transactionId!, date: instance.transactionDate! });
      const confirms = this.random.roll(0, 1) === 1;
      await this.user.edit({
        action: confirms ? 'bill.confirmPayment' : 'bill.rejectPayment',
        ...bill,
        debit,
      });
      return confirms
        ? this.paidMonths.add(month)
        : this.refusedMatches.push({ instanceId: instance.id, debitId: debit.id });
    },
  };

  private record(fields: Omit<TrueEntry, 'id'>) {
    const entry = { id: `m${String(this.count++).padStart(3, '0')}`, ...fields };
    this.entries.push(entry);
    return entry;
  }

  private unmerge(row: TrueRow) {
    for (const entry of this.entries)
      if (entry.mergedByHand === row) entry.mergedByHand = undefined;
  }

  private async withEntry(
    act: (entry: TrueEntry, locator: ReturnType<typeof locatorOf>) => Promise<unknown>,
  ) {
    const entry = this.random.pick(this.entries.filter(({ paysBill }) => !paysBill));
    if (entry) await act(entry, locatorOf(entry));
  }

  /** The user sees the row as of the last sync, whatever the bank has done to it since. */
  private async withRow(
    act: (row: TrueRow, locator: ReturnType<typeof locatorOf>) => Promise<unknown>,
  ) {
    const row = this.random.pick(this.bank.plainRows().filter((one) => this.bank.seen.has(one)));
    if (!row) return;
    const shown = (await this.user.rows('transactions')).find(
      ({ bank }) => bank?.description === row.description,
    );
    await act(row, locatorOf(shown!));
  }
}
