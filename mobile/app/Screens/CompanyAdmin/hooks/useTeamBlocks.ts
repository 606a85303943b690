import { isWaiting, shownStatusOf, STATUS_LOOKS } from '@Components/Companies/statusLooks';
import type { BlockLook } from '@Components/TimeGrid/blockLook';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useScheduleText } from '@Hooks/useScheduleText';
import { useTheme } from '@Hooks/useTheme';
import { useTranslation } from '@Hooks/useTranslation';
import type { Span } from '@planner/core/calendar/segments';
import type { TeamAssignment } from '@planner/core/companies/assignment';
import type { TeamColumn } from '@planner/core/contract/companies';
import { windowOfSlot } from '@planner/core/schedule/timing';
import { DAY_MS } from '@planner/core/time/days';
import type { WallTime } from '@planner/core/time/wallClock';

const HALF_DAY_MS = DAY_MS / 2;

/** An assignment, or without one a Busy block. */
export type TeamBlock = Span & { assignment?: TeamAssignment };

export function blocksOf({ busy, assignments }: TeamColumn): TeamBlock[] {
  const assigned = assignments.map((assignment) => {
    const { from, to } = windowOfSlot(assignment.slot);
    return { start: from, end: to, assignment };
  });
  return [...busy, ...assigned].sort((a, b) => a.start - b.start);
}

/** How one member's blocks look, and what a press on them or on free time does. */
export function useTeamBlocks(companyId: string, { id: memberId, name }: TeamColumn) {
  const { t } = useTranslation();
  const text = useScheduleText();
  const { colors } = useTheme();
  const { navigate } = useAppNavigation();

  /** "9–11 AM", "11 AM–1 PM" or "11:15–12:30", which fit a narrow column. */
  function shortHours(start: number, end: number) {
    if (end - start >= HALF_DAY_MS) return text.hours({ from: start, to: end });
    const [from = '', to = ''] = [start, end].map((at) => text.clock(at).replace(/:00(?=\s)/, ''));
    const bare = from.replace(/\D+$/, '');
    const needsPeriod = !(from + to).includes(':') && !to.endsWith(from.slice(bare.length));
    return `${needsPeriod ? from : bare}–${to}`;
  }

  function lookOf({ start, end, assignment }: TeamBlock): BlockLook {
    const hours = shortHours(start, end);
    const labelled = (look: Omit<BlockLook, 'label'>) => ({
      ...look,
      label: [look.title, ...look.details, name].join(', '),
    });
    if (!assignment) {
      const title = t('companies.busy');
      return labelled({
        title,
        details: [hours],
        color: colors.neutral,
        finish: 'solid',
        icons: [],
      });
    }
    const status = shownStatusOf(assignment);
    return labelled({
      title: t(`companies.status.${status}`),
      details: [hours, assignment.address ?? t(`companies.kinds.${assignment.kind}`)],
      color: colors[STATUS_LOOKS[status].color],
      finish: isWaiting(status) ? 'dashed' : status === 'accepted' ? 'solid' : 'faded',
      icons: [],
    });
  }

  const actionOf = ({ assignment }: TeamBlock) =>
    assignment && (() => navigate('TeamAssignment', { id: assignment.id }));

  return {
    lookOf,
    actionOf,
    freeLabel: t('companies.schedule.assignTo', { name }),
    assignAt: (start: WallTime) => navigate('AssignmentEditor', { companyId, memberId, start }),
  };
}
