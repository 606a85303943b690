import { createHash } from 'node:crypto';

import { Refusal } from '@planner/core/refusals/refusal';
import { Book } from '@planner/core/sync/book';
import { sql } from 'drizzle-orm';

import { queryRows, type Tx } from '../db/database';
import { actingAs } from '../db/rowSecurity';
import type { Services } from '../services';
import { storedRows } from './storedRows';
import { type LockedUser, writeChanges } from './writeChanges';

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
export interface Changed<Result> {
  result: Result;
  cursor: number;
}

type Work<Result> = (changing: Changing) => Result | Promise<Result>;

// In id order, so that two writers cannot deadlock. "No key" lets rows that refer to a user in.
const lockUsers = (tx: Tx, actorId: string, userIds: readonly string[]) =>
  queryRows<LockedUser>(
    tx,
    sql`select id, "changeSeq"::float8, "rowCount", ${actingAs(actorId)} from users
      where id = any(${sql.param(userIds)}::text[]) order by id for no key update`,
  );

/** `changeRows`, inside a transaction that is already open. */
export async function changeRowsIn<Result>(
  tx: Tx,
  now: number,
  { actorId, others, once }: Change,
  work: Work<Result>,
): Promise<Changed<Result>> {
  const locked = await lockUsers(tx, actorId, [actorId, ...((await others?.(tx)) ?? [])]);
  const books = new Map(locked.map(({ id }) => [id, new Book(storedRows(tx, id))]));
  const bookOf = (userId: string) => {
    const book = books.get(userId);
    if (!book) throw new Refusal('notFound');
    return book;
  };

  const requestHash = once && createHash('sha256').update(JSON.stringify(once)).digest('base64url');
  if (once) {
    const [earlier] = await queryRows<{ requestHash: string; reply: Changed<Result> }>(
      tx,
      sql`select "requestHash", reply from replies where "userId" = ${actorId} and key = ${once.key}`,
    );
    if (earlier && earlier.requestHash !== requestHash) throw new Refusal('keyReused');
    if (earlier) return earlier.reply;
  }

  const reply = { result: await work({ tx, now, book: bookOf(actorId), bookOf }), cursor: 0 };
  for (const user of locked) {
    const cursor = await writeChanges(tx, user, bookOf(user.id).changes());
    if (user.id === actorId) reply.cursor = cursor;
  }
  if (once) {
    await tx.execute(
      sql`insert into replies ("userId", key, "requestHash", reply, "createdAt")
        values (${actorId}, ${once.key}, ${requestHash}, ${JSON.stringify(reply)}::json, ${now})`,
    );
  }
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
