import { IconButton } from '@Components/IconButton';
import { Screen } from '@Components/Screen';
import { Segmented } from '@Components/Segmented';
import { Inline, Stack } from '@Components/Stack';
import { useGridMetrics } from '@Components/TimeGrid/metrics';
import { SIZE, SPACE } from '@Constants/Theme';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useProfile } from '@Hooks/useProfile';
import { themedStyles, useTheme } from '@Hooks/useTheme';
import { useTranslation } from '@Hooks/useTranslation';
import { isFiltering, NO_FILTER } from '@planner/core/calendar/filter';
import { CALENDAR_VIEWS, type CalendarView, stepDay } from '@planner/core/calendar/periods';
import { windowOfDays } from '@planner/core/time/zones';
import { useState } from 'react';
import { View } from 'react-native';

import { CalendarNotice } from './Components/CalendarNotice';
import { DateGrid } from './Components/DateGrid';
import { FilterChips } from './Components/FilterChips';
import { HoursView } from './Components/HoursView';
import { MonthView } from './Components/MonthView';
import { PeriodHeading } from './Components/PeriodHeading';
import { SwipeArea } from './Components/SwipeArea';
import { useCalendarDays } from './hooks/useCalendarDays';
import { useCalendarPlace } from './hooks/useCalendarPlace';

export default function CalendarScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { navigate } = useAppNavigation();
  const { gutterWidth } = useGridMetrics();
  const place = useCalendarPlace();
  const { view, date, today, period, goTo } = place;

  // Null while the chips are put away, so that no filter is ever at work unseen.
  const [filter, setFilter] = useState<typeof NO_FILTER | null>(null);
  const calendar = useCalendarDays(place.drawn, filter ?? NO_FILTER);
  const { from, to } = windowOfDays(period.first, period.last, useProfile().timeZone);
  const inPeriod = calendar.occurrences.filter(({ start, end }) => start < to && from < end);
  const counts = { planned: inPeriod.length, done: inPeriod.filter(({ done }) => done).length };
  const notice = { loading: calendar.loading, isFiltered: !!filter && isFiltering(filter) };

  const stepBy = (unit: CalendarView) => (count: number) =>
    goTo({ date: stepDay(unit, date, count) });
  const step = stepBy(view);

  return (
    <Screen
      title={t('common.tabs.Calendar')}
      scrolls={false}
      wide={view === 'week'}
      left={
        <>
          <IconButton icon="search" label={t('common.search')} onPress={() => navigate('Search')} />
          <IconButton
            icon="pie-chart-outline"
            label={t('stats.title')}
            onPress={() => navigate('Stats', { date })}
          />
        </>
      }
      right={
        <IconButton
          icon="map-outline"
          label={t('route.title')}
          onPress={() => navigate('DayRoute', { date })}
        />
      }
      top={
        <Stack gap="xs">
          <PeriodHeading place={place} counts={calendar.loading ? null : counts} />
          <Inline style={styles.toolbar}>
            <IconButton
              icon="chevron-back"
              label={t(`calendar.previous.${view}`)}
              onPress={() => step(-1)}
            />
            <Stack fill>
              <Segmented
                label={t('calendar.view')}
                options={CALENDAR_VIEWS.map((value) => ({
                  value,
                  label: t(`calendar.units.${value}`),
                }))}
                value={view}
                onChange={(value) => goTo({ view: value })}
              />
            </Stack>
            <IconButton
              icon="chevron-forward"
              label={t(`calendar.next.${view}`)}
              onPress={() => step(1)}
            />
            <IconButton
              icon="filter"
              label={t('calendar.filter')}
              aria-expanded={!!filter}
              fill={filter ? colors.primary : undefined}
              onPress={() => setFilter(filter ? null : NO_FILTER)}
            />
          </Inline>
          {filter && <FilterChips filter={filter} onChange={setFilter} />}
        </Stack>
      }
    >
      {view === 'month' ? (
        <MonthView
          place={place}
          calendar={calendar}
          onStep={step}
          notice={<CalendarNotice {...notice} compact />}
        />
      ) : (
        <>
          <View style={[styles.strip, view === 'week' && { paddingLeft: gutterWidth }]}>
            <SwipeArea onStep={stepBy('week')}>
              <DateGrid
                calendar={calendar}
                today={today}
                selected={date}
                onPress={(day) => goTo({ date: day, view: 'day' })}
              />
            </SwipeArea>
          </View>
          <View style={styles.fill}>
            <HoursView period={period} today={today} calendar={calendar} onStep={step} />
            {(calendar.loading || inPeriod.length === 0) && (
              <View style={styles.notice}>
                <CalendarNotice {...notice} />
              </View>
            )}
          </View>
        </>
      )}
    </Screen>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  fill: { flex: 1 },
  toolbar: { gap: 0, marginHorizontal: -SPACE.sm },
  strip: {
    overflow: 'hidden',
    paddingHorizontal: SPACE.xs,
    paddingTop: SPACE.xs,
    borderBottomWidth: SIZE.line,
    borderColor: colors.border,
  },
  // The free slots under it stay tappable.
  notice: {
    position: 'absolute',
    inset: 0,
    bottom: SPACE.xl,
    overflow: 'hidden',
    paddingHorizontal: SPACE.xl,
    pointerEvents: 'none',
  },
}));
