import { z } from 'zod';

import { MAX_SCRIPT_STEPS, sampleBankIdSchema, sampleStepSchema } from '../bank/sampleScript';
import { idSchema } from '../sync/defineTable';
import { userText } from '../text/userText';
import { route, writtenSchema } from './route';

/** What the aggregator's own sign-in gave the app. For a sample bank, its id. */
const grantSchema = userText(500).min(1);

export const bankContract = {
  provider: route
    .route({ method: 'GET', path: '/bank/provider', summary: 'Say which bank provider is on' })
    .output(z.object({ provider: z.enum(['none', 'sample']) })),
  link: route
    .route({ method: 'POST', path: '/bank/links', summary: 'Link a bank, read-only' })
    // The client makes the id, so that a repeated request links once.
    .input(z.object({ id: idSchema, grant: grantSchema }))
    .output(writtenSchema),
  repair: route
    .route({ method: 'POST', path: '/bank/links/{id}/repair', summary: 'Sign in to a bank again' })
    .input(z.object({ id: idSchema, grant: grantSchema }))
    .output(writtenSchema),
  unlink: route
    .route({ method: 'POST', path: '/bank/links/{id}/unlink', summary: 'Unlink a bank' })
    .input(z.object({ id: idSchema, rows: z.enum(['keep', 'remove']) }))
    .output(writtenSchema),
  removeAccount: route
    .route({
      method: 'POST',
      path: '/bank/accounts/{id}/remove',
      summary: 'Remove an unlinked account and its imported rows',
    })
    .input(z.object({ id: idSchema }))
    .output(writtenSchema),
  sync: route
    .route({ method: 'POST', path: '/bank/sync', summary: 'Sync every linked bank now' })
    .output(writtenSchema),
  scriptSample: route
    .route({ method: 'POST', path: '/bank/sample', summary: "Script the caller's own sample bank" })
    .input(
      z.object({
        bank: sampleBankIdSchema,
        steps: z.array(sampleStepSchema).max(MAX_SCRIPT_STEPS),
      }),
    )
    .output(z.object({})),
};
