import type { PlanId } from '@planner/core/billing/plans';

export interface VerifiedPurchase {
  /** The store's id for the subscription, the same through every renewal. */
  id: string;
  planId: PlanId;
  /** Epoch milliseconds. */
  paidUntil: number;
}

/** Asks whoever sold a subscription what a receipt is worth now. */
export interface ReceiptVerifier {
  provider: 'store' | 'test';
  /** Null when the store does not know the receipt. Throws when the store cannot be asked. */
  verify(receipt: string): Promise<VerifiedPurchase | null>;
}
