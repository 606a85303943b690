import { AppText } from '@Components/AppText';
import { Icon } from '@Components/Icon';
import { MonthPicker } from '@Components/MonthPicker';
import { Inline } from '@Components/Stack';
import { Tappable } from '@Components/Tappable';
import { GRID_TEXT_SCALE } from '@Components/TimeGrid/metrics';
import { RADIUS, SIZE, SPACE } from '@Constants/Theme';
import { useFormat } from '@Hooks/useFormat';
import { usePeriodText } from '@Hooks/usePeriodText';
import { themedStyles } from '@Hooks/useTheme';
import { useTranslation } from '@Hooks/useTranslation';
import { dayInMonth, dayOfMonth, monthOf } from '@planner/core/time/days';
import { useState } from 'react';
import { View } from 'react-native';

import type { CalendarPlace } from '../hooks/useCalendarPlace';

interface Props {
  place: CalendarPlace;
  /** Null until the period has arrived. */
  counts: { planned: number; done: number } | null;
}

/** "Tomorrow" over the date, which opens the month picker, beside the period's counts and Today. */
export function PeriodHeading({ place: { view, date, today, period, goTo }, counts }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const [isPicking, setIsPicking] = useState(false);
  const { context, name } = usePeriodText(view, period, today);
  const capped = { maxFontSizeMultiplier: GRID_TEXT_SCALE };

  return (
    <Inline>
      <Tappable
        label={`${context}, ${name}, ${t('common.chooseMonth')}`}
        onPress={() => setIsPicking(true)}
        style={styles.date}
      >
        <AppText tone="muted" numberOfLines={1} {...capped}>
          {context}
        </AppText>
        <Inline gap="xs">
          <AppText variant="section" aria-live="polite" style={styles.name} {...capped}>
            {name}
          </AppText>
          <Icon name="chevron-down" size="small" tone="muted" />
        </Inline>
      </Tappable>
      {counts && (
        <View accessible role="img" aria-label={t('calendar.counts', counts)} style={styles.counts}>
          <View style={styles.plannedDot} />
          <AppText tabular {...capped}>
            {counts.planned}
          </AppText>
          <Icon name="checkmark-circle" size="small" tone="success" />
          <AppText tabular {...capped}>
            {counts.done}
          </AppText>
        </View>
      )}
      <Tappable
        label={t('calendar.goToToday', { day: format.day(today, 'dayAndMonth') })}
        onPress={() => goTo({ date: undefined })}
        style={styles.today}
      >
        <View style={styles.todayLeaf}>
          <AppText variant="caption" tabular allowFontScaling={false}>
            {dayOfMonth(today)}
          </AppText>
        </View>
      </Tappable>
      {isPicking && (
        <MonthPicker
          value={monthOf(date)}
          onChange={(month) => goTo({ date: dayInMonth(month, dayOfMonth(date)) })}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Inline>
  );
}

const LEAF = 24;

const useStyles = themedStyles(({ colors }) => ({
  date: { flex: 1, minHeight: SIZE.touch },
  name: { flexShrink: 1 },
  counts: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  plannedDot: {
    width: SIZE.dot,
    height: SIZE.dot,
    borderRadius: RADIUS.round,
    backgroundColor: colors.accentText,
  },
  today: {
    width: SIZE.touch,
    height: SIZE.touch,
    marginLeft: -SPACE.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  todayLeaf: {
    width: LEAF,
    height: LEAF,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: SIZE.thickLine,
    borderTopWidth: SPACE.xs,
    borderRadius: RADIUS.small,
    borderColor: colors.text,
  },
}));
