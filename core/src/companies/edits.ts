import { z } from 'zod';

import { KEPT_NOTIFICATIONS } from '../push/notification';
import { defineEdit } from '../sync/defineEdit';
import { idSchema } from '../sync/defineTable';

const markShown = defineEdit(
  'notification.markShown',
  { ids: z.array(idSchema).min(1).max(KEPT_NOTIFICATIONS) },
  async ({ ids }, book) => {
    // One that has since been dropped is no reason to trouble the user.
    for (const notification of await book.list('notifications', { where: { shown: false } })) {
      if (ids.includes(notification.id))
        book.update('notifications', notification, { shown: true });
    }
  },
);

/** Every other company action needs the server, and is a route of its own. */
export const companyEdits = [markShown] as const;
