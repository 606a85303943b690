import { z } from 'zod';

import {
  resetRequestSchema,
  resetSchema,
  signInSchema,
  signUpSchema,
} from '../account/credentials';
import { publicRoute, route } from './route';

const sessionSchema = z.object({ token: z.string(), userId: z.string(), email: z.string() });
export type Session = z.infer<typeof sessionSchema>;

export const authContract = {
  signUp: publicRoute
    .route({ method: 'POST', path: '/auth/sign-up', summary: 'Create an account' })
    .input(signUpSchema)
    .output(sessionSchema),
  signIn: publicRoute
    .route({ method: 'POST', path: '/auth/sign-in', summary: 'Start a session' })
    .input(signInSchema)
    .output(sessionSchema),
  requestReset: publicRoute
    .route({ method: 'POST', path: '/auth/reset-code', summary: 'Mail a password reset code' })
    .input(resetRequestSchema)
    .output(z.object({})),
  resetPassword: publicRoute
    .route({ method: 'POST', path: '/auth/reset', summary: 'Set a password and end all sessions' })
    .input(resetSchema)
    .output(sessionSchema),
  whoAmI: route
    .route({ method: 'GET', path: '/auth/session', summary: "The session's user" })
    .output(sessionSchema.omit({ token: true })),
  signOut: route
    .route({ method: 'POST', path: '/auth/sign-out', summary: 'End this session' })
    .output(z.object({})),
};
