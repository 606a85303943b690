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
import { type WallTime, wallTimeOn } from '@planner/core/time/wallClock';
import { useTranslation } from 'react-i18next';

import type { ColumnScroll } from '../hooks/useColumnScroll';
import { blocksOf, useTeamBlocks } from '../hooks/useTeamBlocks';
import { MemberColumns } from './MemberColumns';

interface Props {
  columns: ColumnScroll;
  day: Day;
  onAssign: (memberId: string, start: WallTime) => void;
}

const segmentsOn = (day: Day, member: TeamColumn, timeZone: string) =>
  segmentsByDay(blocksOf(member), [day], timeZone).flat();

export function TeamDay(props: Props) {
  const { columns, day } = props;
  const { timeZone } = useProfile();
  const today = useToday();
  const firstPage = columns.members.slice(0, columns.perPage);
  const scroll = useGridScroll(firstPage.flatMap((member) => segmentsOn(day, member, timeZone)));
  return (
    <TimeGrid scroll={scroll}>
      <MemberColumns columns={columns}>
        {(member) => <MemberDay {...props} member={member} />}
      </MemberColumns>
      {day === today && <NowLine />}
    </TimeGrid>
  );
}

function MemberDay({ columns, day, member, onAssign }: Props & { member: TeamColumn }) {
  const { t } = useTranslation();
  return (
    <GridColumn
      {...useTeamBlocks(member)}
      segments={segmentsOn(day, member, useProfile().timeZone)}
      freeLabel={t('companies.schedule.assignTo', { name: member.name })}
      onPressFree={(minute) => onAssign(member.id, wallTimeOn(day, minute))}
      width={columns.width}
      metrics={useGridMetrics()}
    />
  );
}
