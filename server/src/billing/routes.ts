import { Refusal } from '@planner/core/refusals/refusal';
import { MINUTE_MS } from '@planner/core/time/days';
import { and, eq, isNull } from 'drizzle-orm';

import { countAttempt } from '../auth/attempts';
import { signedIn } from '../http/procedures';
import type { Services } from '../services';
import { changePurchases, readEntitlement } from './entitlement';
import { redeemReceipt, restorePurchases } from './receipts';
import { purchases } from './tables';
import { issueTestReceipt } from './testStore';

/** An ended purchase is dated this far back, so that a device whose clock lags sees it as over. */
const CLOCK_SLACK_MS = 2 * MINUTE_MS;

/** Each of these calls the store, whose quota every user shares. */
const limitStoreCalls = (services: Services, userId: string) =>
  countAttempt(services, { [`receipts of ${userId}`]: 30 });

function requireTestStore({ receiptVerifier }: Services): void {
  if (receiptVerifier?.provider !== 'test') throw new Refusal('noBillingProvider');
}

export const billingRoutes = {
  status: signedIn.billing.status.handler(async ({ context: { services, user } }) => ({
    ...(await services.db.statement((tx) => readEntitlement(tx, user.id))),
    provider: services.receiptVerifier?.provider ?? 'none',
  })),

  redeem: signedIn.billing.redeem.handler(async ({ input, context: { services, user } }) => {
    await limitStoreCalls(services, user.id);
    return redeemReceipt(services, user.id, input.receipt);
  }),

  restore: signedIn.billing.restore.handler(async ({ input, context: { services, user } }) => {
    await limitStoreCalls(services, user.id);
    return restorePurchases(services, user.id, input.receipt);
  }),

  buyTestPlan: signedIn.billing.buyTestPlan.handler(({ input, context: { services } }) => {
    requireTestStore(services);
    const { secretKey, newId, now } = services;
    return { receipt: issueTestReceipt(secretKey, newId(), input.planId, now()) };
  }),

  endTestPlan: signedIn.billing.endTestPlan.handler(({ context: { services, user } }) => {
    requireTestStore(services);
    return changePurchases(services, user.id, ({ tx, now }) =>
      tx
        .update(purchases)
        .set({ endedAt: now - CLOCK_SLACK_MS })
        .where(and(eq(purchases.userId, user.id), isNull(purchases.endedAt))),
    );
  }),
};
