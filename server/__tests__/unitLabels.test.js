// Tests that no unit's label resolves to another unit by the serial that it states.
import { describe, expect, test } from 'vitest';
import { countStatuses, expectApiError } from './support/assertions.js';
import { UNIT_FIELDS } from './support/fixtures.js';
import { createTestContext } from './support/testContext.js';

const ROUND_COUNT = 8;

const { warehouseClient, archiveUnit, createSite, createUnit } = await createTestContext();

const registerUnit = (fields) => warehouseClient.post('/units', { ...UNIT_FIELDS, ...fields });
const editUnit = (unit, changes) => warehouseClient.patch(`/units/${unit.id}`, changes);
const createLabel = (serial) => `https://m.example/w?sn=${serial}`;

describe("a label that states another unit's serial", () => {
  test('returns 409 in a registration', async () => {
    const { serial } = await createUnit();

    const response = await registerUnit({ serial: 'SN-778', qrCode: createLabel(serial) });

    expect(response).toMatchObject({ status: 409, body: { message: 'Unit already registered' } });
  });

  test('returns 409 in an edit', async () => {
    const { serial } = await createUnit();

    expectApiError(await editUnit(await createUnit(), { qrCode: createLabel(serial) }), 409, 'UNIT_ALREADY_REGISTERED');
  });

  test('is accepted once that unit is archived', async () => {
    const { serial } = await archiveUnit(await createUnit());

    expect((await registerUnit({ serial: 'SN-779', qrCode: createLabel(serial) })).status).toBe(201);
  });
});

describe("a serial that another unit's label states", () => {
  test('returns 409 in a registration, and names that unit', async () => {
    const { serial } = await createUnit({ qrCode: createLabel('STATED-1') });

    const response = await registerUnit({ serial: 'stated-1' });

    expectApiError(response, 409, 'UNIT_ALREADY_REGISTERED');
    expect(response.body.message).toBe(`Unit already registered: the label of ${serial} has the serial stated-1`);
  });

  test('returns 409 in an edit', async () => {
    await createUnit({ qrCode: createLabel('STATED-2') });

    expectApiError(await editUnit(await createUnit(), { serial: 'STATED-2' }), 409, 'UNIT_ALREADY_REGISTERED');
  });

  test.each([
    ['archived', archiveUnit],
    ['relabelled', (unit) => editUnit(unit, { qrCode: null })],
  ])('is accepted once that unit is %s', async (serial, freeSerial) => {
    await freeSerial(await createUnit({ qrCode: createLabel(serial) }));

    expect((await registerUnit({ serial })).status).toBe(201);
  });

  test('is accepted for a product with another GTIN', async () => {
    await createUnit({ qrCode: '(01)09521234500018(21)A0731' });

    expect((await registerUnit({ serial: 'A0731', qrCode: '(01)09521234500025(21)A0731' })).status).toBe(201);
  });
});

test.each([
  ['registration', (_unit, fields) => registerUnit(fields)],
  ['edit', editUnit],
])('refuses one of a registration and a concurrent %s whose label states its serial', async (name, sendRequest) => {
  // Writes for one site would wait for each other at its unit count.
  const site = await createSite();
  for (let roundIndex = 0; roundIndex < ROUND_COUNT; roundIndex += 1) {
    const serial = `${name}-${roundIndex}`;
    const unit = await createUnit();

    const responses = await Promise.all([
      registerUnit({ serial, siteId: site.id }),
      sendRequest(unit, { serial: `${serial}-other`, qrCode: createLabel(serial) }),
    ]);

    expect(countStatuses(responses)[409]).toBe(1);
  }
});
