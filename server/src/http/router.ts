import { accountRoutes } from '../account/routes';
import { authRoutes } from '../auth/routes';
import { bankRoutes } from '../bank/routes';
import { billingRoutes } from '../billing/routes';
import { companiesRoutes } from '../companies/routes';
import { moneyRoutes } from '../money/routes';
import { pushRoutes } from '../push/routes';
import { syncRoutes } from '../sync/routes';
import { anyone } from './procedures';

export const router = anyone.router({
  auth: authRoutes,
  account: accountRoutes,
  sync: syncRoutes,
  money: moneyRoutes,
  bank: bankRoutes,
  billing: billingRoutes,
  companies: companiesRoutes,
  push: pushRoutes,
});
