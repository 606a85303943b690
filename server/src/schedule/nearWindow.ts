import { MAX_DURATION_MIN } from '@planner/core/schedule/timing';
import { UNDATED } from '@planner/core/sync/defineTable';
import { DAY_MS, MINUTE_MS, monthOf } from '@planner/core/time/days';
import { dayOfWall, wallTimeFromMs } from '@planner/core/time/wallClock';
import type { TimeWindow } from '@planner/core/time/zones';

import type { Bind } from '../db/parameters';

const DAY_MIN = DAY_MS / MINUTE_MS;
const START = `(timing->>'start' collate "C")`;
const UNTIL = `(timing->'rule'->>'until' collate "C")`;

/** SQL for the activities whose timing may touch the window. No zone is a whole day from UTC. */
export function isNear({ from, to }: TimeWindow, bind: Bind): string {
  const earliest = (durationMin: number) => wallTimeFromMs(from - durationMin * MINUTE_MS - DAY_MS);
  const [longest, latest] = [earliest(MAX_DURATION_MIN), wallTimeFromMs(to + DAY_MS)];
  return `(bucket = '${UNDATED}' or bucket between ${bind(monthOf(longest))} and ${bind(monthOf(latest))})
    and case when bucket = '${UNDATED}' then coalesce(${UNTIL} >= ${bind(dayOfWall(longest))}, true)
      when ${START} >= ${bind(earliest(DAY_MIN))} then ${START} <= ${bind(latest)}
      else (timing->'durationMin')::int > ${DAY_MIN} end`;
}
