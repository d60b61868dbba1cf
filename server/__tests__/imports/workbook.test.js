// Tests reading XLSX workbooks. LibreOffice saved the sample.
import { unzipSync, zipSync } from 'fflate';
import { writeXlsx } from 'hucre/xlsx';
import { expect, test } from 'vitest';
import { createWorkbook, getFieldValues, parseFile, parseUnits, readSample } from './support.js';

const SAMPLE = readSample('units.xlsx');
const SHEET_PATH = 'xl/worksheets/sheet1.xml';

/** Returns the sample with `sizeBytes` as its first sheet's unpacked size in the ZIP's central directory. */
function declareSheetSize(sizeBytes) {
  const bytes = Buffer.from(zipSync(unzipSync(SAMPLE)));
  const sizeOffsetFromName = -22;
  bytes.writeUInt32LE(sizeBytes, bytes.lastIndexOf(SHEET_PATH) + sizeOffsetFromName);
  return bytes;
}

function corruptSheet() {
  const dataOffset = SAMPLE.indexOf(SHEET_PATH) + SHEET_PATH.length;
  return Buffer.from(SAMPLE).fill(0xff, dataOffset, dataOffset + 100);
}

test('reads number, date and formula cells as the CSV sample has them', async () => {
  const csvResult = await parseFile('units', readSample('units.csv'));

  const { records } = await parseFile('units', SAMPLE);

  expect(records).toEqual([4, 5, 7].map((rowNumber, index) => ({ ...csvResult.records[index], rowNumber })));
});

test('reads the sheet that sheetName names, and lists the visible sheets', async () => {
  const result = await parseFile('units', SAMPLE, { sheetName: 'Spares' });

  expect(getFieldValues(result, 'serial')).toEqual(['880012']);
  expect(result.preview).toMatchObject({ sheetName: 'Spares', sheetNames: ['Packing list', 'Spares'] });
});

test('lists the sheets when sheetName is unknown', async () => {
  await expect(parseUnits(SAMPLE, { sheetName: 'Units' })).rejects.toThrow('Packing list, Spares');
});

test('lists the sheets when the first one is empty', async () => {
  const bytes = await writeXlsx({ sheets: [{ name: 'Cover' }, { name: 'Units', rows: [['Serial'], ['BX-0001']] }] });

  const { preview } = await parseUnits(bytes);

  expect(preview).toMatchObject({ sheetNames: ['Cover', 'Units'], rowCount: 0, missingFields: ['serial'] });
});

test('a number cell with three decimals is not ambiguous', async () => {
  const bytes = await createWorkbook([
    ['Serial', 'Capacity (kWh)'],
    ['BX-0001', 5.015],
  ]);

  expect(getFieldValues(await parseUnits(bytes, { decimalSeparator: ',' }), 'capacityKwh')).toEqual([5.015]);
});

test('rejects a numeric serial of more than 15 digits', async () => {
  const { errors } = await parseUnits(await createWorkbook([['Serial'], [2025031400000010]]));

  expect(errors).toMatchObject([{ rowNumber: 2, field: 'serial', message: expect.stringContaining('rounded') }]);
});

test.each([
  ['a truncated workbook', SAMPLE.subarray(0, 3000), 'UNREADABLE_SPREADSHEET'],
  ['a ZIP that is not a workbook', zipSync({ 'units.csv': readSample('units.csv') }), 'UNREADABLE_SPREADSHEET'],
  ['a workbook with a corrupt sheet', corruptSheet(), 'UNREADABLE_SPREADSHEET'],
  ['a workbook that unpacks to 201 MB', zipSync({ [SHEET_PATH]: new Uint8Array(201 * 2 ** 20) }), 'FILE_TOO_LARGE'],
  ['a workbook that understates its unpacked size', declareSheetSize(100), 'UNREADABLE_SPREADSHEET'],
])('refuses %s', async (_description, bytes, code) => {
  await expect(parseUnits(bytes)).rejects.toMatchObject({ code });
});

test('refuses a workbook whose sheet does not match its CRC-32', async () => {
  const bytes = Buffer.from(zipSync(unzipSync(SAMPLE), { level: 0 }));
  bytes.write('<rox', bytes.indexOf('<row r="5"'));

  await expect(parseUnits(bytes)).rejects.toMatchObject({ code: 'UNREADABLE_SPREADSHEET' });
});
