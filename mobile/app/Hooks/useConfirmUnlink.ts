import type { TeamAssignment } from '@planner/core/companies/assignment';
import { isCancelledByUnlinking } from '@planner/core/companies/unlink';
import { windowOfSlot } from '@planner/core/schedule/timing';
import { confirm } from '@Stores/dialogs';

import { useScheduleText } from './useScheduleText';
import { useTranslation } from './useTranslation';

const MOST_LISTED = 20;

interface Question {
  title: string;
  confirmLabel: string;
  /** What follows besides the cancellations. */
  outcome: string;
  assignments: readonly Pick<TeamAssignment, 'status' | 'slot'>[];
}

/** Asks before a membership ends, and lists the assignments that this will cancel. */
export function useConfirmUnlink() {
  const { t } = useTranslation();
  const text = useScheduleText();

  return ({ outcome, assignments, ...question }: Question) => {
    const lines = assignments
      .filter(({ status, slot }) => isCancelledByUnlinking(status, slot, Date.now()))
      .map(({ status, slot }) => ({ status, window: windowOfSlot(slot) }))
      .sort((a, b) => a.window.from - b.window.from)
      .map(({ status, window }) => `${text.when(window)} · ${t(`companies.status.${status}`)}`);
    const count = lines.length;
    const warning = count > 0 ? ['', t('companies.unlink.cancels', { count })] : [];
    const rest =
      count > MOST_LISTED ? [t('companies.andMore', { count: count - MOST_LISTED })] : [];
    const message = [outcome, ...warning, ...lines.slice(0, MOST_LISTED), ...rest].join('\n');
    return confirm({ ...question, message, isDestructive: true });
  };
}
