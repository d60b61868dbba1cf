// Tests importing units and sites through the API: the preview, repeats, races and the event.
import { raw } from 'sql-template-tag';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { createDatabase } from '../../database/database.js';
import { registerUnits } from '../../units/service.js';
import { expectApiError, expectFieldError } from '../support/assertions.js';
import { getSuccessBody, UNIT_FIELDS } from '../support/fixtures.js';
import { listAllItems, sendConcurrently } from '../support/requests.js';
import { createTestContext } from '../support/testContext.js';
import { readSample, uploadSpreadsheet } from './support.js';

const { server, managerClient, getUnit, queryRows, seedUnit } = await createTestContext();

function uploadUnits(content, options) {
  return uploadSpreadsheet(managerClient, 'units', content, { defaultValues: UNIT_FIELDS, ...options });
}

function importUnits(content, options) {
  return getSuccessBody(uploadUnits(content, options));
}

function importSites(content, options) {
  return getSuccessBody(uploadSpreadsheet(managerClient, 'sites', content, options));
}

async function countWaitingLocks() {
  const statement = "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";
  return (await queryRows(statement)).length;
}

function searchUnits(search) {
  return listAllItems(managerClient, '/units', { search });
}

describe('POST /imports/units', () => {
  test('registers each row with its first stage event', async () => {
    const result = await importUnits(readSample('units.xlsx'));

    const [{ id }] = await searchUnits('000731');
    expect(result).toMatchObject({ createdCount: 3, existingCount: 0, errors: [] });
    expect(await getUnit(id)).toMatchObject({
      qrCode: '000731',
      capacityKwh: 250,
      manufactureDate: '2024-01-31',
      stageEvents: [{ toStage: 'FactoryRegistered', byUserId: managerClient.user.id }],
    });
  });

  test('a dry run creates nothing and returns the result of the real run', async () => {
    await seedUnit({ serial: 'DRY-0001' });
    const text = 'Serial,Site,Region\nDRY-0001,,\nDRY-0002,Dry Creek,Texas\ndry-0002,,\nDRY,,';

    const preview = await importUnits(text, { dryRun: true });

    expect(preview).toMatchObject({ rowCount: 4, createdCount: 1, existingCount: 1, rejectedCount: 2 });
    expect(await importUnits(text)).toEqual(preview);
  });

  test('describes the file for the preview screen', async () => {
    const text = 'Load 7\nS/N;Energy (MWh);Mfg date;Weight\nPV-0001;5,5;01/02/2025;38 t';

    const preview = await importUnits(text, { dryRun: true, defaultValues: { model: 'GB-5', powerKw: 2500 } });

    expect(preview).toMatchObject({
      sheetName: null,
      sheetNames: [],
      headers: ['S/N', 'Energy (MWh)', 'Mfg date', 'Weight'],
      columnMapping: { serial: 'S/N', capacityKwh: 'Energy (MWh)', manufactureDate: 'Mfg date' },
      missingFields: ['chemistry'],
      sampleRows: [{ rowNumber: 3, cells: ['PV-0001', '5,5', '01/02/2025', '38 t'], values: { capacityKwh: 5500 } }],
      questions: [{ option: 'dateOrder', field: 'manufactureDate', rowNumber: 3, text: '01/02/2025' }],
      errors: [
        { rowNumber: 2, field: 'chemistry', message: 'The file has no column for Chemistry' },
        { rowNumber: 3, field: 'manufactureDate' },
      ],
    });
  });

  test('the answers to the questions import the values that their choices showed', async () => {
    const text = 'Serial;Capacity (kWh);Manufacture date\nQA-0001;3,727;01/02/2025';
    const { questions } = await importUnits(text);
    const answers = Object.fromEntries(questions.map(({ option, choices }) => [option, choices[1].answer]));

    await importUnits(text, answers);

    expect(questions.map(({ choices }) => choices[1].value)).toEqual([3.727, '2025-01-02']);
    expect(await searchUnits('QA-')).toMatchObject([{ capacityKwh: 3.727, manufactureDate: '2025-01-02' }]);
  });

  test('a default value fills a blank cell, but not an unreadable one', async () => {
    await importUnits('Serial,Power (kW)\nDF-0001,100\nDF-0002, \nDF-0003,n/a');

    expect(await searchUnits('DF-')).toMatchObject([{ powerKw: 100 }, { serial: 'DF-0002', powerKw: 2500 }]);
  });

  test('counts a unit that is registered during the import as existing', async () => {
    let pendingImport;

    await createDatabase({ pool: server.pool }).runInTransaction(async (transaction) => {
      const unitFields = [{ ...UNIT_FIELDS, serial: 'RACE-0001' }];
      await registerUnits(transaction, { user: managerClient.user, unitFields });
      pendingImport = importUnits('Serial\nRACE-0001\nRACE-0002');
      await vi.waitUntil(countWaitingLocks, { timeout: 30_000 });
    });

    expect(await pendingImport).toMatchObject({ createdCount: 1, existingCount: 1, errors: [] });
  });

  test('publishes one units:update, and none for a dry run or a repeat', async () => {
    const broadcastSpy = vi.spyOn(server.socketServer.io.sockets.adapter, 'broadcast');
    onTestFinished(() => broadcastSpy.mockRestore());

    for (const dryRun of [true, false, false]) await importUnits('Serial\nEV-0001\nEV-0002', { dryRun });

    expect(broadcastSpy.mock.calls.map(([packet]) => packet.data)).toEqual([['units:update', {}]]);
  });

  test.each([
    ['columnMapping', { serial: 'Tag' }],
    ['defaultValues', { powerKw: 0 }],
    ['dateOrder', 'DYM'],
  ])('returns 400 for the %s %j', async (optionName, value) => {
    expectFieldError(await uploadUnits('Serial\nBX-0009', { [optionName]: value }), optionName);
  });

  test('returns the error of the parsing thread for an empty file', async () => {
    expectApiError(await uploadUnits(''), 400, 'UNREADABLE_SPREADSHEET');
  });
});

