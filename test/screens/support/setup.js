// A library's own mock where it ships one, and otherwise the phone of ./phone.js.
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-calendar/legacy', () => require('./phone').calendar);
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-image-manipulator', () => require('./phone').imageManipulator);
jest.mock('expo-image-picker', () => require('./phone').imagePicker);
jest.mock('expo-linking', () => ({ createURL: () => 'sevenish://' }));
jest.mock('expo-location', () => require('./phone').location);
jest.mock('expo-network', () => require('./phone').network);
jest.mock('expo-notifications', () => require('./phone').notifications);
jest.mock('expo-sharing', () => require('./phone').sharing);

// Node has it and Hermes does not.
delete globalThis.crypto;
