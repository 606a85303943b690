import { z } from 'zod';

/** The same in every language. */
export const DELETION_WORD = 'DELETE';

export const deletionSchema = z.object({
  confirmation: z
    .string()
    .trim()
    .toUpperCase()
    .refine((typed): boolean => typed === DELETION_WORD, 'deletionNotConfirmed'),
});
