import { BasisSwitch } from '@Components/Comparison/BasisSwitch';
import { ComparisonCard } from '@Components/Comparison/ComparisonCard';
import { ComparisonLines } from '@Components/Comparison/ComparisonLines';
import { RunningChart } from '@Components/Comparison/RunningChart';
import { paramsOfScope, useScopeParam } from '@Components/Comparison/scopeParams';
import { useOnBasis } from '@Components/Comparison/useOnBasis';
import { Deferred } from '@Components/Deferred';
import { MonthLoading } from '@Components/Money/MonthLoading';
import { TransactionList } from '@Components/Money/TransactionList';
import { useEntryGroup } from '@Components/Money/useEntryGroup';
import { useScopeLook } from '@Components/Money/useScopeLook';
import { MonthSwitcher } from '@Components/MonthSwitcher';
import { Screen } from '@Components/Screen';
import { Section } from '@Components/Section';
import { Stack } from '@Components/Stack';
import { useAppNavigation, useParams } from '@Hooks/useAppNavigation';
import { useLedger } from '@Hooks/useLedger';
import { useShownMonth } from '@Hooks/useShownMonth';
import { useTranslation } from '@Hooks/useTranslation';
import { type EntriesByMonth, entriesOf } from '@planner/core/money/entries';
import { linesOfScope } from '@planner/core/money/scopeLines';
import { useDeferredValue, useMemo } from 'react';

import { TrendChart } from './Components/TrendChart';
import { WhyItChanged } from './Components/WhyItChanged';

/** One level of the comparison: its parts, the reasons, its trend, then both months' entries. */
export default function ComparisonScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { basis = 'whole' } = useParams<'Comparison'>();
  const scope = useScopeParam();
  const [month, setMonth] = useShownMonth();
  const { ledger: whole, loading } = useLedger(month);
  const compared = useOnBasis(whole, basis);
  const { ledger, summary } = compared;
  const entries = useMemo(() => entriesOf(ledger, scope), [ledger, scope]);
  const { figure, lines } = linesOfScope(summary, scope);
  const { title, ...look } = useScopeLook(scope);
  const groupOf = useEntryGroup(summary.currency);

  // The entries lie below the details. Drawn sooner, they would fill the screen only to be pushed off.
  const listed = useDeferredValue<EntriesByMonth | null>(entries, null);
  const groups = listed
    ? [groupOf(month, listed.current), groupOf(summary.previousMonth, listed.previous)]
    : [];

  const header = (
    <Stack gap="md">
      {summary.throughDay !== null && (
        <BasisSwitch
          previousMonth={summary.previousMonth}
          value={basis}
          onChange={(next) => navigation.setParams({ basis: next })}
        />
      )}
      <ComparisonCard
        {...look}
        name={summary.throughDay === null ? look.name : `${look.name} · ${t('money.soFar')}`}
        summary={summary}
        kind={scope.kind}
        line={figure}
        fullCents={Math.max(figure.currentCents, figure.previousCents)}
      />
      <Deferred>
        {lines.length > 0 && (
          <Section
            title={t(
              scope.categoryId === undefined
                ? 'money.comparison.categories'
                : 'money.comparison.subcategories',
            )}
          >
            <ComparisonLines
              {...compared}
              scope={scope}
              onOpen={(inner) =>
                navigation.push('Comparison', { month, basis, ...paramsOfScope(inner) })
              }
            />
          </Section>
        )}
        <WhyItChanged entries={entries} summary={summary} kind={scope.kind} />
        <TrendChart month={month} scope={scope} tint={look.tint} onOpen={setMonth} />
        <RunningChart ledger={whole} scope={scope} tint={look.tint} />
      </Deferred>
    </Stack>
  );

  return (
    <Screen
      title={title}
      tint={look.tint}
      scrolls={false}
      top={<MonthSwitcher value={month} onChange={setMonth} />}
    >
      {loading ? (
        <MonthLoading />
      ) : (
        <TransactionList key={month} header={header} groups={groups} showsDates rowsAtFirst={1} />
      )}
    </Screen>
  );
}
