// Jest configuration: tests run on the native render tree, with real timers and real sockets.
import { TEST_WORKER_COUNT } from '../test.config.js';

// Name prefixes of the packages that publish ES modules, JSX or Flow, and therefore need Babel.
const TRANSFORMED_PACKAGES = [
  '@expo',
  '@react-native',
  '@rn-primitives',
  '@shopify/flash-list',
  'expo',
  'gifted-charts-core',
  'react-native',
  'standard-navigation',
];

export default {
  preset: 'jest-expo',
  testMatch: ['<rootDir>/__tests__/**/*.test.js'],
  testEnvironment: '<rootDir>/__tests__/support/environment.js',
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.js'],
  maxWorkers: TEST_WORKER_COUNT,
  testTimeout: 60_000,
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
    // These parts of those packages are already CommonJS.
    '/node_modules/(expo-router/build|react-native-[^/]+/lib/commonjs)/.+\\.js$',
  ],
};
