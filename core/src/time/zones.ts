import moment from 'moment-timezone';
import { z } from 'zod';

import type { Day } from './days';

export const timeZoneSchema = z
  .string()
  .max(64)
  .refine((name) => moment.tz.zone(name) !== null, 'timeZoneUnknown');

export const timeZoneNames = (): string[] => moment.tz.names();

/** The date that a wall calendar in `timeZone` shows at `instant` (epoch milliseconds). */
export const dayAt = (instant: number, timeZone: string): Day =>
  moment.tz(instant, timeZone).format('YYYY-MM-DD');
