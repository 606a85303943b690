import { confirm } from '@Stores/dialogs';
import { currentReplica } from '@Stores/edits';
import { signOut } from '@Stores/session';

import { useAction } from './useAction';
import { useTranslation } from './useTranslation';

/** Asks first, and says how many edits would be lost. */
export function useSignOut(): () => void {
  const { t } = useTranslation();
  return useAction(async () => {
    const { outbox } = currentReplica().state.getState();
    const count = outbox.filter(({ state }) => state.status !== 'sent').length;
    const isSure = await confirm({
      title: t('settings.signOutQuestion'),
      message: count > 0 ? t('settings.signOutUnsent', { count }) : t('settings.signOutClears'),
      confirmLabel: t(count > 0 ? 'settings.signOutAnyway' : 'settings.signOut'),
      isDestructive: count > 0,
    });
    if (isSure) await signOut();
  }).run;
}
