import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { Dialog } from '@Components/Dialog';
import type { InputProps } from '@Components/Form/FieldFrame';
import { FieldOpener } from '@Components/Form/FieldOpener';
import { PeriodStepper } from '@Components/PeriodStepper';
import { Tappable } from '@Components/Tappable';
import { GRID_TEXT_SCALE } from '@Components/TimeGrid/metrics';
import { RADIUS, SIZE, SPACE } from '@Constants/Theme';
import { capitalize, useFormat } from '@Hooks/useFormat';
import { useToday } from '@Hooks/useNow';
import { useProfile } from '@Hooks/useProfile';
import { useScheduleText } from '@Hooks/useScheduleText';
import { themedStyles } from '@Hooks/useTheme';
import { useTranslation } from '@Hooks/useTranslation';
import { daysOf, firstWeekdayOf, monthGridOf, periodOf } from '@planner/core/calendar/periods';
import {
  addMonths,
  type Day,
  dayOfMonth,
  firstDayOf,
  monthOf,
  weekdayOf,
} from '@planner/core/time/days';
import { useState } from 'react';
import { View } from 'react-native';

const DATES_NAMED = 3;

interface Props extends Pick<InputProps<Day[]>, 'value' | 'onChange'> {
  /** The assignment's own date, which is always chosen. */
  day: Day;
}

/** More dates for the same work, picked on a month's grid. */
export function OtherDaysBox(props: Props) {
  const { t } = useTranslation();
  const text = useScheduleText();
  const [isChoosing, setIsChoosing] = useState(false);
  const days = props.value.filter((day) => day !== props.day).sort();
  const named =
    days.length > DATES_NAMED
      ? t('companies.editor.dateCount', { count: days.length })
      : days.map(text.date).join(' · ');

  return (
    <>
      <FieldOpener
        icon="repeat"
        label={t('companies.editor.otherDays')}
        text={named || undefined}
        placeholder={t('companies.editor.noOtherDays')}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && <DaysDialog {...props} value={days} onClose={() => setIsChoosing(false)} />}
    </>
  );
}

function DaysDialog({ day: ownDay, value, onChange, onClose }: Props & { onClose: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const today = useToday();
  const [month, setMonth] = useState(monthOf(ownDay > today ? ownDay : today));
  const grid = daysOf(monthGridOf(month, firstWeekdayOf(useProfile().region)));
  const isOpen = (day: Day) => monthOf(day) === month && day >= today && day !== ownDay;
  const isChosen = (day: Day) => day === ownDay || value.includes(day);
  const label = { centered: true, numberOfLines: 1, maxFontSizeMultiplier: GRID_TEXT_SCALE };

  function toggle(days: Day[]) {
    const others = value.filter((day) => !days.includes(day));
    onChange(days.every(isChosen) ? others : [...others, ...days]);
  }

  return (
    <Dialog title={t('companies.editor.otherDays')} onClose={onClose}>
      <PeriodStepper
        unit="month"
        period={periodOf('month', firstDayOf(month), 1)}
        today={today}
        onStep={(count) => setMonth(addMonths(month, count))}
      />
      <View style={styles.grid}>
        {grid.slice(0, 7).map((first) => (
          <Tappable
            key={weekdayOf(first)}
            label={t('companies.editor.everyWeekday', {
              day: capitalize(format.day(first, 'shortWeekday')),
            })}
            onPress={() =>
              toggle(grid.filter((day) => isOpen(day) && weekdayOf(day) === weekdayOf(first)))
            }
            style={styles.cell}
          >
            <AppText {...label} variant="caption" tone="accent">
              {capitalize(format.day(first, 'shortWeekday'))}
            </AppText>
          </Tappable>
        ))}
        {grid.map((day) =>
          monthOf(day) === month ? (
            <Tappable
              key={day}
              role="checkbox"
              label={format.day(day, 'full')}
              aria-checked={isChosen(day)}
              disabled={!isOpen(day)}
              onPress={() => toggle([day])}
              style={[styles.cell, isChosen(day) && styles.chosen]}
            >
              <AppText {...label} variant="small" style={isChosen(day) && styles.chosenText}>
                {dayOfMonth(day)}
              </AppText>
            </Tappable>
          ) : (
            <View key={day} style={styles.cell} />
          ),
        )}
      </View>
      <AppText variant="small" tone="muted" centered>
        {t('companies.editor.otherDaysHint')}
      </AppText>
      <Button label={t('common.done')} onPress={onClose} />
    </Dialog>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACE.md },
  cell: {
    // A hair under a seventh, so that rounding never wraps the last day.
    width: '14.28%',
    minHeight: SIZE.touch,
    justifyContent: 'center',
    borderRadius: RADIUS.button,
    borderWidth: SIZE.thickLine,
    borderColor: colors.background,
  },
  chosen: { backgroundColor: colors.selected },
  chosenText: { color: colors.onFill },
}));
