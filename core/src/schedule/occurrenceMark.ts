import { z } from 'zod';

import { type Bucket, UNDATED } from '../sync/defineTable';
import { type Day, dayNumber, monthOf } from '../time/days';
import { dayNumberOfWall } from '../time/wallClock';
import { storedDetailsSchema } from './activity';
import { storedSlotSchema } from './timing';

/** A mark stays in its original month unless its occurrence moved further than this. */
export const NEAR_MOVE_DAYS = 7;

/** How one occurrence differs from its series. */
export const occurrenceMarkSchema = z.object({
  id: z.string(),
  activityId: z.string(),
  /** The local date on which the rule generates the occurrence. */
  day: z.string(),
  done: z.boolean(),
  skipped: z.boolean(),
  moved: storedSlotSchema.nullable(),
  /** The fields edited for this occurrence alone. The others follow the series. */
  details: storedDetailsSchema.partial().nullable(),
});

export type OccurrenceMark = z.infer<typeof occurrenceMarkSchema>;

export const markId = (activityId: string, day: Day): string => `${activityId}:${day}`;

/** A far move is undated, so that readers of the old month and of the new one both find it. */
export function markBucket({ day, moved }: OccurrenceMark): Bucket {
  const distance = moved ? Math.abs(dayNumberOfWall(moved.start) - dayNumber(day)) : 0;
  return distance > NEAR_MOVE_DAYS ? UNDATED : monthOf(day);
}
