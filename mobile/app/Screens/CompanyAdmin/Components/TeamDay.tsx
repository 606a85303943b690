import { GridColumn } from '@Components/TimeGrid/GridColumn';
import { useGridMetrics } from '@Components/TimeGrid/metrics';
import { NowLine } from '@Components/TimeGrid/NowLine';
import { TimeGrid } from '@Components/TimeGrid/TimeGrid';
import { useGridScroll } from '@Components/TimeGrid/useGridScroll';
import { useToday } from '@Hooks/useNow';
import { useProfile } from '@Hooks/useProfile';
import { segmentsByDay } from '@planner/core/calendar/segments';
import type { TeamColumn } from '@planner/core/contract/companies';
import type { Day } from '@planner/core/time/days';
import { wallTimeOn } from '@planner/core/time/wallClock';
import { memo } from 'react';

import type { ColumnScroll } from '../hooks/useColumnScroll';
import { blocksOf, useTeamBlocks } from '../hooks/useTeamBlocks';
import { MemberColumns } from './MemberColumns';

interface Props {
  columns: ColumnScroll;
  day: Day;
  companyId: string;
}

const segmentsOn = (day: Day, member: TeamColumn, timeZone: string) =>
  segmentsByDay(blocksOf(member), [day], timeZone).flat();

export function TeamDay({ columns, day, companyId }: Props) {
  const { timeZone } = useProfile();
  const today = useToday();
  const firstPage = columns.members.slice(0, columns.perPage);
  const scroll = useGridScroll(firstPage.flatMap((member) => segmentsOn(day, member, timeZone)));
  return (
    <TimeGrid scroll={scroll}>
      <MemberColumns columns={columns}>
        {(member) => <MemberDay {...{ companyId, day, member }} width={columns.width} />}
      </MemberColumns>
      {day === today && <NowLine />}
    </TimeGrid>
  );
}

type MemberProps = Omit<Props, 'columns'> & { member: TeamColumn; width: number };

const MemberDay = memo(function MemberDay({ companyId, day, member, width }: MemberProps) {
  const { assignAt, ...blocks } = useTeamBlocks(companyId, member);
  return (
    <GridColumn
      {...blocks}
      segments={segmentsOn(day, member, useProfile().timeZone)}
      onPressFree={(minute) => assignAt(wallTimeOn(day, minute))}
      width={width}
      metrics={useGridMetrics()}
    />
  );
});
