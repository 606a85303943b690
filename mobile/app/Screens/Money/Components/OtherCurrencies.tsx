import { AppText } from '@Components/AppText';
import { Row } from '@Components/Row';
import { Section } from '@Components/Section';
import { useFormat } from '@Hooks/useFormat';
import { useTranslation } from '@Hooks/useTranslation';
import { formatMoney } from '@planner/core/money/format';
import type { MonthSummary } from '@planner/core/money/monthSummary';

export function OtherCurrencies({ totals }: { totals: MonthSummary['otherCurrencies'] }) {
  const { t } = useTranslation();
  const { localeTag } = useFormat();
  const used = totals.filter(
    ({ income, expenses }) => income.currentCents || expenses.currentCents,
  );
  if (used.length === 0) return null;
  return (
    <Section title={t('money.otherCurrencies')}>
      <AppText variant="small" tone="muted">
        {t('money.otherCurrenciesHint')}
      </AppText>
      {used.map(({ currency, income, expenses }) => (
        <Row
          key={currency}
          icon="globe-outline"
          title={currency}
          subtitle={t('money.otherCurrencyTotals', {
            income: formatMoney(income.currentCents, currency, localeTag),
            expenses: formatMoney(expenses.currentCents, currency, localeTag),
          })}
        />
      ))}
    </Section>
  );
}
