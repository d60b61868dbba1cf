// Orders the test files so that one worker fills Babel's cache with the app's modules while the others run small files.
import { readFileSync } from 'node:fs';
import sequencerModule from '@jest/test-sequencer';

function isAppTest({ path }) {
  return readFileSync(path, 'utf8').includes('/renderApp.js');
}

/** Jest starts the largest files first, and with an empty cache every worker would transform the same modules. */
export default class Sequencer extends sequencerModule.default {
  sort(tests) {
    const sortedTests = super.sort(tests);
    const appTests = sortedTests.filter(isAppTest);
    return appTests.toSpliced(1, 0, ...sortedTests.filter((test) => !appTests.includes(test)));
  }
}
