import fc from 'fast-check';
import { expect, test } from 'vitest';

import { Refusal } from '../refusals/refusal';
import { addDays, FIRST_DAY } from '../time/days';
import { isBankRow } from './bankRow';
import { reconcile } from './reconcile';
import { linkRefunds } from './refunds';
import { locatorOf } from './rowEdits';
import { bankRow, LinkedAccount } from './testing/linkedAccount';
import { removeAccounts } from './unlink';

const stepSchema = fc.record({
  kind: fc.nat(18),
  // Near month edges, and close enough together to form chains.
  date: fc
    .oneof(fc.integer({ min: 22, max: 40 }), fc.nat(150))
    .map((day) => addDays('2026-03-01', day - 30)),
  cents: fc.constantFrom(-2000, -2000, -2000, -2020, -2400, 2000),
  pick: fc.nat(1000),
  other: fc.nat(1000),
});
type Step = typeof stepSchema extends fc.Arbitrary<infer Value> ? Value : never;

function take(account: LinkedAccount, { kind, date, cents, pick, other }: Step, id: string) {
  const one = <T>(all: readonly T[], index: number) => all[index % all.length];
  const row = one(account.rows('transactions').filter(isBankRow), pick);
  const entry = one(
    account.rows('transactions').filter(({ bank }) => !bank),
    other,
  );
  const bill = one(account.rows('bills'), pick);
  const match = one(
    account.rows('billInstances').filter(({ status }) => status === 'match_pending'),
    pick,
  );
  const accountId = account
    .rows('bankAccounts')
    .find((known) => known.id === row?.accountId)?.providerId;
  const providerId = row?.bank.providerId ?? '';
  const description = one(['MARLOW GROCER', 'HALVERN', 'TRANSFER'], other);

  if (kind < 4)
    return account.sync([
      bankRow(id, date, cents, {
        description,
        accountId: one(['checking', 'card'], pick),
        isPending: pick % 3 === 0,
      }),
    ]);
  if (kind < 7) return account.enter(id, date, cents);
  if (kind === 7 && row)
    return account.sync([
      bankRow(providerId, addDays(row.date, other % 10), cents, { description, accountId }),
    ]);
  if (kind === 8 && row) return account.sync([], [`${accountId}/${providerId}`]);
  if (kind === 9 && row)
    return account.correct(
      row,
      one(
        [
          { isHidden: !row.bank.isHidden },
          { transferMark: pick % 2 === 0 },
          { categoryId: 'health' },
        ],
        other,
      )!,
    );
  if (kind === 10 && entry)
    return account.edit({
      action: one(['transaction.delete', 'pair.keepApart'] as const, pick)!,
      ...locatorOf(entry),
    });
  if (kind === 11 && entry) {
    const changes = one(
      [
        { date: { to: date } },
        { amountCents: { to: Math.abs(cents) } },
        { categoryId: { to: 'travel' } },
      ],
      pick,
    )!;
    return account.edit({ action: 'transaction.update', ...locatorOf(entry), changes });
  }
  if (kind === 12 && entry && row)
    return account.edit({ action: 'pair.merge', entry: locatorOf(entry), row: locatorOf(row) });
  if (kind === 13) return account.addBill(id, date, Math.abs(cents));
  if (kind === 14 && match) {
    const action = one(['bill.confirmPayment', 'bill.rejectPayment'] as const, other)!;
    return account.edit({
      action,
      billId: match.billId,
      month: match.month,
      debit: locatorOf(account.entry(match.transactionId!)),
    });
  }
  const instance = bill && { billId: bill.id, month: date.slice(0, 7) };
  if (kind === 15 && instance)
    return account.edit({
      action: 'bill.markPaid',
      ...instance,
      expense: { id, date, amountCents: bill.amountCents },
    });
  if (kind === 16 && instance)
    return account.edit(
      other % 3
        ? { action: 'bill.markUnpaid', ...instance }
        : { action: 'bill.delete', id: bill.id },
    );
  if (kind === 18 && row && pick % 2 === 0)
    return account.write((book) => removeAccounts(book, [row.accountId!]));
  if (kind === 17 && pick % 4 === 0)
    return account.edit({
      action: 'profile.update',
      changes: { currency: { to: other % 3 ? 'USD' : 'EUR' } },
    });
  if (kind === 17 && bill)
    return account.edit({
      action: 'bill.update',
      id: bill.id,
      changes: { amountCents: { to: Math.abs(cents) } },
    });
}

test('after any change, running the rules over the whole history finds nothing more to do', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(stepSchema, { maxLength: 60, size: 'max' }), async (steps) => {
      const account = await LinkedAccount.open('2026-07-15T16:00:00Z');
      for (const [index, step] of steps.entries()) {
        await take(account, step, `s${index}`)?.catch((fault: unknown) => {
          if (!(fault instanceof Refusal)) throw fault;
        });
        const remaining = await account.write(async (book) => {
          await linkRefunds(book, FIRST_DAY);
          await reconcile(book, 'all');
        });
        expect(remaining).toEqual([]);
        for (const { id, mergedWith } of account.rows('transactions')) {
          if (mergedWith)
            expect(account.entry(mergedWith.id).mergedWith).toMatchObject({
              id,
              state: mergedWith.state,
            });
        }
      }
    }),
    { seed: 5, numRuns: Number(process.env.BANK_HISTORIES ?? 150) },
  );
}, 600_000);
