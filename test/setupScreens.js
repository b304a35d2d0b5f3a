require('react-native-gesture-handler/jestSetup');
require('@shopify/flash-list/jestSetup');

// Reanimated itself runs for real: its own mock crashes gesture-handler.
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// jest-expo's stand-in for this module returns nothing, and records need distinct ids.
jest.mock('expo-crypto', () => {
  const { randomBytes, randomUUID, webcrypto } = require('node:crypto');
  return {
    randomUUID,
    getRandomBytes: (count) => new Uint8Array(randomBytes(count)),
    getRandomValues: (array) => webcrypto.getRandomValues(array),
  };
});
