import { randomUUID } from 'node:crypto';

import type { TableName } from '@planner/core/sync/tables';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

import { everyRowOf, furnishAccount } from '../../testing/furnishAccount';
import { openTestDatabase } from '../../testing/testDatabase';
import { startTestServer } from '../../testing/testServer';
import type { Call } from './calls';
import { placesIn, sampleInput } from './sampleInput';
import { undoableDatabase } from './undoableDatabase';

export const STRANGER = 'stranger';
const TODAY = '2027-01-01';
const TRIES = 200;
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
};

/** For a field's name, the ids that belong to this account alone. */
async function idsOf(account: Awaited<ReturnType<typeof furnishAccount>>, common: Set<string>) {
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

  /** For each place that the call's input can have, an input with it: one that succeeds, if found. */
  async function placesOf(call: Call) {
    const generator = xoroshiro128plus(Number(process.env.SEED ?? 1));
    const pick = <T>(choices: readonly T[]) =>
      choices[uniformInt(generator, 0, Math.max(choices.length - 1, 0))];
    const idsFor = (field: string) =>
      field in KIND_OF_FIELD ? ownIds(field) : pick([ownIds(field), known]);
    const known = ['new'];
    const places = new Map<
      string,
      { path: (string | number)[]; value: unknown; input: unknown; succeeds: boolean }
    >();
    for (let attempt = 0; attempt < TRIES; attempt++) {
      const input = sampleInput(call.schema, { pick, texts: TEXTS, idsFor });
      const labelled = placesIn(input).map(
        (place) => [`${place.path} ${place.value === null}`, place] as const,
      );
      const open = labelled.filter(([label]) => !places.get(label)?.succeeds);
      if (open.length === 0) continue;
      const { status } = await probe(call, input);
      const succeeds = status === 200;
      // Ids that were found are worth trying again with other values.
      if (status !== 404 && status !== 400)
        known.push(
          ...placesIn(input)
            .filter(({ path }) => path.at(-1) === 'id')
            .map(({ value }) => String(value)),
        );
      for (const [label, place] of open) places.set(label, { ...place, input, succeeds });
    }
    return [...places.values()];
  }

  const stop = () => server.stop().then(db.close);
  return { server, db, caller, stranger, strangerIds, probe, placesOf, stop };
}
