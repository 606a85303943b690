import { sql } from 'drizzle-orm';

import type { Tx } from '../db/database';
import type { Services } from '../services';
import type { JobKind } from './handlers';
import { jobs } from './tables';

/** May run twice, as after a crash. A throw is retried with backoff; `againAt` repeats the job. */
export type JobHandler = (services: Services, key: string) => Promise<{ againAt: number } | void>;

interface Job {
  kind: JobKind;
  key: string;
  dueAt: number;
  /** The job is deleted with this user. */
  userId?: string;
}

/** There is one job per kind and key; scheduling it again can only bring it forward. */
export async function scheduleJob(tx: Tx, job: Job): Promise<void> {
  await tx
    .insert(jobs)
    .values(job)
    .onConflictDoUpdate({
      target: [jobs.kind, jobs.key],
      set: { dueAt: sql`least(${jobs.dueAt}, ${job.dueAt})`, claim: null },
    });
}
