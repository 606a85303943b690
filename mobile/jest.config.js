// Jest runs CommonJS, so every package that ships only ES modules has to be transformed.
const TRANSFORMED = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@sentry/react-native',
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

module.exports = {
  projects: ['ios', 'android'].map(project),
  // Most of a first run is Babel, once for each platform. More workers would repeat that work.
  maxWorkers: 2,
  // React Native's components are transformed on first use, inside whichever test comes first.
  testTimeout: 300_000,
};
