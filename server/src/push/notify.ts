import { randomUUID } from 'node:crypto';

import {
  KEPT_NOTIFICATIONS,
  KIND_OF_EVENT,
  newestFirst,
  type Notification,
} from '@planner/core/push/notification';
import { and, eq, inArray } from 'drizzle-orm';

import type { Tx } from '../db/database';
import { type JobHandler, scheduleJob } from '../jobs/jobs';
import type { Services } from '../services';
import { changeRows, type Changing } from '../sync/changeRows';
import { readRows } from '../sync/storedRows';
import { mentions } from './tables';

export interface Notice
  extends
    Pick<Notification, 'event' | 'refId' | 'companyName'>,
    Partial<Pick<Notification, 'slot' | 'cancelledCount'>> {
  /** The member to name. */
  about?: { userId: string; name: string };
}

/** Stores a notification in a locked user's book, and queues its push in the same transaction. */
export async function notify(
  { tx, now, bookOf }: Changing,
  recipientId: string,
  { event, refId, companyName, slot = null, cancelledCount = 0, about }: Notice,
): Promise<void> {
  const book = bookOf(recipientId);
  const earlier = newestFirst(await book.list('notifications'));
  const { id } = book.insert('notifications', {
    id: randomUUID(),
    kind: KIND_OF_EVENT[event],
    event,
    refId,
    companyName,
    memberName: about?.name ?? null,
    slot,
    cancelledCount,
    // Keeps their order when two fall in one millisecond, or two servers' clocks disagree.
    sentAt: Math.max(now, (earlier[0]?.sentAt ?? 0) + 1),
    shown: false,
  });
  if (about) {
    await tx.insert(mentions).values({ userId: about.userId, recipientId, notificationId: id });
  }
  const key = `${recipientId} ${id}`;
  await scheduleJob(tx, { kind: 'sendPush', key, dueAt: now, userId: recipientId });

  const dropped = earlier.slice(KEPT_NOTIFICATIONS - 1);
  if (dropped.length === 0) return;
  for (const notification of dropped) book.remove('notifications', notification);
  const droppedIds = dropped.map((notification) => notification.id);
  await tx
    .delete(mentions)
    .where(
      and(eq(mentions.recipientId, recipientId), inArray(mentions.notificationId, droppedIds)),
    );
}

/** Retried until the provider takes it, or the app has shown the notification without it. */
export const sendPush: JobHandler = async ({ db, push }, key) => {
  const [userId = '', id = ''] = key.split(' ');
  const notification = await readRows(db, userId, (book) => book.get('notifications', id));
  if (notification?.shown === false) await push.send(userId, notification.kind, notification.refId);
};

/** Takes a user's name out of the notifications that others hold. */
export async function forgetMentions(services: Services, userId: string): Promise<void> {
  const isOfUser = eq(mentions.userId, userId);
  const others = async (tx: Tx) =>
    (await tx.select().from(mentions).where(isOfUser)).map(({ recipientId }) => recipientId);
  await changeRows(services, { actorId: userId, others }, async ({ tx, bookOf }) => {
    for (const mention of await tx.delete(mentions).where(isOfUser).returning()) {
      const book = bookOf(mention.recipientId);
      const notification = await book.get('notifications', mention.notificationId);
      if (notification) book.update('notifications', notification, { memberName: null });
    }
  });
}
