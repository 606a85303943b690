import type { Language } from '@planner/core/account/language';
import { dayAt } from '@planner/core/time/zones';

import { signUpAt } from '../../server/src/testing/apiUser';
import { fillBank } from './bank';
import { fillCompanies } from './companies';
import type { Demo, DemoStep } from './demo';
import { fillMoney } from './money';
import { fillSchedule } from './schedule';

export const DEMO_LOGIN = { email: 'demo@example.com', password: 'demo password' };

/** In order: assignments need the free time that the schedule leaves, and the bank needs premium. */
const steps: DemoStep[] = [fillSchedule, fillMoney, fillBank, fillCompanies];

interface Options {
  email?: string;
  password?: string;
  locale?: Language;
  timeZone?: string;
}

/** Makes a sample account on a running server, with data around today. */
export async function fillDemo(serverUrl: string, options: Options = {}): Promise<Demo> {
  const { email = DEMO_LOGIN.email, locale = 'en', timeZone = 'America/New_York' } = options;
  const { password = DEMO_LOGIN.password } = options;
  const signUp: Demo['signUp'] = (fields) =>
    signUpAt(serverUrl, { password, locale, timeZone, ...fields });
  const user = await signUp({ email, displayName: 'Alex Sample' });
  const demo = { user, signUp, today: dayAt(Date.now(), timeZone), timeZone, locale };
  for (const step of steps) await step(demo);
  return demo;
}
