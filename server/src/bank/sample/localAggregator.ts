import { createHash, randomBytes } from 'node:crypto';

import {
  AggregatorError,
  type AggregatorService,
  type ProviderPage,
} from '@planner/core/bank/aggregator';
import { SAMPLE_BANK_NAMES, sampleBankIdSchema } from '@planner/core/bank/sampleScript';
import { dayAt } from '@planner/core/time/zones';
import { eq } from 'drizzle-orm';

import type { Tx } from '../../db/database';
import type { Services } from '../../services';
import { sampleAccounts } from './sampleAccounts';
import { historySteps } from './sampleHistory';
import {
  applySteps,
  isBank,
  openBank,
  readChanges,
  readMovements,
  type SampleBank,
} from './sampleStore';
import { sampleBanks, sampleLinks } from './tables';

/** Far enough west that few users ever see a row dated tomorrow. */
const BANK_ZONE = 'America/Los_Angeles';

const hashOf = (token: string) => createHash('sha256').update(token).digest('hex');
const isLink = (token: string) => eq(sampleLinks.tokenHash, hashOf(token));

/** Each link has ids of its own for the same accounts and rows, as with a real aggregator. */
const idsOf = (token: string) => {
  const prefix = hashOf(token).slice(0, 6);
  return (id: string) => `${prefix}-${id}`;
};

async function lockLink(tx: Tx, token: string) {
  const [link] = await tx.select().from(sampleLinks).where(isLink(token));
  if (!link) return undefined;
  const [bank] = await tx
    .select()
    .from(sampleBanks)
    .where(isBank({ userId: link.userId, id: link.bankId }))
    .for('update');
  return bank && { bank, needsLogin: link.needsLogin };
}

/** The link's bank, with its history brought up to today. */
async function signedInBank(tx: Tx, token: string, now: number): Promise<SampleBank> {
  const found = await lockLink(tx, token);
  if (!found || found.needsLogin) throw new AggregatorError('login_required');
  const { bank } = found;
  const today = dayAt(now, BANK_ZONE);
  if (bank.historyThrough !== null && bank.historyThrough >= today) return bank;
  const steps = historySteps(bank.id, bank.currency, bank.historyThrough, today);
  return applySteps(tx, { ...bank, historyThrough: today }, steps);
}

/** A cursor is the last change served. Between pages it also holds the bank's count of changes. */
async function pageAfter(
  tx: Tx,
  bank: SampleBank,
  token: string,
  since: string | null,
  repeats: boolean,
) {
  const [served = 0, pagingAt = bank.seq] = since?.split('/').map(Number) ?? [];
  if (pagingAt !== bank.seq) throw new AggregatorError('restart');
  const end = repeats ? served : Math.min(served + bank.pageSize, bank.seq);
  const hasMore = repeats || end < bank.seq;
  const page: ProviderPage = {
    rows: [],
    removed: [],
    hasMore,
    cursor: hasMore ? `${end}/${bank.seq}` : `${end}`,
  };

  const linkId = idsOf(token);
  const currencies = new Map(sampleAccounts(bank).map(({ id, currency }) => [id, currency]));
  for (const change of await readChanges(tx, bank, served)) {
    const [accountId, id, step] = [linkId(change.account), linkId(change.id), change.step];
    if (!step) page.removed.push({ accountId, id });
    else {
      page.rows.push({
        accountId,
        id,
        date: step.date,
        amountCents: step.amountCents,
        currency: currencies.get(step.account) ?? bank.currency,
        description: step.description,
        isPending: step.isPending ?? false,
        pendingId: step.pendingId ? linkId(step.pendingId) : null,
        hint: step.hint ?? null,
      });
    }
  }
  return page;
}

/** Serves each user their own copy of the sample banks, which `runScript` can make misbehave. */
export function localAggregator({ db, now }: Pick<Services, 'db' | 'now'>): AggregatorService {
  return {
    createLink: ({ userRef: userId, grant, currency, repairLinkId }) =>
      db.transaction(async (tx) => {
        const bankId = sampleBankIdSchema.safeParse(grant).data;
        const repaired = repairLinkId === undefined ? undefined : await lockLink(tx, repairLinkId);
        if (!bankId || (repairLinkId && repaired?.bank.id !== bankId))
          throw new AggregatorError('login_required');
        await openBank(tx, { userId, id: bankId, currency });
        const linkId = repairLinkId ?? `sample-token-${randomBytes(16).toString('hex')}`;
        await tx
          .insert(sampleLinks)
          .values({ tokenHash: hashOf(linkId), userId, bankId })
          .onConflictDoUpdate({ target: sampleLinks.tokenHash, set: { needsLogin: false } });
        return {
          linkId,
          institution: { id: bankId, name: SAMPLE_BANK_NAMES[bankId] },
          isSample: true,
        };
      }),

    listAccounts: (token) =>
      db.transaction(async (tx) => {
        const bank = await signedInBank(tx, token, now());
        const movements = await readMovements(tx, bank);
        return sampleAccounts(bank).map((account) => ({
          ...account,
          id: idsOf(token)(account.id),
          balanceCents: account.balanceCents + (movements.get(account.id) ?? 0),
        }));
      }),

    async listTransactions(token, since) {
      // A scripted failure is thrown after the commit, so that it happens once.
      const answer = await db.transaction(async (tx) => {
        const bank = await signedInBank(tx, token, now());
        const [next = 'page', ...answers] = bank.answers;
        if (bank.answers.length > 0)
          await tx.update(sampleBanks).set({ answers }).where(isBank(bank));
        return next === 'page' || next === 'repeat'
          ? pageAfter(tx, bank, token, since, next === 'repeat')
          : next;
      });
      if (answer === 'timeout') return new Promise<never>(() => undefined);
      if (typeof answer === 'string') throw new AggregatorError(answer);
      return answer;
    },

    async removeLink(token) {
      const fails = await db.transaction(async (tx) => {
        const bank = (await lockLink(tx, token))?.bank;
        if (bank?.failsNextRemoval)
          await tx.update(sampleBanks).set({ failsNextRemoval: false }).where(isBank(bank));
        else await tx.delete(sampleLinks).where(isLink(token));
        return bank?.failsNextRemoval;
      });
      if (fails) throw new AggregatorError('unavailable');
    },
  };
}
