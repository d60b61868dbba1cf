// React Native's Jest environment, extended for tests that use real timers and real sockets.
import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import { startServerProcess } from './serverChannel.js';

// This module outlives a test file, so the files of one worker share the process.
let sendCommand;

export default class Environment extends ReactNativeEnvironment {
  #timers = [];
  #originalTimeZone = process.env.TZ;

  /** A test file selects a `timeZone` with @jest-environment-options, because its own `process.env` is only a copy. */
  constructor(config, context) {
    super(config, context);
    const { timeZone } = config.projectConfig.testEnvironmentOptions;
    if (timeZone) process.env.TZ = timeZone;
  }

  async setup() {
    await super.setup();
    // Babel inlines this variable, and expo-router runs without Babel.
    this.global.process.env.EXPO_OS = 'ios';
    // jest-expo replaces these globals with implementations that need a phone. setup.js restores them.
    this.global.nodeGlobals = { fetch, ReadableStream, TransformStream, WritableStream };
    this.global.sendServerCommand = (...parameters) => (sendCommand ??= startServerProcess())(...parameters);
    this.global.setTimeout = this.#trackTimers(setTimeout);
    this.global.setInterval = this.#trackTimers(setInterval);
  }

  async teardown() {
    // A timer that outlives its component, such as BarChart's, would fire after teardown and fail the run.
    this.#timers.forEach(clearTimeout);
    if (this.#originalTimeZone === undefined) delete process.env.TZ;
    else process.env.TZ = this.#originalTimeZone;
    await super.teardown();
  }

  #trackTimers(createTimer) {
    return new Proxy(createTimer, {
      apply: (target, _thisValue, parameters) => {
        const timer = target(...parameters);
        this.#timers.push(timer);
        return timer;
      },
    });
  }
}
