import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useFormat } from '@Hooks/useFormat';
import { useTranslation } from '@Hooks/useTranslation';
import type { Month } from '@planner/core/time/days';

import { EmptyState } from '../EmptyState';

/** Invites a month's first entry. */
export function NoEntries({ month, isChart }: { month: Month; isChart?: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const name = useFormat().month(month, 'month');
  return (
    <EmptyState
      drawing={isChart ? 'chart' : 'wallet'}
      title={t(isChart ? 'money.chart.empty' : 'money.empty.title', { month: name })}
      hint={t('money.empty.hint')}
      action={{
        label: t('money.empty.action'),
        onPress: () => navigation.navigate('TransactionEditor', { type: 'expense', month }),
      }}
    />
  );
}
