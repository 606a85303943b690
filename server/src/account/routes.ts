import { signedIn } from '../http/procedures';
import { deleteAccount } from './deletion';

export const accountRoutes = {
  delete: signedIn.account.delete.handler(async ({ context: { services, user } }) => ({
    isFinished: await deleteAccount(services, user.id),
  })),
};
