import { type Assignment, teamAssignmentOf } from '@planner/core/companies/assignment';
import { STATUSES_BY_URGENCY } from '@planner/core/companies/assignmentStatus';
import { MAX_LISTED_ASSIGNMENTS } from '@planner/core/contract/companies';
import { DAY_MS } from '@planner/core/time/days';
import { wallTimeFromMs } from '@planner/core/time/wallClock';
import { and, eq, sql } from 'drizzle-orm';

import type { Tx } from '../db/database';
import { type Bind, parameters } from '../db/parameters';
import { activities, VISIBLE_TO } from '../schedule/tables';
import { memberships } from './tables';
import type { TeamMember } from './team';

/** An assignment of any company that the user belongs to. What they may do with it is not checked. */
export async function findAssignment(tx: Tx, userId: string, id: string) {
  const [found] = await tx
    .select({ companyId: memberships.companyId, activity: activities })
    .from(memberships)
    .innerJoin(activities, sql`${sql.raw(VISIBLE_TO)} = ${memberships.companyId}`)
    .where(and(eq(memberships.userId, userId), eq(activities.id, id)));
  return found as { companyId: string; activity: Assignment & { userId: string } } | undefined;
}

/** A company's assignments to these members. `narrowing` continues the query's `where`. */
export async function readAssignments(
  tx: Tx,
  companyId: string,
  members: readonly TeamMember[],
  narrowing: (bind: Bind) => string,
) {
  const memberIds = new Map(members.map(({ userId, id }) => [userId, id]));
  const { values, bind } = parameters(companyId);
  const rows = await tx.rows<Assignment & { userId: string }>(
    `select "userId", id, status, done, kind, timing, address, lat, lng, notes, assignment
      from activities where ${VISIBLE_TO} = $1
      and "userId" = any(${bind([...memberIds.keys()])}::text[]) and ${narrowing(bind)}`,
    values,
  );
  return rows.map((row) => teamAssignmentOf(row, memberIds.get(row.userId) as string));
}

const END = `(timing->>'start')::timestamp + (timing->'durationMin')::int * interval '1 minute'`;

/** Every open proposal, and whatever has not been over for about a day. */
export async function listAssignments(
  tx: Tx,
  companyId: string,
  members: readonly TeamMember[],
  now: number,
) {
  const found = await readAssignments(
    tx,
    companyId,
    members,
    (bind) => `(status = 'proposed' or ${END} > ${bind(wallTimeFromMs(now - DAY_MS))}::timestamp)
      order by array_position(${bind(STATUSES_BY_URGENCY)}::text[], status), timing->>'start', id
      limit ${MAX_LISTED_ASSIGNMENTS + 1}`,
  );
  return {
    assignments: found.slice(0, MAX_LISTED_ASSIGNMENTS),
    hasMore: found.length > MAX_LISTED_ASSIGNMENTS,
  };
}
