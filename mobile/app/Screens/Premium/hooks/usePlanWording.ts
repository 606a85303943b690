import { useFormat } from '@Hooks/useFormat';
import { useTranslation } from '@Hooks/useTranslation';
import { monthlyPriceOf, type Plan } from '@planner/core/billing/plans';
import { formatMoney } from '@planner/core/money/format';

export function usePlanWording() {
  const { t } = useTranslation();
  const { localeTag } = useFormat();
  const per = (period: Plan['id'], cents: number, { currency }: Plan) =>
    t(`premium.price.${period}`, { price: formatMoney(cents, currency, localeTag) });
  return {
    name: (plan: Plan) => t(`premium.plan.${plan.id}`),
    price: (plan: Plan) => per(plan.id, plan.priceCents, plan),
    monthlyPrice: (plan: Plan) => per('monthly', monthlyPriceOf(plan), plan),
  };
}
