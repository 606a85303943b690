import type { SignUp } from '@planner/core/account/credentials';
import type { Language } from '@planner/core/account/language';
import type { Day } from '@planner/core/time/days';

import type { ApiUser } from '../../server/src/testing/apiUser';

/** What each feature's step is given. Everything goes through the API, as a device would do it. */
export interface Demo {
  /** The account to sign in with. */
  user: ApiUser;
  /** Adds another account, in the same zone and with the same password. */
  signUp: (fields: Partial<SignUp> & Pick<SignUp, 'email'>) => Promise<ApiUser>;
  today: Day;
  timeZone: string;
  locale: Language;
}

export type DemoStep = (demo: Demo) => Promise<void>;