describe('POST /imports/sites', () => {
  test('creates each site with its coordinates, after a dry run that creates none', async () => {
    const preview = await importSites(readSample('sites.csv'), { dryRun: true });

    const result = await importSites(readSample('sites.csv'));

    expect(result).toEqual({ ...preview, createdCount: 3, errors: [] });
    expect(await listAllItems(managerClient, '/sites', { search: 'Mill Lane' })).toMatchObject([
      { name: 'Mill Lane, phase 2', region: 'Suffolk', latitude: 52.0712, longitude: -1.0634 },
    ]);
  });

  test('identifies a site by name and region, without regard to case and spacing', async () => {
    await importSites('Name,Region\nOak Farm,Kent');

    const result = await importSites('Name,Region\nOAK  FARM,kent\nOak Farm,Essex\nOak Farm,Essex');

    expect(result).toMatchObject({ createdCount: 1, existingCount: 2, errors: [] });
  });

  test('rejects a row without a name, and one with only one of latitude and longitude', async () => {
    const { errors } = await importSites('Name,Region,Lat,Lon\n,Kent,,\nElm Farm,Kent,51.2,');

    expect(errors).toMatchObject([
      { rowNumber: 2, field: 'name' },
      { rowNumber: 3, field: 'longitude' },
    ]);
  });
});

test.each([
  ['units', () => importUnits('Serial\nCC-0001\nCC-0002')],
  ['sites', () => importSites('Name,Region\nAsh Farm,Kent\nYew Farm,Kent')],
])('concurrent imports of one file create its %s once', async (tableName, importFile) => {
  let pendingImports;

  // The table lock allows reads and blocks inserts, so that the imports always overlap.
  await createDatabase({ pool: server.pool }).runInTransaction(async (transaction) => {
    await transaction.queryRows(raw(`LOCK TABLE ${tableName} IN SHARE MODE`));
    pendingImports = sendConcurrently(2, importFile);
    await vi.waitUntil(async () => (await countWaitingLocks()) === 2, { timeout: 30_000 });
  });

  expect((await pendingImports).map(({ createdCount }) => createdCount).sort()).toEqual([0, 2]);
});
