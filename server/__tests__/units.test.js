// Tests registering, finding, editing, assigning and archiving a unit.
import { MAX_CODE_LENGTH } from '@cellhaul/domain';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { countStatuses, expectApiError, expectFieldError } from './support/assertions.js';
import { UNIT_FIELDS } from './support/fixtures.js';
import { listAllItems, sendConcurrently } from './support/requests.js';
import { createTestContext, UNKNOWN_ID } from './support/testContext.js';

const { server, managerClient, operationsClient, warehouseClient, engineerClient, ...fixtures } =
  await createTestContext();
const { archiveUnit, createSite, createUnit, getUnit, seedUnit, seedUnits } = fixtures;

const registerUnit = (fields) => warehouseClient.post('/units', { ...UNIT_FIELDS, ...fields });
const editUnit = (unit, changes, client = warehouseClient) => client.patch(`/units/${unit.id}`, changes);
const lookUpCode = (code, client = warehouseClient) => client.get(`/units/lookup?${new URLSearchParams({ code })}`);

describe('registration', () => {
  test('creates the unit at FactoryRegistered with one stage event', async () => {
    const response = await registerUnit({ serial: ' Bx-0001 ', stage: 'ActiveOperation' });

    expect(response.status).toBe(201);
    expect(await getUnit(response.body.id)).toMatchObject({
      ...UNIT_FIELDS,
      serial: 'Bx-0001',
      qrCode: 'Bx-0001',
      stage: 'FactoryRegistered',
      createdBy: warehouseClient.user.id,
      stageEvents: [{ fromStage: null, toStage: 'FactoryRegistered', byUserId: warehouseClient.user.id }],
    });
  });

  test.each([
    ['serial', 'serial'],
    ['serial', 'qrCode'],
    ['qrCode', 'serial'],
    ['qrCode', 'qrCode'],
  ])("returns 409 for a %s that is another unit's %s in another case", async (fieldName, existingFieldName) => {
    const existingUnit = await createUnit({ qrCode: `TAG-${fieldName}-${existingFieldName}` });
    const duplicateFields = { [fieldName]: existingUnit[existingFieldName].toLowerCase() };

    const response = await registerUnit({ serial: 'FREE-1', model: 'Duplicate', ...duplicateFields });

    expect(response).toMatchObject({ status: 409, body: { message: 'Unit already registered' } });
    expect(await listAllItems(managerClient, '/units', { search: 'Duplicate' })).toEqual([]);
  });

  test('accepts one of ten concurrent registrations that share a code', async () => {
    const responses = await sendConcurrently(10, (index) =>
      registerUnit({ serial: `RACE-${index}`, qrCode: 'race-0' }),
    );

    expect(countStatuses(responses)).toEqual({ 201: 1, 409: 9 });
  });

  test('stores a qrCode of the maximum length in three-byte characters', async () => {
    const qrCode = String.fromCodePoint(
      ...Array.from({ length: MAX_CODE_LENGTH }, (_value, index) => 0x4e00 + index * 23),
    );

    expect((await registerUnit({ serial: 'LONG-1', qrCode })).body.qrCode).toBe(qrCode);
  });

  test.each([
    ['capacityKwh', 0],
    ['manufactureDate', '2999-01-01'],
    ['siteId', UNKNOWN_ID],
  ])('returns 400 for %s %s', async (fieldName, value) => {
    expectFieldError(await registerUnit({ serial: 'INVALID-1', [fieldName]: value }), fieldName);
  });

  test.each(['Asia/Tokyo', 'America/Los_Angeles'])('returns calendar dates unchanged with TZ=%s', async (timeZone) => {
    vi.stubEnv('TZ', timeZone);
    onTestFinished(() => vi.unstubAllEnvs());
    expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(timeZone);

    const unit = await createUnit({ manufactureDate: '2026-03-01' });
    const shipment = await fixtures.createShipment({ units: [unit], eta: '2026-04-01' });
    await editUnit(unit, { model: 'Edited' });

    expect(shipment.eta).toBe('2026-04-01');
    expect(await getUnit(unit.id)).toMatchObject({ manufactureDate: '2026-03-01', shipments: [{ eta: '2026-04-01' }] });
  });
});

describe('lookup', async () => {
  await createUnit({ serial: 'BESS-100', engineerId: engineerClient.user.id });
  await createUnit({ serial: 'BESS-1001', qrCode: '(01)09521234500018(21)BESS-1001' });

  test.each([
    ['bess-100\r\n', 'BESS-100'],
    ['(01)09521234500018(21)BESS-1001', 'BESS-1001'],
    ['https://example.com/warranty?sn=bess-1001', 'BESS-1001'],
  ])('resolves %j to %s', async (code, expectedSerial) => {
    expect((await lookUpCode(code)).body.serial).toBe(expectedSerial);
  });

  test.each(['BESS-10', 'BESS-%', '(01)09521234500025(21)BESS-1001', '{"sn":"BESS\\u0000"}'])(
    'returns 404 for %s',
    async (code) => {
      expectApiError(await lookUpCode(code), 404, 'UNIT_NOT_FOUND');
    },
  );

  test('resolves only assigned units for an engineer', async () => {
    expect((await lookUpCode('BESS-100', engineerClient)).status).toBe(200);
    expectApiError(await lookUpCode('BESS-1001', engineerClient), 403, 'UNIT_NOT_ASSIGNED');
  });
});

