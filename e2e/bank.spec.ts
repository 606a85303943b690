import { addDays, monthOf } from '@planner/core/time/days';

import { bankUser, put } from '../server/src/bank/testing/bankUser';
import type { ApiUser } from '../server/src/testing/apiUser';
import { button, tab } from './testing/controls';
import { expect, goOffline, test } from './testing/fixtures';
import { expectAccessible, screenshot } from './testing/inspect';

async function linkedUser(user: ApiUser, bank?: 'everyday') {
  const linked = await bankUser(user, bank);
  await linked.link();
  await user.api.bank.sync();
  return linked;
}

const enter = (user: ApiUser, date: string, amountCents: number, note: string) =>
  user.edit({
    action: 'transaction.create',
    id: `entry${amountCents}`,
    fields: { type: 'expense', amountCents, date, categoryId: 'dining', note, accountId: null },
  });

const addRent = (user: ApiUser, firstDueDate: string, amountCents: number) =>
  user.edit({
    action: 'bill.create',
    id: 'rent',
    fields: {
      name: 'Rent',
      amountCents,
      firstDueDate,
      dueDay: Number(firstDueDate.slice(8)),
      repeat: 'monthly',
      reminderDays: 3,
      categoryId: 'home',
    },
  });

test('check 11: a bank import of a manual expense counts once', async ({
  user,
  openDevice,
  today,
}) => {
  const yesterday = addDays(today, -1);
  await linkedUser(user);
  await enter(user, yesterday, 2000, 'Lunch');
  const page = await openDevice(user, '/money/accounts');
  await button(page, /^Try it out/).click();
  await page.getByRole('textbox', { name: /^Amount/ }).fill('20.00');
  await button(page, 'Send the charge').click();

  await button(page, 'Review, 1 item to review').click();
  const merge = page.getByRole('group', { name: 'Counted once: $20.00' });
  await expect(merge).toContainText(/Lunch.*Sample Shop/);
  await expectAccessible(page);
  await page.goto(`/money?month=${monthOf(yesterday)}`);
  await expect(button(page, /^Expenses\W.*?\$20\.00/)).toBeVisible();

  await page.goto('/money/review');
  await button(page, 'Not the same').click();
  await expect(page.getByText('No new merges')).toBeVisible();
  await expect
    .poll(async () => (await user.rows('transactions')).map((row) => row.mergedWith))
    .toEqual([null, null]);
});

test('check 12: one tap confirms a bill paid from the bank', async ({
  user,
  openDevice,
  today,
}) => {
  const linked = await linkedUser(user);
  await addRent(user, today, 120000);
  const page = await openDevice(user, '/money/bills');
  await expect(page.getByText('Due today')).toBeVisible();

  await linked.script([
    put('a', today, -120000, { description: 'SAMPLE SOFAS' }),
    put('b', addDays(today, -2), -121000, { description: 'SAMPLE LANDLORD' }),
  ]);
  await user.api.bank.sync();
  await expect(page.getByText('Sample Sofas')).toBeVisible();
  await expect(page.getByText('Payment found')).toBeVisible();
  await expect(page.getByText('0 of 1 paid · 1 to confirm', { exact: true })).toBeVisible();
  await expectAccessible(page);
  await button(page, /^Not this payment/).click();
  await expect(page.getByText('Sample Landlord')).toBeVisible();
  await button(page, /^Confirm payment/).click();
  await expect(page.getByText('Paid', { exact: true })).toBeVisible();
  await expect.poll(() => user.rows('billInstances')).toMatchObject([{ status: 'paid' }]);
  expect(await user.rows('transactions')).toHaveLength(2);
});

test('link, reconnect and unlink a bank', async ({ user, openDevice }) => {
  const linked = await bankUser(user, 'everyday');
  const page = await openDevice(user, '/money/accounts');
  await button(page, 'Link bank').click();
  await expect(page.getByText(/It cannot move money/)).toBeVisible();
  await expectAccessible(page);
  await button(page, /^Demo Bank/).click();
  await expect(button(page, /^Credit card.*−\$/)).toBeVisible({ timeout: 20_000 });
  await expectAccessible(page);

  await linked.script([{ do: 'answer', calls: Array(9).fill('unavailable') }]);
  await button(page, 'Sync now').click();
  await expect(page.getByText('The bank cannot be reached')).toBeVisible();
  await expect(page.getByText(/^Last synced/)).toBeVisible();
  await linked.script([{ do: 'answer', calls: [] }, { do: 'expireLogin' }]);
  await button(page, 'Sync now').click();
  await button(page, /^Reconnect$/).click();
  await expect(page.getByText('Reconnect needed').last()).toBeHidden();

  await button(page, /^Unlink:/).click();
  await button(page, 'Unlink and remove them').click();
  await expect(page.getByText('No banks linked yet')).toBeVisible();
  expect(await user.rows('transactions')).toEqual([]);

  await goOffline(page);
  await button(page, 'Link bank').click();
  await button(page, /^Demo Bank/).click();
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('Needs a connection');
});

