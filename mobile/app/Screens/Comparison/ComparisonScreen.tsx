import { BasisSwitch } from '@Components/Comparison/BasisSwitch';
import { ComparisonCard } from '@Components/Comparison/ComparisonCard';
import { ComparisonLines } from '@Components/Comparison/ComparisonLines';
import { RunningChart } from '@Components/Comparison/RunningChart';
import { paramsOfScope, useScopeParam } from '@Components/Comparison/scopeParams';
import { useOnBasis } from '@Components/Comparison/useOnBasis';
import { Deferred } from '@Components/Deferred';
import { MonthLoading } from '@Components/Money/MonthLoading';
import { useScopeLook } from '@Components/Money/useScopeLook';
import { MonthSwitcher } from '@Components/MonthSwitcher';
import { Screen } from '@Components/Screen';
import { Section } from '@Components/Section';
import { useAppNavigation, useParams } from '@Hooks/useAppNavigation';
import { useLedger } from '@Hooks/useLedger';
import { useShownMonth } from '@Hooks/useShownMonth';
import { useTranslation } from '@Hooks/useTranslation';
import { entriesOf, type Scope } from '@planner/core/money/entries';
import { linesOfScope } from '@planner/core/money/scopeLines';
import type { Month } from '@planner/core/time/days';
import { memo, useMemo, useRef } from 'react';
import type { ScrollView } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { LargestEntries } from './Components/LargestEntries';
import { TrendChart } from './Components/TrendChart';
import { WhyItChanged } from './Components/WhyItChanged';

/** One level of the comparison: its parts, the reasons, its trend, then both months' entries. */
export default function ComparisonScreen() {
  const scope = useScopeParam();
  const [month, setMonth] = useShownMonth();
  const { title, tint } = useScopeLook(scope);
  const scrollRef = useRef<ScrollView>(null);
  const openMonth = useLatestCallback((next: Month) => {
    setMonth(next);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  });
  return (
    <Screen
      title={title}
      tint={tint}
      scrollRef={scrollRef}
      top={<MonthSwitcher value={month} onChange={setMonth} />}
    >
      <ScopeComparison month={month} scope={scope} onOpenMonth={openMonth} />
    </Screen>
  );
}

interface Props {
  month: Month;
  scope: Scope;
  onOpenMonth: (month: Month) => void;
}

const ScopeComparison = memo(function ScopeComparison({ month, scope, onOpenMonth }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { basis = 'whole' } = useParams<'Comparison'>();
  const { ledger: whole, loading } = useLedger(month);
  const compared = useOnBasis(whole, basis);
  const { ledger, summary } = compared;
  const entries = useMemo(() => entriesOf(ledger, scope), [ledger, scope]);
  const { figure, lines } = linesOfScope(summary, scope);
  const { name, icon, tint } = useScopeLook(scope);
  const isUnfinished = summary.throughDay !== null;
  const level = scope.categoryId === undefined ? 'categories' : 'subcategories';

  if (loading) return <MonthLoading />;
  return (
    <>
      {isUnfinished && (
        <BasisSwitch
          previousMonth={summary.previousMonth}
          value={basis}
          onChange={(next) => navigation.setParams({ basis: next })}
        />
      )}
      <ComparisonCard
        name={isUnfinished ? `${name} · ${t('money.soFar')}` : name}
        icon={icon}
        tint={tint}
        summary={summary}
        kind={scope.kind}
        line={figure}
        fullCents={Math.max(figure.currentCents, figure.previousCents)}
      />
      <Deferred>
        {lines.length > 0 && (
          <Section title={t(`money.comparison.${level}`)}>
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
        <TrendChart month={month} scope={scope} tint={tint} onOpen={onOpenMonth} />
        {entries.current.length + entries.previous.length > 0 && (
          <>
            <RunningChart ledger={whole} scope={scope} tint={tint} />
            <LargestEntries month={month} scope={scope} entries={entries.current} />
            <LargestEntries
              month={summary.previousMonth}
              scope={scope}
              entries={entries.previous}
            />
          </>
        )}
      </Deferred>
    </>
  );
});
