// Tests every route as each role, as a signed-out caller and as an engineer to whom no record is assigned.
import { ERROR_CATALOGUE } from '@cellhaul/domain';
import { afterAll, expect, test } from 'vitest';
import { getRouteName } from '../../http/router.js';
import { routes } from '../../routes.js';
import { createTestServer } from '../support/testServer.js';
import { createRouteTable } from './support/routeTable.js';
import { createScenario } from './support/scenario.js';

const server = await createTestServer();
afterAll(server.close);
const { callerNames, records, sendIsolatedRequest } = await createScenario(server);
const routeTable = createRouteTable(records);

/** A bulk action responds with 200, and lists the error code of each unit that it refused. */
function getOutcome({ status, body, writes }) {
  const [refusal] = body.refusals ?? [];
  if (refusal) return { status: ERROR_CATALOGUE[refusal.code][0], writes };
  return status < 300 ? 'allowed' : { status, writes };
}

function getExpectedOutcome(callerName, allowedCallers) {
  if (allowedCallers.includes(callerName)) return 'allowed';
  return { status: callerName === 'signedOut' ? 401 : 403, writes: [] };
}

test('the route table has a row for every route', () => {
  const routeNames = routeTable.map(({ request }) => request.routeName);

  expect(new Set(routeNames)).toEqual(new Set(routes.map(getRouteName)));
});

test.each(routeTable.map((row) => [row.request.routeName, row.allowedCallers.join(', '), row]))(
  '%s allows only %s',
  async (_routeName, _callerList, { request, allowedCallers }) => {
    for (const callerName of callerNames) {
      const response = await sendIsolatedRequest(callerName, request);

      const label = `${callerName}: ${response.body.message ?? response.status}`;
      expect.soft(getOutcome(response), label).toEqual(getExpectedOutcome(callerName, allowedCallers));
    }
  },
);

test('no response names a record to an engineer outside its scope', async () => {
  const { site, shipment, unit, packedUnit, blockedUnit, commissionedUnit } = records;
  const unitIdentifiers = [unit, packedUnit, blockedUnit, commissionedUnit].flatMap(({ id, serial }) => [id, serial]);
  const identifiers = [site.id, site.name, shipment.id, shipment.reference, ...unitIdentifiers];

  for (const { request } of routeTable) {
    const { body } = await sendIsolatedRequest('otherEngineer', request);

    const sentText = JSON.stringify(request.body ?? {});
    const receivedText = Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);
    const disclosed = identifiers.filter((value) => receivedText.includes(value) && !sentText.includes(value));
    expect.soft(disclosed, request.routeName).toEqual([]);
  }
});
