import { showToast } from '@Components/toast';
import { useAction } from '@Hooks/useAction';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useConfirmUnlink } from '@Hooks/useConfirmUnlink';
import { useCompanyAction } from '@Hooks/useTeam';
import { useTranslation } from '@Hooks/useTranslation';
import { type Member, type Membership, roleSchema } from '@planner/core/companies/membership';
import { api } from '@Stores/api';
import { choose, confirm } from '@Stores/dialogs';

export function useMemberActions({ companyId, companyName: company, id: ownId }: Membership) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const act = useCompanyAction();
  const confirmUnlink = useConfirmUnlink();

  async function remove({ id: memberId, name }: Member) {
    const isSure = await confirmUnlink({
      title: t('companies.members.removeTitle', { name }),
      confirmLabel: t('companies.members.remove'),
      outcome: t('companies.members.removeOutcome'),
      assignments: (await api.companies.assignments({ companyId, memberId })).assignments,
    });
    if (!isSure) return;
    await act('removeMember', { companyId, memberId });
    showToast(t('companies.members.removed', { name }));
  }

  const manage = useAction(async (member: Member) => {
    const roles = roleSchema.options
      .filter((role) => role !== member.role)
      .map((value) => ({ value, label: t(`companies.members.make.${value}`) }));
    const removal = {
      value: 'remove',
      label: t('companies.members.remove'),
      isDestructive: true,
    } as const;
    const choice = await choose({
      title: member.name,
      message: t(`companies.roles.${member.role}`),
      choices: member.id === ownId ? roles : [...roles, removal],
    });
    if (choice === 'remove') await remove(member);
    else if (choice) await act('setRole', { companyId, memberId: member.id, role: choice });
  });

  const close = useAction(async () => {
    const isSure = await confirm({
      title: t('companies.close.title', { company }),
      message: t('companies.close.outcome'),
      confirmLabel: t('companies.close.action'),
      isDestructive: true,
    });
    if (!isSure) return;
    await act('close', { companyId });
    showToast(t('companies.close.done', { company }));
    navigation.popTo('Tabs', { screen: 'Companies' });
  });

  return { manage, close };
}
