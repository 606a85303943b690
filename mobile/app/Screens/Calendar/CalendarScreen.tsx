import { IconButton } from '@Components/IconButton';
import { Screen } from '@Components/Screen';
import { Stack } from '@Components/Stack';
import { useGridMetrics } from '@Components/TimeGrid/metrics';
import { SIZE, SPACE } from '@Constants/Theme';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useProfile } from '@Hooks/useProfile';
import { themedStyles } from '@Hooks/useTheme';
import { useTranslation } from '@Hooks/useTranslation';
import { isFiltering, NO_FILTER } from '@planner/core/calendar/filter';
import { type CalendarView, stepDay } from '@planner/core/calendar/periods';
import type { Day } from '@planner/core/time/days';
import { windowOfDays } from '@planner/core/time/zones';
import { memo, useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { CalendarNotice } from './Components/CalendarNotice';
import { CalendarToolbar } from './Components/CalendarToolbar';
import { DateGrid } from './Components/DateGrid';
import { FilterChips } from './Components/FilterChips';
import { HoursView } from './Components/HoursView';
import { MonthView } from './Components/MonthView';
import { PeriodHeading } from './Components/PeriodHeading';
import { SwipeArea } from './Components/SwipeArea';
import { useCalendarDays } from './hooks/useCalendarDays';
import { type CalendarPlace, useCalendarPlace } from './hooks/useCalendarPlace';

/** Below this, at the normal text size, the theme switch is left to the other tabs. */
const FULL_HEADER_WIDTH = 320;

export default function CalendarScreen() {
  return <Calendar place={useCalendarPlace()} />;
}

const Calendar = memo(function Calendar({ place }: { place: CalendarPlace }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { navigate } = useAppNavigation();
  const { gutterWidth } = useGridMetrics();
  const { width, fontScale } = useWindowDimensions();
  const { view, date, today, period, goTo } = place;

  // Null while the chips are put away, so that no filter is ever at work unseen.
  const [filter, setFilter] = useState<typeof NO_FILTER | null>(null);
  const calendar = useCalendarDays(place.drawn, filter ?? NO_FILTER);
  const { from, to } = windowOfDays(period.first, period.last, useProfile().timeZone);
  const inPeriod = calendar.occurrences.filter(({ start, end }) => start < to && from < end);
  const counts = { planned: inPeriod.length, done: inPeriod.filter(({ done }) => done).length };
  const notice = { loading: calendar.loading, isFiltered: !!filter && isFiltering(filter) };

  // These keep their identity, so that a step draws only what it changes.
  const step = useLatestCallback((count: number, unit: CalendarView = view) =>
    goTo({ date: stepDay(unit, date, count) }),
  );
  const showView = useLatestCallback((next: CalendarView) => goTo({ view: next }));
  const showDay = useLatestCallback((day: Day) => goTo({ date: day, view: 'day' }));
  const toggleFilter = useLatestCallback(() => setFilter(filter ? null : NO_FILTER));
  const open = useLatestCallback((screen: 'Stats' | 'DayRoute') => navigate(screen, { date }));
  const actions = useMemo(
    () => ({
      left: (
        <>
          <IconButton icon="search" label={t('common.search')} onPress={() => navigate('Search')} />
          <IconButton
            icon="pie-chart-outline"
            label={t('stats.title')}
            onPress={() => open('Stats')}
          />
        </>
      ),
      right: (
        <IconButton icon="map-outline" label={t('route.title')} onPress={() => open('DayRoute')} />
      ),
    }),
    [t, navigate, open],
  );

  return (
    <Screen
      title={t('common.tabs.Calendar')}
      scrolls={false}
      wide={view === 'week'}
      hasThemeSwitch={width / fontScale >= FULL_HEADER_WIDTH}
      {...actions}
      top={
        <Stack gap="xs">
          <PeriodHeading place={place} counts={calendar.loading ? null : counts} />
          <CalendarToolbar
            view={view}
            showsFilter={!!filter}
            onView={showView}
            onStep={step}
            onToggleFilter={toggleFilter}
          />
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
            <SwipeArea onStep={(count) => step(count, 'week')}>
              <DateGrid calendar={calendar} today={today} selected={date} onPress={showDay} />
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
});

const useStyles = themedStyles(({ colors }) => ({
  fill: { flex: 1 },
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
