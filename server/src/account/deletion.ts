import { MINUTE_MS } from '@planner/core/time/days';
import { eq } from 'drizzle-orm';

import { users } from '../auth/tables';
import { removeAllBankLinks } from '../bank/removeLinks';
import { leaveAllCompanies } from '../companies/leaving';
import { faultSummary } from '../http/faults';
import { type JobHandler, scheduleJob } from '../jobs/jobs';
import type { Services } from '../services';

/** Every step is safe to repeat. The user's records, sessions and jobs go with their row. */
export const finishDeletion: JobHandler = async (services, userId) => {
  await removeAllBankLinks(services, userId);
  await leaveAllCompanies(services, userId);
  await services.db.statement((tx) => tx.delete(users).where(eq(users.id, userId)));
};

/** Locks the account, then deletes it. Gives false when a job has to finish that later. */
export async function deleteAccount(services: Services, userId: string): Promise<boolean> {
  const now = services.now();
  // The job is stored first, so that neither a crash nor the aggregator can lose the request.
  await services.db.transaction(async (tx) => {
    await tx.update(users).set({ deletionRequestedAt: now }).where(eq(users.id, userId));
    await scheduleJob(tx, { kind: 'finishDeletion', key: userId, dueAt: now + MINUTE_MS, userId });
  });
  try {
    await finishDeletion(services, userId);
    return true;
  } catch (fault) {
    services.log.warn(faultSummary(fault), 'account deletion will be retried');
    return false;
  }
}
