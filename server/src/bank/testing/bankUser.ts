import { randomUUID } from 'node:crypto';

import {
  MAX_SCRIPT_STEPS,
  type SampleBankId,
  type SampleStep,
} from '@planner/core/bank/sampleScript';

import { makePremium } from '../../billing/testing/makePremium';
import type { ApiUser } from '../../testing/apiUser';
import type { PutStep } from '../sample/sampleStore';

export const put = (
  id: string,
  date: string,
  amountCents: number,
  fields: Partial<PutStep> = {},
): PutStep => ({
  do: 'put',
  account: 'checking',
  id,
  date,
  amountCents,
  description: 'HALVERN',
  ...fields,
});

/** Gives a user Premium, and the means to script and link one sample bank. */
export async function bankUser(user: ApiUser, bank: SampleBankId = 'empty') {
  await makePremium(user);
  return {
    ...user,
    async script(steps: readonly SampleStep[]) {
      for (let start = 0; start < steps.length; start += MAX_SCRIPT_STEPS) {
        await user.api.bank.scriptSample({
          bank,
          steps: steps.slice(start, start + MAX_SCRIPT_STEPS),
        });
      }
    },
    async link() {
      const id = randomUUID();
      await user.api.bank.link({ id, grant: bank });
      return id;
    },
  };
}

export type BankUser = Awaited<ReturnType<typeof bankUser>>;
