import { busyBlocks } from '@planner/core/companies/busy';
import type { TeamColumn } from '@planner/core/contract/companies';
import type { Activity } from '@planner/core/schedule/activity';
import type { OccurrenceMark } from '@planner/core/schedule/occurrenceMark';
import { monthsToRead } from '@planner/core/schedule/readSchedule';
import { MAX_DURATION_MIN, windowOfSlot } from '@planner/core/schedule/timing';
import { UNDATED } from '@planner/core/sync/defineTable';
import { DAY_MS, MINUTE_MS } from '@planner/core/time/days';
import { wallTimeFromMs } from '@planner/core/time/wallClock';
import type { TimeWindow } from '@planner/core/time/zones';
import { sql } from 'drizzle-orm';

import { queryRows, type Tx } from '../db/database';
import { visibleTo } from '../schedule/tables';
import { queryCondition } from '../sync/storedRows';
import { readAssignments } from './storedAssignments';
import type { TeamMember } from './team';

/** Single activities that may touch the window. No zone is a whole day from UTC. */
function isNear(window: TimeWindow) {
  const earliest = wallTimeFromMs(window.from - MAX_DURATION_MIN * MINUTE_MS - DAY_MS);
  const { from, to } = monthsToRead(window);
  return sql`bucket between ${from} and ${to}
    and timing->>'start' collate "C" between ${earliest} and ${wallTimeFromMs(window.to + DAY_MS)}`;
}

/** Only times are read, so nothing that a member wrote leaves the database. */
async function readOtherTime(tx: Tx, companyId: string, userIds: string[], window: TimeWindow) {
  const isOwn = sql`"userId" = member."userId"`;
  const rows = await queryRows<{ userId: string; activities: Activity[]; marks: OccurrenceMark[] }>(
    tx,
    sql`select "userId",
      (select coalesce(json_agg(found), '[]') from (
        select id, status, timing from activities
        where ${isOwn} and (bucket = ${UNDATED} or ${isNear(window)})
          and ${visibleTo} is distinct from ${companyId}) found) as activities,
      (select coalesce(json_agg(found), '[]') from (
        select "activityId", day, skipped, moved from occurrence_marks
        where ${isOwn} and ${queryCondition(monthsToRead(window))}
          and (skipped or moved is not null)) found) as marks
      from unnest(${sql.param(userIds)}::text[]) as member("userId")`,
  );
  return new Map(rows.map((row) => [row.userId, row]));
}

export async function readTeamSchedule(
  tx: Tx,
  companyId: string,
  members: readonly TeamMember[],
  window: TimeWindow,
): Promise<TeamColumn[]> {
  const userIds = members.map(({ userId }) => userId);
  const otherTime = await readOtherTime(tx, companyId, userIds, window);
  const columns = new Map<string, TeamColumn>();
  for (const { id, name, role, userId, joinedAt } of members) {
    const rows = otherTime.get(userId) ?? { activities: [], marks: [] };
    const busy = busyBlocks(rows, { from: Math.max(window.from, joinedAt), to: window.to });
    columns.set(id, { id, name, role, busy, assignments: [] });
  }

  const narrowing = sql`status <> 'cancelled' and ${isNear(window)} order by timing->>'start', id`;
  for (const assignment of await readAssignments(tx, companyId, members, narrowing)) {
    const { from, to } = windowOfSlot(assignment.slot);
    if (from < window.to && window.from < to) {
      columns.get(assignment.memberId)?.assignments.push(assignment);
    }
  }
  return [...columns.values()];
}
