import type { DetailAction } from '@Components/Schedule/DetailScreen';
import { useAction } from '@Hooks/useAction';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useCompanyAction } from '@Hooks/useTeam';
import { useTranslation } from '@Hooks/useTranslation';
import type { TeamAssignment } from '@planner/core/companies/assignment';
import { allowsStep } from '@planner/core/companies/assignmentStatus';
import type { AssignmentRef } from '@planner/core/companies/currentAssignment';
import { confirm } from '@Stores/dialogs';

/** Edit, Copy and Cancel, as far as the assignment's status allows them. */
export function useAdminActions(assignment: TeamAssignment | undefined): DetailAction[] {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const act = useCompanyAction();
  const cancel = useAction(async (shown: AssignmentRef) => {
    const isSure = await confirm({
      title: t('companies.assignment.cancelTitle'),
      message: t('companies.assignment.cancelHint'),
      confirmLabel: t('companies.assignment.cancel'),
      cancelLabel: t('companies.assignment.keep'),
      isDestructive: true,
    });
    if (isSure) await act('cancelAssignment', shown);
  });
  if (!assignment) return [];

  const { id, version, status } = assignment;
  return [
    allowsStep(status, 'amend') && {
      icon: 'create-outline',
      label: t('common.edit'),
      onPress: () => navigate('AssignmentEditor', { id }),
    },
    {
      icon: 'copy-outline',
      label: t('companies.assignment.copy'),
      onPress: () => navigate('AssignmentEditor', { copyOf: id }),
    },
    allowsStep(status, 'cancel') && {
      isDestructive: true,
      icon: 'ban',
      label: t('companies.assignment.cancel'),
      isBusy: cancel.isBusy,
      onPress: () => cancel.run({ id, version }),
    },
  ];
}
