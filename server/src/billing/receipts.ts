import { isPremium } from '@planner/core/account/profile';
import { Refusal } from '@planner/core/refusals/refusal';
import { DAY_MS, HOUR_MS } from '@planner/core/time/days';
import { desc, eq } from 'drizzle-orm';

import type { Tx } from '../db/database';
import type { JobHandler } from '../jobs/jobs';
import type { Services } from '../services';
import { changePurchases, readEntitlement } from './entitlement';
import type { VerifiedPurchase } from './receiptVerifier';
import { purchases } from './tables';

/** How many of an account's purchases, newest first, the store is asked about again. */
const RECHECKED = 10;
/** Stores keep retrying a failed payment for up to 60 days. */
const LATE_RENEWAL = { within: 60 * DAY_MS, askEvery: 6 * HOUR_MS };

type Claim = VerifiedPurchase & { receipt: string };

async function verify({ receiptVerifier }: Services, receipt: string): Promise<Claim | null> {
  if (!receiptVerifier) throw new Refusal('noBillingProvider');
  const purchase = await receiptVerifier.verify(receipt);
  return purchase && { ...purchase, receipt };
}

/** False when another account holds the purchase. One statement, so two accounts cannot both win. */
async function claim(tx: Tx, userId: string, { id, ...terms }: Claim): Promise<boolean> {
  const claimed = await tx
    .insert(purchases)
    .values({ id, userId, ...terms })
    .onConflictDoUpdate({
      target: purchases.id,
      set: terms,
      setWhere: eq(purchases.userId, userId),
    })
    .returning({ id: purchases.id });
  return claimed.length > 0;
}

/** Safe to repeat: a receipt gives the date that the store says, and never adds to it. */
export async function redeemReceipt(services: Services, userId: string, receipt: string) {
  const purchase = await verify(services, receipt);
  if (!purchase) throw new Refusal('receiptInvalid');
  return changePurchases(services, userId, async ({ tx }) => {
    if (!(await claim(tx, userId, purchase))) throw new Refusal('receiptTaken');
  });
}

/** The account's own purchases come from here, so a second device needs no receipt. */
export async function restorePurchases(
  services: Services,
  userId: string,
  deviceReceipt: string | null,
) {
  if (!services.receiptVerifier) throw new Refusal('noBillingProvider');
  const stored = await services.db.statement((tx) =>
    tx
      .select({ receipt: purchases.receipt })
      .from(purchases)
      .where(eq(purchases.userId, userId))
      .orderBy(desc(purchases.paidUntil))
      .limit(RECHECKED),
  );
  const receipts = new Set(stored.map(({ receipt }) => receipt));
  if (deviceReceipt) receipts.add(deviceReceipt);
  const verified = await Promise.all([...receipts].map((receipt) => verify(services, receipt)));

  return changePurchases(services, userId, async ({ tx, now }) => {
    let isHeldElsewhere = false;
    for (const purchase of verified) {
      if (purchase && !(await claim(tx, userId, purchase))) {
        isHeldElsewhere ||= purchase.paidUntil > now;
      }
    }
    if (isHeldElsewhere && !isPremium(await readEntitlement(tx, userId), now)) {
      throw new Refusal('receiptTaken');
    }
  });
}

/** Runs when a period ends, since a store renews without the app being opened. */
export const checkRenewal: JobHandler = async (services, userId) => {
  if (services.receiptVerifier?.provider !== 'store') return;
  const { premiumUntil } = await restorePurchases(services, userId, null);
  const now = services.now();
  if (premiumUntil === null || now > premiumUntil + LATE_RENEWAL.within) return;
  return { againAt: premiumUntil > now ? premiumUntil : now + LATE_RENEWAL.askEvery };
};
