import { z } from 'zod';

import {
  answerSchema,
  assignmentFieldsSchema,
  teamAssignmentSchema,
} from '../companies/assignment';
import { busyBlockSchema } from '../companies/busy';
import { MAX_ASSIGNED_AT_ONCE } from '../companies/copies';
import { typedCodeSchema } from '../companies/inviteCode';
import { companyFieldsSchema, memberSchema, roleSchema } from '../companies/membership';
import { idSchema } from '../sync/defineTable';
import { DAY_MS, daySchema, FIRST_DAY, LAST_DAY } from '../time/days';
import { idempotencyKeySchema, route, writtenSchema } from './route';

export const MAX_LISTED_ASSIGNMENTS = 300;
/** A week, with room for a clock change. */
export const MAX_TEAM_WINDOW_MS = 8 * DAY_MS;

const key = idempotencyKeySchema;
const inCompany = z.object({ companyId: idSchema });
const onMember = inCompany.extend({ key, memberId: idSchema });
const onAssignment = z.object({ key, id: idSchema, version: z.int().min(1) });

const instant = z.coerce
  .number<number>()
  .int()
  .min(Date.parse(FIRST_DAY), 'dateOutOfRange')
  .max(Date.parse(LAST_DAY), 'dateOutOfRange');

const teamColumnSchema = memberSchema.extend({
  busy: z.array(busyBlockSchema),
  assignments: z.array(teamAssignmentSchema),
});
export type TeamColumn = z.infer<typeof teamColumnSchema>;

const post = (path: `/${string}`, summary: string) =>
  route.route({ method: 'POST', path, summary });
const get = (path: `/${string}`, summary: string) => route.route({ method: 'GET', path, summary });

export const companiesContract = {
  create: post('/companies', 'Create a company and become its admin')
    .input(companyFieldsSchema.extend({ key }))
    .output(writtenSchema.extend({ companyId: z.string() })),
  join: post('/invites/redeem', 'Link to a company with an invitation code')
    .input(typedCodeSchema.extend({ key }))
    .output(writtenSchema.extend({ companyId: z.string(), companyName: z.string() })),
  leave: post('/companies/{companyId}/leave', 'Unlink from a company')
    .input(inCompany.extend({ key }))
    .output(writtenSchema),
  close: post('/companies/{companyId}/close', 'Close a company and unlink everyone')
    .input(inCompany.extend({ key }))
    .output(writtenSchema),
  invite: post('/companies/{companyId}/invites', 'Generate a single-use invitation code')
    .input(inCompany.extend({ key, role: roleSchema }))
    .output(writtenSchema.extend({ code: z.string(), expiresAt: z.number() })),

  members: get('/companies/{companyId}/members', "List a company's members")
    .input(inCompany)
    .output(z.object({ members: z.array(memberSchema) })),
  setRole: post('/companies/{companyId}/members/{memberId}/role', "Change a member's role")
    .input(onMember.extend({ role: roleSchema }))
    .output(writtenSchema),
  removeMember: post('/companies/{companyId}/members/{memberId}/remove', 'Remove a member')
    .input(onMember)
    .output(writtenSchema),
  teamSchedule: get('/companies/{companyId}/schedule', "Read the team's schedule by person")
    .input(
      inCompany
        .extend({ from: instant, to: instant, memberId: idSchema.optional() })
        .refine(({ from, to }) => from < to && to - from <= MAX_TEAM_WINDOW_MS, {
          error: 'teamWindowInvalid',
          path: ['to'],
        }),
    )
    .output(z.object({ members: z.array(teamColumnSchema) })),

  assignments: get('/companies/{companyId}/assignments', 'List current assignments, waiting first')
    .input(inCompany.extend({ memberId: idSchema.optional() }))
    .output(z.object({ assignments: z.array(teamAssignmentSchema), hasMore: z.boolean() })),
  assign: post('/companies/{companyId}/assignments', 'Assign work to people on dates')
    .input(
      onMember.extend({
        fields: assignmentFieldsSchema,
        // Every person gets an assignment of their own on every date. The reply has the first one's id.
        otherMemberIds: z.array(idSchema).max(MAX_ASSIGNED_AT_ONCE).default([]),
        otherDays: z.array(daySchema).max(MAX_ASSIGNED_AT_ONCE).default([]),
      }),
    )
    .output(writtenSchema.extend({ id: z.string() })),
  assignment: get('/assignments/{id}', 'Read an assignment as its company')
    .input(z.object({ id: idSchema }))
    .output(inCompany.extend({ memberName: z.string(), assignment: teamAssignmentSchema })),
  editAssignment: post('/assignments/{id}/edit', 'Change an assignment')
    .input(onAssignment.extend({ fields: assignmentFieldsSchema }))
    .output(writtenSchema),
  cancelAssignment: post('/assignments/{id}/cancel', 'Cancel an assignment')
    .input(onAssignment)
    .output(writtenSchema),
  decideProposal: post('/assignments/{id}/proposal', 'Accept or reject a proposed time')
    .input(onAssignment.extend({ decision: z.enum(['accept', 'reject']) }))
    .output(writtenSchema),
  answer: post('/assignments/{id}/answer', 'Accept, decline or propose a time, as the worker')
    .input(onAssignment.extend({ answer: answerSchema }))
    .output(writtenSchema),
};
