import { AppText } from '@Components/AppText';
import { Banner } from '@Components/Banner';
import { Section } from '@Components/Section';
import { useMoneyFormat } from '@Hooks/useMoneyFormat';
import { useTranslation } from '@Hooks/useTranslation';
import type { CategoryKind } from '@planner/core/money/category';
import type { EntriesByMonth } from '@planner/core/money/entries';
import { explainChange } from '@planner/core/money/explainChange';
import type { MonthSummary } from '@planner/core/money/monthSummary';
import { useMemo } from 'react';

import { Breakdown, type Part } from './Breakdown';

interface Props {
  entries: EntriesByMonth;
  summary: MonthSummary;
  kind: CategoryKind;
}

export function WhyItChanged({ entries, summary, kind }: Props) {
  const { t } = useTranslation();
  const { previousMonth, throughDay, currency } = summary;
  const { money, ...format } = useMoneyFormat(currency);
  const why = useMemo(() => explainChange(entries, throughDay), [entries, throughDay]);
  const { current, previous } = why;
  const fromTo = (before: number, now: number) => `${money(before)} → ${money(now)}`;

  const habits: Part[] = [
    {
      name: t('money.why.frequency'),
      detail: t('money.why.frequencyDetail', { previous: previous.count, current: current.count }),
      cents: why.frequencyCents,
    },
    {
      name: t('money.why.size'),
      detail: t('money.why.sizeDetail', {
        previous: money(previous.averageCents),
        current: money(current.averageCents),
      }),
      cents: why.sizeCents,
    },
    {
      name: t('money.why.refunds'),
      detail: fromTo(previous.refundCents, current.refundCents),
      cents: why.refundsCents,
    },
  ].filter(({ cents }) => cents !== 0);

  const payees: Part[] = why.payees.map((payee) => ({
    name: payee.name,
    detail:
      payee.previousCount === 0
        ? t('money.why.newPayee')
        : fromTo(payee.previousCents, payee.currentCents),
    cents: payee.changeCents,
  }));
  if (payees.length > 0 && why.elsewhereCents !== 0) {
    payees.push({ name: t('money.why.elsewhere'), cents: why.elsewhereCents });
  }
  if (habits.length + payees.length === 0) return null;

  return (
    <Section title={t('money.why.title')}>
      {throughDay !== null && why.laterCents > 0 && (
        <Banner
          icon="hourglass-outline"
          message={t('money.why.later', {
            amount: money(why.laterCents),
            month: format.month(previousMonth, 'month'),
            day: throughDay,
          })}
        />
      )}
      <Breakdown title={t('money.why.habits')} parts={habits} kind={kind} currency={currency} />
      <Breakdown title={t('money.why.payees')} parts={payees} kind={kind} currency={currency} />
      {payees.length === 0 && (
        <AppText variant="caption" tone="muted">
          {t('money.why.addNotes')}
        </AppText>
      )}
    </Section>
  );
}
