import { AppText } from '@Components/AppText';
import { Donut } from '@Components/Charts/Donut';
import { paramsOfScope, useScopeParam } from '@Components/Comparison/scopeParams';
import { categoryLook, withoutRepeats } from '@Components/Money/categoryLook';
import { MonthLoading } from '@Components/Money/MonthLoading';
import { NoEntries } from '@Components/Money/NoEntries';
import { TransactionList } from '@Components/Money/TransactionList';
import { useEntryGroup } from '@Components/Money/useEntryGroup';
import { useScopeLook } from '@Components/Money/useScopeLook';
import { MonthSwitcher } from '@Components/MonthSwitcher';
import { Row } from '@Components/Row';
import { Screen } from '@Components/Screen';
import { Section } from '@Components/Section';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useCategoryIndex, useLedger } from '@Hooks/useLedger';
import { useMoneyFormat } from '@Hooks/useMoneyFormat';
import { useShownMonth } from '@Hooks/useShownMonth';
import { useTranslation } from '@Hooks/useTranslation';
import { currentLanguage } from '@Locales/i18n';
import { entriesOf } from '@planner/core/money/entries';
import type { SubcategoryLine } from '@planner/core/money/monthSummary';
import { linesOfScope, narrowScope, scopeName } from '@planner/core/money/scopeLines';
import { spendingShares } from '@planner/core/money/spendingShares';
import { summarizeMonth } from '@planner/core/money/summarizeMonth';
import { useMemo } from 'react';

/** Categories, then one's subcategories, then its entries. Each level is a screen, so Back goes up. */
export default function SpendingChartScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const scope = useScopeParam();
  const [month, setMonth] = useShownMonth();
  const { ledger, loading } = useLedger(month);
  const categories = useCategoryIndex();
  const format = useMoneyFormat(ledger.currency);
  const groupOf = useEntryGroup(ledger.currency);
  const look = useScopeLook(scope);
  const summary = useMemo(() => summarizeMonth(ledger), [ledger]);

  const { figure, lines } = linesOfScope(summary, scope);
  const { slices, belowZero } = spendingShares(lines);
  const isTop = scope.categoryId === undefined;
  const listsEntries = !isTop && slices.length + belowZero.length === 0;
  const tints = withoutRepeats(
    slices.map((line) => categoryLook(line.categoryId, categories).tint),
  );

  function describe({ categoryId, currentCents }: SubcategoryLine) {
    const inner = narrowScope(scope, categoryId);
    return {
      label: scopeName(inner, categories, currentLanguage()),
      valueLabel: format.money(currentCents),
      onPress: () => navigation.push('SpendingChart', { month, ...paramsOfScope(inner) }),
    };
  }

  function body() {
    if (loading) return <MonthLoading />;
    if (listsEntries) {
      return (
        <TransactionList showsDates groups={[groupOf(month, entriesOf(ledger, scope).current)]} />
      );
    }
    return (
      <>
        {slices.length > 0 ? (
          <Donut
            label={t('money.chart.label')}
            centerValue={format.money(figure.currentCents)}
            centerLabel={look.name}
            slices={slices.map((line, index) => ({
              key: String(line.categoryId),
              value: line.currentCents,
              color: tints[index] ?? look.tint,
              ...describe(line),
            }))}
          />
        ) : (
          <NoEntries month={month} isChart />
        )}
        {belowZero.length > 0 && (
          <Section title={t('money.chart.belowZero')}>
            <AppText variant="small" tone="muted">
              {t('money.chart.belowZeroHint')}
            </AppText>
            {belowZero.map(describe).map(({ label, valueLabel, onPress }) => (
              <Row key={label} title={label} subtitle={valueLabel} onPress={onPress} />
            ))}
          </Section>
        )}
      </>
    );
  }

  return (
    <Screen
      title={isTop ? t('money.chart.title') : look.title}
      tint={isTop ? undefined : look.tint}
      scrolls={!listsEntries}
      top={<MonthSwitcher value={month} onChange={setMonth} />}
    >
      {body()}
    </Screen>
  );
}
