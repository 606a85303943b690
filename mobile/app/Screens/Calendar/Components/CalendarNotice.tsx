import { AppText } from '@Components/AppText';
import { EmptyState } from '@Components/EmptyState';
import { Loading } from '@Components/Loading';
import { useTranslation } from '@Hooks/useTranslation';

interface Props {
  loading: boolean;
  isFiltered: boolean;
  /** A line of text, for under the month's dates. */
  compact?: boolean;
}

/** Says why there is nothing to show. */
export function CalendarNotice({ loading, isFiltered, compact }: Props) {
  const { t } = useTranslation();
  if (loading) return <Loading message={t('calendar.arriving')} />;
  const title = t(isFiltered ? 'calendar.nothingPasses' : 'calendar.empty');
  if (!compact)
    return (
      <EmptyState
        drawing={isFiltered ? 'search' : 'calendar'}
        title={title}
        hasTrail={!isFiltered}
      />
    );
  return (
    <AppText tone="muted" centered>
      {title}
    </AppText>
  );
}
