import { AppText } from '@Components/AppText';
import { BalanceCard } from '@Components/Bank/BalanceCard';
import { useFormat } from '@Hooks/useFormat';
import { useCategoryIndex } from '@Hooks/useLedger';
import { useToday } from '@Hooks/useNow';
import { useProfile } from '@Hooks/useProfile';
import { useRows } from '@Hooks/useRows';
import { useTranslation } from '@Hooks/useTranslation';
import type { BankAccount } from '@planner/core/bank/link';
import { overviewOf } from '@planner/core/bank/overview';
import { formatMoney } from '@planner/core/money/format';
import { monthOf } from '@planner/core/time/days';

/** Assets, debts, income and spending across all linked accounts, one card a currency. */
export function Overview({ accounts }: { accounts: readonly BankAccount[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const month = monthOf(useToday());
  const { rows, loading } = useRows('transactions', { from: month, to: month });
  const overviews = overviewOf(accounts, rows, useCategoryIndex(), useProfile().currency);
  const inMonth = { month: format.month(month, 'month') };
  if (overviews.length === 0) return null;

  return (
    <>
      {overviews.map(({ currency, assetCents, debtCents, incomeCents, spendingCents }, index) => {
        const money = (cents: number) => formatMoney(cents, currency, format.localeTag);
        const flow = (cents: number) => (loading ? '…' : money(cents));
        return (
          <BalanceCard
            key={currency}
            isMain={index === 0}
            title={index === 0 ? t('bank.overview.net') : t('bank.overview.netIn', { currency })}
            balance={money(assetCents - debtCents)}
            figures={[
              { label: t('bank.overview.assets'), amount: money(assetCents) },
              { label: t('bank.overview.debts'), amount: money(debtCents) },
              { label: t('bank.overview.income', inMonth), amount: flow(incomeCents) },
              { label: t('bank.overview.spending', inMonth), amount: flow(spendingCents) },
            ]}
          />
        );
      })}
      <AppText variant="caption" tone="muted">
        {t('bank.overview.hint')}
      </AppText>
    </>
  );
}
