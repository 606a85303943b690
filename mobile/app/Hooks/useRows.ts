import type { MonthSpan } from '@planner/core/sync/rowSource';
import type { Row, TableName } from '@planner/core/sync/tables';
import { addMonths } from '@planner/core/time/days';
import { currentReplica } from '@Stores/edits';
import { useEffect, useMemo } from 'react';

import { useReplicaState } from './useReplica';

export interface Rows<T extends TableName> {
  /** In no particular order. The same array until one of its rows changes. */
  rows: readonly Row<T>[];
  /** Some of the span is still being read, or has not arrived from the server. */
  loading: boolean;
}

/** A table's undated rows and those in the span's months, unsent edits included. */
export function useRows<T extends TableName>(table: T, { from, to }: MonthSpan = {}): Rows<T> {
  const source = currentReplica().rows;
  const shelves = useReplicaState(() => source.peek(table, { from, to }));
  const hasArrived = useReplicaState(() => source.hasArrived({ from, to }));
  const isRead = !shelves.includes(undefined);

  useEffect(() => {
    // Once the span shows, its neighbours are read too, so that the next step paints at once.
    const margin = isRead ? 1 : 0;
    void source.load(table, {
      from: from && addMonths(from, -margin),
      to: to && addMonths(to, margin),
    });
  }, [source, table, from, to, isRead]);

  const rows = useMemo(() => shelves.flatMap((shelfRows) => shelfRows ?? []), [shelves]);
  const loading = !isRead || !hasArrived;
  return useMemo(() => ({ rows, loading }), [rows, loading]);
}
