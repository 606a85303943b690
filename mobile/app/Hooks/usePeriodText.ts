import { type Period, type PeriodUnit, stepDay } from '@planner/core/calendar/periods';
import { type Day, monthOf } from '@planner/core/time/days';

import { capitalize, useFormat } from './useFormat';
import { useTranslation } from './useTranslation';

const NEAR = [
  ['last', -1],
  ['this', 0],
  ['next', 1],
] as const;

/** A period's `name`, such as "Jan 4 – Jan 10", and the `context` above it, such as "Next week". */
export function usePeriodText(unit: PeriodUnit, { first, last }: Period, today: Day) {
  const { t } = useTranslation();
  const format = useFormat();
  if (unit === 'day') {
    return { context: format.relativeDay(first, today, 'weekday'), name: format.day(first) };
  }

  const [nearness] =
    NEAR.find(([, count]) => {
      const day = stepDay(unit, today, count);
      return first <= day && day <= last;
    }) ?? [];
  const near = nearness && t(`calendar.near.${unit}.${nearness}`);
  const year = first.slice(0, 4);
  if (unit === 'year') return { context: near ?? t('calendar.units.year'), name: year };
  if (unit === 'month') {
    return { context: near ?? year, name: capitalize(format.month(monthOf(first), 'month')) };
  }
  return {
    context: near ?? capitalize(format.month(monthOf(last))),
    name: `${format.day(first, 'dayAndMonth')} – ${format.day(last, 'dayAndMonth')}`,
  };
}
