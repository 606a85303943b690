import { z } from 'zod';

import { route } from './route';

export const pushContract = {
  register: route
    .route({ method: 'PUT', path: '/push/token', summary: "Set this session's push token" })
    .input(z.object({ token: z.string().regex(/^[!-~]{1,4096}$/) }))
    .output(z.object({})),
};
