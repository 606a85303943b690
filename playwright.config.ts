import { defineConfig } from '@playwright/test';

import { DATA_DIR, PORT, SERVER_URL } from './e2e/testing/server';
import { installedChromium } from './scripts/chromium.js';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.ts',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: SERVER_URL,
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: installedChromium },
  },
  webServer: {
    command: 'node --import tsx server/src/main.ts',
    url: `${SERVER_URL}/health`,
    env: { HOST: '127.0.0.1', PORT, DATA_DIR, DATABASE_URL: '', SMTP_URL: '', NODE_ENV: 'test' },
    timeout: 180_000,
  },
});
