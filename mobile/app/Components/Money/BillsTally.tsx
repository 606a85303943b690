import { useFormat } from '@Hooks/useFormat';
import type { BillInstance } from '@planner/core/money/bill';
import { leftToPay } from '@planner/core/money/billSchedule';
import { formatMoney } from '@planner/core/money/format';
import { useTranslation } from 'react-i18next';

import { AppText } from '../AppText';

/** "2 of 5 paid · $310.00 left to pay" */
export function BillsTally({ due }: { due: readonly BillInstance[] }) {
  const { t } = useTranslation();
  const { localeTag } = useFormat();
  const paid = due.filter(({ status }) => status === 'paid').length;
  const amounts = [...leftToPay(due)].map(([currency, cents]) =>
    formatMoney(cents, currency, localeTag),
  );
  const left =
    amounts.length > 0 ? t('bills.left', { amount: amounts.join(' + ') }) : t('bills.allPaid');
  return (
    <AppText variant="small" tone="muted">
      {due.length > 0
        ? `${t('bills.paidCount', { paid, total: due.length })} · ${left}`
        : t('bills.noneDue')}
    </AppText>
  );
}
