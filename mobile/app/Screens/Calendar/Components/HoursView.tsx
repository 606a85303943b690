import { GridColumn } from '@Components/TimeGrid/GridColumn';
import { useGridMetrics } from '@Components/TimeGrid/metrics';
import { NowLine } from '@Components/TimeGrid/NowLine';
import { TimeGrid } from '@Components/TimeGrid/TimeGrid';
import { useGridScroll } from '@Components/TimeGrid/useGridScroll';
import { SIZE } from '@Constants/Theme';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useFormat } from '@Hooks/useFormat';
import { useProfile } from '@Hooks/useProfile';
import { useTranslation } from '@Hooks/useTranslation';
import { daysOf, type Period } from '@planner/core/calendar/periods';
import { segmentsByDay } from '@planner/core/calendar/segments';
import type { Occurrence } from '@planner/core/schedule/occurrences';
import type { Day } from '@planner/core/time/days';
import { wallTimeOn } from '@planner/core/time/wallClock';
import { minuteOfDayAt } from '@planner/core/time/zones';
import { StyleSheet } from 'react-native';

import { useBlockLook } from '../hooks/useBlockLook';
import type { CalendarDays } from '../hooks/useCalendarDays';
import { useShowJustSaved } from '../hooks/useShowJustSaved';
import { DragLayer } from './DragLayer';
import { SwipeArea } from './SwipeArea';

interface Props {
  period: Period;
  today: Day;
  calendar: CalendarDays;
  onStep: (count: number) => void;
}

/** The Day and Week views: a column of hours for each day of the period. */
export function HoursView({ period, today, calendar, onStep }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const { timeZone } = useProfile();
  const metrics = useGridMetrics();
  const lookOn = useBlockLook(calendar);

  const days = daysOf(period);
  const columns = segmentsByDay(calendar.occurrences, days, timeZone);
  const todayColumn = days.indexOf(today);
  const scroll = useGridScroll(
    // Series arrive before a month's other activities, and alone would send the view elsewhere.
    calendar.loading ? [] : columns.flat(),
    todayColumn < 0 ? undefined : minuteOfDayAt(Date.now(), timeZone) - 60,
  );
  useShowJustSaved(columns.flat(), calendar.isQueued, scroll);
  const width =
    days.length > 1
      ? metrics.bodyWidth / days.length
      : Math.min(metrics.bodyWidth, SIZE.readableWidth);

  const openerOf =
    ({ activity, day }: Occurrence) =>
    () =>
      navigation.navigate('ActivityDetail', { activityId: activity.id, date: day });

  return (
    <TimeGrid scroll={scroll}>
      <SwipeArea onStep={onStep} style={styles.fill}>
        <DragLayer days={days} columns={columns} calendar={calendar} scroll={scroll}>
          {days.map((day, column) => (
            <GridColumn
              key={column}
              segments={columns[column] ?? []}
              lookOf={lookOn(day)}
              actionOf={openerOf}
              freeLabel={t('calendar.addOn', { day: format.day(day, 'full') })}
              onPressFree={(minute) =>
                navigation.navigate('ActivityEditor', { start: wallTimeOn(day, minute) })
              }
              width={width}
              metrics={metrics}
            />
          ))}
          {todayColumn >= 0 && <NowLine column={todayColumn} columns={days.length} />}
        </DragLayer>
      </SwipeArea>
    </TimeGrid>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
