// Tests how a bulk action selects its units: pasted codes, refusals and the caller's scope.
import { MAX_UNITS_PER_REQUEST } from '@cellhaul/domain';
import { describe, expect, test } from 'vitest';
import { expectFieldError, getIds } from '../support/assertions.js';
import { createTestContext, UNKNOWN_ID } from '../support/testContext.js';

const { managerClient, engineerClient, archiveUnit, seedUnit, seedUnits } = await createTestContext();

describe('POST /bulk-actions/resolve-codes', () => {
  const resolveCodes = (codes, client = managerClient) => client.post('/bulk-actions/resolve-codes', { codes });

  test('returns each unit once, in the order of its first code', async () => {
    const firstUnit = await seedUnit({ serial: 'BX-2001' });
    const secondUnit = await seedUnit({ serial: 'BX-2002', qrCode: 'sticker/77' });

    const { body } = await resolveCodes(['sticker/77', ' bx-2001 ', '{"sn":"BX-2002"}']);

    expect(getIds(body.units)).toEqual([secondUnit.id, firstUnit.id]);
  });

  test('lists a prefix of a serial in notFoundCodes', async () => {
    await seedUnit({ serial: 'BX-3001' });

    const { body } = await resolveCodes(['BX-300']);

    expect(body).toEqual({ units: [], notFoundCodes: ['BX-300'], notAssignedCodes: [] });
  });

  test("returns no data for a unit outside the engineer's scope", async () => {
    const { serial } = await seedUnit();

    const { body } = await resolveCodes([serial], engineerClient);

    expect(body).toEqual({ units: [], notFoundCodes: [], notAssignedCodes: [serial] });
  });

  test.each([0, MAX_UNITS_PER_REQUEST + 1])('returns 400 for %i codes', async (codeCount) => {
    expectFieldError(await resolveCodes(Array(codeCount).fill('BX-0001')), 'codes');
  });
});

describe('refusals', () => {
  test('an unknown and an archived unit do not stop the others', async () => {
    const [archivedUnit, unit] = await seedUnits(2);
    await archiveUnit(archivedUnit);

    const unitIds = [UNKNOWN_ID, archivedUnit.id, unit.id, unit.id];
    const { body } = await managerClient.post('/bulk-actions/set-site', { unitIds, siteId: null });

    expect(body).toEqual({
      succeededUnitIds: [unit.id],
      refusals: [
        { unitId: UNKNOWN_ID, code: 'UNIT_NOT_FOUND', message: 'Unit not found' },
        { unitId: archivedUnit.id, serial: archivedUnit.serial, code: 'UNIT_ARCHIVED', message: expect.any(String) },
      ],
    });
  });

  test("a unit outside the engineer's scope has no serial", async () => {
    const { id: unitId, stage } = await seedUnit({ stage: 'Dispatched' });

    const input = { unitIds: [unitId], fromStageByUnitId: { [unitId]: stage } };
    const { body } = await engineerClient.post('/bulk-actions/advance', input);

    expect(body.refusals).toEqual([{ unitId, code: 'UNIT_NOT_ASSIGNED', message: "This unit isn't assigned to you" }]);
  });
});
