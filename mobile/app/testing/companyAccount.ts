import type { TeamAssignment } from '@planner/core/companies/assignment';
import { deliverAssignment } from '@planner/core/companies/dispatch';
import type { Role } from '@planner/core/companies/membership';
import { MemoryAccount } from '@planner/core/sync/testing/memoryAccount';
import { addDays } from '@planner/core/time/days';
import { dayAt } from '@planner/core/time/zones';

const timeZone = 'America/New_York';
export const TOMORROW = addDays(dayAt(Date.now(), timeZone), 1);
export const COMPANY = { companyId: 'care', companyName: 'Sample Care' };

export const slotTomorrow = (time: string) => ({
  start: `${TOMORROW}T${time}`,
  timeZone,
  durationMin: 60,
});

export const VISIT = {
  id: 'visit',
  kind: 'visit',
  slot: slotTomorrow('10:00'),
  address: '12 Sample Street',
  lat: null,
  lng: null,
  notes: '',
} as const;

/** `VISIT`, as an admin is sent it. */
export const teamAssignment = (fields: Partial<TeamAssignment> = {}): TeamAssignment => ({
  ...VISIT,
  memberId: 'wen',
  version: 1,
  status: 'pending',
  done: false,
  declineReason: null,
  proposed: null,
  ...fields,
});

/** A member of `COMPANY`. A worker has `VISIT` waiting for an answer. */
export async function companyAccount(role: Role) {
  const account = new MemoryAccount(Date.now());
  await account.write(async (book) => {
    book.insert('memberships', { id: 'own', ...COMPANY, role, joinedAt: 0 });
    if (role !== 'admin') await deliverAssignment(book, COMPANY, VISIT, account.now);
  });
  return account;
}
