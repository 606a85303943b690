import { isWaiting, shownStatusOf, STATUS_LOOKS } from '@Components/Companies/statusLooks';
import type { BlockLook } from '@Components/TimeGrid/GridBlock';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useScheduleText } from '@Hooks/useScheduleText';
import { useTheme } from '@Hooks/useTheme';
import type { Span } from '@planner/core/calendar/segments';
import type { TeamAssignment } from '@planner/core/companies/assignment';
import type { TeamColumn } from '@planner/core/contract/companies';
import { windowOfSlot } from '@planner/core/schedule/timing';
import { useTranslation } from 'react-i18next';

/** An assignment, or without one a Busy block. */
export type TeamBlock = Span & { assignment?: TeamAssignment };

export function blocksOf({ busy, assignments }: TeamColumn): TeamBlock[] {
  const assigned = assignments.map((assignment) => {
    const { from, to } = windowOfSlot(assignment.slot);
    return { start: from, end: to, assignment };
  });
  return [...busy, ...assigned].sort((a, b) => a.start - b.start);
}

/** How one member's blocks look, and what a press on them does. */
export function useTeamBlocks({ name }: TeamColumn) {
  const { t } = useTranslation();
  const text = useScheduleText();
  const { colors } = useTheme();
  const { navigate } = useAppNavigation();

  /** "9:00–10:30 AM", which fits a narrow column: a shared "AM" is written once. */
  function shortHours(start: number, end: number) {
    const [from, to] = [text.clock(start), text.clock(end)];
    const period = /\D*$/.exec(to)?.[0] ?? '';
    return `${from.endsWith(period) ? from.slice(0, from.length - period.length) : from}–${to}`;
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

  return { lookOf, actionOf };
}
