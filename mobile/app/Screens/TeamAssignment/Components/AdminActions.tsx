import { Button } from '@Components/Button';
import { Inline } from '@Components/Stack';
import { useAction } from '@Hooks/useAction';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useCompanyAction } from '@Hooks/useTeam';
import { useTranslation } from '@Hooks/useTranslation';
import type { TeamAssignment } from '@planner/core/companies/assignment';
import { allowsStep } from '@planner/core/companies/assignmentStatus';
import { confirm } from '@Stores/dialogs';
import { StyleSheet } from 'react-native';

export function AdminActions({
  assignment: { id, version, status },
}: {
  assignment: TeamAssignment;
}) {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const act = useCompanyAction();
  const look = { compact: true, variant: 'outlined', style: styles.action } as const;

  const cancel = useAction(async () => {
    const isSure = await confirm({
      title: t('companies.assignment.cancelTitle'),
      message: t('companies.assignment.cancelHint'),
      confirmLabel: t('companies.assignment.cancel'),
      cancelLabel: t('companies.assignment.keep'),
      isDestructive: true,
    });
    if (isSure) await act('cancelAssignment', { id, version });
  });

  return (
    <Inline wrap>
      {allowsStep(status, 'amend') && (
        <Button
          {...look}
          icon="create-outline"
          label={t('common.edit')}
          onPress={() => navigate('AssignmentEditor', { id })}
        />
      )}
      <Button
        {...look}
        icon="copy-outline"
        label={t('companies.assignment.copy')}
        onPress={() => navigate('AssignmentEditor', { copyOf: id })}
      />
      {allowsStep(status, 'cancel') && (
        <Button
          {...look}
          isDestructive
          icon="ban"
          label={t('companies.assignment.cancel')}
          isBusy={cancel.isBusy}
          onPress={cancel.run}
        />
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
