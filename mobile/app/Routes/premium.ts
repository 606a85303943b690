import type { Month } from '@planner/core/time/days';

import { screenRoute, type ScreenRoutes } from './screenRoute';

export type PremiumParams = {
  Report: { month?: Month } | undefined;
  Premium: undefined;
};

export const premiumRoutes: ScreenRoutes<PremiumParams> = {
  Report: screenRoute('report', () => import('@Screens/Report/ReportScreen')),
  Premium: screenRoute('premium', () => import('@Screens/Premium/PremiumScreen')),
};
