import type { Month } from '@planner/core/time/days';

import type { ScreenRoutes } from './screenRoute';

export type BankParams = {
  Accounts: undefined;
  BankReview: undefined;
  BankTransaction: { id: string; month: Month };
};

export const bankRoutes: ScreenRoutes<BankParams> = {};