describe('editing', () => {
  test('changes only the fields that are sent', async () => {
    const unit = await createUnit({ qrCode: 'TAG-KEPT', siteId: (await createSite()).id, sitePosition: 'Row 2' });

    const response = await editUnit(unit, { capacityKwh: 3727.5 });

    expect(response.body).toEqual({ ...unit, capacityKwh: 3727.5, updatedAt: expect.any(String) });
  });

  test("updates a manual entry's qrCode with its serial, and frees the old one", async () => {
    const response = await editUnit(await createUnit({ serial: 'TYPO-1' }), { serial: 'FIXED-1' });

    expect(response.body.qrCode).toBe('FIXED-1');
    expect((await registerUnit({ serial: 'TYPO-1' })).status).toBe(201);
  });

  test('replaces a label', async () => {
    const unit = await createUnit({ qrCode: 'TAG-OLD' });

    await editUnit(unit, { qrCode: 'TAG-NEW' });

    expect((await lookUpCode('TAG-NEW')).body.id).toBe(unit.id);
    expect((await lookUpCode(unit.serial)).body.id).toBe(unit.id);
    expectApiError(await lookUpCode('TAG-OLD'), 404, 'UNIT_NOT_FOUND');
  });

  test.each(['serial', 'qrCode'])(
    'returns 409 for a %s that names another unit, and keeps the old codes',
    async (fieldName) => {
      const [unit, otherUnit] = await seedUnits(2);

      expectApiError(await editUnit(unit, { [fieldName]: otherUnit.serial }), 409, 'UNIT_ALREADY_REGISTERED');
      expect((await lookUpCode(unit.serial)).body).toEqual(unit);
    },
  );

  test("returns 409 to both of two concurrent edits that take each other's serial", async () => {
    const responses = [];
    for (let roundIndex = 0; roundIndex < 5; roundIndex += 1) {
      const units = await seedUnits(2);
      responses.push(
        ...(await sendConcurrently(2, (index) => editUnit(units[index], { serial: units[1 - index].serial }))),
      );
    }

    expect(countStatuses(responses)).toEqual({ 409: 10 });
  });

  test('lets operations set the site and nothing else', async () => {
    const unit = await seedUnit();
    const site = await createSite();

    expectApiError(await editUnit(unit, { siteId: site.id, model: 'Edited' }, operationsClient), 403, 'FORBIDDEN');
    expect((await editUnit(unit, { siteId: site.id }, operationsClient)).body.siteName).toBe(site.name);
  });

  test('returns 404 for an unknown unit', async () => {
    expectApiError(await editUnit({ id: UNKNOWN_ID }, { model: 'Edited' }), 404, 'UNIT_NOT_FOUND');
  });
});

describe('assignment', () => {
  const assignEngineer = (unit, engineerId) => operationsClient.put(`/units/${unit.id}/assignment`, { engineerId });

  test('moves access to the new engineer and keeps the history', async () => {
    const newEngineerClient = await server.createClient('engineer');
    const unit = await seedUnit({ stage: 'Packed', engineerId: engineerClient.user.id });

    await assignEngineer(unit, newEngineerClient.user.id);

    expectApiError(await engineerClient.get(`/units/${unit.id}`), 403, 'UNIT_NOT_ASSIGNED');
    expect((await newEngineerClient.get(`/units/${unit.id}`)).body.stageEvents).toHaveLength(2);
  });

  test('removes the assignment for a null engineerId', async () => {
    const response = await assignEngineer(await seedUnit({ engineerId: engineerClient.user.id }), null);

    expect(response.body).toMatchObject({ assignedEngineerId: null, assignedEngineerName: null });
  });

  test('returns 400 for anyone but an active engineer', async () => {
    const unit = await seedUnit();
    const { user: inactiveEngineer } = await server.createClient('engineer');
    await managerClient.patch(`/users/${inactiveEngineer.id}`, { active: false });

    for (const userId of [inactiveEngineer.id, warehouseClient.user.id, UNKNOWN_ID]) {
      expectFieldError(await assignEngineer(unit, userId), 'engineerId');
    }
  });
});

describe('archiving', () => {
  test('returns 400 without a reason', async () => {
    const unit = await seedUnit();

    expectFieldError(await managerClient.post(`/units/${unit.id}/archive`, { reason: ' ' }), 'reason');
  });

  test('frees the serial and the qrCode', async () => {
    const { serial, qrCode } = await archiveUnit(await createUnit({ qrCode: 'TAG-ARCHIVED' }));

    expectApiError(await lookUpCode(qrCode), 404, 'UNIT_NOT_FOUND');
    expect((await registerUnit({ serial, qrCode })).status).toBe(201);
  });

  test('does not deadlock with a concurrent registration of the same serial', async () => {
    for (const unit of await seedUnits(10)) {
      const [archiveResponse, registrationResponses] = await Promise.all([
        managerClient.post(`/units/${unit.id}/archive`, { reason: 'Scrapped' }),
        sendConcurrently(3, () => registerUnit({ serial: unit.serial })),
      ]);

      expect(archiveResponse.status).toBe(200);
      for (const { status } of registrationResponses) expect(status).toBeOneOf([201, 409]);
    }
  });

  test('keeps the history readable', async () => {
    const unit = await archiveUnit(await seedUnit({ stage: 'Packed' }));

    expect(await getUnit(unit.id)).toMatchObject({
      archiveReason: 'Registered by mistake',
      stageEvents: { length: 2 },
    });
  });

  test('returns 409 for an edit of an archived unit', async () => {
    const unit = await archiveUnit(await seedUnit());

    expectApiError(await editUnit(unit, { model: 'Edited' }), 409, 'UNIT_ARCHIVED');
  });
});
