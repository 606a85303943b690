import { useToday } from '@Hooks/useNow';
import { useProfile } from '@Hooks/useProfile';
import { useShownParams } from '@Hooks/useShownParams';
import {
  CALENDAR_VIEWS,
  type CalendarView,
  firstWeekdayOf,
  monthGridOf,
  periodOf,
} from '@planner/core/calendar/periods';
import { type Day, monthOf } from '@planner/core/time/days';
import { usePreferences } from '@Stores/preferences';
import { useCallback, useMemo } from 'react';

type Place = { date?: Day; view?: CalendarView };

/** The day and view on show. The same object until one of them changes. */
export function useCalendarPlace() {
  const [params, change] = useShownParams<Place>();
  const today = useToday();
  const firstWeekday = firstWeekdayOf(useProfile().region);
  const lastView = usePreferences((state) => state.calendarView);

  const view = CALENDAR_VIEWS.find((name) => name === params.view) ?? lastView;
  const date = params.date ?? today;
  const goTo = useCallback(
    (place: Place) => {
      change(place);
      if (place.view) usePreferences.setState({ calendarView: place.view });
    },
    [change],
  );

  return useMemo(
    () => ({
      view,
      date,
      today,
      goTo,
      period: periodOf(view, date, firstWeekday),
      /** Every day that is drawn: the day strip's week, or the month's whole weeks. */
      drawn:
        view === 'month'
          ? monthGridOf(monthOf(date), firstWeekday)
          : periodOf('week', date, firstWeekday),
    }),
    [view, date, today, goTo, firstWeekday],
  );
}

export type CalendarPlace = ReturnType<typeof useCalendarPlace>;
