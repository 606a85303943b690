import { hash, verify } from '@node-rs/argon2';
import type { SignUp } from '@planner/core/account/credentials';
import { openAccount } from '@planner/core/account/openAccount';
import type { Session } from '@planner/core/contract/auth';
import { Refusal } from '@planner/core/refusals/refusal';
import { and, eq } from 'drizzle-orm';

import type { Services } from '../services';
import { changeRowsIn } from '../sync/changeRows';
import { startSession } from './sessions';
import { users } from './tables';

export async function signUp(
  { db, now, newId }: Services,
  { email, password, ...profile }: SignUp,
): Promise<Session> {
  const passwordHash = await hash(password);
  return db.transaction(async (tx) => {
    const [user] = await tx
      .insert(users)
      .values({ id: newId(), email, passwordHash, createdAt: now() })
      .onConflictDoNothing()
      .returning();
    if (!user) throw new Refusal('emailTaken', { field: 'email' });
    const session = await startSession(tx, user, now());
    await changeRowsIn(tx, now(), { actorId: user.id }, ({ book }) => openAccount(book, profile));
    return session;
  });
}

export async function signIn(
  { db, now }: Services,
  { email, password }: { email: string; password: string },
): Promise<Session> {
  const [user] = await db.statement((tx) => tx.select().from(users).where(eq(users.email, email)));
  if (!user) {
    // Costs as much as a check, so the time does not tell which emails exist.
    await hash(password);
    throw new Refusal('wrongCredentials');
  }
  if (!(await verify(user.passwordHash, password))) throw new Refusal('wrongCredentials');
  if (user.deletionRequestedAt !== null) throw new Refusal('deletionInProgress');
  return db.transaction(async (tx) => {
    // A reset during the check above must not be outlived by a session for the old password.
    const [unchanged] = await tx
      .select({ id: users.id })
      .from(users)
      .where(and(eq(users.id, user.id), eq(users.passwordHash, user.passwordHash)))
      .for('share');
    if (!unchanged) throw new Refusal('wrongCredentials');
    return startSession(tx, user, now());
  });
}
