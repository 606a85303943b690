import { signedIn } from '../http/procedures';
import { pushTokens } from './tables';

export const pushRoutes = {
  register: signedIn.push.register.handler(
    async ({ input: { token }, context: { services, user } }) => {
      await services.db.statement((tx) =>
        tx
          .insert(pushTokens)
          .values({ sessionHash: user.tokenHash, token })
          .onConflictDoUpdate({ target: pushTokens.sessionHash, set: { token } }),
      );
      return {};
    },
  ),
};
