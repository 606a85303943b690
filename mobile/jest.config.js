// Jest runs CommonJS, so every package that ships only ES modules has to be transformed.
const TRANSFORMED = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@sentry',
  '@gorhom',
  '@maplibre',
  '@notifee',
  '@orpc',
  'country-to-currency',
  'standard-navigation',
];

function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [, babelJest] = Object.entries(preset.transform).find(([files]) =>
    files.includes('[jt]sx'),
  );
  const { watchPlugins, ...options } = preset;
  return {
    ...options,
    testMatch: ['<rootDir>/app/**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { ...preset.transform, '\\.mjs$': babelJest },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED.join('|')})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    setupFilesAfterEnv: ['<rootDir>/app/testing/nativeModules.ts'],
  };
}

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 120_000 };
