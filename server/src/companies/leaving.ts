import { isAdmin, isLastAdmin } from '@planner/core/companies/membership';
import { unlink } from '@planner/core/companies/unlink';
import { Refusal } from '@planner/core/refusals/refusal';
import { and, eq } from 'drizzle-orm';

import { forgetMentions } from '../push/notify';
import type { Services } from '../services';
import { readRows } from '../sync/storedRows';
import { changeCompany, type ChangingCompany, tell } from './changeCompany';
import { companies, inviteCodes } from './tables';
import type { TeamMember } from './team';

type Leaver = Pick<TeamMember, 'id' | 'userId'>;

/** Someone who stops being an admin must not be able to come back, or let others in, by old codes. */
export const revokeCodesOf = ({ tx, company }: ChangingCompany, { userId }: Leaver) =>
  tx
    .delete(inviteCodes)
    .where(and(eq(inviteCodes.companyId, company.id), eq(inviteCodes.createdBy, userId)));

export function requireAnotherAdmin({ team }: ChangingCompany, { id }: Leaver): void {
  if (isLastAdmin(team, id)) throw new Refusal('lastAdmin');
}

/** Returns how many assignments it cancelled. */
export async function endMembership(changing: ChangingCompany, leaver: Leaver): Promise<number> {
  const book = changing.bookOf(leaver.userId);
  await revokeCodesOf(changing, leaver);
  return unlink(book, await book.require('memberships', leaver.id), changing.now);
}

/** Every member must be in the change's scope. */
export async function closeCompany(changing: ChangingCompany): Promise<void> {
  for (const member of changing.team) {
    const cancelledCount = await endMembership(changing, member);
    await tell(changing, [member], { event: 'closed', cancelledCount });
  }
  await changing.tx.delete(companies).where(eq(companies.id, changing.company.id));
}

/**
 * The first step of deleting an account. It leaves every company, closes those that would have no
 * admin, and takes the user's name out of other people's notifications. It is safe to repeat.
 */
export async function leaveAllCompanies(services: Services, userId: string): Promise<void> {
  const own = await readRows(services.db, userId, (book) => book.list('memberships'));
  for (const membership of own) {
    const scope = { companyId: membership.companyId, touches: () => isAdmin(membership) };
    await changeCompany({ services, user: { id: userId } }, { scope }, async (changing) => {
      const team = changing.team.filter((member) => member.userId !== userId);
      const admins = team.filter(isAdmin);
      const cancelledCount = await endMembership(changing, { id: membership.id, userId });
      if (admins.length === 0 && isAdmin(membership)) await closeCompany({ ...changing, team });
      else await tell(changing, admins, { event: 'memberLeft', cancelledCount });
    }).catch((fault: unknown) => {
      // A company that closed while this account was hidden has nobody left to tell.
      if (!(fault instanceof Refusal && fault.code === 'notFound')) throw fault;
    });
  }
  await forgetMentions(services, userId);
}
