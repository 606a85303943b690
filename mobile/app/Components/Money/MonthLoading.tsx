import { EmptyState } from '@Components/EmptyState';
import { Loading } from '@Components/Loading';
import { useIsOnline } from '@Hooks/useReplica';
import { useTranslation } from '@Hooks/useTranslation';

/** Stands in for months that are being read, or that a new device has yet to fetch. */
export function MonthLoading() {
  const { t } = useTranslation();
  if (useIsOnline()) return <Loading />;
  return (
    <EmptyState drawing="problem" title={t('money.notHere.title')} hint={t('money.notHere.hint')} />
  );
}
