import { DAY_MS, HOUR_MS } from '@planner/core/time/days';
import { lte } from 'drizzle-orm';

import { attempts, resetCodes, sessions } from '../auth/tables';
import { inviteCodes } from '../companies/tables';
import { replies } from '../sync/tables';
import type { JobHandler } from './jobs';

const REPLY_KEPT_MS = 400 * DAY_MS;

export const deleteExpired: JobHandler = async ({ db, now }) => {
  for (const table of [sessions, resetCodes, attempts, inviteCodes]) {
    await db.statement((tx) => tx.delete(table).where(lte(table.expiresAt, now())));
  }
  await db.statement((tx) =>
    tx.delete(replies).where(lte(replies.createdAt, now() - REPLY_KEPT_MS)),
  );
  return { againAt: now() + 6 * HOUR_MS };
};
