import { z } from 'zod';

import { slotSchema } from '../schedule/timing';

/** What an activity carries when a company assigned it. */
export const assignmentDetailsSchema = z.object({
  companyId: z.string(),
  companyName: z.string(),
  /** Rises with each change by an admin, so that an answer to an older one can be refused. */
  version: z.number().int(),
  /** Epoch milliseconds. */
  assignedAt: z.number(),
  declineReason: z.string().nullable(),
  /** The other time that the worker offered. It reserves nothing. */
  proposed: slotSchema.nullable(),
  /** The copy that a worker keeps after unlinking. */
  readOnly: z.boolean(),
});

export type AssignmentDetails = z.infer<typeof assignmentDetailsSchema>;
