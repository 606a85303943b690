import { useFormat } from '@Hooks/useFormat';
import { useTranslation } from '@Hooks/useTranslation';
import type { BillInstance } from '@planner/core/money/bill';
import { leftToPay } from '@planner/core/money/billSchedule';
import { formatMoney } from '@planner/core/money/format';

import { AppText } from '../AppText';

/** "2 of 5 paid · 1 to confirm · $310.00 left to pay" */
export function BillsTally({ due }: { due: readonly BillInstance[] }) {
  const { t } = useTranslation();
  const { localeTag } = useFormat();
  const countOf = (wanted: BillInstance['status']) =>
    due.filter(({ status }) => status === wanted).length;
  const matched = countOf('match_pending');
  const amount = [...leftToPay(due)]
    .map(([currency, cents]) => formatMoney(cents, currency, localeTag))
    .join(' + ');
  const parts = [
    t('bills.paidCount', { paid: countOf('paid'), total: due.length }),
    matched > 0 && t('bills.toConfirm', { number: matched }),
    amount && t('bills.left', { amount }),
  ];
  return (
    <AppText variant="small" tone="muted">
      {due.length > 0 ? parts.filter(Boolean).join(' · ') : t('bills.noneDue')}
    </AppText>
  );
}
