import { z } from 'zod';

import type { Profile } from '../account/profile';
import type { Day } from '../time/days';
import type { Book } from './book';

export interface EditContext {
  /** Epoch milliseconds. */
  now: number;
  /** In the profile's time zone. */
  today: Day;
  profile: Profile;
}

/**
 * An edit that can be queued offline: what it carries, and the rule that both the device and the
 * server run on it. The rule writes to the book or throws a `Refusal`. Ids of new rows come in the
 * edit or are derived from it, so that both sides make the same rows.
 */
export function defineEdit<const Action extends string, Shape extends z.ZodRawShape>(
  action: Action,
  shape: Shape,
  rule: (edit: z.output<z.ZodObject<Shape>>, book: Book, context: EditContext) => Promise<void>,
) {
  return { action, schema: z.object({ action: z.literal(action), ...shape }), rule };
}
