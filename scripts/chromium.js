import which from 'which';

/** Undefined when there is none, and Playwright then uses the browser that it downloads. */
export const installedChromium =
  process.env.CHROMIUM_PATH ||
  ['chromium', 'chromium-browser']
    .map((name) => which.sync(name, { nothrow: true }))
    .find((path) => path !== null);
