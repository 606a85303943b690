import type { AggregatorService } from '@planner/core/bank/aggregator';
import { vi } from 'vitest';

import { DEADLINE_MS } from '../askAggregator';

/** Has the server's deadline pass just before some answers arrive, without waiting for it. */
export function answerLate(aggregator: AggregatorService, isLate: () => boolean): void {
  const timers = vi.spyOn(globalThis, 'setTimeout');
  for (const name of ['listAccounts', 'listTransactions'] as const) {
    const answer = aggregator[name] as (...request: unknown[]) => Promise<never>;
    vi.spyOn(aggregator, name).mockImplementation((...request: unknown[]) => {
      const [passDeadline] = timers.mock.calls.findLast(([, ms]) => ms === DEADLINE_MS)!;
      return answer(...request).finally(() => isLate() && passDeadline());
    });
  }
}
