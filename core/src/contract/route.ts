import { oc } from '@orpc/contract';
import { z } from 'zod';

/** Every route needs a session unless its meta says `isPublic`. */
export const route = oc.$meta<{ isPublic?: boolean }>({});
export const publicRoute = route.meta({ isPublic: true });

/** Made by the client for one action. Repeating it returns the first reply and changes nothing. */
export const idempotencyKeySchema = z.string().regex(/^[\w-]{16,64}$/);

/** The reply to a write: the caller's change feed holds its result from this position on. */
export const writtenSchema = z.object({ cursor: z.int() });
