import { Button } from '@Components/Button';
import { ListCard } from '@Components/ListCard';
import { showToast } from '@Components/toast';
import { useAction } from '@Hooks/useAction';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useConfirmUnlink } from '@Hooks/useConfirmUnlink';
import { useCompanyAction } from '@Hooks/useTeam';
import { useTranslation } from '@Hooks/useTranslation';
import { isAssignment } from '@planner/core/companies/assignment';
import { isAdmin, type Membership } from '@planner/core/companies/membership';
import { isLinkedTo } from '@planner/core/companies/unlink';
import { monthsToRead } from '@planner/core/schedule/readSchedule';
import { readBook } from '@Stores/edits';

export function CompanyCard({ membership }: { membership: Membership }) {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const act = useCompanyAction();
  const confirmUnlink = useConfirmUnlink();
  const { companyId, companyName: company, role } = membership;

  const unlink = useAction(async () => {
    const { from } = monthsToRead({ from: Date.now(), to: Date.now() });
    const assignments = (await readBook().list('activities', { from }))
      .filter(isAssignment)
      .filter((activity) => isLinkedTo(activity, companyId))
      .map(({ status, timing }) => ({ status, slot: timing }));
    const isSure = await confirmUnlink({
      title: t('companies.unlink.title', { company }),
      confirmLabel: t('companies.unlink.action'),
      outcome: t('companies.unlink.outcome'),
      assignments,
    });
    if (!isSure) return;
    await act('leave', { companyId });
    showToast(t('companies.unlink.done', { company }));
  });

  return (
    <ListCard
      icon="business"
      title={company}
      subtitle={t(`companies.roles.${role}`)}
      footer={
        <>
          <Button
            compact
            isDestructive
            variant="text"
            icon="unlink"
            label={t('companies.unlink.action')}
            aria-label={`${t('companies.unlink.action')}: ${company}`}
            isBusy={unlink.isBusy}
            onPress={unlink.run}
          />
          {isAdmin(membership) && (
            <Button
              compact
              icon="people"
              label={t('companies.manage')}
              aria-label={`${t('companies.manage')}: ${company}`}
              onPress={() => navigate('CompanyAdmin', { companyId })}
            />
          )}
        </>
      }
    />
  );
}
