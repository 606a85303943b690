import { and, eq } from 'drizzle-orm';

import type { Tx } from '../db/database';
import { scheduleJob } from '../jobs/jobs';
import { bankConnections } from './tables';

export interface LinkRef {
  userId: string;
  id: string;
}

export type Connection = typeof bankConnections.$inferSelect;

export const isConnection = ({ userId, id }: LinkRef) =>
  and(eq(bankConnections.userId, userId), eq(bankConnections.id, id));

export const readConnection = async (tx: Tx, link: LinkRef): Promise<Connection | undefined> =>
  (await tx.select().from(bankConnections).where(isConnection(link)))[0];

export const readConnections = (tx: Tx, userId: string): Promise<Connection[]> =>
  tx.select().from(bankConnections).where(eq(bankConnections.userId, userId));

export const scheduleLinkJob = (
  tx: Tx,
  kind: 'syncBankLink' | 'removeBankLink',
  { userId, id }: LinkRef,
  dueAt: number,
) => scheduleJob(tx, { kind, key: `${userId}/${id}`, dueAt, userId });

export function linkOfJob(key: string): LinkRef {
  const [userId = '', id = ''] = key.split('/');
  return { userId, id };
}

/** Syncing stops when Premium lapses. This starts it again, from each link's cursor. */
export async function scheduleBankSyncs(tx: Tx, userId: string, now: number): Promise<void> {
  for (const link of await readConnections(tx, userId)) {
    await scheduleLinkJob(tx, 'syncBankLink', link, now);
  }
}
