import { RunningChart } from '@Components/Comparison/RunningChart';
import { Deferred } from '@Components/Deferred';
import { MonthLoading } from '@Components/Money/MonthLoading';
import { NoEntries } from '@Components/Money/NoEntries';
import { MonthSwitcher } from '@Components/MonthSwitcher';
import { Screen } from '@Components/Screen';
import { useLedger } from '@Hooks/useLedger';
import { useShownMonth } from '@Hooks/useShownMonth';
import { useTheme } from '@Hooks/useTheme';
import { useTranslation } from '@Hooks/useTranslation';
import type { Scope } from '@planner/core/money/entries';
import { summarizeMonth } from '@planner/core/money/summarizeMonth';
import { type Month, monthOf } from '@planner/core/time/days';
import { memo, useMemo } from 'react';

import { BankAlerts } from './Components/BankAlerts';
import { DueBills } from './Components/DueBills';
import { OtherCurrencies } from './Components/OtherCurrencies';
import { Shortcuts } from './Components/Shortcuts';
import { Totals } from './Components/Totals';
import { WhatChanged } from './Components/WhatChanged';

const SPENDING: Scope = { kind: 'expense' };

export default function MoneyScreen() {
  const { t } = useTranslation();
  const [month, setMonth] = useShownMonth();
  return (
    <Screen
      title={t('common.tabs.Money')}
      top={<MonthSwitcher value={month} onChange={setMonth} />}
    >
      <MonthOverview month={month} />
    </Screen>
  );
}

const MonthOverview = memo(function MonthOverview({ month }: { month: Month }) {
  const { colors } = useTheme();
  const { ledger, loading } = useLedger(month);
  const summary = useMemo(() => summarizeMonth(ledger), [ledger]);
  // A month that has yet to start is not compared until it has an entry of its own.
  const isAhead = month > monthOf(ledger.today);
  const hasEntries = ledger.transactions.some(({ date }) => !isAhead || monthOf(date) === month);

  if (loading) return <MonthLoading />;
  return (
    <>
      {hasEntries ? <Totals summary={summary} /> : <NoEntries month={month} />}
      <Deferred>
        <Shortcuts month={month} />
        <BankAlerts />
        <DueBills month={month} />
        {hasEntries && <WhatChanged ledger={ledger} />}
        {hasEntries && summary.expenses.categories.length > 0 && (
          <RunningChart ledger={ledger} scope={SPENDING} tint={colors.primary} />
        )}
        <OtherCurrencies totals={summary.otherCurrencies} />
      </Deferred>
    </>
  );
});
