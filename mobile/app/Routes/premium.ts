import type { Month } from '@planner/core/time/days';

import type { ScreenRoutes } from './screenRoute';

export type PremiumParams = {
  Report: { month?: Month } | undefined;
  Premium: undefined;
};

export const premiumRoutes: ScreenRoutes<PremiumParams> = {};
