import { busyBlocks } from '@planner/core/companies/busy';
import type { TeamColumn } from '@planner/core/contract/companies';
import type { ScheduleRows } from '@planner/core/schedule/occurrences';
import { windowOfSlot } from '@planner/core/schedule/timing';
import type { TimeWindow } from '@planner/core/time/zones';

import type { Tx } from '../db/database';
import type { Bind } from '../db/parameters';
import { isNear } from '../schedule/nearWindow';
import { readOtherTime } from './otherTime';
import { readAssignments } from './storedAssignments';
import type { TeamMember } from './team';

/** The database reads the next members while these are worked out. */
const MEMBERS_PER_READ = 25;

async function busyColumns(tx: Tx, companyId: string, members: TeamMember[], window: TimeWindow) {
  const userIds = members.map(({ userId }) => userId);
  const otherTime = await readOtherTime(tx, companyId, userIds, window);
  return members.map(({ id, name, role, joinedAt }, index): TeamColumn => {
    const sinceJoining = { from: Math.max(window.from, joinedAt), to: window.to };
    const busy = busyBlocks(otherTime[index] as ScheduleRows, sinceJoining);
    return { id, name, role, busy, assignments: [] };
  });
}

export async function readTeamSchedule(
  tx: Tx,
  companyId: string,
  members: readonly TeamMember[],
  window: TimeWindow,
): Promise<TeamColumn[]> {
  const groups = Array.from({ length: Math.ceil(members.length / MEMBERS_PER_READ) }, (_, index) =>
    members.slice(index * MEMBERS_PER_READ, (index + 1) * MEMBERS_PER_READ),
  );
  const narrowing = (bind: Bind) =>
    `status <> 'cancelled' and ${isNear(window, bind)} order by timing->>'start', id`;
  const [assignments, ...columnGroups] = await Promise.all([
    readAssignments(tx, companyId, members, narrowing),
    ...groups.map((group) => busyColumns(tx, companyId, group, window)),
  ]);

  const columns = new Map(columnGroups.flat().map((column) => [column.id, column]));
  for (const assignment of assignments) {
    const { from, to } = windowOfSlot(assignment.slot);
    if (from < window.to && window.from < to) {
      columns.get(assignment.memberId)?.assignments.push(assignment);
    }
  }
  return [...columns.values()];
}
