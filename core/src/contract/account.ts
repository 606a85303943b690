import { z } from 'zod';

import { deletionSchema } from '../account/deletion';
import { route } from './route';

export const accountContract = {
  delete: route
    .route({ method: 'POST', path: '/account/delete', summary: 'Delete the account and its data' })
    .input(deletionSchema)
    // False while the aggregator is down: the account is locked, and the server keeps trying.
    .output(z.object({ isFinished: z.boolean() })),
};
