import { AggregatorError, type AggregatorService } from '@planner/core/bank/aggregator';

import type { Services } from '../services';

/** Shorter than the app's own 15 s, so that the user hears why. */
export const DEADLINE_MS = 10_000;

/** One call to the aggregator. No answer in time, or no aggregator at all, is `unavailable`. */
export function askAggregator<T>(
  { aggregator }: Pick<Services, 'aggregator'>,
  call: (aggregator: AggregatorService) => Promise<T>,
): Promise<T> {
  return new Promise((resolve, reject) => {
    const giveUp = () => reject(new AggregatorError('unavailable'));
    if (!aggregator) return giveUp();
    const timer = setTimeout(giveUp, DEADLINE_MS);
    void call(aggregator)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}
