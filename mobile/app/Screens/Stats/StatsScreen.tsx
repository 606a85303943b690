import { EmptyState } from '@Components/EmptyState';
import { Loading } from '@Components/Loading';
import { PeriodStepper } from '@Components/PeriodStepper';
import { Screen } from '@Components/Screen';
import { Segmented } from '@Components/Segmented';
import { useParams } from '@Hooks/useAppNavigation';
import { useToday } from '@Hooks/useNow';
import { useScheduleRows } from '@Hooks/useOccurrences';
import { useProfile } from '@Hooks/useProfile';
import { useTranslation } from '@Hooks/useTranslation';
import {
  firstWeekdayOf,
  PERIOD_UNITS,
  periodOf,
  type PeriodUnit,
  stepDay,
} from '@planner/core/calendar/periods';
import { monthsToRead } from '@planner/core/schedule/readSchedule';
import { periodStats } from '@planner/core/stats/periodStats';
import { windowOfDays } from '@planner/core/time/zones';
import { useMemo, useState } from 'react';

import { StatsSummary } from './Components/StatsSummary';

export default function StatsScreen() {
  const { t } = useTranslation();
  const { region, timeZone } = useProfile();
  const today = useToday();
  const [date, setDate] = useState(useParams<'Stats'>().date ?? today);
  const [unit, setUnit] = useState<PeriodUnit>('week');

  const period = periodOf(unit, date, firstWeekdayOf(region));
  const { from, to } = windowOfDays(period.first, period.last, timeZone);
  const { rows, loading } = useScheduleRows(monthsToRead({ from, to }));
  const stats = useMemo(() => periodStats(rows, { from, to }), [rows, from, to]);

  return (
    <Screen
      title={t('stats.title')}
      top={
        <>
          <Segmented
            label={t('stats.period')}
            options={PERIOD_UNITS.map((value) => ({ value, label: t(`calendar.units.${value}`) }))}
            value={unit}
            onChange={setUnit}
          />
          <PeriodStepper
            unit={unit}
            period={period}
            today={today}
            onStep={(count) => setDate(stepDay(unit, date, count))}
          />
        </>
      }
    >
      {loading ? (
        <Loading message={t('calendar.arriving')} />
      ) : stats.planned === 0 ? (
        <EmptyState drawing="chart" title={t('stats.empty.title')} hint={t('stats.empty.hint')} />
      ) : (
        <StatsSummary stats={stats} />
      )}
    </Screen>
  );
}
