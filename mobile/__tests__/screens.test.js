/**
 * Runs each suite in screens/ against a new database. As separate test files, each would load the whole app again.
 * The time zone is west of UTC, where a calendar date that is handled as an instant falls on the previous day.
 *
 * @jest-environment-options {"timeZone": "America/Los_Angeles"}
 */
import { readdirSync } from 'node:fs';
import path from 'node:path';
// These modules register hooks. Imported first by a suite, they would register them for that suite alone.
import './support/controls.js';
import './support/renderApp.js';
import './support/services.js';
import { server } from './support/server.js';

// React Native's mocks would otherwise retain the arguments of every call.
beforeEach(() => {
  jest.clearAllMocks();
});

for (const fileName of readdirSync(path.join(__dirname, 'screens'))) {
  describe(path.basename(fileName, '.suite.js'), () => {
    beforeAll(server.resetDatabase);
    jest.requireActual(`./screens/${fileName}`);
  });
}
