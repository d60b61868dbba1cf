// Tests exporting units as CSV and XLSX, and importing the result into another database.
import { EXPORT_FORMATS, getCodeKey, UNIT_IMPORT_FIELDS, unitSchema } from '@cellhaul/domain';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import { readXlsx } from 'hucre/xlsx';
import { describe, expect, onTestFinished, test } from 'vitest';
import { uploadSpreadsheet } from '../imports/support.js';
import { expectFieldError } from '../support/assertions.js';
import { getSuccessBody } from '../support/fixtures.js';
import { listAllItems } from '../support/requests.js';
import { createTestContext } from '../support/testContext.js';
import { createTestServer } from '../support/testServer.js';

const { managerClient, engineerClient, archiveUnit, createSite, seedUnit, seedUnits } = await createTestContext();
const { id: siteId } = await createSite({ name: '=江苏储能电站', region: 'Jiangsu' });
const engineerId = engineerClient.user.id;
const [assignedUnit] = await seedUnits(1, { stage: 'Dispatched', engineerId, siteId });
await archiveUnit(await seedUnit());
// More than two pages of the export.
await seedUnits(1001);

function exportUnits(query, client = managerClient) {
  return getSuccessBody(client.get(`/exports/units?${new URLSearchParams(query)}`));
}

async function exportSerials(query, client) {
  const bytes = await exportUnits(query, client);
  const rows = query.format === 'csv' ? parse(bytes) : (await readXlsx(bytes)).sheets[0].rows;
  return rows.slice(1).map(([serial]) => serial);
}

describe.each(EXPORT_FORMATS)('%s', (format) => {
  test.each([
    ['no filter', {}],
    ['search', { search: 'seed-00' }],
    ['stage', { stage: 'Dispatched' }],
    ['siteId', { siteId }],
    ['assignedEngineerId', { assignedEngineerId: engineerId }],
    ['archived', { archived: true }],
    ['a filter that nothing matches', { stage: 'Commissioning' }],
  ])('has the units of GET /units for %s', async (_description, filters) => {
    const units = await listAllItems(managerClient, '/units', { ...filters, limit: 200 });

    expect(await exportSerials({ format, ...filters })).toEqual(units.map(({ serial }) => serial));
  });

  test("has only the engineer's units", async () => {
    expect(await exportSerials({ format }, engineerClient)).toEqual([assignedUnit.serial]);
  });

  test('is an attachment with the extension of its format', async () => {
    const { headers } = await engineerClient.get(`/exports/units?format=${format}`);

    expect(headers['content-disposition']).toMatch(new RegExp(`^attachment; filename="?units-[\\d-]+\\.${format}"?$`));
  });
});

test('returns 400 for an unknown format', async () => {
  expectFieldError(await managerClient.get('/exports/units?format=pdf'), 'format');
});

describe.each(['=1+1', '+1', '-1', '@SUM(A1)'])('the model %s', (model) => {
  test('has an apostrophe before it in CSV', async () => {
    const { serial } = await seedUnit({ model });

    const [row] = parse(await exportUnits({ format: 'csv', search: serial }), { columns: true });

    expect(row.Model).toBe(`'${model}`);
  });

  test('is a string cell in XLSX', async () => {
    const { serial } = await seedUnit({ model });

    const entries = unzipSync(await exportUnits({ format: 'xlsx', search: serial }));

    expect(strFromU8(entries['xl/worksheets/sheet1.xml'])).toContain(`<is><t>${model}</t></is>`);
  });
});

describe('round trip', async () => {
  const fragments = [...'=+-@\'",;|<&\t\r\n\u001d\u001e\u0004\ufffd\uffff 0aü储🔋', '\r\n', '_x0041_', '_x0041'];
  const textArbitrary = fc.string({ unit: fc.constantFrom(...fragments), minLength: 1, maxLength: 6 });
  const ratingArbitrary = fc.oneof(
    fc.integer({ min: 1000, max: 999_999 }).map((thousandths) => thousandths / 1000),
    fc.double({ min: 1, max: 50_000, noNaN: true }),
  );
  const unitArbitrary = fc
    .record({
      serial: fc.stringMatching(/^0000[0-9E-]{0,30}$/),
      qrCode: textArbitrary,
      model: textArbitrary,
      capacityKwh: ratingArbitrary,
      // Every value of this column could also be a whole number with a thousands separator.
      powerKw: fc.constantFrom(5.015, 250.125),
      chemistry: textArbitrary,
      manufactureDate: fc
        .date({ min: new Date('1970-01-01'), max: new Date('2026-01-01'), noInvalidDate: true })
        .map((date) => date.toISOString().slice(0, 10)),
      sitePosition: fc.option(textArbitrary),
    })
    .map((fields) => unitSchema.safeParse(fields).data)
    .filter((fields) => Boolean(fields?.qrCode));
  const isSameUnit = (first, second) =>
    first.serial === second.serial || getCodeKey(first.qrCode) === getCodeKey(second.qrCode);
  const unitsArbitrary = fc.uniqueArray(unitArbitrary, { minLength: 150, maxLength: 150, comparator: isSameUnit });

  const site = await createSite({ name: '@Round trip', region: '-Kent' });
  const [unitFields] = fc.sample(unitsArbitrary, { seed: 6, numRuns: 1 });
  for (const fields of unitFields) await seedUnit({ ...fields, siteId: site.id });

  async function listImportableValues(client) {
    const units = await listAllItems(client, '/units', { search: site.name, limit: 200 });
    return units.map((unit) => Object.keys(UNIT_IMPORT_FIELDS).map((fieldName) => unit[fieldName]));
  }

  test.each(EXPORT_FORMATS)('%s imports into an empty database with the same values', async (format) => {
    const emptyServer = await createTestServer();
    onTestFinished(emptyServer.close);
    const client = await emptyServer.createClient('manager');

    const { body } = await uploadSpreadsheet(client, 'units', await exportUnits({ format, siteId: site.id }));

    expect(body).toMatchObject({ createdCount: unitFields.length, errors: [] });
    expect(await listImportableValues(client)).toEqual(await listImportableValues(managerClient));
  });
});
