import type { Basis } from '@Components/Comparison/BasisSwitch';
import type { ScopeParams } from '@Components/Comparison/scopeParams';
import type { CategoryKind } from '@planner/core/money/category';
import type { Month } from '@planner/core/time/days';

import { screenRoute, type ScreenRoutes } from './screenRoute';

export type MoneyParams = {
  Comparison: ScopeParams & { month?: Month; basis?: Basis };
  SpendingChart: (ScopeParams & { month?: Month }) | undefined;
  /** With a `kind`, only that scope's entries. */
  Transactions: (ScopeParams & { month?: Month }) | undefined;
  /** `month` holds the entry to edit, or is where a new one starts. */
  TransactionEditor:
    { type?: CategoryKind; transactionId?: string; month?: Month; fixKey?: string } | undefined;
  Bills: { month?: Month } | undefined;
  BillEditor: { billId?: string; fixKey?: string } | undefined;
  Categories: { fixKey?: string } | undefined;
};

export const moneyRoutes: ScreenRoutes<MoneyParams> = {
  Comparison: screenRoute('money/compare', () => import('@Screens/Comparison/ComparisonScreen')),
  SpendingChart: screenRoute(
    'money/chart',
    () => import('@Screens/SpendingChart/SpendingChartScreen'),
  ),
  Transactions: screenRoute(
    'money/entries',
    () => import('@Screens/Transactions/TransactionsScreen'),
  ),
  TransactionEditor: screenRoute(
    'money/entry',
    () => import('@Screens/TransactionEditor/TransactionEditorScreen'),
  ),
  Bills: screenRoute('money/bills', () => import('@Screens/Bills/BillsScreen')),
  BillEditor: screenRoute('money/bill', () => import('@Screens/BillEditor/BillEditorScreen')),
  Categories: screenRoute('money/categories', () => import('@Screens/Categories/CategoriesScreen')),
};
