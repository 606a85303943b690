import { entryFields } from '@planner/core/money/testing/samples';
import type { TransactionFields } from '@planner/core/money/transactionFields';
import { addMonths, firstDayOf, lastDayOf, monthOf } from '@planner/core/time/days';
import type { Page } from '@playwright/test';

import type { ApiUser } from '../server/src/testing/apiUser';
import { button, tab } from './testing/controls';
import { expect, goOffline, goOnline, test } from './testing/fixtures';

async function record(user: ApiUser, ...entries: Partial<TransactionFields>[]) {
  for (const [index, entry] of entries.entries()) {
    await user.edit({ action: 'transaction.create', id: `e${index}`, fields: entryFields(entry) });
  }
}

async function addExpense(page: Page, amount: string, category: string, date?: string) {
  await button(page, 'Add').click();
  await button(page, /^Expense\W*Money/).click();
  await page.getByLabel('Amount').fill(amount);
  await page
    .getByRole('combobox', { name: 'Category', exact: true })
    .selectOption({ label: category });
  if (date) await page.getByLabel('Date', { exact: true }).fill(date);
  await button(page, 'Save').click();
}

/** Taps the donut a little past twelve o'clock, where its largest slice starts. */
async function tapLargestSlice(page: Page) {
  const donut = page.getByRole('img', { name: 'Spending by category' });
  await donut.click({ position: { x: 175, y: 45 } });
}

test('check 8: food of 100 last month and 150 this month shows +50%', async ({ app, today }) => {
  await tab(app, 'Money').click();
  await expect(app.getByText(/^Nothing in \w+ yet$/)).toBeVisible();
  await addExpense(app, '100', 'Food', firstDayOf(addMonths(monthOf(today), -1)));
  await addExpense(app, '$ 150,00', 'Food');

  const food = button(app, /^Food/);
  await expect(food).toContainText('+50%');
  await expect(food).toContainText('$50.00 more spent');
  await expect(
    app.getByText(/you spent \$50\.00 more than in all of \w+, led by Food/),
  ).toBeVisible();
  await food.click();
  await expect(app.getByRole('group', { name: 'By habit' })).toContainText('$100.00 → $150.00');
});

test('check 9: a slice opens its subcategories, then its entries', async ({ user, openDevice }) => {
  await record(
    user,
    { categoryId: 'groceries', amountCents: 6000, note: 'Market' },
    { categoryId: 'groceries', amountCents: 2050, note: 'Bakery' },
    { categoryId: 'dining', amountCents: 3000 },
    { categoryId: 'food', amountCents: 500 },
    { categoryId: 'transport', amountCents: 4000 },
    { categoryId: 'shopping', amountCents: 1000, type: 'income' },
  );
  const page = await openDevice(user, '/money/chart?month=2027-01');
  await expect(button(page, /^Food, \$115\.50/)).toBeVisible();
  await expect(button(page, /^Shopping\W+\$10\.00/)).toBeVisible();

  await tapLargestSlice(page);
  for (const name of [
    'Groceries, $80.50, 70%',
    'Dining, $30.00, 26%',
    'No subcategory, $5.00, 4%',
  ]) {
    await expect(button(page, name)).toBeVisible();
  }
  await tapLargestSlice(page);
  await expect(page.getByText('2 entries · $80.50')).toBeVisible();
  await expect(button(page, /^Bakery/)).toBeVisible();

  await button(page, 'Back').click();
  await button(page, /^No subcategory/).click();
  await expect(page.getByText('1 entry · $5.00')).toBeVisible();
});

test('an entry is found, corrected, deleted and brought back', async ({ user, openDevice }) => {
  await record(user, { note: 'Café Olé' }, { note: 'Bus pass', categoryId: 'transport' });
  const page = await openDevice(user, '/money/entries?month=2027-01');
  await page.getByRole('textbox', { name: /^Search/ }).fill('cafe');
  await expect(button(page, /^Bus pass/)).toBeHidden();
  await button(page, /^Café Olé/).click();

  await page.getByRole('textbox', { name: 'Amount', exact: true }).fill('1.234');
  await button(page, 'Save').click();
  await expect(page.getByText(/could be thousands or decimals/)).toBeVisible();
  await page.getByRole('textbox', { name: 'Amount', exact: true }).fill('1.234,5');
  await button(page, 'Save').click();

  await button(page, /^Café Olé.*\$1,234\.50/).click();
  await button(page, 'Delete').click();
  await expect(button(page, /^Café Olé/)).toBeHidden();
  await button(page, 'Undo').click();
  await expect(button(page, /^Café Olé.*\$1,234\.50/)).toBeVisible();
});

