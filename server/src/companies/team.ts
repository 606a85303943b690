import { isAdmin, type Member } from '@planner/core/companies/membership';
import { Refusal } from '@planner/core/refusals/refusal';
import { and, eq, isNull } from 'drizzle-orm';

import { profiles } from '../account/tables';
import { users } from '../auth/tables';
import type { Database, Tx } from '../db/database';
import { transactionAs } from '../db/rowSecurity';
import { memberships } from './tables';

export interface TeamMember extends Member {
  userId: string;
  joinedAt: number;
}

const byName = new Intl.Collator('en');

/** A company's members by name, without accounts that are being deleted. */
export async function readTeam(tx: Tx, companyId: string): Promise<TeamMember[]> {
  const { id, userId, role, joinedAt } = memberships;
  const team = await tx
    .select({ id, userId, role, joinedAt, name: profiles.displayName })
    .from(memberships)
    .innerJoin(users, eq(users.id, userId))
    .innerJoin(profiles, eq(profiles.userId, userId))
    .where(and(eq(memberships.companyId, companyId), isNull(users.deletionRequestedAt)))
    .orderBy(joinedAt, id);
  return team.sort((a, b) => byName.compare(a.name, b.name));
}

/** A company that is not the caller's to run looks the same as one that does not exist. */
export function requireAdmin(team: readonly TeamMember[], userId: string): void {
  if (!isAdmin(requireMember(team, (member) => member.userId === userId))) {
    throw new Refusal('notFound');
  }
}

export function requireMember(
  team: readonly TeamMember[],
  isWanted: (member: TeamMember) => boolean,
): TeamMember {
  const member = team.find(isWanted);
  if (!member) throw new Refusal('notFound');
  return member;
}

/** Runs an admin's read on the whole team, or with `memberId` on that member alone. */
export const readAsAdmin = <T>(
  db: Database,
  adminId: string,
  { companyId, memberId }: { companyId: string; memberId?: string },
  read: (tx: Tx, members: TeamMember[]) => T | Promise<T>,
): Promise<T> =>
  transactionAs(db, adminId, async (tx) => {
    const team = await readTeam(tx, companyId);
    requireAdmin(team, adminId);
    return read(tx, memberId ? [requireMember(team, ({ id }) => id === memberId)] : team);
  });
