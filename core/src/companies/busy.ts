import { z } from 'zod';

import { forEachOccurrence, type ScheduleRows } from '../schedule/occurrences';
import type { TimeWindow } from '../time/zones';

/** All that a company learns of time that is not its own. Instants are epoch milliseconds. */
export const busyBlockSchema = z.object({
  start: z.number(),
  end: z.number(),
  title: z.literal('Busy'),
});
type BusyBlock = z.infer<typeof busyBlockSchema>;

/** The time that the rows cover in the window. Blocks are merged, so they show no count or seam. */
export function busyBlocks(rows: ScheduleRows, window: TimeWindow): BusyBlock[] {
  if (window.from >= window.to) return [];
  const starts: number[] = [];
  const ends: number[] = [];
  forEachOccurrence(rows, window, (_activity, _date, start, end) => {
    starts.push(Math.max(start, window.from));
    ends.push(Math.min(end, window.to));
  });

  // With both lists sorted, there is a gap wherever a start comes after the previous end.
  const sortedEnds = Float64Array.from(ends).sort();
  const blocks: BusyBlock[] = [];
  Float64Array.from(starts)
    .sort()
    .forEach((start, index) => {
      const end = sortedEnds[index] as number;
      const last = blocks[blocks.length - 1];
      if (last && start <= last.end) last.end = end;
      else blocks.push({ start, end, title: 'Busy' });
    });
  return blocks;
}
