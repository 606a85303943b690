import type { ApiClient } from '@planner/core/contract/contract';
import { addDays, monthOf } from '@planner/core/time/days';
import { windowOfDays } from '@planner/core/time/zones';

import { keyedHash } from '../../auth/keyedHash';
import { resetCodes } from '../../auth/tables';
import { put } from '../../bank/testing/bankUser';
import { createCompany, keyed, slotAt, visitAt } from '../../companies/testing/sampleCompany';
import { PASSWORD, signUpForm } from '../../testing/apiUser';
import type { FurnishedAccount } from '../../testing/furnishAccount';
import type { TestServer } from '../../testing/testServer';
import type { Call } from './calls';
import { exampleEdits } from './exampleEdits';

type Example<Procedure> = Procedure extends (input: infer Input) => unknown
  ? Input | (() => Promise<Input>)
  : never;
type Examples = {
  [Feature in keyof ApiClient]?: {
    [Name in keyof ApiClient[Feature]]?: Example<ApiClient[Feature][Name]>;
  };
};

async function exampleRoutes(server: TestServer, account: FurnishedAccount): Promise<Examples> {
  const { user, colleague, id, today, companyId, memberId, assigned } = account;
  const { api, email } = user;
  const { cursor } = await api.sync.manifest();
  const onMember = keyed({ companyId, memberId });
  const onProposal = keyed({ id: assigned, version: 1 });
  const visit = visitAt(`${addDays(today, 2)}T02:00`);
  const receipt = () => api.billing.buyTestPlan({ planId: 'monthly' });

  return {
    auth: {
      signUp: signUpForm(),
      signIn: { email, password: PASSWORD },
      requestReset: { email },
      async resetPassword() {
        const { db, secretKey, now } = server.services;
        const code = '12345678';
        const stored = { codeHash: keyedHash(secretKey, code), expiresAt: now() + 60_000 };
        await db.statement((tx) =>
          tx.insert(resetCodes).values({ userId: user.userId, ...stored }),
        );
        return { email, code, password: PASSWORD };
      },
    },
    account: { delete: { confirmation: 'DELETE' } },
    sync: { buckets: { buckets: [monthOf(today)] }, changes: { cursor: cursor - 1 } },
    money: { report: { month: monthOf(today) } },
    bank: {
      link: { id: 'new', grant: 'travel' },
      repair: { id: id('link'), grant: 'empty' },
      unlink: { id: id('link'), rows: 'keep' },
      async removeAccount() {
        await api.bank.unlink({ id: id('link'), rows: 'keep' });
        const { rows } = await api.sync.buckets({ buckets: ['undated'] });
        return { id: rows.bankAccounts!.find(({ type }) => type === 'checking')!.id };
      },
      async sync() {
        await api.bank.scriptSample({ bank: 'empty', steps: [put('new', today, -500)] });
      },
      scriptSample: { bank: 'empty', steps: [put('new', today, -500, { pendingId: 'old' })] },
    },
    billing: { redeem: receipt, restore: receipt, buyTestPlan: { planId: 'monthly' } },
    companies: {
      create: keyed({ name: 'New' }),
      join: async () => keyed({ code: await (await createCompany(colleague)).invite() }),
      leave: keyed({ companyId: account.employerId }),
      close: keyed({ companyId }),
      invite: keyed({ companyId, role: 'employee' as const }),
      members: { companyId },
      setRole: { ...onMember, role: 'admin' },
      removeMember: onMember,
      teamSchedule: { companyId, memberId, ...windowOfDays(today, addDays(today, 6), 'UTC') },
      assignments: { companyId, memberId },
      assign: {
        ...onMember,
        fields: visit,
        otherMemberIds: [memberId],
        otherDays: [addDays(today, 3)],
      },
      assignment: { id: assigned },
      editAssignment: { ...onProposal, fields: visit },
      cancelAssignment: onProposal,
      decideProposal: { ...onProposal, decision: 'accept' },
      answer: keyed({
        id: account.received,
        version: 1,
        answer: { type: 'propose' as const, slot: slotAt(`${addDays(today, 2)}T02:00`) },
      }),
    },
    push: { register: { token: 'new' } },
  };
}

/** For a call, an input that succeeds on the account, if one is known. It may first change rows. */
export async function examplesFor(server: TestServer, account: FurnishedAccount) {
  const [routes, edits] = [await exampleRoutes(server, account), await exampleEdits(account)];
  const ready = (example: unknown) => (typeof example === 'function' ? example() : example);
  return async ({ name }: Call): Promise<unknown> => {
    const [, action] = name.split('edit ');
    if (action)
      return keyed({ edit: { ...(await ready(edits[action as keyof typeof edits])), action } });
    const [feature = '', procedure = ''] = name.split('.');
    return ready((routes as Record<string, Record<string, unknown>>)[feature]?.[procedure]);
  };
}
