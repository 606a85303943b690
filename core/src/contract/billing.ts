import { z } from 'zod';

import { planIdSchema } from '../billing/plans';
import { userText } from '../text/userText';
import { route, writtenSchema } from './route';

/** An App Store receipt with its certificate chain is about 5,000 characters. */
const receiptSchema = userText(20_000, 'receiptInvalid').min(1, 'receiptInvalid');

const entitlementSchema = z.object({
  /** Epoch milliseconds. It stays in the past after a lapse, and is null before any purchase. */
  premiumUntil: z.number().nullable(),
  planId: planIdSchema.nullable(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

const changedEntitlementSchema = entitlementSchema.extend(writtenSchema.shape);

const statusSchema = entitlementSchema.extend({ provider: z.enum(['store', 'test', 'none']) });
export type BillingStatus = z.infer<typeof statusSchema>;

export const billingContract = {
  status: route
    .route({ method: 'GET', path: '/billing', summary: 'Who sells Premium here, and your plan' })
    .output(statusSchema),
  redeem: route
    .route({ method: 'POST', path: '/billing/receipts', summary: 'Verify a receipt and apply it' })
    .input(z.object({ receipt: receiptSchema }))
    .output(changedEntitlementSchema),
  restore: route
    .route({
      method: 'POST',
      path: '/billing/restore',
      summary: "Verify the account's purchases again, and the device's receipt if it has one",
    })
    .input(z.object({ receipt: receiptSchema.nullable() }))
    .output(changedEntitlementSchema),
  buyTestPlan: route
    .route({ method: 'POST', path: '/billing/test/buy', summary: 'Get a free test receipt' })
    .input(z.object({ planId: planIdSchema }))
    .output(z.object({ receipt: z.string() })),
  endTestPlan: route
    .route({ method: 'POST', path: '/billing/test/end', summary: 'End test purchases now' })
    .output(changedEntitlementSchema),
};
