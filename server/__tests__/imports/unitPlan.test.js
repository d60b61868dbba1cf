// Tests how imported units are matched with existing units and sites.
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import { expectFieldError } from '../support/assertions.js';
import { getSuccessBody, UNIT_FIELDS } from '../support/fixtures.js';
import { createTestContext, UNKNOWN_ID } from '../support/testContext.js';
import { uploadSpreadsheet } from './support.js';

const { managerClient, warehouseClient, archiveUnit, createSite, seedUnit } = await createTestContext();

function importUnits(content, { client = managerClient, siteId } = {}) {
  return uploadSpreadsheet(client, 'units', content, { defaultValues: { ...UNIT_FIELDS, siteId } });
}

function lookUpUnit(code) {
  return getSuccessBody(managerClient.get(`/units/lookup?${new URLSearchParams({ code })}`));
}

describe('serials and label codes', () => {
  test('leaves a unit whose serial exists in another case unchanged', async () => {
    const unit = await seedUnit({ serial: 'EX-0001' });

    const { body } = await importUnits('Serial,Model\nex-0001,Other model');

    expect(body).toMatchObject({ createdCount: 0, existingCount: 1, errors: [] });
    expect(await lookUpUnit('EX-0001')).toEqual(unit);
  });

  test('imports the first valid row of a repeated serial or label code', async () => {
    const rows = ['RP-0001,,0', 'RP-0001,tag/1,5', 'rp-0001,,5', 'RP-0002,TAG/1,5'];

    const { body } = await importUnits(['Serial,Label code,kW', ...rows].join('\n'));

    expect(body.errors).toMatchObject([
      { rowNumber: 2, field: 'powerKw' },
      { rowNumber: 4, field: 'serial', message: 'The serial number rp-0001 is also in row 3' },
      { rowNumber: 5, field: 'qrCode', message: 'This label code is also in row 3' },
    ]);
  });

  test("rejects a serial or label code that is another unit's code", async () => {
    await seedUnit({ serial: 'OW-0001', qrCode: 'STICKER-1' });

    const { body } = await importUnits('Serial,Label code\nSTICKER-1,\nOW-0002,ow-0001');

    expect(body.errors).toEqual([
      { rowNumber: 2, field: 'serial', message: 'The serial number STICKER-1 already identifies unit OW-0001' },
      { rowNumber: 3, field: 'qrCode', message: 'This label code already identifies unit OW-0001' },
    ]);
  });

  test('reuses the serial of an archived unit', async () => {
    await archiveUnit(await seedUnit({ serial: 'AR-0001' }));

    expect((await importUnits('Serial\nAR-0001')).body.createdCount).toBe(1);
  });

  test("a manufacturer's label finds a unit that was imported by serial", async () => {
    await importUnits('Serial\nA0731');

    expect((await lookUpUnit('(01)09521234500018(21)A0731')).serial).toBe('A0731');
  });
});

describe('sites', () => {
  test('a name in a Windows-1252 file matches the existing site', async () => {
    const site = await createSite({ name: 'München' });

    const { body } = await importUnits(iconv.encode('Serial;Site\nST-0001;MÜNCHEN', 'cp1252'));

    expect(body).toMatchObject({ newSites: [], unknownSites: [] });
    expect((await lookUpUnit('ST-0001')).siteId).toBe(site.id);
  });

  test('a name that two sites share needs its region', async () => {
    await createSite({ name: 'Hill Farm', region: 'Kent' });
    const essexSite = await createSite({ name: 'Hill Farm', region: 'Essex' });

    const { body } = await importUnits('Serial,Site,Region\nST-0002,Hill Farm,\nST-0003,Hill Farm,Essex');

    expect(body.errors).toMatchObject([{ rowNumber: 2, field: 'siteName' }]);
    expect((await lookUpUnit('ST-0003')).siteId).toBe(essexSite.id);
  });

  test('creates a site once when a manager gives its name and region', async () => {
    const { body } = await importUnits('Serial,Site,Region\nST-0004,Fen Road,Norfolk\nST-0005,fen road,');

    expect(body.newSites).toEqual([{ name: 'Fen Road', region: 'Norfolk' }]);
    expect((await lookUpUnit('ST-0005')).siteName).toBe('Fen Road');
  });

  test('creates no site for a unit that exists', async () => {
    const { serial } = await seedUnit();

    const { body } = await importUnits(`Serial,Site,Region\n${serial},Moor End,Devon\nST-0006,,`);

    expect(body).toMatchObject({ createdCount: 1, newSites: [] });
  });

  test.each([
    ['the row has no region', managerClient, 'ST-0007', null],
    ['the role may not create sites', warehouseClient, 'ST-0008', 'Devon'],
  ])('registers the unit without its unknown site when %s', async (_description, client, serial, region) => {
    const { body } = await importUnits(`Serial,Site,Region\n${serial},Moor End,${region ?? ''}`, { client });

    expect(body).toMatchObject({ newSites: [], unknownSites: [{ name: 'Moor End', region, unitCount: 1 }] });
    expect((await lookUpUnit(serial)).siteId).toBeNull();
  });

  test('the default siteId applies only to a row that names no site', async () => {
    const { id: siteId } = await createSite();

    await importUnits('Serial,Site\nST-0009,\nST-0010,Moor End', { siteId });

    expect(await Promise.all(['ST-0009', 'ST-0010'].map(lookUpUnit))).toMatchObject([{ siteId }, { siteId: null }]);
  });

  test('returns 400 for an unknown default siteId', async () => {
    expectFieldError(await importUnits('Serial\nST-0011', { siteId: UNKNOWN_ID }), 'defaultValues');
  });
});

test('rejects a label code whose parsed serial is that of a stored unit or an earlier row', async () => {
  await seedUnit({ serial: 'SN-777' });
  const rows = ['SN-778,https://m.example/w?sn=SN-777', 'SN-779,', 'SN-780,https://m.example/w?sn=SN-779'];

  const { body } = await importUnits(['Serial,Label code', ...rows].join('\n'));

  expect(body.errors).toEqual([
    { rowNumber: 2, field: 'qrCode', message: 'This label code already identifies unit SN-777' },
    { rowNumber: 4, field: 'qrCode', message: 'This label code already identifies unit SN-779' },
  ]);
});

test('rejects a serial that the label of a stored unit or an earlier row states', async () => {
  await seedUnit({ serial: 'SN-781', qrCode: 'SN:STATED-1' });

  const { body } = await importUnits('Serial,Label code\nSTATED-1,\nSN-782,SN:STATED-2\nSTATED-2,');

  expect(body.errors).toEqual([
    { rowNumber: 2, field: 'serial', message: 'The serial number STATED-1 is on the label of unit SN-781' },
    { rowNumber: 4, field: 'serial', message: 'The serial number STATED-2 is on the label of unit SN-782' },
  ]);
});
