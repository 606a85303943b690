import { z } from 'zod';

import { assignmentDetailsSchema } from '../companies/assignmentDetails';
import { idSchema } from '../sync/defineTable';
import { userText } from '../text/userText';
import { kindSchema } from './activityType';
import { storedTimingSchema, timingSchema } from './timing';

export const DEFAULT_REMINDER_MIN = 15;
export const MAX_REMINDER_MIN = 7 * 24 * 60;

/** What the editor holds besides the timing. */
export const activityDetailsSchema = z.object({
  title: userText(80, 'titleTooLong').min(1, 'titleRequired'),
  typeId: idSchema,
  address: userText(200, 'addressTooLong')
    .nullable()
    .overwrite((address) => address || null),
  lat: z.number().min(-90).max(90).nullable(),
  lng: z.number().min(-180).max(180).nullable(),
  /** Minutes before the start, or null for no reminder. */
  reminderMin: z
    .number()
    .int()
    .min(0, 'reminderOutOfRange')
    .max(MAX_REMINDER_MIN, 'reminderOutOfRange')
    .nullable(),
  notes: userText(2000, 'notesTooLong'),
});

export const activityFieldsSchema = activityDetailsSchema.extend({ timing: timingSchema });

export const storedDetailsSchema = z.object({
  title: z.string(),
  typeId: z.string(),
  kind: kindSchema,
  address: z.string().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  reminderMin: z.number().nullable(),
  notes: z.string(),
});

export const activitySchema = storedDetailsSchema.extend({
  id: z.string(),
  timing: storedTimingSchema,
  /** A private activity is `active`; the others are an assignment's. */
  status: z.enum(['active', 'pending', 'accepted', 'declined', 'proposed', 'cancelled']),
  /** For a single activity. A series keeps this per occurrence, in its marks. */
  done: z.boolean(),
  /** Shared by the parts that "all future" splits a series into. Null for a single activity. */
  seriesId: z.string().nullable(),
  assignment: assignmentDetailsSchema.nullable(),
});

export type ActivityDetails = z.infer<typeof activityDetailsSchema>;
export type ActivityFields = z.infer<typeof activityFieldsSchema>;
export type StoredDetails = z.infer<typeof storedDetailsSchema>;
export type Activity = z.infer<typeof activitySchema>;

export function detailsOf(activity: ActivityDetails): ActivityDetails {
  const { title, typeId, address, lat, lng, reminderMin, notes } = activity;
  return { title, typeId, address, lat, lng, reminderMin, notes };
}

export const holdsItsSlot = ({ status }: Activity): boolean =>
  status !== 'declined' && status !== 'cancelled';

/** Neither waiting for an answer nor called off. */
export const isConfirmed = ({ status }: Activity): boolean =>
  status === 'active' || status === 'accepted';
