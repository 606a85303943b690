import { checkOldEnough } from '@planner/core/account/openAccount';
import { eq } from 'drizzle-orm';

import { anyone, signedIn } from '../http/procedures';
import { scheduleJob } from '../jobs/jobs';
import { signIn, signUp } from './accounts';
import { countAttempt, limitFailures } from './attempts';
import { resetPassword } from './passwordReset';
import { sessions } from './tables';

const PER_ADDRESS = 100;

export const authRoutes = {
  signUp: anyone.auth.signUp.handler(({ input, context: { services, address } }) => {
    checkOldEnough(input, services.now());
    return limitFailures(services, { [`sign-up by ${address}`]: PER_ADDRESS }, () =>
      signUp(services, input),
    );
  }),

  signIn: anyone.auth.signIn.handler(({ input, context: { services, address } }) => {
    // The tightest limit is per pair, so a stranger's guesses do not lock the owner out.
    const limits = {
      [`sign-in by ${address}`]: PER_ADDRESS,
      [`sign-in by ${address} as ${input.email}`]: 10,
      [`sign-in as ${input.email}`]: 50,
    };
    return limitFailures(services, limits, () => signIn(services, input));
  }),

  requestReset: anyone.auth.requestReset.handler(
    async ({ input: { email }, context: { services, address } }) => {
      await countAttempt(services, {
        [`reset code by ${address}`]: PER_ADDRESS,
        [`reset code for ${email}`]: 3,
      });
      await services.db.statement((tx) =>
        scheduleJob(tx, { kind: 'mailResetCode', key: email, dueAt: services.now() }),
      );
      return {};
    },
  ),

  resetPassword: anyone.auth.resetPassword.handler(({ input, context: { services, address } }) => {
    const limits = { [`reset by ${address}`]: PER_ADDRESS, [`reset for ${input.email}`]: 5 };
    return limitFailures(services, limits, () => resetPassword(services, input));
  }),

  whoAmI: signedIn.auth.whoAmI.handler(({ context: { user } }) => ({
    userId: user.id,
    email: user.email,
  })),

  signOut: signedIn.auth.signOut.handler(async ({ context: { services, user } }) => {
    await services.db.statement((tx) =>
      tx.delete(sessions).where(eq(sessions.tokenHash, user.tokenHash)),
    );
    return {};
  }),
};
