import { z } from 'zod';

import { type Activity, activityDetailsSchema, activitySchema } from '../schedule/activity';
import { kindSchema } from '../schedule/activityType';
import { slotOf, slotSchema, storedSlotSchema } from '../schedule/timing';
import { userText } from '../text/userText';
import type { AssignmentDetails } from './assignmentDetails';

export const assignmentKindSchema = kindSchema.exclude(['general']);
export const assignmentStatusSchema = activitySchema.shape.status.exclude(['active']);

export type AssignmentKind = z.infer<typeof assignmentKindSchema>;
export type AssignmentStatus = z.infer<typeof assignmentStatusSchema>;

/** An activity that a company assigned, as its worker holds it. */
export type Assignment = Activity & {
  kind: AssignmentKind;
  status: AssignmentStatus;
  assignment: AssignmentDetails;
};

export const isAssignment = (activity: Activity): activity is Assignment =>
  activity.assignment !== null;

/** What an admin decides. */
export const assignmentFieldsSchema = activityDetailsSchema
  .pick({ address: true, lat: true, lng: true, notes: true })
  .extend({ kind: assignmentKindSchema, slot: slotSchema });
export type AssignmentFields = z.infer<typeof assignmentFieldsSchema>;

export const declineSchema = z.object({ reason: userText(300, 'reasonTooLong') });

export const answerSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('accept') }),
  z.object({ type: z.literal('decline'), reason: declineSchema.shape.reason.optional() }),
  z.object({ type: z.literal('propose'), slot: slotSchema }),
]);
export type Answer = z.infer<typeof answerSchema>;

/** An assignment as its company sees it: without the worker's own title, type and reminder. */
export const teamAssignmentSchema = z.object({
  id: z.string(),
  memberId: z.string(),
  version: z.number(),
  status: assignmentStatusSchema,
  done: z.boolean(),
  kind: assignmentKindSchema,
  slot: storedSlotSchema,
  address: z.string().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  notes: z.string(),
  declineReason: z.string().nullable(),
  proposed: storedSlotSchema.nullable(),
});
export type TeamAssignment = z.infer<typeof teamAssignmentSchema>;

export function teamAssignmentOf(activity: Assignment, memberId: string): TeamAssignment {
  const { id, status, done, kind, timing, address, lat, lng, notes } = activity;
  const { version, declineReason, proposed } = activity.assignment;
  const details = { kind, slot: slotOf(timing), address, lat, lng, notes };
  return { id, memberId, version, status, done, ...details, declineReason, proposed };
}
