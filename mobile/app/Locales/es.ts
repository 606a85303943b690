import { account } from './es/account';
import { bank } from './es/bank';
import { bills } from './es/bills';
import { calendar } from './es/calendar';
import { common } from './es/common';
import { companies } from './es/companies';
import { money } from './es/money';
import { premium } from './es/premium';
import { reminders } from './es/reminders';
import { report } from './es/report';
import { route } from './es/route';
import { schedule } from './es/schedule';
import { settings } from './es/settings';
import { stats } from './es/stats';
import { sync } from './es/sync';

export const es = {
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
