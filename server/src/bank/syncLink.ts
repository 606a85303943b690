import { isPremium, PROFILE_ID } from '@planner/core/account/profile';
import { AggregatorError, type AggregatorFailure } from '@planner/core/bank/aggregator';
import { foldPages } from '@planner/core/bank/foldPages';
import { WholeHistoryNeeded } from '@planner/core/bank/importBatch';
import type { BankLink } from '@planner/core/bank/link';
import type { Book } from '@planner/core/sync/book';
import { HOUR_MS, MINUTE_MS } from '@planner/core/time/days';

import type { Tx } from '../db/database';
import { faultSummary } from '../http/faults';
import type { JobHandler } from '../jobs/jobs';
import type { Services } from '../services';
import { changeRows, type Changing } from '../sync/changeRows';
import { readRows } from '../sync/storedRows';
import {
  type Connection,
  isConnection,
  linkOfJob,
  type LinkRef,
  readConnection,
} from './connections';
import { fetchAccounts, fetchPages } from './fetchChanges';
import { saveBatch } from './saveBatch';
import { openToken } from './sealedToken';
import { bankConnections } from './tables';

export const SYNC_EVERY_MS = 4 * HOUR_MS;
const PROGRESS_EVERY_MS = 1000;

const retryDelay = (failure: AggregatorFailure, failures: number) =>
  Math.min((failure === 'rate_limited' ? MINUTE_MS : 3000) * 2 ** failures, SYNC_EVERY_MS);

/** Nothing when the link is gone, waits for a sign-in, or belongs to a user without Premium. */
async function readSyncable(book: Book, tx: Tx, ref: LinkRef, now: number) {
  const link = await book.get('bankLinks', ref.id);
  const profile = await book.get('profiles', PROFILE_ID);
  const connection = await readConnection(tx, ref);
  if (!link || !connection || !profile || link.status === 'login_required') return undefined;
  return isPremium(profile, now) ? { link, connection } : undefined;
}

/** Writes only if no other sync, repair or unlink came first, so nothing is ever applied twice. */
const ifStillCurrent = (
  services: Services,
  connection: Connection,
  work: (changing: Changing, link: BankLink) => unknown,
) =>
  changeRows(services, { actorId: connection.userId }, async (changing) => {
    const found = await readSyncable(changing.book, changing.tx, connection, changing.now);
    if (found?.connection.version === connection.version) await work(changing, found.link);
  });

function progressWriter(services: Services, link: BankLink, connection: Connection) {
  let writtenAt = services.now();
  return async (fetchedRows: number) => {
    if (link.lastSync !== null || services.now() - writtenAt < PROGRESS_EVERY_MS) return;
    writtenAt = services.now();
    await ifStillCurrent(services, connection, ({ book }, stored) =>
      book.update('bankLinks', stored, { fetchedRows }),
    );
  };
}

/** After the secret key has changed, only signing in again gives a token that opens. */
function requireToken({ secretKey }: Services, { userId, sealedToken }: Connection): string {
  const token = openToken(secretKey, userId, sealedToken);
  if (token === undefined) throw new AggregatorError('login_required');
  return token;
}

async function importChanges(services: Services, link: BankLink, connection: Connection) {
  const token = requireToken(services, connection);
  const fetchSince = (cursor: string | null) =>
    fetchPages(services, token, cursor, progressWriter(services, link, connection));

  async function save(
    { pages, cursor }: Awaited<ReturnType<typeof fetchSince>>,
    isWholeHistory: boolean,
  ) {
    // After the rows, so that every row's account is listed.
    const accounts = await fetchAccounts(services, token);
    const institution = { id: link.institutionId, name: link.institutionName };
    const batch = {
      link: { id: link.id, institution },
      accounts,
      isWholeHistory,
      ...foldPages(pages),
    };
    await ifStillCurrent(services, connection, async (changing, stored) => {
      await saveBatch(changing, connection, batch, services.newId());
      changing.book.update('bankLinks', stored, { status: 'ok', lastSync: changing.now });
      await changing.tx
        .update(bankConnections)
        .set({ cursor, version: connection.version + 1, failures: 0, notBefore: 0 })
        .where(isConnection(connection));
    });
  }

  const changes = await fetchSince(connection.cursor);
  await save(changes, connection.cursor === null).catch(async (fault: unknown) => {
    if (!(fault instanceof WholeHistoryNeeded)) throw fault;
    const history = await fetchSince(null);
    await save({ ...history, pages: [...changes.pages, ...history.pages] }, true);
  });
}

async function noteFailure(services: Services, connection: Connection, fault: unknown) {
  if (!(fault instanceof AggregatorError))
    services.log.error(faultSummary(fault), 'bank sync failed');
  const failure = fault instanceof AggregatorError ? fault.failure : 'unavailable';
  const againAt = services.now() + retryDelay(failure, connection.failures);
  await ifStillCurrent(services, connection, async ({ book, tx }, link) => {
    if (failure === 'login_required') book.update('bankLinks', link, { status: failure });
    if (failure === 'unavailable') book.update('bankLinks', link, { status: 'error' });
    await tx
      .update(bankConnections)
      .set({
        failures: connection.failures + 1,
        notBefore: failure === 'rate_limited' ? againAt : 0,
      })
      .where(isConnection(connection));
  });
  return againAt;
}

/** Syncs one link, and returns when to sync it next. A failure is saved as the link's status. */
export async function syncLink(services: Services, ref: LinkRef): Promise<number | undefined> {
  const found = await readRows(services.db, ref.userId, (book, tx) =>
    readSyncable(book, tx, ref, services.now()),
  );
  if (!found) return undefined;
  const { link, connection } = found;
  if (connection.notBefore > services.now()) return connection.notBefore;
  return importChanges(services, link, connection).then(
    () => services.now() + SYNC_EVERY_MS,
    (fault: unknown) => noteFailure(services, connection, fault),
  );
}

export const syncBankLink: JobHandler = async (services, key) => {
  const againAt = await syncLink(services, linkOfJob(key));
  return againAt === undefined ? undefined : { againAt };
};
