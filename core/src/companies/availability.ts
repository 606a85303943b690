import { MAX_TEAM_WINDOW_MS, type TeamColumn } from '../contract/companies';
import { type Slot, windowOfSlot } from '../schedule/timing';
import type { TimeWindow } from '../time/zones';

/** The fewest team schedule requests that cover the slots, which come in time order. */
export function windowsCovering(slots: readonly Slot[]): TimeWindow[] {
  const windows: TimeWindow[] = [];
  for (const window of slots.map(windowOfSlot)) {
    const last = windows.at(-1);
    if (last && window.to - last.from <= MAX_TEAM_WINDOW_MS) last.to = window.to;
    else windows.push(window);
  }
  return windows;
}

/** By member id, the slots in which that member is busy or has an assignment other than `exceptId`. */
export function takenSlots(
  columns: readonly TeamColumn[],
  slots: readonly Slot[],
  exceptId?: string,
) {
  const held = new Map<string, TimeWindow[]>();
  for (const { id, busy, assignments } of columns) {
    held.set(id, [
      ...(held.get(id) ?? []),
      ...busy.map(({ start, end }) => ({ from: start, to: end })),
      ...assignments
        .filter((other) => other.id !== exceptId && other.status !== 'declined')
        .map((other) => windowOfSlot(other.slot)),
    ]);
  }
  const takenAmong = (windows: TimeWindow[]) =>
    slots.filter((slot) => {
      const { from, to } = windowOfSlot(slot);
      return windows.some((other) => other.from < to && from < other.to);
    });
  return new Map([...held].map(([id, windows]) => [id, takenAmong(windows)]));
}
