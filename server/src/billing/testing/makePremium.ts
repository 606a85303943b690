import type { PlanId } from '@planner/core/billing/plans';
import type { ApiClient } from '@planner/core/contract/contract';

/** Buys a test plan as the app does. `api.billing.endTestPlan()` makes it lapse. */
export async function makePremium({ api }: { api: ApiClient }, planId: PlanId = 'yearly') {
  return api.billing.redeem(await api.billing.buyTestPlan({ planId }));
}
