import { useProfile } from '@Hooks/useProfile';
import { useTranslation } from '@Hooks/useTranslation';
import type { ProfileFields } from '@planner/core/account/profile';
import { diffFields } from '@planner/core/sync/fieldChanges';
import { confirm } from '@Stores/dialogs';
import { commitEdit } from '@Stores/edits';

/** Saves profile fields as a queued edit. A new currency is confirmed first. */
export function useProfileUpdate() {
  const { t } = useTranslation();
  const profile = useProfile();

  const confirmCurrency = (to: string) =>
    confirm({
      title: t('settings.currencyQuestion', { to }),
      message: t('settings.currencyMessage', { from: profile.currency, to }),
      confirmLabel: t('settings.currencyConfirm'),
    });

  return async (fields: Partial<ProfileFields>) => {
    const changes = diffFields<ProfileFields>(profile, { ...profile, ...fields });
    if (Object.keys(changes).length === 0) return;
    if (changes.currency && !(await confirmCurrency(changes.currency.to))) return;
    await commitEdit({ action: 'profile.update', changes });
  };
}
