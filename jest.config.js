/** Packages that ship to phones as ES modules or untranslated source. */
const UNCOMPILED = [
  '@?expo',
  '@?react-native',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@sentry/react-native',
  'firebase',
  '@firebase/(firestore|functions|util)',
  'immer',
  'nanoid',
  'react-redux',
  'standard-navigation',
];

const babelFor = (platform) => [
  'babel-jest',
  {
    presets: ['babel-preset-expo'],
    caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
  },
];

const projectFor = (platform, testMatch) => ({
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test/screens'],
  testMatch,
  transform: { '\\.[jt]sx?$': babelFor(platform), '\\.mjs$': babelFor(platform) },
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join('|')})`],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '<rootDir>/test/screens/support/setup.js',
  ],
  clearMocks: true,
});

export default {
  // The units have no platform, so they run once.
  projects: [projectFor('ios', ['**/*.test.js']), projectFor('android', ['**/screens/*.test.js'])],
  // The first test of a file also waits for Babel.
  testTimeout: 180_000,
  maxWorkers: 2,
};
