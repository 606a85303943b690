import { createHash, randomBytes } from 'node:crypto';

import type { Session } from '@planner/core/contract/auth';
import { Refusal } from '@planner/core/refusals/refusal';
import { DAY_MS } from '@planner/core/time/days';
import { eq } from 'drizzle-orm';

import type { Tx } from '../db/database';
import type { Services } from '../services';
import { sessions, type users } from './tables';

export const SESSION_IDLE_MS = 60 * DAY_MS;

const hashOf = (token: string) => createHash('sha256').update(token).digest('base64url');

export async function startSession(
  tx: Tx,
  { id, email }: { id: string; email: string },
  now: number,
): Promise<Session> {
  const token = randomBytes(32).toString('base64url');
  await tx
    .insert(sessions)
    .values({ tokenHash: hashOf(token), userId: id, expiresAt: now + SESSION_IDLE_MS });
  return { token, userId: id, email };
}

type SessionUser = { expiresAt: number } & Pick<
  typeof users.$inferSelect,
  'id' | 'email' | 'changeSeq' | 'oldestCursor' | 'deletionRequestedAt'
>;

// Plain SQL, since every request runs it.
const FIND_SESSION = `select id, email, "changeSeq"::float8, "oldestCursor"::float8,
    "deletionRequestedAt"::float8, "expiresAt"::float8
  from sessions join users on id = "userId" where "tokenHash" = $1`;

/** The user behind an `Authorization` header. Using a session extends it. */
export async function authenticate({ db, now }: Services, authorization: string | undefined) {
  const token = /^Bearer ([\w-]{43})$/i.exec(authorization ?? '')?.[1];
  if (!token) throw new Refusal('signedOut');
  const tokenHash = hashOf(token);
  const [found] = await db.statement((tx) => tx.rows<SessionUser>(FIND_SESSION, [tokenHash]));
  if (!found || found.expiresAt <= now()) throw new Refusal('signedOut');
  if (found.deletionRequestedAt !== null) throw new Refusal('deletionInProgress');

  const expiresAt = now() + SESSION_IDLE_MS;
  if (expiresAt - found.expiresAt > DAY_MS) {
    await db.statement((tx) =>
      tx.update(sessions).set({ expiresAt }).where(eq(sessions.tokenHash, tokenHash)),
    );
  }
  return { ...found, tokenHash };
}

export type SignedInUser = Awaited<ReturnType<typeof authenticate>>;
