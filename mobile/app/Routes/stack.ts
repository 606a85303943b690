import type { NavigatorScreenParams } from '@react-navigation/native';

import { type AccountParams, accountRoutes, type SignedOutParams } from './account';
import { type BankParams, bankRoutes } from './bank';
import { type CalendarParams, calendarRoutes } from './calendar';
import { type CompaniesParams, companiesRoutes } from './companies';
import { type MoneyParams, moneyRoutes } from './money';
import { type PremiumParams, premiumRoutes } from './premium';
import { type ScheduleParams, scheduleRoutes } from './schedule';
import type { TabParams } from './tabs';

type StackParams = { Tabs: NavigatorScreenParams<TabParams> | undefined } & AccountParams &
  SignedOutParams &
  BankParams &
  CalendarParams &
  CompaniesParams &
  MoneyParams &
  PremiumParams &
  ScheduleParams;

// This is how screens get typed navigation without importing the routes.
/* eslint-disable @typescript-eslint/no-namespace, @typescript-eslint/no-empty-object-type */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
    interface ScreenParamList extends StackParams, TabParams {}
  }
}

/** The screens that open over the tabs. */
export const stackRoutes = {
  ...accountRoutes,
  ...bankRoutes,
  ...calendarRoutes,
  ...companiesRoutes,
  ...moneyRoutes,
  ...premiumRoutes,
  ...scheduleRoutes,
};
