// Runs before each test file: restores Node's networking, mocks native UI libraries and fails tests that log errors.
import { format } from 'node:util';
import { configure } from '@testing-library/react-native';
import { AppState } from 'react-native';
import 'react-native-gesture-handler/jestSetup.js';

// Reanimated's own mock loads the whole library. It is replaced at its path, because expo-router/testing-library uses it.
jest.mock('react-native-reanimated/mock', () => ({
  __esModule: true,
  default: { View: jest.requireActual('react-native').View, createAnimatedComponent: (Component) => Component },
  clamp: (value, minimum, maximum) => Math.min(Math.max(value, minimum), maximum),
  useAnimatedStyle: (getStyle) => getStyle(),
  useEvent: () => undefined,
  useReducedMotion: () => false,
  useSharedValue: (value) => ({ value, get: () => value }),
}));
jest.mock('react-native-reanimated', () => jest.requireMock('react-native-reanimated/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// FlashList renders only the rows that fit its measured size. These sizes fit 20 rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 1200 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 1200 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

Object.assign(globalThis, globalThis.nodeGlobals);
AppState.currentState = 'active';
configure({ asyncUtilTimeout: 15_000 });
// React captures a stack trace for each element that it creates, and Jest sets a limit of 100 frames.
Error.stackTraceLimit = 10;

beforeEach(() => {
  // Responses, socket events and timers update state at any time, so no act() scope can enclose those updates.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// A test that expects an error asserts on the calls of console.error, and then calls its mockClear.
console.error = jest.fn();

afterEach(() => {
  const messages = console.error.mock.calls.map((parameters) => format(...parameters));
  console.error.mockClear();
  if (messages.length > 0) throw new Error(`console.error was called:\n${messages.join('\n\n')}`);
});
