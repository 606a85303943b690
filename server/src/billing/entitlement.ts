import { isPremium, PROFILE_ID } from '@planner/core/account/profile';
import type { Entitlement } from '@planner/core/contract/billing';
import { desc, eq, sql } from 'drizzle-orm';

import { scheduleBankSyncs } from '../bank/connections';
import type { Tx } from '../db/database';
import { scheduleJob } from '../jobs/jobs';
import type { Services } from '../services';
import { changeRows, type Changing } from '../sync/changeRows';
import { purchases } from './tables';

/** The purchase that lasts longest decides. */
export async function readEntitlement(tx: Tx, userId: string): Promise<Entitlement> {
  const until = sql`least(${purchases.paidUntil}, ${purchases.endedAt})`.mapWith(Number);
  const [longest] = await tx
    .select({ premiumUntil: until, planId: purchases.planId })
    .from(purchases)
    .where(eq(purchases.userId, userId))
    .orderBy(desc(until))
    .limit(1);
  return longest ?? { premiumUntil: null, planId: null };
}

/** Changes a user's purchases, then sets `premiumUntil` from them. Nothing else writes that field. */
export async function changePurchases(
  services: Services,
  userId: string,
  work: (changing: Changing) => Promise<unknown>,
): Promise<Entitlement & { cursor: number }> {
  const { result, cursor } = await changeRows(services, { actorId: userId }, async (changing) => {
    const { tx, now, book } = changing;
    await work(changing);

    const entitlement = await readEntitlement(tx, userId);
    const { premiumUntil } = entitlement;
    const profile = await book.require('profiles', PROFILE_ID);
    if (premiumUntil === profile.premiumUntil) return entitlement;

    book.update('profiles', profile, { premiumUntil });
    if (premiumUntil !== null && isPremium(entitlement, now)) {
      await scheduleJob(tx, { kind: 'checkRenewal', key: userId, userId, dueAt: premiumUntil });
      await scheduleBankSyncs(tx, userId, now);
    }
    return entitlement;
  });
  return { ...result, cursor };
}
