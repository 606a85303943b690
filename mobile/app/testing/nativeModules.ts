// Stand-ins for the modules that need a phone. Everything above them is the app's own code.
import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 60_000 });

require('react-native-reanimated').setUpTests();

jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-share', () => ({ open: jest.fn(async () => ({ success: true })) }));

jest.mock('expo-crypto', () => ({ getRandomValues: require('node:crypto').randomFillSync }));

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-US', regionCode: 'US' }],
  getCalendars: () => [{ timeZone: 'America/New_York' }],
}));

jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    getItem: (key: string) => values.get(key) ?? null,
    setItem: (key: string, value: string) => void values.set(key, value),
    getItemAsync: async (key: string) => values.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => void values.set(key, value),
    deleteItemAsync: async (key: string) => void values.delete(key),
  };
});

// On Android the date picker asks for its four dialogs as soon as it is imported.
for (const dialog of ['DatePicker', 'TimePicker', 'MaterialDatePicker', 'MaterialTimePicker']) {
  jest.doMock(`@react-native-community/datetimepicker/src/specs/NativeModule${dialog}`, () => ({}));
}

// A toast's hide timer would outlive its test file.
require('react-native-flash-message').default.defaultProps.autoHide = false;

// There is no UIKit to wait for between two modals.
jest.mock('../Components/Overlay/useTurnToPresent', () => ({ useTurnToPresent: () => true }));
