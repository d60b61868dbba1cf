// Tests a shipment's positions, its sampled route, and the OsmAnd endpoint with its tracking token.
import { readFile } from 'node:fs/promises';
import { describe, expect, test } from 'vitest';
import { createApiClient } from './support/apiClient.js';
import { expectApiError, expectFieldError } from './support/assertions.js';
import { getSuccessBody } from './support/fixtures.js';
import { listAllItems } from './support/requests.js';
import { createTestContext } from './support/testContext.js';

const POSITION = { latitude: 51.9542, longitude: 1.3106, capturedAt: '2026-03-01T08:00:00.000Z' };

const positionVectors = JSON.parse(await readFile(new URL('support/positionVectors.json', import.meta.url)));
const { server, operationsClient, engineerClient, ...fixtures } = await createTestContext();
const { createShipment, getShipment, queryRows, seedUnit } = fixtures;
const { anonymousClient } = server;

const listPositions = (shipment, query) => listAllItems(operationsClient, `/shipments/${shipment.id}/positions`, query);
const sendReport = (token, query = 'lat=51.9&lon=1.3') => anonymousClient.get(`/track?id=${token}&${query}`);

function addPosition(shipment, fields) {
  return operationsClient.post(`/shipments/${shipment.id}/positions`, { ...POSITION, ...fields });
}

async function createToken(shipment) {
  const { token } = await getSuccessBody(operationsClient.post(`/shipments/${shipment.id}/tracking-token`));
  return token;
}

describe('positions', () => {
  test('orders positions by capturedAt, whatever order they arrive in', async () => {
    const shipment = await createShipment();
    const positions = ['08', '09', '10'].map((hour) => ({ ...POSITION, capturedAt: `2026-03-01T${hour}:00:00.000Z` }));

    for (const index of [1, 2, 0]) await addPosition(shipment, positions[index]);

    expect(await getShipment(shipment.id)).toMatchObject({ latestPosition: positions[2], route: positions });
    expect(await listPositions(shipment, { limit: 2 })).toEqual(positions.toReversed());
  });

  test('stores a repeated position once', async () => {
    const shipment = await createShipment();
    await addPosition(shipment);

    expect(await addPosition(shipment)).toMatchObject({ status: 201, body: POSITION });
    expect(await listPositions(shipment)).toEqual([POSITION]);
  });

  test("replaces a future capturedAt with the server's time", async () => {
    const startTimeMs = Date.now();

    const { body } = await addPosition(await createShipment(), { capturedAt: '2999-01-01T00:00:00Z' });

    expect(Date.parse(body.capturedAt)).toBeGreaterThanOrEqual(startTimeMs);
    expect(Date.parse(body.capturedAt)).toBeLessThanOrEqual(Date.now());
  });

  test('shows the position to the receiving engineer, and changes no status', async () => {
    const shipment = await createShipment({ units: [await seedUnit({ engineerId: engineerClient.user.id })] });

    await addPosition(shipment);

    expect((await engineerClient.get(`/shipments/${shipment.id}`)).body).toMatchObject({
      status: 'Planned',
      latestPosition: POSITION,
    });
  });

  test('returns 409 to a user and to a tracker once the shipment has ended', async () => {
    const shipment = await createShipment();
    const token = await createToken(shipment);
    await operationsClient.post(`/shipments/${shipment.id}/status`, { status: 'Cancelled' });

    expectApiError(await addPosition(shipment), 409, 'SHIPMENT_NOT_ACTIVE');
    expectApiError(await sendReport(token), 409, 'SHIPMENT_NOT_ACTIVE');
    expect(await getShipment(shipment.id)).toMatchObject({ latestPosition: null, route: [] });
  });

  test.each(['2026-03-01T08:00:00.000+23:59', '0000-03-01T08:00:00.000Z'])(
    'returns 400 for a cursor that holds %s',
    async (time) => {
      const shipment = await createShipment();
      const cursor = Buffer.from(JSON.stringify([time])).toString('base64url');

      expectFieldError(await operationsClient.get(`/shipments/${shipment.id}/positions?cursor=${cursor}`), 'cursor');
    },
  );
});

