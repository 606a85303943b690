import { applyEdit } from '@planner/core/sync/edits';

import { signedIn } from '../http/procedures';
import { changeRows } from './changeRows';
import { readBuckets, readChanges, readManifest } from './feed';

export const syncRoutes = {
  edit: signedIn.sync.edit.handler(({ input: { key, edit }, context: { services, user } }) =>
    changeRows(services, { actorId: user.id, once: { key, request: edit } }, ({ book, now }) =>
      applyEdit(edit, book, now),
    ),
  ),
  manifest: signedIn.sync.manifest.handler(({ context: { services, user } }) =>
    readManifest(services.db, user),
  ),
  buckets: signedIn.sync.buckets.handler(({ input, context: { services, user } }) =>
    readBuckets(services.db, user, input.buckets),
  ),
  changes: signedIn.sync.changes.handler(({ input, context: { services, user } }) =>
    readChanges(services.db, user, input.cursor),
  ),
};
