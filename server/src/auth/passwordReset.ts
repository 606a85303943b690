import { randomInt } from 'node:crypto';

import { hash } from '@node-rs/argon2';
import { RESET_CODE_DIGITS } from '@planner/core/account/credentials';
import type { Language } from '@planner/core/account/language';
import type { Session } from '@planner/core/contract/auth';
import { Refusal } from '@planner/core/refusals/refusal';
import { MINUTE_MS } from '@planner/core/time/days';
import { and, eq, gt, inArray, isNull } from 'drizzle-orm';

import { profiles } from '../account/tables';
import type { JobHandler } from '../jobs/jobs';
import type { Services } from '../services';
import { keyedHash } from './keyedHash';
import { startSession } from './sessions';
import { resetCodes, sessions, users } from './tables';

const CODE_MINUTES = 15;

const RESET_MAIL: Record<Language, (code: string) => { subject: string; text: string }> = {
  en: (code) => ({
    subject: 'Your password reset code',
    text: `Your code is ${code}\n\nIt works for ${CODE_MINUTES} minutes.\nIf you did not ask for it, ignore this message.\n`,
  }),
  es: (code) => ({
    subject: 'Tu código para restablecer la contraseña',
    text: `Tu código es ${code}\n\nSirve durante ${CODE_MINUTES} minutos.\nSi no lo pediste, ignora este mensaje.\n`,
  }),
};

const isActiveAccount = (email: string) =>
  and(eq(users.email, email), isNull(users.deletionRequestedAt));

/** A job, so that the request takes the same time whether or not the account exists. */
export const mailResetCode: JobHandler = async ({ db, now, secretKey, mailer }, email) => {
  const code = String(randomInt(10 ** RESET_CODE_DIGITS)).padStart(RESET_CODE_DIGITS, '0');
  const stored = {
    codeHash: keyedHash(secretKey, code),
    expiresAt: now() + CODE_MINUTES * MINUTE_MS,
  };
  const language = await db.transaction(async (tx) => {
    const [user] = await tx
      .select({ id: users.id, locale: profiles.locale })
      .from(users)
      .innerJoin(profiles, eq(profiles.userId, users.id))
      .where(isActiveAccount(email));
    if (!user) return undefined;
    await tx
      .insert(resetCodes)
      .values({ userId: user.id, ...stored })
      .onConflictDoUpdate({ target: resetCodes.userId, set: stored });
    return user.locale;
  });
  if (language) await mailer({ to: email, ...RESET_MAIL[language](code) });
};

export async function resetPassword(
  { db, now, secretKey }: Services,
  { email, code, password }: { email: string; code: string; password: string },
): Promise<Session> {
  const passwordHash = await hash(password);
  return db.transaction(async (tx) => {
    const account = tx.select({ id: users.id }).from(users).where(isActiveAccount(email));
    const [used] = await tx
      .delete(resetCodes)
      .where(
        and(
          inArray(resetCodes.userId, account),
          eq(resetCodes.codeHash, keyedHash(secretKey, code)),
          gt(resetCodes.expiresAt, now()),
        ),
      )
      .returning();
    if (!used) throw new Refusal('resetCodeInvalid', { field: 'code' });
    await tx.update(users).set({ passwordHash }).where(eq(users.id, used.userId));
    await tx.delete(sessions).where(eq(sessions.userId, used.userId));
    return startSession(tx, { id: used.userId, email }, now());
  });
}