test('file, merge and hide imported rows, until Premium lapses', async ({
  user,
  openDevice,
  today,
}) => {
  const linked = await linkedUser(user);
  await enter(user, today, 3300, 'Gift');
  await linked.script([
    put('a', today, -1000),
    put('b', addDays(today, -9), -1100),
    put('c', today, -3500, { description: 'QUILLON' }),
    put('d', today, -700, { description: 'TESSALY' }),
  ]);
  await user.api.bank.sync();
  const page = await openDevice(user, '/money/review');
  await page
    .getByRole('combobox', { name: 'Category: Tessaly' })
    .selectOption({ label: 'Food › Dining' });
  await expect(page.getByText('Tessaly: Food › Dining')).toBeVisible();
  await button(page, /^Halvern.*\$10\.00/).click();
  await page
    .getByRole('combobox', { name: 'Category', exact: true })
    .selectOption({ label: 'Health' });
  await expectAccessible(page);
  await button(page, 'Apply to past ones too').click();
  await expect(page.getByText('1 more transaction changed.')).toBeVisible();
  await button(page, /^Hide/).click();
  await button(page, 'Back').click();

  await button(page, /^Quillon/).click();
  await button(page, /^Merge with an entry/).click();
  await button(page, /^Gift/).click();
  await expect(page.getByRole('group', { name: 'Counted once: $35.00' })).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByText('Nothing to review')).toBeVisible();

  await tab(page, 'Hidden (1)').click();
  await button(page, /^Halvern/).click();
  await expect(button(page, /^Restore/)).toBeVisible();
  await user.api.billing.endTestPlan();
  await expect(button(page, 'Renew Premium').last()).toBeVisible();
  await expect(button(page, /^Restore/)).toBeHidden();
});

for (const [language, theme] of [
  ['en', 'dark'],
  ['es', 'light'],
] as const) {
  test.describe(`in ${language}, ${theme}`, () => {
    test.use({ language, theme });

    test('every bank screen is accessible', async ({ signUp, openDevice, today }) => {
      test.slow();
      const user = await signUp(language === 'es' ? { currency: 'MXN', region: 'MX' } : {});
      const page = await openDevice(user, '/money/accounts');
      const inspect = async (name: string, path: string, sign: RegExp) => {
        await page.goto(path);
        await expect(page.getByText(sign).last()).toBeVisible();
        await expectAccessible(page);
        await screenshot(page, `bank-${language}-${name}`);
      };
      await inspect('locked', '/money/accounts', /Premium/);

      const linked = await linkedUser(user, 'everyday');
      await enter(user, today, 2345, 'Lunch with the team');
      await addRent(user, today, 98700);
      await linked.script([
        put('lunch', today, -2345, { description: 'TST* SAMPLE STREET BISTRO' }),
        put('rent', today, -98700, { description: 'SAMPLE LANDLORD', hint: 'home' }),
        put('unsure', today, -4200, { isPending: true }),
      ]);
      await user.api.bank.sync();
      const rows = await user.rows('transactions');
      const rowOf = (cents: number) =>
        rows.find((row) => row.bank && row.date === today && row.amountCents === cents)!;
      const month = monthOf(today);
      await inspect('accounts', '/money/accounts', /4821/);
      await inspect('account', `/money/account?id=${rowOf(4200).accountId}`, /Halvern/);
      await inspect('review', '/money/review', /Halvern/);
      await inspect('row', `/money/imported?id=${rowOf(4200).id}&month=${month}`, /HALVERN/);
      await inspect('merged', `/money/imported?id=${rowOf(2345).id}&month=${month}`, /Lunch/);
      await inspect('entry', `/money/entry?transactionId=entry2345&month=${month}`, /Bistro/);
      await inspect('bill', '/money/bills', /Landlord/);
    });
  });
}

test('a failure in a dialog shows over it, and keeps what was typed', async ({
  user,
  openDevice,
}) => {
  await linkedUser(user);
  const page = await openDevice(user, '/money/accounts');
  await button(page, /^Try it out/).click();
  const amount = page.getByRole('textbox', { name: /^Amount/ });
  await amount.fill('20.00');
  await goOffline(page);
  await button(page, 'Send the charge').click();

  await expect(page.getByRole('dialog').getByRole('alert')).toContainText(/connection/i);
  await expect(amount).toHaveValue('20.00');
  await screenshot(page, 'dialog-failure');
});
