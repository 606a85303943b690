import type { Month } from '@planner/core/time/days';

import type { ScreenRoutes } from './screenRoute';

export type MoneyParams = {
  TransactionEditor:
    { type?: 'expense' | 'income'; transactionId?: string; month?: Month } | undefined;
  BillEditor: { billId?: string } | undefined;
  Bills: { month?: Month } | undefined;
  Categories: undefined;
};

export const moneyRoutes: ScreenRoutes<MoneyParams> = {};
