import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { activityFields, timingAt } from '@planner/core/schedule/testing/rows';
import { addDays } from '@planner/core/time/days';
import { dayAt } from '@planner/core/time/zones';
import { describe, expect, test } from 'vitest';

import { makePremium } from '../../server/src/billing/testing/makePremium';
import { answer, createCompany, visitAt } from '../../server/src/companies/testing/sampleCompany';
import { outcomeOf } from '../../server/src/companies/testing/teamServer';
import { type ApiUser, apiUser, signUpAt } from '../../server/src/testing/apiUser';
import { POSTGRES_URL } from '../../server/src/testing/testDatabase';
import {
  expenseRequest,
  launch,
  newFolder,
  newPostgresDatabase,
  PATIENTLY,
} from '../testing/trial';

const today = dayAt(Date.now(), 'America/New_York');

/** Two servers that start together on one empty database. */
async function startPair() {
  const env = {
    DATA_DIR: newFolder(),
    DATABASE_URL: await newPostgresDatabase(),
    SECRET_KEY: randomUUID(),
  };
  const urls = await Promise.all([launch({ env }).url, launch({ env }).url]);
  return {
    dataDir: env.DATA_DIR,
    /** One user's session, on each of the servers. */
    async signUp() {
      const session = await signUpAt(urls[0]);
      return urls.map((url) => apiUser(url, session));
    },
  };
}

const atOnce = <T>(count: number, sides: ApiUser[], call: (user: ApiUser) => Promise<T>) =>
  Promise.all(Array.from({ length: count }, (_, index) => call(sides[index % 2])));

const countOf = (outcomes: string[], wanted: string) =>
  outcomes.filter((outcome) => outcome === wanted).length;

describe.runIf(POSTGRES_URL)('two processes on one database', () => {
  test('store one of thirty saves for a slot, and apply a repeated key once', async () => {
    const sides = await (await startPair()).signUp();
    const fields = activityFields(timingAt(`${today}T10:00`));
    const saves = await atOnce(30, sides, (user) =>
      outcomeOf(user.edit({ action: 'activity.create', id: randomUUID(), fields })),
    );
    expect(countOf(saves, 'done')).toBe(1);
    expect(new Set(saves).size).toBe(2);
    expect(await sides[1].rows('activities')).toHaveLength(1);

    const request = expenseRequest('a');
    const replies = await atOnce(30, sides, (user) => user.api.sync.edit(request));
    expect(new Set(replies.map(({ cursor }) => cursor)).size).toBe(1);
    expect(await sides[0].rows('transactions')).toHaveLength(1);
  });

  test('share attempt limits and sessions, and run a job once', async () => {
    const pair = await startPair();
    const sides = await pair.signUp();
    const guesses = await atOnce(16, sides, ({ api, email }) =>
      outcomeOf(api.auth.signIn({ email, password: 'a wrong guess' })),
    );
    expect([countOf(guesses, 'wrongCredentials'), countOf(guesses, 'tooManyAttempts')]).toEqual([
      10, 6,
    ]);

    await sides[0].api.auth.requestReset({ email: sides[0].email });
    await expect.poll(() => readdirSync(join(pair.dataDir, 'mail')), PATIENTLY).toHaveLength(1);

    await sides[0].api.auth.signOut();
    expect(await outcomeOf(sides[1].api.auth.whoAmI())).toBe('signedOut');
  });

  test('notify through either, once', async () => {
    const pair = await startPair();
    const [admin, worker] = [await pair.signUp(), await pair.signUp()];
    const company = await createCompany(admin[0]);
    const memberId = await company.hire(worker[1]);
    const id = await company.assign(memberId, visitAt(`${addDays(today, 2)}T10:00`));
    expect(await worker[1].rows('notifications')).toMatchObject([
      { kind: 'assignment', refId: id },
    ]);

    const answers = await atOnce(6, worker, (user) =>
      outcomeOf(answer(user, id, { type: 'decline' })),
    );
    expect(countOf(answers, 'done')).toBe(1);
    const told = await admin[0].rows('notifications');
    expect(told.filter(({ refId }) => refId === id)).toMatchObject([{ kind: 'answer' }]);
  });

  test('import each bank row once when both sync at the same time', async () => {
    const sides = await (await startPair()).signUp();
    const { api } = sides[0];
    await makePremium(sides[0]);
    const debits = Array.from({ length: 40 }, (_, index) => ({
      do: 'put' as const,
      account: 'checking' as const,
      id: `debit-${index}`,
      date: today,
      amountCents: -1000 - index,
      description: 'SAMPLE SHOP',
    }));
    await api.bank.link({ id: 'link', grant: 'empty' });
    await api.bank.scriptSample({
      bank: 'empty',
      steps: [{ do: 'setPageSize', rows: 7 }, ...debits],
    });

    await atOnce(4, sides, (user) => user.api.bank.sync());
    const amounts = (await sides[1].rows('transactions')).map(({ amountCents }) => amountCents);
    expect(amounts.sort()).toEqual(debits.map(({ amountCents }) => -amountCents));
  });
});
