import { busyBlocks } from '@planner/core/companies/busy';
import type { TeamColumn } from '@planner/core/contract/companies';
import type { Activity } from '@planner/core/schedule/activity';
import type { OccurrenceMark } from '@planner/core/schedule/occurrenceMark';
import { monthsToRead } from '@planner/core/schedule/readSchedule';
import { MAX_DURATION_MIN, windowOfSlot } from '@planner/core/schedule/timing';
import { UNDATED } from '@planner/core/sync/defineTable';
import { DAY_MS, MINUTE_MS, monthOf } from '@planner/core/time/days';
import { wallTimeFromMs } from '@planner/core/time/wallClock';
import type { TimeWindow } from '@planner/core/time/zones';
import { sql } from 'drizzle-orm';

import { queryRows, type Tx } from '../db/database';
import { visibleTo } from '../schedule/tables';
import { readAssignments } from './storedAssignments';
import type { TeamMember } from './team';

const DAY_MIN = DAY_MS / MINUTE_MS;
const START = sql`(timing->>'start' collate "C")`;

/** Single activities that may touch the window. No zone is a whole day from UTC. */
function isNear({ from, to }: TimeWindow) {
  const earliest = (durationMin: number) => wallTimeFromMs(from - durationMin * MINUTE_MS - DAY_MS);
  const latest = wallTimeFromMs(to + DAY_MS);
  return sql`bucket between ${monthOf(earliest(MAX_DURATION_MIN))} and ${monthOf(latest)}
    and case when ${START} >= ${earliest(DAY_MIN)} then ${START} <= ${latest}
      else (timing->'durationMin')::int > ${DAY_MIN} end`;
}

/** An activity's time as one line of text, which takes half as long as JSON to write and read. */
const TIME_LINE = sql`concat_ws('|', id, status, timing->>'start', timing->>'timeZone',
  timing->>'durationMin', timing->'rule'->>'freq', timing->'rule'->>'interval',
  timing->'rule'->>'weekdays', timing->'rule'->>'until')`;

/** It has only the fields that expanding occurrences reads. */
function activityOfLine(line: string): Activity {
  const [id, status, start, timeZone, minutes, freq, every, days = '', until = null] =
    line.split('|');
  const rule = { freq, interval: Number(every), weekdays: JSON.parse(days) as number[], until };
  return {
    id,
    status,
    timing: { start, timeZone, durationMin: Number(minutes), rule },
  } as Activity;
}

/** Only times are read, so nothing that a member wrote leaves the database. */
async function readOtherTime(tx: Tx, companyId: string, userIds: string[], window: TimeWindow) {
  const { from, to } = monthsToRead(window);
  const isOwn = sql`"userId" = member."userId"`;
  // For a large team PostgreSQL would compile the query, which takes longer than running it.
  await tx.execute(sql`set local jit = off`);
  const rows = await queryRows<{ userId: string; lines: string | null; marks: OccurrenceMark[] }>(
    tx,
    sql`select "userId",
      (select string_agg(${TIME_LINE}, ';') from activities
        where ${isOwn} and (bucket = ${UNDATED} or ${isNear(window)})
          and ${visibleTo} is distinct from ${companyId}) as lines,
      (select coalesce(json_agg(found), '[]') from (
        select "activityId", day, skipped, moved from occurrence_marks
        where ${isOwn} and (bucket = ${UNDATED} or bucket between ${from} and ${to})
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
    const { lines, marks = [] } = otherTime.get(userId) ?? {};
    const rows = { activities: lines?.split(';').map(activityOfLine) ?? [], marks };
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
