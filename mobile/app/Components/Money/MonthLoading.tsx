import { EmptyState } from '@Components/EmptyState';
import { Loading } from '@Components/Loading';
import { useIsOnline, useReplicaState } from '@Hooks/useReplica';
import { useTranslation } from '@Hooks/useTranslation';
import { currentReplica } from '@Stores/edits';

/** Stands in for months that are being read, or that a new device has yet to fetch. */
export function MonthLoading() {
  const { t } = useTranslation();
  const hasAllMonths = useReplicaState(() => currentReplica().rows.hasArrived({}));
  if (useIsOnline() || hasAllMonths) return <Loading />;
  return (
    <EmptyState drawing="problem" title={t('money.notHere.title')} hint={t('money.notHere.hint')} />
  );
}
