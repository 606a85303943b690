import { AppText } from '@Components/AppText';
import { Banner } from '@Components/Banner';
import { IconButton } from '@Components/IconButton';
import { OccurrenceCard } from '@Components/OccurrenceCard';
import { listStyles } from '@Components/Screen';
import { Inline, Stack } from '@Components/Stack';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useFormat } from '@Hooks/useFormat';
import { useTranslation } from '@Hooks/useTranslation';
import { USUAL_START_MIN } from '@planner/core/calendar/drag';
import { type Occurrence, occurrenceKey } from '@planner/core/schedule/occurrences';
import { type Day, monthOf } from '@planner/core/time/days';
import { wallTimeOn } from '@planner/core/time/wallClock';
import { type ReactElement, useDeferredValue } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import type { CalendarDays } from '../hooks/useCalendarDays';
import type { CalendarPlace } from '../hooks/useCalendarPlace';
import { DateGrid } from './DateGrid';
import { SwipeArea } from './SwipeArea';

const CARDS_IN_SIGHT = 3;
const NO_CARDS: readonly Occurrence[] = [];

interface Props {
  place: CalendarPlace;
  calendar: CalendarDays;
  onStep: (count: number) => void;
  /** What stands in for the cards of a day that has none. */
  notice: ReactElement;
}

/** The month's dates over the chosen day's agenda. */
export function MonthView({ place: { date, today, goTo }, calendar, onStep, notice }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const { days, typeOf, isQueued, clashing } = calendar;
  const agenda = days.find(({ day }) => day === date)?.occurrences ?? NO_CARDS;
  // Cards cost more to draw than the dates, so the dates are painted first.
  const cards = useDeferredValue(agenda, NO_CARDS);
  const choose = useLatestCallback((day: Day) =>
    goTo(day === date ? { view: 'day' } : { date: day }),
  );

  return (
    <FlatList
      data={cards}
      keyExtractor={occurrenceKey}
      initialNumToRender={CARDS_IN_SIGHT}
      maxToRenderPerBatch={CARDS_IN_SIGHT}
      windowSize={3}
      contentContainerStyle={listStyles.content}
      ListHeaderComponent={
        <Stack gap="xs">
          <SwipeArea onStep={onStep}>
            <DateGrid
              calendar={calendar}
              today={today}
              selected={date}
              month={monthOf(date)}
              onPress={choose}
            />
          </SwipeArea>
          <Inline spread>
            <AppText role="heading" variant="section" style={styles.title}>
              {format.relativeDay(date, today)}
            </AppText>
            <IconButton
              icon="add-circle-outline"
              tone="accent"
              label={t('calendar.addOn', { day: format.day(date, 'full') })}
              onPress={() =>
                navigation.navigate('ActivityEditor', { start: wallTimeOn(date, USUAL_START_MIN) })
              }
            />
          </Inline>
          {agenda.some((occurrence) => clashing.has(occurrence)) && (
            <Banner tone="warning" message={t('calendar.clashHint')} />
          )}
        </Stack>
      }
      ListEmptyComponent={agenda.length === 0 ? notice : null}
      renderItem={({ item }) => (
        <OccurrenceCard occurrence={item} type={typeOf(item.activity)} isQueued={isQueued(item)} />
      )}
    />
  );
}

const styles = StyleSheet.create({ title: { flexShrink: 1 } });
