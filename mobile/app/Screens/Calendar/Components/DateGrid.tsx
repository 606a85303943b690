import { AppText } from '@Components/AppText';
import { useGridMetrics } from '@Components/TimeGrid/metrics';
import { capitalize, useFormat } from '@Hooks/useFormat';
import { dayOnWeekday } from '@Hooks/useScheduleText';
import { useTranslation } from '@Hooks/useTranslation';
import { type Day, type Month, monthOf, weekdayOf } from '@planner/core/time/days';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CalendarDay, CalendarDays } from '../hooks/useCalendarDays';
import { DateCell, DAY_WIDTH } from './DateCell';

const MOST_DOTS = 4;

interface Props {
  calendar: CalendarDays;
  today: Day;
  selected: Day;
  /** Days outside this month are muted. */
  month?: Month;
  onPress: (day: Day) => void;
}

/** Whole weeks of dates under their weekdays: the day strip, or the month. A dot marks each type. */
export function DateGrid({ calendar, today, selected, month, onPress }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { textScale } = useGridMetrics();
  const { days, typeOf, clashing, loading } = calendar;

  function dateCell({ day, occurrences }: CalendarDay, place: number) {
    const colors = new Set(occurrences.map(({ activity }) => typeOf(activity).color));
    const hasClash = occurrences.some((occurrence) => clashing.has(occurrence));
    const label = [
      format.day(day, 'full'),
      !loading && t('calendar.activities', { count: occurrences.length }),
      hasClash && t('calendar.hasClash'),
    ];
    return (
      <DateCell
        key={place}
        {...{ day, textScale, hasClash, onPress }}
        label={label.filter(Boolean).join(', ')}
        dots={[...colors].slice(0, MOST_DOTS).join(' ')}
        isToday={day === today}
        isSelected={day === selected}
        isMuted={!!month && monthOf(day) !== month}
      />
    );
  }

  return (
    <>
      <Weekdays first={weekdayOf(days[0]?.day ?? today)} />
      <View style={styles.weeks}>{days.map(dateCell)}</View>
    </>
  );
}

const Weekdays = memo(function Weekdays({ first }: { first: number }) {
  const format = useFormat();
  return (
    <View aria-hidden style={styles.weeks}>
      {Array.from({ length: 7 }, (_, place) => (
        <AppText
          key={place}
          variant="caption"
          tone="muted"
          numberOfLines={1}
          maxFontSizeMultiplier={1.25}
          style={styles.weekday}
        >
          {capitalize(format.day(dayOnWeekday(first + place), 'shortWeekday')).replace('.', '')}
        </AppText>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  weeks: { flexDirection: 'row', flexWrap: 'wrap' },
  weekday: { width: DAY_WIDTH, textAlign: 'center' },
});
