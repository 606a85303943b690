import { EmptyState } from '@Components/EmptyState';
import { ErrorState } from '@Components/ErrorState';
import { Loading } from '@Components/Loading';
import { useTranslation } from '@Hooks/useTranslation';
import { errorMessage } from '@Locales/errorMessage';
import { Refusal } from '@planner/core/refusals/refusal';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { AppText } from '../AppText';
import { listStyles } from '../Screen';

interface Props<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** What an admin read last stays on screen when a refresh fails, but not once access has ended. */
export const visibleData = <Data,>({ data, error }: UseQueryResult<Data>) =>
  isGone(error) ? undefined : data;

const isGone = (error: unknown) => error instanceof Refusal && error.code === 'notFound';

/** Draws a team query's data, or says why there is none. */
export function Loaded<Data>({ query, children }: Props<Data>) {
  const { t } = useTranslation();
  const data = visibleData(query);
  const { error, refetch } = query;
  if (data) {
    return (
      <>
        {error && (
          <AppText variant="caption" tone="warning" centered role="status">
            {t('companies.admin.stale', { reason: errorMessage(error) })}
          </AppText>
        )}
        {children(data)}
      </>
    );
  }
  if (!error) return <Loading />;
  return (
    <ScrollView tabIndex={0} contentContainerStyle={listStyles.content}>
      {isGone(error) ? (
        <EmptyState drawing="lock" title={t('companies.gone')} hint={t('companies.goneHint')} />
      ) : (
        <ErrorState error={error} onRetry={refetch} />
      )}
    </ScrollView>
  );
}
