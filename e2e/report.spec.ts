import { readFile } from 'node:fs/promises';

import { longMonthEdits, MARKUP } from '@planner/core/report/testing/longMonth';
import { addMonths, monthOf } from '@planner/core/time/days';
import type { Page } from '@playwright/test';
import { extractText } from 'unpdf';

import type { ApiUser } from '../server/src/testing/apiUser';
import { expect, goOffline, test } from './testing/fixtures';
import { expectAccessible, screenshot } from './testing/inspect';

const ENTRY_COUNT = 90;

async function fill(user: ApiUser, month: string, entryCount = ENTRY_COUNT) {
  for (const edit of longMonthEdits(month, entryCount)) await user.edit(edit);
}

const press = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).click();

const pagesOf = async (pdf: Uint8Array) => (await extractText(new Uint8Array(pdf))).text;

const firstAmountIn = (text: string) => /[-−]?\$[\d,]+\.\d\d/.exec(text)?.[0].replace('−', '-');

const totalsIn = (text: string) =>
  ['Income', 'Expenses', 'Net'].map((label) => firstAmountIn(text.slice(text.indexOf(label))));

async function savedPdf(page: Page, label = 'Save') {
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, label)]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

/** Headless Chromium has no share sheet, so this stands in for it and takes the file. */
async function sharedPdf(page: Page) {
  const sheet = await page.evaluateHandle(() => ({
    file: new Promise<File | undefined>((take) => {
      navigator.canShare = () => true;
      navigator.share = async (shared) => take(shared?.files?.[0]);
    }),
  }));
  await press(page, 'Share');
  return sheet.evaluate(async ({ file }) => {
    const pdf = (await file) as File;
    return { type: pdf.type, bytes: new Uint8Array(await pdf.arrayBuffer()) };
  });
}

/** Print uses the HTML that a phone gives to expo-print. */
async function printedHtml(page: Page) {
  await press(page, 'Print');
  const html = await page.locator('iframe').getAttribute('srcdoc');
  const printer = await page.context().newPage();
  await printer.setContent(html ?? '');
  const bytes = await printer.pdf({ preferCSSPageSize: true });
  await printer.close();
  return bytes;
}

test('check 10: a shared report is a PDF whose totals match Money home', async ({
  app,
  user,
  today,
}) => {
  await fill(user, monthOf(today), 12);
  await app.goto('/money');
  await expect(app.getByText('$4,120.00').first()).toBeVisible();
  const cards = [
    app.getByRole('button', { name: /^Income/ }),
    app.getByRole('button', { name: /^Expenses/ }),
    app.getByRole('group', { name: 'Net' }),
  ];
  const home = await Promise.all(cards.map(async (card) => firstAmountIn(await card.innerText())));
  expect(home).not.toContain(undefined);

  await app.getByRole('button', { name: /Report/i }).click();
  const shared = await sharedPdf(app);

  expect(shared.type).toBe('application/pdf');
  expect(totalsIn((await pagesOf(shared.bytes)).join('\n'))).toEqual(home);
  expect(totalsIn((await pagesOf(await printedHtml(app))).join('\n'))).toEqual(home);
});

test('a long month breaks across pages, and markup prints as text', async ({
  app,
  user,
  today,
}) => {
  const month = addMonths(monthOf(today), -1);
  await fill(user, month);
  await app.goto('/report');
  await press(app, 'Previous month');
  await expect(app.getByText('$4,120.00').first()).toBeVisible();

  const saved = await savedPdf(app);
  expect(saved.name).toBe(`report-${month}.pdf`);

  for (const pdf of [saved.bytes, await printedHtml(app)]) {
    const pages = await pagesOf(pdf);
    const text = pages.join('\n');
    expect(pages.length).toBeGreaterThan(3);
    for (const page of pages.slice(2)) expect(page).toContain('Date Category Note Amount');
    for (const typed of [MARKUP, '<i>Pets</i>', '</td><script>f()</script>', 'Sushi']) {
      expect(text).toContain(typed);
    }
    for (let n = 6; n < ENTRY_COUNT; n++) {
      expect(text.match(new RegExp(`Purchase ${n}\\. [-−]\\$`, 'g'))).toHaveLength(1);
    }
  }
});

test('a report can be saved offline', async ({ app, user, today }) => {
  await fill(user, monthOf(today), 6);
  await app.goto('/report');
  await expect(app.getByText('$4,120.00').first()).toBeVisible();
  await goOffline(app);
  await app.reload();

  const [firstPage = ''] = await pagesOf((await savedPdf(app)).bytes);
  expect(totalsIn(firstPage)[0]).toBe('$4,120.00');
});

for (const [theme, language, save, title] of [
  ['dark', 'en', 'Save', 'Spending by category'],
  ['light', 'es', 'Guardar', 'Gastos por categoría'],
] as const) {
  test.describe(`${theme}, ${language}`, () => {
    test.use({ theme, language });

    test("Report is accessible, and in the user's language", async ({ app, user, today }) => {
      await app.goto('/report');
      await expect(app.getByRole('heading', { name: title })).toBeVisible();
      await screenshot(app, `report-empty-${theme}`);

      await fill(user, monthOf(today), 16);
      await expect(app.getByText('<i>Pets</i>').first()).toBeVisible();
      await expectAccessible(app);
      await screenshot(app, `report-${theme}`);
      await app.getByRole('heading').last().scrollIntoViewIfNeeded();
      await screenshot(app, `report-end-${theme}`);

      expect((await pagesOf((await savedPdf(app, save)).bytes))[0]).toContain(title);
    });
  });
}
