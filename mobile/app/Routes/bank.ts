import type { Month } from '@planner/core/time/days';

import { screenRoute, type ScreenRoutes } from './screenRoute';

export type BankParams = {
  Accounts: undefined;
  BankAccount: { id: string; month?: Month };
  BankReview: undefined;
  BankTransaction: { id: string; month: Month };
};

export const bankRoutes: ScreenRoutes<BankParams> = {
  Accounts: screenRoute('money/accounts', () => import('@Screens/Accounts/AccountsScreen')),
  BankAccount: screenRoute('money/account', () => import('@Screens/BankAccount/BankAccountScreen')),
  BankReview: screenRoute('money/review', () => import('@Screens/BankReview/BankReviewScreen')),
  BankTransaction: screenRoute(
    'money/imported',
    () => import('@Screens/BankTransaction/BankTransactionScreen'),
  ),
};
