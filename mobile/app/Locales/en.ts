import { account } from './en/account';
import { bank } from './en/bank';
import { bills } from './en/bills';
import { calendar } from './en/calendar';
import { common } from './en/common';
import { companies } from './en/companies';
import { money } from './en/money';
import { premium } from './en/premium';
import { reminders } from './en/reminders';
import { report } from './en/report';
import { route } from './en/route';
import { schedule } from './en/schedule';
import { settings } from './en/settings';
import { stats } from './en/stats';
import { sync } from './en/sync';

export const en = {
  common,
  schedule,
  calendar,
  stats,
  route,
  money,
  bills,
  report,
  bank,
  premium,
  companies,
  reminders,
  account,
  settings,
  sync,
};
