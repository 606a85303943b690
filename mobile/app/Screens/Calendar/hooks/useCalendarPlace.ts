import { useParams } from '@Hooks/useAppNavigation';
import { useToday } from '@Hooks/useNow';
import { useProfile } from '@Hooks/useProfile';
import {
  CALENDAR_VIEWS,
  type CalendarView,
  firstWeekdayOf,
  monthGridOf,
  periodOf,
} from '@planner/core/calendar/periods';
import { type Day, monthOf } from '@planner/core/time/days';
import { type NavigationProp, useNavigation } from '@react-navigation/native';
import { usePreferences } from '@Stores/preferences';
import { useCallback } from 'react';

type Place = { date?: Day; view?: CalendarView };

/** The day and view on show. They live in the route, so that links and a reload keep them. */
export function useCalendarPlace() {
  const params = useParams<'Calendar'>();
  const navigation = useNavigation<NavigationProp<{ Calendar: Place }, 'Calendar'>>();
  const today = useToday();
  const firstWeekday = firstWeekdayOf(useProfile().region);
  const lastView = usePreferences((state) => state.calendarView);

  const view = CALENDAR_VIEWS.find((name) => name === params.view) ?? lastView;
  const date = params.date ?? today;
  const goTo = useCallback(
    (place: Place) => {
      navigation.setParams(place);
      if (place.view) usePreferences.setState({ calendarView: place.view });
    },
    [navigation],
  );

  return {
    view,
    date,
    today,
    firstWeekday,
    goTo,
    period: periodOf(view, date, firstWeekday),
    /** Every day that is drawn: the day strip's week, or the month's whole weeks. */
    drawn:
      view === 'month'
        ? monthGridOf(monthOf(date), firstWeekday)
        : periodOf('week', date, firstWeekday),
  };
}

export type CalendarPlace = ReturnType<typeof useCalendarPlace>;
