import { EmptyState } from '@Components/EmptyState';
import { ErrorState } from '@Components/ErrorState';
import { Loading } from '@Components/Loading';
import { useTranslation } from '@Hooks/useTranslation';
import { Refusal } from '@planner/core/refusals/refusal';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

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
  if (data) return children(data);
  if (isGone(query.error)) {
    return <EmptyState drawing="lock" title={t('companies.gone')} hint={t('companies.goneHint')} />;
  }
  return query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : <Loading />;
}
