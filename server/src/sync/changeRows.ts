import { createHash } from 'node:crypto';

import { Refusal } from '@planner/core/refusals/refusal';
import { Book } from '@planner/core/sync/book';

import type { Tx } from '../db/database';
import { ACTING_AS_FIRST_VALUE } from '../db/rowSecurity';
import type { Services } from '../services';
import { type LockedUser, statementOfChanges } from './statementOfChanges';
import { storedRows } from './storedRows';

export interface Change {
  /** Finance rows of anyone else are out of reach for the rest of the transaction. */
  actorId: string;
  /** Other users whose rows may change. It runs before the lock, so check its facts again after. */
  others?: (tx: Tx) => Promise<readonly string[]>;
  /** A repeat of `key` gets the first reply. `request` tells a repeat from a reused key. */
  once?: { key: string; request: unknown };
}

export interface Changing {
  tx: Tx;
  now: number;
  /** The actor's book. */
  book: Book;
  /** Refuses with `notFound` for a user who is not locked. */
  bookOf: (userId: string) => Book;
}

/** `result` is stored as JSON when there is a key. `cursor` is the actor's feed position. */
interface Changed<Result> {
  result: Result;
  cursor: number;
}

type Work<Result> = (changing: Changing) => Result | Promise<Result>;

// In id order, so that two writers cannot deadlock. "No key" lets rows that refer to a user in.
const LOCK_USERS = `select id, "changeSeq"::float8, "rowCount", ${ACTING_AS_FIRST_VALUE} from users
  where id = any($2::text[]) order by id for no key update`;
const FIND_REPLY = 'select "requestHash", reply from replies where "userId" = $1 and key = $2';
const STORE_REPLY = `insert into replies ("userId", key, "requestHash", reply, "createdAt")
  values ($1, $2, $3, $4::json, $5)`;

/** Small tables that the commonest rules start from. Reading them with the lock saves round trips. */
const READ_AHEAD = ['profiles', 'activityTypes'] as const;
const UNIQUE_VIOLATION = '23505';

/** `changeRows`, as the last step of a transaction that is already open. */
export async function changeRowsIn<Result>(
  tx: Tx,
  now: number,
  { actorId, others, once }: Change,
  work: Work<Result>,
): Promise<Changed<Result>> {
  const userIds = [actorId, ...(others ? await others(tx) : [])];
  const actorsRows = storedRows(tx, actorId);
  // The reply is looked for once the lock is held, when a simultaneous repeat has finished.
  const [locked, [earlier]] = await Promise.all([
    tx.rows<LockedUser>(LOCK_USERS, [actorId, userIds]),
    once
      ? tx.rows<{ requestHash: string; reply: Changed<Result> }>(FIND_REPLY, [actorId, once.key])
      : [],
    ...READ_AHEAD.map((table) => actorsRows.list(table, {})),
  ]);
  const books = new Map(
    locked.map(({ id }) => [id, new Book(id === actorId ? actorsRows : storedRows(tx, id))]),
  );
  const bookOf = (userId: string) => {
    const book = books.get(userId);
    if (!book) throw new Refusal('notFound');
    return book;
  };

  const requestHash = once && createHash('sha256').update(JSON.stringify(once)).digest('base64url');
  if (earlier && earlier.requestHash !== requestHash) throw new Refusal('keyReused');
  if (earlier) return earlier.reply;

  const result = await work({ tx, now, book: bookOf(actorId), bookOf });
  const reply = { result, cursor: 0 };
  const writes = locked.flatMap((user) => {
    const changes = bookOf(user.id).changes();
    if (user.id === actorId) reply.cursor = user.changeSeq + changes.length;
    return changes.length > 0 ? [statementOfChanges(user, changes)] : [];
  });
  if (once)
    writes.push([STORE_REPLY, [actorId, once.key, requestHash, JSON.stringify(reply), now]]);
  await tx.finish(writes).catch((fault: { code?: string }) => {
    throw fault.code === UNIQUE_VIOLATION ? new Refusal('alreadyExists') : fault;
  });
  return reply;
}

/**
 * The one way to write synced rows. In one transaction it locks the users, runs `work` on their
 * books, stores the changes and advances their feeds. A throw leaves nothing behind.
 */
export const changeRows = <Result>(
  { db, now }: Pick<Services, 'db' | 'now'>,
  change: Change,
  work: Work<Result>,
): Promise<Changed<Result>> => db.transaction((tx) => changeRowsIn(tx, now(), change, work));
