import { capitalize } from '@Hooks/useFormat';
import { useMoneyFormat } from '@Hooks/useMoneyFormat';
import { useTranslation } from '@Hooks/useTranslation';
import { type Entry, totalOf } from '@planner/core/money/entries';
import { newestFirst } from '@planner/core/money/monthList';
import { namedByBank } from '@planner/core/money/payee';
import type { Month } from '@planner/core/time/days';

import type { TransactionGroup } from './TransactionList';

/** Lists a month's entries under their count and total. */
export function useEntryGroup(currency: string) {
  const { t } = useTranslation();
  const format = useMoneyFormat(currency);
  return (month: Month, entries: readonly Entry[]): TransactionGroup => ({
    title: capitalize(format.month(month)),
    summary:
      entries.length === 0
        ? t('money.list.none')
        : `${t('money.list.count', { count: entries.length })} · ${format.money(totalOf(entries))}`,
    transactions: entries
      .map(({ transaction, payee }) =>
        namedByBank(transaction, payee === transaction ? undefined : payee),
      )
      .sort(newestFirst),
  });
}
