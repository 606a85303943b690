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

export type TimingInput = ReturnType<typeof useTimingInput>;

/** Keeps the timing's fields in step with each other, and shows their errors as they are typed. */
export function useTimingInput(form: ActivityForm) {
  const lastStartDay = useRef(form.getValues('startDay'));

  function set(values: Partial<TimingValues> = {}) {
    for (const [name, value] of Object.entries(values)) {
      form.setValue(name as keyof ActivityValues, value, { shouldDirty: true });
    }
    void form.trigger(TIMING_FIELDS);
  }

  const setSlot = (slot: Slot) => set(slotValues(slot));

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
    endChanged,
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
