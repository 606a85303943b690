import type { ScreenRoutes } from './screenRoute';

export type AccountParams = {
  NeedsAttention: undefined;
};

export const accountRoutes: ScreenRoutes<AccountParams> = {};
