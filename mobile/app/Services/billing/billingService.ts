import type { Plan, PlanId } from '@planner/core/billing/plans';
import type { BillingStatus, Entitlement } from '@planner/core/contract/billing';

/** `unconfirmed`: the store took the purchase, but the server has not heard. `restore` finishes it. */
export type PurchaseOutcome = 'purchased' | 'cancelled' | 'failed' | 'unconfirmed';

/** How the app sells Premium. The server grants it; what this returns is only for display. */
export interface BillingService {
  getPlans(): Promise<Plan[]>;
  purchase(planId: PlanId): Promise<PurchaseOutcome>;
  restore(): Promise<Entitlement>;
  /** The server's answer, or the last one that this device got when there is no connection. */
  entitlement(): Promise<BillingStatus>;
  manageUrl(): string;
}
