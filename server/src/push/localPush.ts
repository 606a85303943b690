import type { PushMessage, PushSender } from '@planner/core/push/pushService';
import { eq } from 'drizzle-orm';

import { sessions } from '../auth/tables';
import type { Database } from '../db/database';
import { pushTokens } from './tables';

const KEPT_SENDS = 1000;

/**
 * Push with no provider. It records what one would be given for each of the user's devices; the app
 * itself hears of a notification from its change feed, whichever process it reaches.
 */
export class LocalPush implements PushSender {
  readonly sent: (PushMessage & { token: string })[] = [];

  constructor(private readonly db: Database) {}

  async send(userId: string, kind: PushMessage['kind'], refId: string): Promise<void> {
    const devices = await this.db.statement((tx) =>
      tx
        .selectDistinct({ token: pushTokens.token })
        .from(pushTokens)
        .innerJoin(sessions, eq(sessions.tokenHash, pushTokens.sessionHash))
        .where(eq(sessions.userId, userId)),
    );
    this.sent.push(...devices.map(({ token }) => ({ token, kind, refId })));
    this.sent.splice(0, this.sent.length - KEPT_SENDS);
  }
}
