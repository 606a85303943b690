import { isAdmin } from '@planner/core/companies/membership';

import { signedIn } from '../http/procedures';
import { changeCompany, type ChangingCompany, onceFor, type Scope, tell } from './changeCompany';
import { closeCompany, endMembership, requireAnotherAdmin, revokeCodesOf } from './leaving';
import { readAsAdmin, requireAdmin, requireMember, type TeamMember } from './team';

const memberScope = (input: { companyId: string; memberId: string }): Scope => ({
  companyId: input.companyId,
  touches: ({ id }) => id === input.memberId,
});

/** The one member in the scope of an admin's action. */
export function memberActedOn({ team, touched, actorId }: ChangingCompany): TeamMember {
  requireAdmin(team, actorId);
  return requireMember(touched, () => true);
}

const members = signedIn.companies.members.handler(({ input, context: { services, user } }) =>
  readAsAdmin(services.db, user.id, input, (_, team) => ({ members: team })),
);

const setRole = signedIn.companies.setRole.handler(({ input, context }) => {
  const change = { once: onceFor('setRole', input), scope: memberScope(input) };
  return changeCompany(context, change, async (changing) => {
    const member = memberActedOn(changing);
    if (member.role === input.role) return;
    requireAnotherAdmin(changing, member);
    await revokeCodesOf(changing, member);
    const book = changing.bookOf(member.userId);
    book.update('memberships', await book.require('memberships', member.id), { role: input.role });
    await tell(changing, [member], { event: 'roleChanged' });
  });
});

const removeMember = signedIn.companies.removeMember.handler(({ input, context }) => {
  const change = { once: onceFor('removeMember', input), scope: memberScope(input) };
  return changeCompany(context, change, async (changing) => {
    const member = memberActedOn(changing);
    requireAnotherAdmin(changing, member);
    const cancelledCount = await endMembership(changing, member);
    await tell(changing, [member], { event: 'removed', cancelledCount });
  });
});

const leave = signedIn.companies.leave.handler(({ input, context }) =>
  changeCompany(context, { once: onceFor('leave', input), scope: input }, async (changing) => {
    const { team, actorId } = changing;
    const about = requireMember(team, ({ userId }) => userId === actorId);
    requireAnotherAdmin(changing, about);
    const cancelledCount = await endMembership(changing, about);
    await tell(changing, team.filter(isAdmin), { event: 'memberLeft', about, cancelledCount });
  }),
);

const close = signedIn.companies.close.handler(({ input, context }) => {
  const scope = { companyId: input.companyId, touches: () => true };
  return changeCompany(context, { once: onceFor('close', input), scope }, (changing) => {
    requireAdmin(changing.team, changing.actorId);
    return closeCompany(changing);
  });
});

export const memberRoutes = { members, setRole, removeMember, leave, close };
