import { Refusal } from '../refusals/refusal';
import type { Slot } from '../schedule/timing';
import type { Day } from '../time/days';
import { dayOfWall } from '../time/wallClock';

export const MAX_ASSIGNED_AT_ONCE = 100;

export const slotOnDay = (slot: Slot, day: Day): Slot => ({
  ...slot,
  start: day + slot.start.slice(10),
});

/** The same hours on the slot's own date and on the others, by date and each date once. */
export function slotsOnDays(slot: Slot, otherDays: readonly Day[]): Slot[] {
  const days = [...new Set([dayOfWall(slot.start), ...otherDays])].sort();
  return days.map((day) => slotOnDay(slot, day));
}

export function checkAssignedCount(people: number, dates: number): void {
  const count = people * dates;
  if (count > MAX_ASSIGNED_AT_ONCE) {
    throw new Refusal('tooManyAssignments', { count, limit: MAX_ASSIGNED_AT_ONCE });
  }
}
