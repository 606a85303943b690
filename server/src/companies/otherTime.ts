import type { Activity } from '@planner/core/schedule/activity';
import type { OccurrenceMark } from '@planner/core/schedule/occurrenceMark';
import type { ScheduleRows } from '@planner/core/schedule/occurrences';
import { monthsToRead } from '@planner/core/schedule/readSchedule';
import { NO_REPEAT, type Rule } from '@planner/core/schedule/timing';
import { UNDATED } from '@planner/core/sync/defineTable';
import type { TimeWindow } from '@planner/core/time/zones';

import type { Tx } from '../db/database';
import { parameters } from '../db/parameters';
import { isNear } from '../schedule/nearWindow';
import { VISIBLE_TO } from '../schedule/tables';

/** An activity's time as one line of text, which takes half as long as JSON to write and read. */
const TIME_LINE = `concat_ws('|', id, status, timing->>'start', timing->>'timeZone',
  timing->>'durationMin', case when bucket = '${UNDATED}' then timing->>'rule' end)`;

/** Gives activities with only the fields that expanding occurrences reads. */
function lineReader() {
  const rules = new Map([['', NO_REPEAT]]);
  return (line: string) => {
    const [id, status, start, timeZone, minutes, ruleText = ''] = line.split('|');
    let rule = rules.get(ruleText);
    if (!rule) rules.set(ruleText, (rule = JSON.parse(ruleText) as Rule));
    const timing = { start, timeZone, durationMin: Number(minutes), rule };
    return { id, status, timing } as Activity;
  };
}

/**
 * Each user's activities near the window that are not this company's, in the order of `userIds`.
 * Only times are read, so nothing that a member wrote leaves the database.
 */
export async function readOtherTime(
  tx: Tx,
  companyId: string,
  userIds: string[],
  window: TimeWindow,
): Promise<ScheduleRows[]> {
  const { from, to } = monthsToRead(window);
  const { values, bind } = parameters(companyId);
  const isOwn = `"userId" = member."userId"`;
  const near = isNear(window, bind);
  const rows = await tx.rows<{ lines: string | null; marks: OccurrenceMark[] }>(
    `select marks, (
        select string_agg(line, ';') from (
          select ${TIME_LINE} as line from activities
          where ${isOwn} and ${near} and ${VISIBLE_TO} is distinct from $1
          union all select ${TIME_LINE} from activities
          where ${isOwn} and id = any("movedIds") and not (${near})) own
      ) as lines
      from unnest(${bind(userIds)}::text[]) with ordinality as member("userId", place), lateral (
        select coalesce(json_agg(found), '[]') as marks,
          array_agg("activityId") filter (where not skipped) as "movedIds"
        from (select "activityId", day, skipped, moved from occurrence_marks
          where ${isOwn} and (bucket = '${UNDATED}' or bucket between ${bind(from)} and ${bind(to)})
            and (skipped or moved is not null)) found) changed
      order by place`,
    values,
  );
  const activityOf = lineReader();
  return rows.map(({ lines, marks }) => ({
    activities: lines?.split(';').map(activityOf) ?? [],
    marks,
  }));
}
