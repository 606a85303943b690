import type { ContractRouterClient } from '@orpc/contract';

import { accountContract } from './account';
import { authContract } from './auth';
import { bankContract } from './bank';
import { billingContract } from './billing';
import { companiesContract } from './companies';
import { moneyContract } from './money';
import { pushContract } from './push';
import { syncContract } from './sync';

export const API_PREFIX = '/api';

export const contract = {
  auth: authContract,
  account: accountContract,
  sync: syncContract,
  money: moneyContract,
  bank: bankContract,
  billing: billingContract,
  companies: companiesContract,
  push: pushContract,
};

export type ApiClient = ContractRouterClient<typeof contract>;
