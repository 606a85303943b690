import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';

import { startTestServer, type TestServer } from '../testing/testServer';
import { type BankUser, bankUser } from './testing/bankUser';
import { answerLate } from './testing/lateAnswers';
import { referenceTotals } from './testing/referenceTotals';
import { dice, SIMULATED_MONTHS, SimulatedBank } from './testing/simulatedBank';
import { SimulatedUser } from './testing/simulatedUser';

const HISTORIES = Number(process.env.BANK_HISTORIES ?? 12);
const FIRST_SEED = Number(process.env.SEED ?? 1);
const EVENTS = 45;
/** These come more often than the rest. */
const COMMON = [
  'purchase',
  'hold',
  'hold',
  'post',
  'post',
  'enter',
  'enter',
  'enter',
  'correct',
  'correct',
  'sync',
  'sync',
];

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ env: { REQUESTS_PER_MINUTE: '1000000' } });
});
afterEach(() => void vi.restoreAllMocks());
afterAll(() => server.stop());

async function reportedTotals({ api }: BankUser) {
  const totals: [string, number][] = [];
  for (const month of SIMULATED_MONTHS) {
    const { summary } = await api.money.report({ month });
    for (const kind of ['income', 'expenses'] as const) {
      for (const { categoryId, currentCents } of summary[kind].categories) {
        totals.push([[month, 'USD', kind, categoryId].join(' '), currentCents]);
      }
      for (const other of summary.otherCurrencies) {
        totals.push([[month, other.currency, kind, ''].join(' '), other[kind].currentCents]);
      }
    }
  }
  return Object.fromEntries(totals.filter(([, cents]) => cents !== 0));
}

test.each(Array.from({ length: HISTORIES }, (_, index) => FIRST_SEED + index))(
  'history %i ends with the totals of the reference, and every correction in place',
  async (seed) => {
    const random = dice(seed);
    const user = await bankUser(await server.signUp());
    const lateness = dice(-seed);
    answerLate(server.services.aggregator!, () => lateness.roll(1, 15) === 1);
    const bank = new SimulatedBank(server, user, random);
    const person = new SimulatedUser(user, bank, random);
    await bank.open();
    await person.addRentBill();
    const events: Record<string, () => Promise<unknown>> = {
      ...bank.events,
      ...person.events,
      sync: () => bank.sync(),
    };
    for (let count = 0; count < EVENTS; count++)
      await events[random.pick([...Object.keys(events), ...COMMON])!]!();
    await bank.sync();

    for (const entry of person.entries) {
      if (!bank.rows.includes(entry.mergedByHand!)) entry.mergedByHand = undefined;
    }
    expect(await reportedTotals(user)).toEqual(referenceTotals(bank.rows, person.entries));

    const stored = await user.rows('transactions');
    const storedAs = (description: string) =>
      stored.find(({ bank }) => bank?.description === description);
    expect(stored).toHaveLength(bank.rows.length + person.entries.length);
    for (const row of bank.plainRows()) {
      expect(storedAs(row.description)).toMatchObject({
        note: person.notes.get(row) ?? '',
        bank: { isHidden: row.isHidden ?? false, transferMark: row.transferMark ?? null },
        ...(row.chosen && { categoryId: row.chosen }),
      });
    }
    for (const { id, keptApart, mergedByHand } of person.entries) {
      const partnerId = stored.find((row) => row.id === id)!.mergedWith?.id;
      if (keptApart) expect(partnerId).toBeUndefined();
      if (mergedByHand) expect(partnerId).toBe(storedAs(mergedByHand.description)!.id);
    }
    const instances = await user.rows('billInstances');
    expect(
      new Set(instances.filter(({ status }) => status === 'paid').map(({ month }) => month)),
    ).toEqual(person.paidMonths);
    for (const { instanceId, debitId } of person.refusedMatches) {
      expect(instances.find(({ id }) => id === instanceId)?.transactionId).not.toBe(debitId);
    }
  },
);
