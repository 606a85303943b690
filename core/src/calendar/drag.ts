import { MINUTE_MS } from '../time/days';
import { zoneClock } from '../time/zoneClock';
import type { PlacedSegment } from './lanes';
import { DAY_MINUTES, type Span } from './segments';

const SNAP_MIN = 15;
const SNAP_MS = SNAP_MIN * MINUTE_MS;
const END_GRIP_MIN = 15;
export const SLOT_MIN = 30;
/** Where a new activity starts when only its day is given. */
export const USUAL_START_MIN = 9 * 60;

/** How far a block was pulled across the grid's columns and down its wall clock. */
export interface Drag {
  grip: 'body' | 'end';
  days: number;
  minutes: number;
}

/** What a hold takes. `across` runs from 0 at the column's left edge to 1 at its right. */
export function gripAt<T>(
  placed: readonly PlacedSegment<T>[],
  { across, minute }: { across: number; minute: number },
): { item: T; grip: Drag['grip'] } | null {
  const held = placed.find(
    ({ startMin, endMin, lane, lanes }) =>
      startMin <= minute && minute < endMin && Math.floor(across * lanes) === lane,
  );
  if (!held) return null;
  const endGrip = held.endsLater ? 0 : Math.min(END_GRIP_MIN, (held.endMin - held.startMin) / 3);
  return { item: held.item, grip: minute >= held.endMin - endGrip ? 'end' : 'body' };
}

function shift(instant: number, { days, minutes }: Drag, timeZone: string): number {
  // A wobble leaves an odd time such as 09:05 alone.
  const pulled = Math.abs(minutes) >= SNAP_MIN / 2;
  if (!pulled && days === 0) return instant;
  const clock = zoneClock(timeZone);
  const wallMs = clock.wallMsAt(instant) + days * DAY_MINUTES * MINUTE_MS;
  const snapped = Math.round((wallMs + minutes * MINUTE_MS) / SNAP_MS) * SNAP_MS;
  return clock.instantOf(pulled ? snapped : wallMs);
}

/** Where a drag leaves an item. Its body moves it whole; its end changes its length. */
export function draggedSpan({ start, end }: Span, drag: Drag, timeZone: string): Span {
  if (drag.grip === 'end') {
    const earliest = Math.min(end, start + SNAP_MS);
    return { start, end: Math.max(shift(end, { ...drag, days: 0 }, timeZone), earliest) };
  }
  const moved = shift(start, drag, timeZone);
  return { start: moved, end: moved + end - start };
}

/** The start for a tap on free grid: its half hour, or the end of a block within that half hour. */
export function freeSlotAt(minute: number, taken: readonly { endMin: number }[]): number {
  const within = Math.min(Math.max(minute, 0), DAY_MINUTES - 1);
  const ends = taken.map(({ endMin }) => endMin).filter((end) => end <= within);
  return Math.max(Math.floor(within / SLOT_MIN) * SLOT_MIN, ...ends);
}
