import { z } from 'zod';

import { idSchema } from '../sync/defineTable';
import { daySchema } from '../time/days';

export const bankDetailsSchema = z.object({
  description: z.string(),
  isPending: z.boolean(),
  isTransfer: z.boolean(),
  isHidden: z.boolean(),
});

/** The other side of a merged pair, repeated here so that a month's totals need only that month. */
export const bankPairSchema = z.object({ id: idSchema, date: daySchema, amountCents: z.int() });