test('offline, a bill is added and paid, survives a reload, and syncs', async ({ app, user }) => {
  await goOffline(app);
  await tab(app, 'Money').click();
  await button(app, 'New bill').click();
  await app.getByLabel('Name').fill('Rent');
  await app.getByLabel('Amount').fill('950');
  await app.getByRole('combobox', { name: 'Category' }).selectOption({ label: 'Home' });
  await button(app, 'Save').click();
  await button(app, 'Mark paid: Rent').click();
  await app.getByRole('dialog').getByRole('button', { name: 'Mark paid' }).click();
  await expect(app.getByText('1 of 1 paid ')).toBeVisible();

  await app.reload();
  await expect(button(app, /^Home/)).toContainText('$950.00');
  expect(await user.rows('transactions')).toEqual([]);
  await goOnline(app);
  await expect
    .poll(() => user.rows('transactions'), { timeout: 60_000 })
    .toMatchObject([{ amountCents: 95_000 }]);

  await button(app, 'Bills').click();
  await button(app, 'Mark unpaid: Rent').click();
  await app.getByRole('dialog').getByRole('button', { name: 'Mark unpaid' }).click();
  await expect(button(app, 'Mark paid: Rent')).toBeVisible();
  await expect.poll(() => user.rows('transactions')).toEqual([]);
});

test('a category in use is deleted by moving its entries', async ({ user, openDevice }) => {
  await record(user, { categoryId: 'travel' });
  const page = await openDevice(user, '/money/categories');
  await button(page, 'Add a subcategory to Transport').click();
  await page.getByLabel('Name').fill('Trains');
  await button(page, 'Save').click();

  await button(page, 'Edit Travel').click();
  await button(page, 'Delete').click();
  await expect(page.getByRole('heading', { name: 'Delete Travel?' })).toBeVisible();
  await button(page, 'Delete').click();
  await expect(page.getByText(/This category is in use/)).toBeVisible();
  await page.getByRole('combobox').selectOption({ label: 'Transport › Trains' });
  await button(page, 'Delete').click();
  await expect(page.getByText('Category deleted')).toBeVisible();

  await page.goto('/money/entries?month=2027-01');
  await expect(button(page, /^Trains/)).toContainText('$20.00');
});

test('an entry refused at replay reopens as it was typed', async ({ app, user }) => {
  await goOffline(app);
  await addExpense(app, '12,5', 'Travel');
  await expect(app.getByText('Expense saved')).toBeVisible();
  await user.edit({ action: 'category.delete', id: 'travel', replacementId: null });
  await goOnline(app);

  await app.getByRole('button', { name: /1 needs attention/ }).click({ timeout: 60_000 });
  await button(app, /^Fix/).click();
  await expect(app.getByLabel('Amount')).toHaveValue('12.50');
  await app.getByRole('combobox', { name: 'Category' }).selectOption({ label: 'Transport' });
  await button(app, 'Save').click();
  await expect(app.getByText('Nothing needs attention')).toBeVisible();
  await expect
    .poll(() => user.rows('transactions'))
    .toMatchObject([{ amountCents: 1250, categoryId: 'transport' }]);
});

for (const timeZone of ['Pacific/Pago_Pago', 'Pacific/Kiritimati']) {
  test.describe(timeZone, () => {
    test.use({ timeZone });

    test('entries on the 1st and on the last day stay in their months', async ({
      app,
      user,
      today,
    }) => {
      const days = [firstDayOf(monthOf(today)), lastDayOf(addMonths(monthOf(today), -1))];
      await tab(app, 'Money').click();
      await addExpense(app, '30', 'Health', days[0]);
      await addExpense(app, '10', 'Health', days[1]);
      await expect(button(app, /^Health/)).toContainText('+200%');
      await button(app, 'Entries').click();
      await expect(button(app, /^Health/)).toHaveText(/\$30\.00/);
      await expect
        .poll(async () =>
          (await user.rows('transactions'))
            .map(({ date }) => date)
            .sort()
            .reverse(),
        )
        .toEqual(days);
    });
  });
}
