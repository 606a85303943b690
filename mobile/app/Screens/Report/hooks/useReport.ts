import { useLedger } from '@Hooks/useLedger';
import { useProfile } from '@Hooks/useProfile';
import { useRows } from '@Hooks/useRows';
import { billsDueIn } from '@planner/core/money/billSchedule';
import { summarizeMonth } from '@planner/core/money/summarizeMonth';
import { buildReport } from '@planner/core/report/buildReport';
import type { Month } from '@planner/core/time/days';
import { useMemo } from 'react';

/** From this device's rows, unsent edits included. Null until the month has arrived. */
export function useReport(month: Month) {
  const profile = useProfile();
  const { ledger, loading } = useLedger(month);
  const { rows: bills } = useRows('bills');
  const instances = useRows('billInstances', { from: month, to: month });

  return useMemo(() => {
    if (loading || instances.loading) return null;
    const { month, today, categories, transactions } = ledger;
    const statement = {
      summary: summarizeMonth(ledger),
      categories: [...categories],
      bills: billsDueIn({ bills, instances: instances.rows }, month, today),
    };
    return {
      brief: buildReport(statement, { profile, today }),
      /** Built only when it is exported, since a month may hold thousands of entries. */
      withEntries: () => buildReport(statement, { profile, today }, transactions),
    };
  }, [ledger, loading, profile, bills, instances]);
}
