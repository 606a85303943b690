import type { AggregatorService } from '@planner/core/bank/aggregator';
import { afterEach, expect, test, vi } from 'vitest';

import { askAggregator, DEADLINE_MS } from './askAggregator';

afterEach(() => vi.useRealTimers());

test('an aggregator that never answers is unavailable', async () => {
  vi.useFakeTimers();
  const call = askAggregator(
    { aggregator: {} as AggregatorService },
    () => new Promise(() => undefined),
  );
  vi.advanceTimersByTime(DEADLINE_MS);
  await expect(call).rejects.toMatchObject({ failure: 'unavailable' });
});
