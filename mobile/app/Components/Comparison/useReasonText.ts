import { useMoneyFormat } from '@Hooks/useMoneyFormat';
import { useTranslation } from '@Hooks/useTranslation';
import type { Reason } from '@planner/core/money/mainReason';
import type { MonthSummary } from '@planner/core/money/monthSummary';

export function useReasonText({ previousMonth, currency }: MonthSummary) {
  const { t } = useTranslation();
  const { money, ...format } = useMoneyFormat(currency);
  const month = format.month(previousMonth, 'month');

  return (reason: Reason): string => {
    switch (reason.cause) {
      case 'timing': {
        const day = reason.throughDay;
        return t('money.reason.timing', { amount: money(reason.laterCents), month, day });
      }
      case 'refunds':
        return reason.currentCents > reason.previousCents
          ? t('money.reason.refundsNow', { amount: money(reason.currentCents) })
          : t('money.reason.refundsBefore', { amount: money(reason.previousCents), month });
      case 'payee': {
        const { name, currentCents, previousCents, currentCount, previousCount } = reason.payee;
        const [current, previous] = [money(currentCents), money(previousCents)];
        if (previousCount === 0) return t('money.reason.payeeNew', { name, amount: current });
        if (currentCount === 0)
          return t('money.reason.payeeGone', { name, month, amount: previous });
        return t('money.reason.payee', { name, previous, current });
      }
      case 'frequency':
        return t('money.reason.frequency', {
          count: reason.currentCount,
          previous: reason.previousCount,
          month,
        });
      case 'size':
        return t('money.reason.size', {
          previous: money(reason.previousCents),
          current: money(reason.currentCents),
        });
    }
  };
}
