// Tests finding the headers and the data rows in a sheet.
import { MAX_IMPORT_ROW_COUNT } from '@cellhaul/domain';
import { expect, test } from 'vitest';
import { getFieldValues, parseFile, parseUnits } from './support.js';

function createSerialList(rowCount) {
  return ['Serial', ...Array.from({ length: rowCount }, (_, index) => `BX-${index}`)].join('\n');
}

test.each([
  ['details above the header', 'Model:,GridBlock 5000,Order:,7\nSerial\nBX-0001\nBX-0002'],
  ['group names above the header', 'Unit,,Rating\nSerial,Model,kW\nBX-0001,A,5\nBX-0002,A,5'],
  ['a row of dashes', 'Serial\n------\nBX-0001\nBX-0002'],
  ['a repeated header', 'Serial\nBX-0001\nSerial\nBX-0002'],
  ['a header repeated in upper case', 'Serial\nBX-0001\nSERIAL\nBX-0002'],
  ['a header and units on each page', 'Serial,Power\n,MW\nBX-0001,2\nSerial,Power\n,MW\nBX-0002,2'],
  ['a totals row', 'Serial,Model,kW\nBX-0001,A,5\nBX-0002,A,5\nTotal,,10'],
])('registers no unit for %s', async (_description, text) => {
  const result = await parseUnits(text);

  expect(getFieldValues(result, 'serial')).toEqual(['BX-0001', 'BX-0002']);
  expect(result.errors).toEqual([]);
});

test('applies a row of units below the header', async () => {
  const { records } = await parseUnits('Serial,Capacity,Capacity\n-,[MWh],[MW]\nBX-0001,5,2');

  expect(records).toMatchObject([{ fields: { capacityKwh: 5000, powerKw: 2000 } }]);
});

test('keeps sites that resemble a row of units, a totals row or a header', async () => {
  const result = await parseFile('sites', 'Site,State,Type\nCedar Flats,VA\nTotal,Normandie,Site');

  expect(getFieldValues(result, 'name')).toEqual(['Cedar Flats', 'Total']);
});

test('finds unknown headers below a title', async () => {
  const { preview } = await parseUnits('Liste de colisage\nNuméro,Désignation,Poids\nBX-0001,A,38000');

  expect(preview).toMatchObject({ headers: ['Numéro', 'Désignation', 'Poids'], rowCount: 1 });
});

test('keeps the first row of a file that has no header', async () => {
  const result = await parseUnits('BX-0001\nBX-0002', { columnMapping: { serial: 'Column 1' } });

  expect(getFieldValues(result, 'serial')).toEqual(['BX-0001', 'BX-0002']);
});

test('gives blank, repeated and wrapped headers distinct one-line names', async () => {
  const { preview } = await parseUnits('Serial,,Note,Note,"Gross\nweight"\nBX-0001,a,b,c,d');

  expect(preview.headers).toEqual(['Serial', 'Column 2', 'Note', 'Note (column 4)', 'Gross weight']);
});

test('accepts MAX_IMPORT_ROW_COUNT rows', async () => {
  const { records } = await parseUnits(createSerialList(MAX_IMPORT_ROW_COUNT));

  expect(records.length).toBe(MAX_IMPORT_ROW_COUNT);
});

test.each([1, 1000])('refuses %i rows more than MAX_IMPORT_ROW_COUNT', async (excessCount) => {
  const text = createSerialList(MAX_IMPORT_ROW_COUNT + excessCount);

  await expect(parseUnits(text)).rejects.toMatchObject({ code: 'TOO_MANY_ROWS', status: 413 });
});

