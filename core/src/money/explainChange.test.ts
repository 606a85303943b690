import fc from 'fast-check';
import { expect, test } from 'vitest';

import { entriesOf } from './entries';
import { explainChange } from './explainChange';
import { reasonsWithin } from './mainReason';
import { anyLedger, ledgerOf, spent } from './testing/samples';
import type { Transaction } from './transaction';

const february = (cents: number, rest = {}) => spent('2027-02-20', cents, 'food', rest);
const march = (cents: number, rest = {}) => spent('2027-03-02', cents, 'food', rest);
const reasonFor = (rows: Transaction[], today?: string) =>
  reasonsWithin(ledgerOf('2027-03', rows, today), { kind: 'expense' }).get('food');

test('names more payments at the same price', () => {
  expect(reasonFor([february(500), march(500), march(500), march(520)])).toEqual({
    cause: 'frequency',
    previousCount: 1,
    currentCount: 3,
  });
});

test('names larger payments', () => {
  expect(reasonFor([february(500), february(700), march(900), march(900)])).toEqual({
    cause: 'size',
    previousCents: 600,
    currentCents: 900,
  });
});

test('names one payee, however its name was typed', () => {
  const rows = [february(500, { note: 'joes cafe' }), march(900, { note: 'Joe’s  Café' })];
  expect(reasonFor(rows)).toMatchObject({
    cause: 'payee',
    payee: { name: 'Joe’s  Café', changeCents: 400 },
  });
});

test('names a refund', () => {
  expect(reasonFor([february(500), march(500), march(300, { type: 'income' })])).toEqual({
    cause: 'refunds',
    previousCents: 0,
    currentCents: 300,
  });
});

test('does not call it a saving when the payment is simply not due yet', () => {
  const rows = [february(90_000, { note: 'Rent' })];
  expect(reasonFor(rows, '2027-03-10')).toMatchObject({ cause: 'timing', laterCents: 90_000 });
  expect(reasonFor(rows, '2027-03-25')).toMatchObject({ cause: 'payee' });
});

test('both tellings add up to the change, to the cent', () => {
  fc.assert(
    fc.property(anyLedger, (ledger) => {
      const why = explainChange(entriesOf(ledger, { kind: 'expense' }), null);
      expect(why.frequencyCents + why.sizeCents + why.refundsCents).toBe(why.changeCents);
      expect(why.payees.reduce((sum, payee) => sum + payee.changeCents, why.elsewhereCents)).toBe(
        why.changeCents,
      );
    }),
    { seed: 4 },
  );
});
