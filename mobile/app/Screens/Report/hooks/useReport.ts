import { useProfile } from '@Hooks/useProfile';
import { useRows } from '@Hooks/useRows';
import { billsDueIn } from '@planner/core/money/billSchedule';
import { summarizeMonth } from '@planner/core/money/summarizeMonth';
import { buildReport } from '@planner/core/report/buildReport';
import { addMonths, type Day, type Month } from '@planner/core/time/days';
import { useMemo } from 'react';

/** From this device's rows, unsent edits included. Null until the month has arrived. */
export function useReport(month: Month, today: Day) {
  const profile = useProfile();
  const { rows: categories } = useRows('categories');
  const { rows: bills } = useRows('bills');
  const instances = useRows('billInstances', { from: month, to: month });
  const { rows: transactions, loading } = useRows('transactions', {
    from: addMonths(month, -1),
    to: month,
  });

  return useMemo(() => {
    if (loading || instances.loading) return null;
    const { currency } = profile;
    const statement = {
      summary: summarizeMonth({ month, today, currency, categories, transactions }),
      categories: [...categories],
      bills: billsDueIn({ bills, instances: instances.rows }, month, today),
    };
    return {
      brief: buildReport(statement, { profile, today }),
      /** Built only when it is exported, since a month may hold thousands of entries. */
      withEntries: () => buildReport(statement, { profile, today }, transactions),
    };
  }, [month, today, profile, categories, bills, instances, transactions, loading]);
}
