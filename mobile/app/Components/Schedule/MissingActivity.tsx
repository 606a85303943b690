import { EmptyState } from '@Components/EmptyState';
import { Loading } from '@Components/Loading';
import { Screen } from '@Components/Screen';
import { useTranslation } from '@Hooks/useTranslation';

/** Stands in for a screen whose activity is still being read, or no longer exists. */
export function MissingActivity({ isLoading }: { isLoading: boolean }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('schedule.detail.title')}>
      {isLoading ? (
        <Loading />
      ) : (
        <EmptyState
          drawing="search"
          title={t('schedule.detail.gone')}
          hint={t('schedule.detail.goneHint')}
        />
      )}
    </Screen>
  );
}
