import { setTimeout as sleep } from 'node:timers/promises';

import { HOUR_MS, MINUTE_MS } from '@planner/core/time/days';
import { and, eq, sql } from 'drizzle-orm';

import { queryRows } from '../db/database';
import { faultSummary } from '../http/faults';
import type { Services } from '../services';
import { jobHandlers, type JobKind } from './handlers';
import { scheduleJob } from './jobs';
import { jobs } from './tables';

const POLL_MS = 500;
const LEASE_MS = 5 * MINUTE_MS;
/** So that one slow provider does not hold up mail and pushes. */
const WORKERS = 3;

const retryDelay = (failures: number) => Math.min(5000 * 2 ** failures, HOUR_MS);

async function runNextJob(services: Services): Promise<boolean> {
  const { db, now, newId, log } = services;
  const claim = newId();
  // Moving the due time is the lease: if this process dies, another takes the job then.
  const [job] = await db.statement((tx) =>
    queryRows<{ kind: JobKind; key: string; failures: number }>(
      tx,
      sql`update jobs set claim = ${claim}, "dueAt" = ${now() + LEASE_MS}
        where (kind, key) = (select kind, key from jobs where "dueAt" <= ${now()}
          order by "dueAt" limit 1 for update skip locked)
        returning kind, key, failures`,
    ),
  );
  if (!job) return false;

  const next = await jobHandlers[job.kind](services, job.key).then(
    (outcome) => outcome && { dueAt: outcome.againAt, failures: 0 },
    (fault: unknown) => {
      log.warn({ job: job.kind, ...faultSummary(fault) }, 'job failed');
      return { dueAt: now() + retryDelay(job.failures), failures: job.failures + 1 };
    },
  );
  const isThisRun = and(eq(jobs.kind, job.kind), eq(jobs.key, job.key), eq(jobs.claim, claim));
  await db.statement<unknown>((tx) =>
    next ? tx.update(jobs).set(next).where(isThisRun) : tx.delete(jobs).where(isThisRun),
  );
  return true;
}

export async function runDueJobs(services: Services): Promise<void> {
  while (await runNextJob(services));
}

/** Works through due jobs until the returned function is called, which waits for those under way. */
export async function startJobs(services: Services): Promise<() => Promise<void>> {
  await services.db.statement((tx) =>
    scheduleJob(tx, { kind: 'deleteExpired', key: '', dueAt: services.now() }),
  );
  let isRunning = true;
  const workers = Array.from({ length: WORKERS }, async () => {
    while (isRunning) {
      const didWork = await runNextJob(services).catch((fault: unknown) =>
        services.log.warn(faultSummary(fault), 'jobs could not be read'),
      );
      await sleep(didWork ? 0 : POLL_MS);
    }
  });
  return async () => {
    isRunning = false;
    await Promise.all(workers);
  };
}
