// Draws the launcher, splash, notification and browser icons into assets/: `node mobile/scripts/drawIcons.mjs`.
import { chromium } from '@playwright/test';

import { appPath } from './expo.mjs';

/** A calendar page whose entries rise like a bar chart. */
const MARK = `<rect x="24" y="28" width="52" height="49" rx="10"/>
  <path d="M38 22v11M62 22v11M38 66v-6M50 66V53"/><path d="M62 66V45" stroke="#FFB340"/>`;
const PLUS = '<path d="M50 30v40M30 50h40"/>';

// Android crops an adaptive icon to its middle, so those shapes are drawn smaller.
const ICONS = {
  icon: { shape: MARK, size: 1024, scale: 1.1, cornerRadius: 0 },
  favicon: { shape: MARK, size: 96, scale: 1.25, cornerRadius: 22 },
  mark: { shape: MARK, size: 1024, scale: 0.75 },
  notification: { shape: MARK, size: 96, scale: 1.45 },
  add: { shape: PLUS, size: 432, scale: 0.75 },
};

const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH });
const page = await browser.newPage();
for (const [name, { shape, size, scale, cornerRadius }] of Object.entries(ICONS)) {
  const ground =
    cornerRadius === undefined
      ? ''
      : `<rect width="100" height="100" rx="${cornerRadius}" fill="#405DF0"/>`;
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`<body style="margin:0"><svg viewBox="0 0 100 100" style="display:block">
    ${ground}<g fill="none" stroke="#FFF" stroke-width="5.5" stroke-linecap="round"
    transform-origin="50 50" transform="scale(${scale})">${shape}</g></svg>`);
  await page.screenshot({
    path: appPath(`assets/${name}.png`),
    omitBackground: cornerRadius !== 0,
  });
}
await browser.close();
