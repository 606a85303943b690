import { AppText } from '@Components/AppText';
import { Card } from '@Components/Card';
import { Inline, Stack } from '@Components/Stack';
import { useCategoryIndex } from '@Hooks/useLedger';
import { useMoneyFormat } from '@Hooks/useMoneyFormat';
import { useToday } from '@Hooks/useNow';
import { useProfile } from '@Hooks/useProfile';
import { useRows } from '@Hooks/useRows';
import { useTheme } from '@Hooks/useTheme';
import type { BankAccount } from '@planner/core/bank/link';
import { type CurrencyOverview, overviewOf } from '@planner/core/bank/overview';
import { type Month, monthOf } from '@planner/core/time/days';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

/** Assets, debts, income and spending across all linked accounts, one card a currency. */
export function Overview({ accounts }: { accounts: readonly BankAccount[] }) {
  const month = monthOf(useToday());
  const { rows, loading } = useRows('transactions', { from: month, to: month });
  const overviews = overviewOf(accounts, rows, useCategoryIndex(), useProfile().currency);
  return overviews.map((overview, index) => (
    <CurrencyCard
      key={overview.currency}
      overview={overview}
      month={month}
      isMain={index === 0}
      loading={loading}
    />
  ));
}

interface Props {
  overview: CurrencyOverview;
  month: Month;
  isMain: boolean;
  loading: boolean;
}

function CurrencyCard({ overview, month, isMain, loading }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { currency, assetCents, debtCents, incomeCents, spendingCents } = overview;
  const format = useMoneyFormat(currency);
  const title = isMain ? t('bank.overview.net') : t('bank.overview.netIn', { currency });
  const inMonth = { month: format.month(month, 'month') };
  const flow = (cents: number) => (loading ? '…' : format.money(cents));
  const figures = [
    [t('bank.overview.assets'), format.money(assetCents)],
    [t('bank.overview.debts'), format.money(debtCents)],
    [t('bank.overview.income', inMonth), flow(incomeCents)],
    [t('bank.overview.spending', inMonth), flow(spendingCents)],
  ];
  return (
    <Card tint={isMain ? colors.primary : undefined} role="group" aria-label={title}>
      <Stack gap="xxs">
        <AppText tone="muted">{title}</AppText>
        <AppText variant={isMain ? 'display' : 'section'} tabular maxFontSizeMultiplier={1.3}>
          {format.money(assetCents - debtCents)}
        </AppText>
      </Stack>
      <Inline wrap style={styles.figures}>
        {figures.map(([label, amount]) => (
          <Stack key={label} gap="xxs" accessible style={styles.figure}>
            <AppText variant="small" tone="muted">
              {label}
            </AppText>
            <AppText variant="strong" tabular>
              {amount}
            </AppText>
          </Stack>
        ))}
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-end' },
  figure: { flexGrow: 1, flexBasis: '45%' },
});
