import { useTranslation } from '@Hooks/useTranslation';
import { errorMessage } from '@Locales/errorMessage';

import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      drawing="problem"
      title={t('common.couldNotLoad')}
      hint={errorMessage(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
