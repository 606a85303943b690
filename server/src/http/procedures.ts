import { implement } from '@orpc/server';
import type { Language } from '@planner/core/account/language';
import { contract } from '@planner/core/contract/contract';

import { authenticate } from '../auth/sessions';
import type { Services } from '../services';

interface RequestContext {
  services: Services;
  authorization: string | undefined;
  language: Language;
  /** The caller's network address. */
  address: string;
}

/** Implements a `publicRoute`. */
export const anyone = implement(contract).$context<RequestContext>();

/** Implements a route that needs a session, whose user is `context.user`. */
export const signedIn = anyone.use(async ({ context, next }) =>
  next({ context: { user: await authenticate(context.services, context.authorization) } }),
);
