import { EmptyState } from '@Components/EmptyState';
import { useTranslation } from '@Hooks/useTranslation';
import { appFrame } from '@Services/appFrame';
import { useEffect } from 'react';
import type { FallbackProps } from 'react-error-boundary';

/** For a failure outside any screen, such as storage that will not open. */
export default function StartFailedScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  useEffect(() => appFrame.onFirstScreen(), []);
  return (
    <EmptyState
      drawing="problem"
      title={t('sync.startFailed.title')}
      hint={t('sync.startFailed.hint')}
      action={{ label: t('common.retry'), onPress: resetErrorBoundary }}
    />
  );
}
