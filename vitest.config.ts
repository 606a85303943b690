import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'core', include: ['core/src/**/*.test.ts'], testTimeout: 60_000 } },
      {
        test: { name: 'cases', include: ['{core,server}/cases/*.test.ts'], passWithNoTests: true },
      },
      {
        test: {
          name: 'server',
          include: ['server/src/**/*.test.ts'],
          testTimeout: 60_000,
          hookTimeout: 120_000,
        },
      },
      {
        test: {
          name: 'faults',
          include: ['faults/{server,postgres}/*.test.ts'],
          globalSetup: 'faults/testing/setUp.js',
          testTimeout: 180_000,
          hookTimeout: 120_000,
        },
      },
      { test: { name: 'package', include: ['scripts/package.test.ts'], testTimeout: 900_000 } },
      {
        resolve: {
          alias: [
            { find: /^@(Services|Stores)\//, replacement: `${import.meta.dirname}/mobile/app/$1/` },
          ],
        },
        test: {
          name: 'devices',
          include: ['faults/devices/*.test.ts'],
          testTimeout: 60_000,
          hookTimeout: 120_000,
        },
      },
    ],
  },
});