test.each([
  ['a digit in the row of units', 'Serial,Capacity,Power,Built\n,MWh,MW,ISO 8601\nBX-0001,5,2,'],
  ['mostly digits in the row of units', 'Serial,Capacity,Power,A,B\nCode 128,MWh,MW,ISO 8601,m3\nBX-0001,5,2,,'],
  ['the units above the header', ',MWh,MW\nSerial,Capacity,Power\nBX-0001,5,2'],
  ['dashes above the units', 'Serial,Capacity,Power\n---,---,---\n,MWh,MW\nBX-0001,5,2'],
  ['units as headers, below group names', 'Unit,Stored,Output\nSerial,MWh,MW\nBX-0001,5,2'],
  ['the units in its title', 'Packing list\nAll ratings in MWh and MW\nSerial,Capacity,Power\nBX-0001,5,2'],
  ['one unit in its title', 'Capacity in MWh\nSerial,Capacity,Power\nBX-0001,5,2000'],
  ['the units beside a label above it', 'Units:,MWh / MW\nLot 2\nSerial,Capacity,Power\nBX-0001,5,2'],
  ['a header whose unit overrides the title', 'Ratings in MWh/MW\nSerial,Capacity,Power (kW)\nBX-0001,5,2000'],
  ["the project's size in its title", 'Bramford 50 MW / 100 MWh\nSerial,Capacity,Power\nBX-0001,5000,2000'],
  ['"w/o" before the unit', 'Serial,Capacity (w/ reserve) (MWh),Power (w/o aux) (kW)\nBX-0001,5,2000'],
  ['"w/o" and no unit', 'Serial,Capacity (w. reserve),Power (w/o aux)\nBX-0001,5000,2000'],
])('scales the ratings of a table with %s', async (_description, text) => {
  expect(await parseUnits(text)).toMatchObject({
    records: [{ fields: { capacityKwh: 5000, powerKw: 2000 } }],
    errors: [],
  });
});

test('reads the only rating as power under the title "Capacity in MW"', async () => {
  const result = await parseUnits('Capacity in MW\nSerial,Model,Capacity\nBX-0001,A,2');

  expect(getFieldValues(result, 'powerKw')).toEqual([2000]);
});

test('adds a row of units that has a digit to unknown headers', async () => {
  const { preview } = await parseUnits('Serial,Model,Stockage,Puissance,Date\n,,MWh,MW,ISO 8601\nBX-0001,A,5,2,');

  expect(preview.headers).toEqual(['Serial', 'Model', 'Stockage (MWh)', 'Puissance (MW)', 'Date']);
});

test.each([
  ['Serial,Stockage,Puissance\n,MWh,MW', ['Serial', 'Stockage (MWh)', 'Puissance (MW)']],
  ['Numéro,Stockage,Puissance\n-,MWh,MW', ['Numéro', 'Stockage (MWh)', 'Puissance (MW)']],
  ['Order:,Bramford\nContainer,MWh,MW', ['Container', 'MWh', 'MW']],
])('reads the first rows %j as the headers %j', async (text, expectedHeaders) => {
  const { preview } = await parseUnits(`${text}\nBX-0001,5,2`);

  expect(preview).toMatchObject({ headers: expectedHeaders, rowCount: 1 });
});

test.each([
  ['other units in its header', 'Serial,Power (MW)\nBX-0001,2\n\nSerial,Power (kW)\nBX-0002,20', 4],
  ['another order of columns', 'Serial,Capacity,Power\nBX-0001,50,20\nSerial,Power,Capacity\nBX-0002,20,50', 3],
  ['another row of units', 'Serial,Power\n,MW\nBX-0001,2\nSerial,Power\n,kW\nBX-0002,20', 4],
  ['a row of units above it', 'Serial,Power\nBX-0001,2\n,MW\nSerial,Power\nBX-0002,20', 4],
  ['a unit in its title', 'Serial,Power\nBX-0001,2\nPower in MW\nSerial,Power\nBX-0002,20', 4],
])('refuses a second table with %s', async (_description, text, rowNumber) => {
  await expect(parseUnits(text)).rejects.toThrow(`Row ${rowNumber} has other headers or units than row 1.`);
});

test('refuses a first table that has fewer columns than the second', async () => {
  const text = 'Serial,Model\nBX-0001,A\nSerial,Model,Power\nBX-0002,A,20';

  await expect(parseUnits(text)).rejects.toThrow('Row 1 has other headers or units than row 3.');
});

test('keeps a first site whose country code is a unit symbol', async () => {
  const result = await parseFile('sites', 'Name,Region,Country\nShagaya,Al Jahra,KW');

  expect(getFieldValues(result, 'name')).toEqual(['Shagaya']);
});

test('does not read the hemisphere in "Longitude (°W)" as watts', async () => {
  const { records } = await parseFile('sites', 'Name,Region,Latitude (°N),Longitude (°W)\nCedar Flats,TX,31.2,97.5');

  expect(records).toMatchObject([{ fields: { latitude: 31.2, longitude: -97.5 } }]);
});
