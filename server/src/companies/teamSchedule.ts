import { busyBlocks } from '@planner/core/companies/busy';
import type { TeamColumn } from '@planner/core/contract/companies';
import type { Activity } from '@planner/core/schedule/activity';
import type { OccurrenceMark } from '@planner/core/schedule/occurrenceMark';
import { monthsToRead } from '@planner/core/schedule/readSchedule';
import { windowOfSlot } from '@planner/core/schedule/timing';
import { UNDATED } from '@planner/core/sync/defineTable';
import type { TimeWindow } from '@planner/core/time/zones';

import type { Tx } from '../db/database';
import { type Bind, parameters } from '../db/parameters';
import { isNear } from '../schedule/nearWindow';
import { VISIBLE_TO } from '../schedule/tables';
import { readAssignments } from './storedAssignments';
import type { TeamMember } from './team';

/** An activity's time as one line of text, which takes half as long as JSON to write and read. */
const TIME_LINE = `concat_ws('|', id, status, timing->>'start', timing->>'timeZone',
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
  const { values, bind } = parameters(companyId);
  const isOwn = `"userId" = member."userId"`;
  const rows = await tx.rows<{ userId: string; lines: string | null; marks: OccurrenceMark[] }>(
    `select "userId", marks, (
        select string_agg(${TIME_LINE}, ';') from (
          select id, status, timing from activities
          where ${isOwn} and ${isNear(window, bind)} and ${VISIBLE_TO} is distinct from $1
          union all select id, status, timing from activities where ${isOwn} and id = any(moved)
            and not (${isNear(window, bind)})) near
      ) as lines
      from unnest(${bind(userIds)}::text[]) as member("userId"), lateral (
        select coalesce(json_agg(found), '[]') as marks,
          array_agg("activityId") filter (where not skipped) as moved
        from (select "activityId", day, skipped, moved from occurrence_marks
          where ${isOwn} and (bucket = '${UNDATED}' or bucket between ${bind(from)} and ${bind(to)})
            and (skipped or moved is not null)) found) changed`,
    values,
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

  const narrowing = (bind: Bind) =>
    `status <> 'cancelled' and ${isNear(window, bind)} order by timing->>'start', id`;
  for (const assignment of await readAssignments(tx, companyId, members, narrowing)) {
    const { from, to } = windowOfSlot(assignment.slot);
    if (from < window.to && window.from < to) {
      columns.get(assignment.memberId)?.assignments.push(assignment);
    }
  }
  return [...columns.values()];
}
