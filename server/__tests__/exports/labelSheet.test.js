// Tests the HTML of label sheets. e2e/labelSheet.test.js prints and scans them.
import { expect, test } from 'vitest';
import { expectApiError, expectFieldError, getIds } from '../support/assertions.js';
import { createTestContext, UNKNOWN_ID } from '../support/testContext.js';

const { warehouseClient, archiveUnit, seedUnit } = await createTestContext();

function requestLabels(units, paperSize = 'A4') {
  return warehouseClient.post('/exports/label-sheets', { unitIds: getIds(units), paperSize });
}

test("escapes a unit's text", async () => {
  const { body } = await requestLabels([await seedUnit({ model: '<b>GB</b>', qrCode: '</svg><b>7' })]);

  expect(body.html).toContain('&lt;b&gt;GB&lt;/b&gt;');
  expect(body.html).not.toContain('<b>');
});

test('refers to no file or URL', async () => {
  const { body } = await requestLabels([await seedUnit()]);

  expect(body.html).not.toMatch(/src=|href=|url\(/);
});

test('returns 404 when a unit does not exist', async () => {
  expectApiError(await requestLabels([await seedUnit(), { id: UNKNOWN_ID }]), 404, 'UNIT_NOT_FOUND');
});

test('returns 409 for an archived unit', async () => {
  expectApiError(await requestLabels([await archiveUnit(await seedUnit())]), 409, 'UNIT_ARCHIVED');
});

test('returns 400 for an unknown paperSize', async () => {
  expectFieldError(await requestLabels([await seedUnit()], 'A3'), 'paperSize');
});
