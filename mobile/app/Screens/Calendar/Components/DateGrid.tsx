import { AppText } from '@Components/AppText';
import { Tappable } from '@Components/Tappable';
import { GRID_TEXT_SCALE, useGridMetrics } from '@Components/TimeGrid/metrics';
import { RADIUS, SIZE, SPACE } from '@Constants/Theme';
import { capitalize, useFormat } from '@Hooks/useFormat';
import { themedStyles, useTheme } from '@Hooks/useTheme';
import { useTranslation } from '@Hooks/useTranslation';
import { type Day, dayOfMonth, type Month, monthOf } from '@planner/core/time/days';
import { View } from 'react-native';

import type { CalendarDay, CalendarDays } from '../hooks/useCalendarDays';

const CIRCLE = 30;
const DOT = 5;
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
  const { colors } = useTheme();
  const styles = useStyles();
  const format = useFormat();
  const size = CIRCLE * useGridMetrics().textScale;
  const { days, typeOf, clashing, loading } = calendar;

  function dateCell({ day, occurrences }: CalendarDay, place: number) {
    const isSelected = day === selected;
    const dots = [...new Set(occurrences.map(({ activity }) => typeOf(activity).color))];
    const hasClash = occurrences.some((occurrence) => clashing.has(occurrence));
    const label = [
      format.day(day, 'full'),
      !loading && t('calendar.activities', { count: occurrences.length }),
      hasClash && t('calendar.hasClash'),
    ];
    const plainInk = month && monthOf(day) !== month ? colors.muted : colors.text;
    return (
      <Tappable
        key={place}
        label={label.filter(Boolean).join(', ')}
        aria-current={day === today ? 'date' : undefined}
        aria-pressed={isSelected}
        accessibilityState={{ selected: isSelected }}
        onPress={() => onPress(day)}
        style={styles.cell}
      >
        <View
          style={[
            styles.circle,
            { width: size, height: size },
            day === today && styles.today,
            isSelected && styles.selected,
          ]}
        >
          <AppText
            variant={month && monthOf(day) !== month ? 'caption' : 'small'}
            color={isSelected ? colors.onFill : day === today ? colors.accentText : plainInk}
            maxFontSizeMultiplier={GRID_TEXT_SCALE}
          >
            {dayOfMonth(day)}
          </AppText>
          {hasClash && <View style={styles.clash} />}
        </View>
        <View style={styles.dots}>
          {dots.slice(0, MOST_DOTS).map((backgroundColor, at) => (
            <View key={at} style={[styles.dot, { backgroundColor }]} />
          ))}
        </View>
      </Tappable>
    );
  }

  return (
    <>
      <View aria-hidden style={styles.weeks}>
        {days.slice(0, 7).map(({ day }, place) => (
          <AppText
            key={place}
            variant="caption"
            tone={!month && day === selected ? 'normal' : 'muted'}
            numberOfLines={1}
            maxFontSizeMultiplier={GRID_TEXT_SCALE}
            style={styles.weekday}
          >
            {capitalize(format.day(day, 'shortWeekday')).replace('.', '')}
          </AppText>
        ))}
      </View>
      <View style={styles.weeks}>{days.map(dateCell)}</View>
    </>
  );
}

// A hair under a seventh, so that rounding never wraps the last day.
const COLUMN = '14.28%';

const useStyles = themedStyles(({ colors }) => ({
  weeks: { flexDirection: 'row', flexWrap: 'wrap' },
  weekday: { width: COLUMN, textAlign: 'center' },
  cell: {
    width: COLUMN,
    minHeight: SIZE.touch,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xxs,
  },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
  today: { borderWidth: SIZE.line, borderColor: colors.accentText },
  selected: { borderWidth: 0, backgroundColor: colors.selected },
  dots: { height: DOT, flexDirection: 'row', gap: SPACE.xxs },
  dot: { width: DOT, borderRadius: RADIUS.round },
  clash: {
    position: 'absolute',
    top: 0,
    right: -DOT,
    borderWidth: DOT,
    borderTopWidth: 0,
    borderBottomWidth: 2 * DOT - SIZE.line,
    borderColor: 'transparent',
    borderBottomColor: colors.warningText,
  },
}));
