import { z } from 'zod';

export const planIdSchema = z.enum(['monthly', 'yearly']);
export type PlanId = z.infer<typeof planIdSchema>;

export const PLAN_MONTHS: Record<PlanId, number> = { monthly: 1, yearly: 12 };

export interface Plan {
  id: PlanId;
  /** For one whole period. */
  priceCents: number;
  currency: string;
}

export const monthlyPriceOf = ({ id, priceCents }: Plan): number =>
  Math.round(priceCents / PLAN_MONTHS[id]);

/** The whole percent that a plan saves against the dearest way to pay, rounded down. */
export function percentSaved(plan: Plan, plans: readonly Plan[]): number {
  const dearest = Math.max(...plans.map(monthlyPriceOf));
  return Math.floor(((dearest - monthlyPriceOf(plan)) * 100) / dearest);
}
