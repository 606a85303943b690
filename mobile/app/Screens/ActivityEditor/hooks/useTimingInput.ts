import { DAY_MINUTES } from '@planner/core/calendar/segments';
import { type Slot, slotSchema } from '@planner/core/schedule/timing';
import { addDays, weekdayOf } from '@planner/core/time/days';
import { dayOfWall } from '@planner/core/time/wallClock';
import { useRef } from 'react';

import {
  type ActivityForm,
  type ActivityValues,
  slotValues,
  startOf,
  TIMING_FIELDS,
  type TimingValues,
  typedDuration,
} from '../activityForm';

const FIRST_UNTIL_DAYS = 28;

const isOvernight = ({ startDay, endDay, durationMin }: ReturnType<typeof slotValues>) =>
  endDay > startDay && durationMin < DAY_MINUTES;

export type TimingInput = ReturnType<typeof useTimingInput>;

/** Keeps the timing's fields in step with each other, and shows their errors as they are typed. */
export function useTimingInput(form: ActivityForm) {
  const lastStartDay = useRef(form.getValues('startDay'));

  // True while the end is on the next day only because the activity runs past midnight.
  const rollsOver = useRef(isOvernight(form.getValues()));

  function set(values: Partial<TimingValues> = {}) {
    for (const [name, value] of Object.entries(values)) {
      form.setValue(name as keyof ActivityValues, value, { shouldDirty: true });
    }
    void form.trigger(TIMING_FIELDS);
  }

  function setSlot(slot: Slot) {
    const values = slotValues(slot);
    rollsOver.current = isOvernight(values);
    set(values);
  }

  function endChanged() {
    const durationMin = typedDuration(form.getValues());
    set(durationMin === undefined ? {} : { durationMin });
  }

  /** The end follows, and so does a weekday that only mirrored the start. */
  function startChanged() {
    const values = form.getValues();
    const start = startOf(values);
    if (!start) return set();
    if (values.weekdays.join() === String(weekdayOf(lastStartDay.current))) {
      set({ weekdays: [weekdayOf(dayOfWall(start))] });
    }
    lastStartDay.current = dayOfWall(start);
    const slot = slotSchema.safeParse({ ...values, start }).data;
    return slot ? setSlot(slot) : endChanged();
  }

  return {
    set,
    setSlot,
    startChanged,
    endDayChanged() {
      rollsOver.current = false;
      endChanged();
    },
    /** An end that rolled over by itself stays the nearest one after the start. */
    endTimeChanged() {
      const values = form.getValues();
      if (rollsOver.current && values.endTime && startOf(values)) {
        set({ endDay: addDays(values.startDay, values.endTime > values.startTime ? 0 : 1) });
      }
      endChanged();
    },
    setLength(durationMin: number) {
      const values = form.getValues();
      const start = startOf(values);
      if (start) setSlot({ start, timeZone: values.timeZone, durationMin });
    },
    setFreq(freq: TimingValues['freq']) {
      const needsWeekday = freq === 'weekly' && form.getValues('weekdays').length === 0;
      set({ freq, ...(needsWeekday && { weekdays: [weekdayOf(lastStartDay.current)] }) });
    },
    hasUntilChanged: () =>
      set({ until: form.getValues('until') || addDays(lastStartDay.current, FIRST_UNTIL_DAYS) }),
  };
}
