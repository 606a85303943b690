import { Button } from '@Components/Button';
import { BillCard } from '@Components/Money/BillCard';
import { BillsTally } from '@Components/Money/BillsTally';
import { Section } from '@Components/Section';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useDueBills } from '@Hooks/useDueBills';
import { useFormat } from '@Hooks/useFormat';
import { useTranslation } from '@Hooks/useTranslation';
import { type Month, monthOf } from '@planner/core/time/days';

const MAX_SHOWN = 3;

/** The most pressing unpaid bills. A payment that waits for one tap comes first. */
export function DueBills({ month }: { month: Month }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const { bills, due, today, loading } = useDueBills(month);
  const isThisMonth = month === monthOf(today);
  if (loading || (due.length === 0 && !isThisMonth)) return null;

  const pressing = (['match_pending', 'due'] as const).flatMap((status) =>
    due.filter((instance) => instance.status === status),
  );
  return (
    <Section
      title={
        isThisMonth
          ? t('bills.dueThisMonth')
          : t('bills.dueIn', { month: format.month(month, 'month') })
      }
      right={
        due.length > 0 ? (
          <Button
            compact
            variant="text"
            label={t('bills.seeAll')}
            onPress={() => navigation.navigate('Bills', { month })}
          />
        ) : (
          <Button
            compact
            variant="text"
            icon="add"
            label={t('bills.add')}
            onPress={() => navigation.navigate('BillEditor')}
          />
        )
      }
    >
      <BillsTally due={due} />
      {pressing.slice(0, MAX_SHOWN).map((instance) => (
        <BillCard
          key={instance.id}
          instance={instance}
          bill={bills.find(({ id }) => id === instance.billId)}
          today={today}
        />
      ))}
    </Section>
  );
}
