import type { Notification } from './notification';

/** All that passes through a push provider. The app reads the rest from its own rows. */
export type PushMessage = Pick<Notification, 'kind' | 'refId'>;

export interface PushService {
  /** On the device: the token under which it can be reached. */
  register(): Promise<string>;
  /** On the device. The returned function stops listening. */
  onMessage(handler: (message: PushMessage) => void): () => void;
  /** On the server. A rejection is retried. */
  send(userId: string, kind: PushMessage['kind'], refId: string): Promise<void>;
}

export type PushReceiver = Omit<PushService, 'send'>;
export type PushSender = Pick<PushService, 'send'>;
