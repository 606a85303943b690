import { z } from 'zod';

import { storedSlotSchema } from '../schedule/timing';

/** Older ones are dropped as new ones arrive. */
export const KEPT_NOTIFICATIONS = 100;

/**
 * Each event's kind, which says what `refId` names: an `assignment` of the recipient's own, one that
 * a member gave an `answer` to, or a `company`.
 */
export const KIND_OF_EVENT = {
  assigned: 'assignment',
  changed: 'assignment',
  cancelled: 'assignment',
  proposalAccepted: 'assignment',
  proposalRejected: 'assignment',
  accepted: 'answer',
  declined: 'answer',
  proposed: 'answer',
  memberJoined: 'company',
  memberLeft: 'company',
  roleChanged: 'company',
  removed: 'company',
  closed: 'company',
} as const;

export type NotificationEvent = keyof typeof KIND_OF_EVENT;

export const notificationSchema = z.object({
  id: z.string(),
  kind: z.enum(['assignment', 'answer', 'company']),
  refId: z.string(),
  event: z.enum(Object.keys(KIND_OF_EVENT) as [NotificationEvent, ...NotificationEvent[]]),
  companyName: z.string(),
  /** Who acted, when an admin is told of a member. Null once that account is deleted. */
  memberName: z.string().nullable(),
  /** The assignment's time. */
  slot: storedSlotSchema.nullable(),
  /** How many assignments the end of a membership cancelled. */
  cancelledCount: z.number(),
  /** Epoch milliseconds. */
  sentAt: z.number(),
  /** One of the user's devices has put it on screen. */
  shown: z.boolean(),
});
export type Notification = z.infer<typeof notificationSchema>;

export const newestFirst = (notifications: readonly Notification[]): Notification[] =>
  [...notifications].sort((a, b) => b.sentAt - a.sentAt);
