import { Refusal } from '@planner/core/refusals/refusal';
import { MINUTE_MS } from '@planner/core/time/days';
import { inArray, sql } from 'drizzle-orm';

import type { Services } from '../services';
import { keyedHash } from './keyedHash';
import { attempts } from './tables';

const WINDOW_MS = 15 * MINUTE_MS;

/** The most attempts in a window for each subject, such as `sign-in by 203.0.113.7`. */
type AttemptLimits = Record<string, number>;

/** Counts one attempt for each subject, and refuses past any limit. All processes share the counts. */
export async function countAttempt(services: Services, limits: AttemptLimits): Promise<void> {
  const now = services.now();
  const expiresAt = now + WINDOW_MS;
  const isOver = sql`${attempts.expiresAt} <= ${now}`;
  for (const [subject, limit] of Object.entries(limits)) {
    const [counted] = await services.db.statement((tx) =>
      tx
        .insert(attempts)
        .values({ subjectHash: keyedHash(services.secretKey, subject), count: 1, expiresAt })
        .onConflictDoUpdate({
          target: attempts.subjectHash,
          set: {
            count: sql`case when ${isOver} then 1 else ${attempts.count} + 1 end`,
            expiresAt: sql`case when ${isOver} then ${expiresAt} else ${attempts.expiresAt} end`,
          },
        })
        .returning(),
    );
    if (counted && counted.count > limit) {
      const minutes = Math.ceil((counted.expiresAt - now) / MINUTE_MS);
      throw new Refusal('tooManyAttempts', { minutes });
    }
  }
}

/** Limits failures only. It counts first, so that simultaneous guesses cannot pass the limit. */
export async function limitFailures<T>(
  services: Services,
  limits: AttemptLimits,
  attempt: () => Promise<T>,
): Promise<T> {
  await countAttempt(services, limits);
  const result = await attempt();
  const hashes = Object.keys(limits).map((subject) => keyedHash(services.secretKey, subject));
  await services.db.statement((tx) =>
    tx
      .update(attempts)
      .set({ count: sql`greatest(${attempts.count} - 1, 0)` })
      .where(inArray(attempts.subjectHash, hashes)),
  );
  return result;
}
