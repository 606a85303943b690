import type { SampleBankId, SampleStep } from '@planner/core/bank/sampleScript';
import { Refusal } from '@planner/core/refusals/refusal';
import { and, eq, sql } from 'drizzle-orm';

import { queryRows, type Tx } from '../../db/database';
import { sampleAccounts } from './sampleAccounts';
import { sampleBanks, sampleLinks } from './tables';

const MAX_CHANGES = 200_000;

export type SampleBank = typeof sampleBanks.$inferSelect;
export type PutStep = Extract<SampleStep, { do: 'put' }>;

interface BankRef {
  userId: string;
  id: SampleBankId;
}

export const isBank = ({ userId, id }: BankRef) =>
  and(eq(sampleBanks.userId, userId), eq(sampleBanks.id, id));

/** Locks the user's own copy of a sample bank, which opens in `currency` on first use. */
export async function openBank(tx: Tx, bank: BankRef & { currency: string }): Promise<SampleBank> {
  const [opened] = await tx
    .insert(sampleBanks)
    .values(bank)
    .onConflictDoUpdate({ target: [sampleBanks.userId, sampleBanks.id], set: { id: bank.id } })
    .returning();
  if (!opened) throw new Refusal('notFound');
  return opened;
}

/** Applies steps to a locked bank, and returns it as it then stands. */
export async function applySteps(
  tx: Tx,
  before: SampleBank,
  steps: readonly SampleStep[],
): Promise<SampleBank> {
  const bank = { ...before };
  const { userId, id: bankId } = bank;
  const accountIds = sampleAccounts(bank).map(({ id }) => id);
  const records = new Map<string, object>();
  for (const step of steps) {
    if ('account' in step && !accountIds.includes(step.account)) {
      throw new Refusal('fieldInvalid', { field: 'account' });
    }
    if (step.do === 'put' || step.do === 'remove') {
      const { account, id } = step;
      const row = step.do === 'put' ? { amountCents: step.amountCents, step } : { amountCents: 0 };
      records.set(`${account}/${id}`, { userId, bankId, account, id, seq: ++bank.seq, ...row });
    } else if (step.do === 'closeAccount') {
      bank.closedAccounts = [...new Set([...bank.closedAccounts, step.account])];
    } else if (step.do === 'answer') bank.answers = step.calls;
    else if (step.do === 'setPageSize') bank.pageSize = step.rows;
    else if (step.do === 'failNextRemoval') bank.failsNextRemoval = true;
    else {
      const isItsLink = and(eq(sampleLinks.userId, userId), eq(sampleLinks.bankId, bankId));
      await tx.update(sampleLinks).set({ needsLogin: true }).where(isItsLink);
    }
  }
  if (bank.seq > MAX_CHANGES) throw new Refusal('accountFull', { limit: MAX_CHANGES });
  if (records.size > 0) {
    await tx.execute(
      sql`insert into sample_rows select * from
        json_populate_recordset(null::sample_rows, ${JSON.stringify([...records.values()])}::json)
        on conflict ("userId", "bankId", account, id) do update
        set seq = excluded.seq, "amountCents" = excluded."amountCents", step = excluded.step`,
    );
  }
  await tx.update(sampleBanks).set(bank).where(isBank(bank));
  return bank;
}

export async function runScript(
  tx: Tx,
  bank: BankRef & { currency: string },
  steps: readonly SampleStep[],
): Promise<void> {
  await applySteps(tx, await openBank(tx, bank), steps);
}

interface Change {
  account: string;
  id: string;
  seq: number;
  step: PutStep | null;
}

/** The next page of rows that changed after `seq`, each in its latest form. */
export async function readChanges(tx: Tx, bank: SampleBank, seq: number): Promise<Change[]> {
  const [page] = await queryRows<{ changes: Change[] | null }>(
    tx,
    sql`select json_agg(found order by seq) as changes from (
      select account, id, seq, step from sample_rows
      where "userId" = ${bank.userId} and "bankId" = ${bank.id}
        and seq > ${seq} and seq <= ${seq + bank.pageSize}) found`,
  );
  return page?.changes ?? [];
}

export async function readMovements(tx: Tx, bank: SampleBank): Promise<Map<string, number>> {
  const sums = await queryRows<{ account: string; cents: number }>(
    tx,
    sql`select account, sum("amountCents")::float8 as cents from sample_rows
      where "userId" = ${bank.userId} and "bankId" = ${bank.id} group by account`,
  );
  return new Map(sums.map(({ account, cents }) => [account, cents]));
}