describe('route', () => {
  /** Stores one position every 10 s from `startTime` to `endTime`. */
  function seedPositions(shipment, startTime, endTime) {
    return queryRows(
      `INSERT INTO positions (shipment_id, captured_at, latitude, longitude)
       SELECT $1, generate_series($2::timestamptz, $3::timestamptz, '10 seconds'), 52, 1`,
      [shipment.id, startTime, endTime],
    );
  }

  async function getRouteTimes(shipment) {
    const { route } = await getShipment(shipment.id);
    return route.map(({ capturedAt }) => capturedAt);
  }

  test('reduces a day of positions to a bounded, ordered sample with both ends', async () => {
    const shipment = await createShipment();
    const [startTime, endTime] = ['2026-03-01T00:00:00.000Z', '2026-03-02T00:00:00.000Z'];
    await seedPositions(shipment, startTime, endTime);

    const times = await getRouteTimes(shipment);

    expect(times.length).toBeLessThanOrEqual(302);
    expect(times).toEqual([...new Set(times)].sort());
    expect([times[0], times.at(-1)]).toEqual([startTime, endTime]);
  });

  test('covers every quarter of an hour of a drive that follows a month without positions', async () => {
    const shipment = await createShipment();
    await addPosition(shipment, { capturedAt: '2026-02-01T08:00:00Z' });
    await seedPositions(shipment, '2026-03-01T08:00:00Z', '2026-03-01T10:59:50Z');

    const driveTimes = (await getRouteTimes(shipment)).slice(1);

    const quarterHourIndexes = driveTimes.map((time) => Math.floor(Date.parse(time) / (15 * 60_000)));
    expect(new Set(quarterHourIndexes).size).toBe(12);
  });
});

describe('tracking tokens', () => {
  test('a new token revokes the previous one', async () => {
    const shipment = await createShipment();
    const [oldToken, newToken] = [await createToken(shipment), await createToken(shipment)];

    expectApiError(await sendReport(oldToken), 401, 'INVALID_TRACKING_TOKEN');
    expect((await sendReport(newToken)).status).toBe(200);
  });

  test('a deleted token is refused', async () => {
    const shipment = await createShipment();
    const token = await createToken(shipment);

    await operationsClient.delete(`/shipments/${shipment.id}/tracking-token`);

    expectApiError(await sendReport(token), 401, 'INVALID_TRACKING_TOKEN');
    expect((await getShipment(shipment.id)).hasTrackingToken).toBe(false);
  });

  test('a token reads nothing', async () => {
    const shipment = await createShipment();
    const token = await createToken(shipment);

    expect((await sendReport(token)).body).toEqual({});
    expectApiError(await createApiClient(server.url, token).get(`/shipments/${shipment.id}`), 401, 'UNAUTHENTICATED');
  });

  test('an ended shipment gets no token', async () => {
    const { id } = await createShipment({ statuses: ['Cancelled'] });

    expectApiError(await operationsClient.post(`/shipments/${id}/tracking-token`), 409, 'SHIPMENT_NOT_ACTIVE');
  });
});

describe('the OsmAnd protocol', () => {
  async function sendVector({ method, query = '', contentType, body }) {
    const shipment = await createShipment();
    const token = await createToken(shipment);
    const { status } = await anonymousClient.sendRequest(method, `/track?${query.replace('TOKEN', token)}`, {
      body: body?.replace('TOKEN', token),
      headers: contentType && { 'Content-Type': contentType },
    });
    return { status, positions: await listPositions(shipment) };
  }

  test.each(positionVectors.filter(({ expected }) => expected))('stores the position of $id', async (vector) => {
    const capturedAt = vector.expected.capturedAt ?? expect.any(String);

    expect(await sendVector(vector)).toEqual({ status: 200, positions: [{ ...vector.expected, capturedAt }] });
  });

  test.each([
    ['json-missing-coordinates', 200],
    ['query-missing-device-id', 400],
  ])('stores nothing for %s and returns %d', async (vectorId, status) => {
    expect(await sendVector(positionVectors.find(({ id }) => id === vectorId))).toEqual({ status, positions: [] });
  });

  const jsonReport = JSON.stringify({
    device_id: '482113',
    location: { timestamp: POSITION.capturedAt, coords: POSITION },
  });
  const queryReport = 'id=TOKEN&lat=51.9542&lon=1.3106&timestamp=1772352000000';

  test.each([
    ['a timestamp in milliseconds', { query: queryReport }],
    ['query parameters with an empty JSON body', { query: queryReport, contentType: 'application/json' }],
    [
      'a JSON report whose token is in the URL',
      { query: 'id=TOKEN', contentType: 'application/json', body: jsonReport },
    ],
  ])('reads %s', async (_description, vector) => {
    expect(await sendVector({ method: 'POST', ...vector })).toEqual({ status: 200, positions: [POSITION] });
  });

  test.each([
    ['lat=91&lon=1', 'latitude'],
    ['lat=north&lon=1', 'latitude'],
    ['lat=52&lon=', 'longitude'],
    ['lat=52&lon=1&timestamp=yesterday', 'capturedAt'],
  ])('returns 400 for %s', async (query, fieldName) => {
    expectFieldError(await sendReport(await createToken(await createShipment()), query), fieldName);
  });
});

test.each([
  ['false', 0],
  ['False', 0],
  ['0', 0],
  ['true', 1],
  ['1', 1],
])('a report with valid=%s stores %d positions', async (valid, expectedCount) => {
  const shipment = await createShipment();

  const response = await sendReport(await createToken(shipment), `lat=51.9&lon=1.3&valid=${valid}`);

  expect(response.status).toBe(200);
  expect(await listPositions(shipment)).toHaveLength(expectedCount);
});
