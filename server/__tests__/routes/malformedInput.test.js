// Sends malformed values to every route. Set MALFORMED_RUNS_PER_FIELD, for example to 100, for a longer search.
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { getRouteName } from '../../http/router.js';
import { routes } from '../../routes.js';
import { createTestServer } from '../support/testServer.js';
import { applyMutation, listMutationArbitraries } from './support/mutations.js';
import { createRouteTable } from './support/routeTable.js';
import { createScenario } from './support/scenario.js';

const RUNS_PER_FIELD = Number(process.env.MALFORMED_RUNS_PER_FIELD ?? 3);
const TIMEOUT_PER_RUN_MS = 15_000;

const server = await createTestServer();
afterAll(server.close);
const { records, sendIsolatedRequest } = await createScenario(server);
const validRequests = createRouteTable(records).map(({ request }) => request);
const recordIds = Object.values(records).flatMap(({ id }) => id ?? []);

async function expectSafeResponse(request) {
  const { status, body, writes } = await sendIsolatedRequest('admin', request);

  expect(status).toBeLessThan(500);
  if (status < 400) return;
  expect(body).toMatchObject({ code: expect.stringMatching(/^[A-Z_]+$/), message: expect.stringMatching(/\w/) });
  // A wrong sign-in code is the one refusal that is recorded: it counts towards the lockout.
  expect(body.code === 'INVALID_CODE' ? writes.filter((name) => name !== 'sign_in_codes') : writes).toEqual([]);
}

test.each(routes.map((route, index) => [getRouteName(route), route, index]))(
  '%s never returns 5xx, and stores nothing when it refuses',
  async (routeName, route, seed) => {
    const request = validRequests.find((candidate) => candidate.routeName === routeName);
    const arbitraries = listMutationArbitraries(route, request, recordIds);

    for (const [index, arbitrary] of arbitraries.entries()) {
      const property = fc.asyncProperty(arbitrary, (mutation) => expectSafeResponse(applyMutation(request, mutation)));
      await fc.assert(property, { seed: seed * 1000 + index, numRuns: RUNS_PER_FIELD, unbiased: true });
    }
  },
  RUNS_PER_FIELD * TIMEOUT_PER_RUN_MS,
);
