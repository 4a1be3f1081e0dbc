import 'react-native-gesture-handler/jestSetup';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { resetStores } from '@test/zustandMock';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
// Reanimated's own mock lacks useReducedMotion and recreates shared values on each render.
// Expo Router's testing library installs it, so the replacement takes that module's name.
// Reduced motion stops the endless idle animations, which would run on every timer advance.
jest.mock('react-native-reanimated', () => jest.requireMock('react-native-reanimated/mock'));
jest.mock('react-native-reanimated/mock', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: () => true,
}));
// The real sheet never finishes opening under renderRouter.
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('socket.io-client', () => jest.requireActual('@test/socketMock'));
jest.mock('zustand', () => ({
  ...jest.requireActual('zustand'),
  create: jest.requireActual('@test/zustandMock').create,
}));
// The preset's native module stub returns undefined for every UUID.
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: jest.requireActual('node:crypto').randomUUID,
}));

beforeEach(async () => {
  resetStores();
  await AsyncStorage.clear();
});
