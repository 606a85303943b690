import type { Tone } from '@Components/AppText';
import type { IconName } from '@Components/Icon';

import { useIsOnline, useReplicaState } from './useReplica';
import { useTranslation } from './useTranslation';

interface SyncStatus {
  text: string;
  icon: IconName;
  tone: Tone;
}

/** The one thing most worth knowing about syncing, or null while all is well. */
export function useSyncStatus(): SyncStatus | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { refused, unsent, isStalled, rowsToFetch, storageProblem } = useReplicaState((state) => {
    const count = (status: string) =>
      state.outbox.filter((entry) => entry.state.status === status).length;
    return {
      refused: count('refused'),
      // An edit that is on its way is not worth a mention.
      unsent: state.syncFault ? count('queued') : 0,
      isStalled: state.syncFault !== null,
      rowsToFetch: state.rowsToFetch,
      storageProblem: state.storageProblem,
    };
  });

  if (refused > 0)
    return { text: t('sync.status.refused', { count: refused }), icon: 'warning', tone: 'warning' };
  if (storageProblem)
    return { text: t(`sync.storage.${storageProblem}.title`), icon: 'warning', tone: 'warning' };
  if (isStalled) {
    const reason = t(isOnline ? 'sync.status.stalled' : 'sync.status.offline');
    const text = unsent > 0 ? t('sync.status.unsent', { count: unsent }) : reason;
    return { text, icon: 'cloud-offline-outline', tone: 'muted' };
  }
  if (rowsToFetch > 0)
    return {
      text: t('sync.status.fetching', { rows: rowsToFetch }),
      icon: 'cloud-download-outline',
      tone: 'muted',
    };
  return null;
}
