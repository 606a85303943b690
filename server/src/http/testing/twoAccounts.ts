import { randomUUID } from 'node:crypto';

import type { TableName } from '@planner/core/sync/tables';

import { everyRowOf, furnishAccount, type FurnishedAccount } from '../../testing/furnishAccount';
import { openTestDatabase } from '../../testing/testDatabase';
import { startTestServer } from '../../testing/testServer';
import type { Call } from './calls';
import { examplesFor } from './examples';
import { findPlaces } from './places';
import { undoableDatabase } from './undoableDatabase';

export const STRANGER = 'stranger';
const TODAY = '2027-01-01';
const TEXTS = [
  TODAY,
  `${TODAY}T10:00`,
  '2027-01',
  'America/New_York',
  '#123456',
  'USD',
  'US',
  '12345678',
  'ABCDEFGH',
  'someone@example.com',
  randomUUID(),
];

/** Only narrows the search: a field that is not here is tried with ids of every kind. */
const KIND_OF_FIELD: Record<string, TableName | 'companies' | 'members'> = {
  typeId: 'activityTypes',
  reassignTo: 'activityTypes',
  activityId: 'activities',
  seriesId: 'activities',
  categoryId: 'categories',
  parentId: 'categories',
  replacementId: 'categories',
  accountId: 'bankAccounts',
  billId: 'bills',
  billInstanceId: 'billInstances',
  companyId: 'companies',
  memberId: 'members',
  otherMemberIds: 'members',
};

/** For a field's name, the ids that belong to this account alone. */
async function idsOf(account: FurnishedAccount, common: Set<string>) {
  const byKind = {
    ...Object.fromEntries(
      Object.entries(await everyRowOf(account.user)).map(([table, rows]) => [
        table,
        rows.map(({ id }) => id).filter((id) => !common.has(id)),
      ]),
    ),
    companies: [account.companyId],
    members: [account.memberId],
    others: [account.user.userId, account.assigned],
  } as Record<string, string[]>;
  return (field: string) => byKind[KIND_OF_FIELD[field]] ?? Object.values(byKind).flat();
}

/** A server with a full account for the caller and another for a stranger. Probes leave no trace. */
export async function twoAccounts() {
  const db = await undoableDatabase(await openTestDatabase());
  const env = { REQUESTS_PER_MINUTE: '1000000' };
  const server = await startTestServer({ now: `${TODAY}T12:00:00Z`, env, services: { db } });
  const caller = await furnishAccount(server.signUp, 'caller', TODAY);
  const stranger = await furnishAccount(server.signUp, STRANGER, TODAY);
  const rowsOfAnyAccount = Object.values(await everyRowOf(await server.signUp())).flat();
  const common = new Set(rowsOfAnyAccount.map(({ id }) => id));
  const [ownIds, strangerIds] = [await idsOf(caller, common), await idsOf(stranger, common)];
  const exampleOf = await examplesFor(server, caller);
  await db.mark();

  /** Sends the input as the caller, lets `inspect` see what a success did, and undoes it. */
  async function probe(call: Call, input: unknown, inspect?: () => Promise<void>) {
    try {
      const outcome = await call.send(caller.user.api, input);
      if (outcome.status === 200) await inspect?.();
      return outcome;
    } finally {
      await db.undo();
    }
  }

  /** Readies the account for a call, until `db.unmark`, and finds the places of its input. */
  async function readyFor(call: Call) {
    const example = await exampleOf(call);
    await db.mark();
    const idsFor = (field: string) => [...ownIds(field), 'new'];
    const isAccepted = async (input: unknown) => (await probe(call, input)).status === 200;
    return findPlaces(call.schema, example, { texts: TEXTS, idsFor }, isAccepted);
  }

  const stop = () => server.stop().then(db.close);
  return { server, db, caller, stranger, strangerIds, probe, readyFor, stop };
}
