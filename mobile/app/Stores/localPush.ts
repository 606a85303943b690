import type { PushReceiver } from '@planner/core/push/pushService';
import { newId } from '@Services/ids';

import type { Replica } from './replica/replica';

/** Push with no provider: a message is a notification that has arrived through the change feed. */
export function localPush(replica: Replica): PushReceiver {
  const notifications = () => replica.rows.peek('notifications', {}).flatMap((rows) => rows ?? []);
  return {
    register: async () => `local-${newId()}`,
    onMessage(handler) {
      const known = new Set(notifications().map(({ id }) => id));
      return replica.state.subscribe(() => {
        for (const { id, kind, refId } of notifications()) {
          if (known.has(id)) continue;
          known.add(id);
          handler({ kind, refId });
        }
      });
    },
  };
}
