import { showToast } from '@Components/toast';
import { useAction } from '@Hooks/useAction';
import { useTranslation } from '@Hooks/useTranslation';
import type { BankLink } from '@planner/core/bank/link';
import { api } from '@Stores/api';
import { choose } from '@Stores/dialogs';
import { syncNow } from '@Stores/edits';

export async function syncBanks(): Promise<void> {
  await api.bank.sync();
  await syncNow();
}

export function useLinkActions({ id, institutionId, institutionName: name }: BankLink) {
  const { t } = useTranslation();

  // A sample bank has no sign-in of its own: its id is its grant.
  const repair = useAction(async () => {
    await api.bank.repair({ id, grant: institutionId });
    await syncBanks();
  });

  const unlink = useAction(async () => {
    const rows = await choose({
      title: t('bank.unlink.title', { name }),
      message: t('bank.unlink.message'),
      choices: [
        { value: 'keep', label: t('bank.unlink.keep') },
        { value: 'remove', label: t('bank.unlink.remove'), isDestructive: true },
      ],
    });
    if (!rows) return;
    await api.bank.unlink({ id, rows });
    await syncNow();
    showToast(t('bank.unlink.done', { name }));
  });

  return { repair, unlink };
}
