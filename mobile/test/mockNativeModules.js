jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('./fakeNetwork').netInfoModule);

jest.mock('@sentry/react-native', () => ({
  init: jest.fn(),
  // A reported error is a bug, so it fails the test through the console check.
  captureException: jest.fn((error) => console.error(error)),
  ErrorBoundary: require('@sentry/react').ErrorBoundary,
}));

jest.mock('expo-font', () => ({ useFonts: () => [true] }));
jest.mock('@react-native-vector-icons/material-design-icons', () => ({ MaterialDesignIcons: 'Icon' }));

jest.mock('expo-crypto', () => {
  const { randomUUID, subtle } = require('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
    digest: (algorithm, bytes) => subtle.digest(algorithm, bytes),
    randomUUID,
  };
});

// Nothing is laid out in a test, so FlashList is given sizes.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 66 }),
}));

jest.mock('react-native/Libraries/Modal/Modal', () => ({
  __esModule: true,
  default: require('./FakeModal').FakeModal,
}));
