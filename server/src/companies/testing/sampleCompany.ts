import { randomUUID } from 'node:crypto';

import type { Answer, AssignmentFields } from '@planner/core/companies/assignment';
import type { Role } from '@planner/core/companies/membership';

import type { ApiUser } from '../../testing/apiUser';

/** The input with a fresh idempotency key. */
export const keyed = <Input extends object>(input: Input) => ({ key: randomUUID(), ...input });

export const slotAt = (start: string, durationMin = 60, timeZone = 'America/New_York') => ({
  start,
  timeZone,
  durationMin,
});

export const visitAt = (
  start: string,
  fields: Partial<AssignmentFields> = {},
): AssignmentFields => ({
  kind: 'visit',
  slot: slotAt(start),
  address: '12 Sample Street',
  lat: null,
  lng: null,
  notes: 'Ring twice',
  ...fields,
});

/** Creates a company through the API, and gives its admin's usual actions. */
export async function createCompany(admin: ApiUser, name = 'Sample Care') {
  const { companies } = admin.api;
  const { companyId } = await companies.create(keyed({ name }));
  const invite = async (role: Role = 'employee') =>
    (await companies.invite(keyed({ companyId, role }))).code;
  return {
    companyId,
    invite,
    /** Returns the new member's id. */
    async hire(user: ApiUser, role?: Role) {
      await user.api.companies.join(keyed({ code: await invite(role) }));
      return (await user.rows('memberships')).find((row) => row.companyId === companyId)!.id;
    },
    /** Returns the assignment's id. */
    assign: async (memberId: string, fields: AssignmentFields) =>
      (await companies.assign(keyed({ companyId, memberId, fields }))).id,
  };
}

export const answer = (worker: ApiUser, id: string, reply: Answer, version = 1) =>
  worker.api.companies.answer(keyed({ id, version, answer: reply }));
