// Tests that each way of saving a CSV file gives the records of the clean file.
import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import { createPdfFile, JPEG_FILE } from '../support/files.js';
import { getFieldValues, parseFile, parseUnits, readSample } from './support.js';

const SAMPLE = readSample('units.csv').toString();
const SAMPLE_VALUES = [
  ['BX-0001', 'GridBlock 5000', 5015.5, 2500, 'LFP', '2025-03-14', 'Pad A-01', 'München Süd'],
  ['BX-0002', 'GridBlock 3700, liquid-cooled', 3727.25, 1863.5, 'NMC', '2025-11-02', 'Pad A-02', 'München Süd'],
  ['000731', 'GridBlock 250', 250, 125, 'LFP', '2024-01-31'],
];

function replaceDelimiter(delimiter) {
  return SAMPLE.replace(/,(?! )/g, delimiter);
}

test.each([
  ['no change', SAMPLE],
  ['a byte order mark', `\ufeff${SAMPLE}`],
  ['Windows-1252', iconv.encode(SAMPLE, 'cp1252')],
  ['UTF-16 and tabs', iconv.encode(replaceDelimiter('\t'), 'utf-16')],
  ['decomposed accents', SAMPLE.normalize('NFD')],
  ['no-break spaces', SAMPLE.replaceAll(' ', '\u00a0')],
  ['CR line ends', SAMPLE.replaceAll('\n', '\r')],
  ['mixed line ends', SAMPLE.replace('\n', '\r\n')],
  ['a space after each delimiter', replaceDelimiter(', ')],
  ['semicolons and decimal commas', replaceDelimiter(';').replaceAll('.', ',')],
  ['a sep= line', `sep=|\n${replaceDelimiter('|')}`],
  ['a title that has commas, above semicolons', `Packing list, order 7, lot 2, final\n\n${replaceDelimiter(';')}`],
  ['a delimiter at the end of each data row', SAMPLE.replace(/(?<=\d)\n/g, ',\n')],
  ['a formula that keeps leading zeros', SAMPLE.replace('000731', '="000731"')],
  ['rows of delimiters and spaces', `${SAMPLE},,,,,,,\n   \n`],
])('reads the sample with %s', async (_description, content) => {
  const { records, errors } = await parseFile('units', content);

  expect(errors).toEqual([]);
  expect(records.map(({ fields }) => Object.values(fields))).toEqual(SAMPLE_VALUES);
});

test.each([
  ['cp1252', 'Conceição'],
  ['cp1252', '“Äänekoski” – 40 °C'],
  ['utf-8', '江苏储能电站'],
  ['utf-16', 'Уфа'],
])('reads a %s file with the site %s', async (encoding, name) => {
  const result = await parseFile('sites', iconv.encode(`Site name,Region\n${name},North`, encoding));

  expect(getFieldValues(result, 'name')).toEqual([name]);
});

test('rowNumber counts titles and empty rows, but not a line break in a cell', async () => {
  const { errors } = await parseUnits('Packing list\n\nSerial,Model\nBX-0001,"Grid\nBlock"\n\n,\nBX,GridBlock\n');

  expect(errors).toEqual([
    { rowNumber: 7, field: 'serial', message: '"BX": A serial number has 4 to 40 letters, digits and dashes' },
  ]);
});

test('keeps a quotation mark inside an unquoted cell', async () => {
  expect(getFieldValues(await parseUnits('Serial,Model\nBX-0001,19" rack'), 'model')).toEqual(['19" rack']);
});

test('rejects a row in which an unquoted decimal comma shifts the cells', async () => {
  const result = await parseUnits('Serial,Capacity (kWh),Power (kW)\nBX-0001,3727,5,2500');

  expect(result).toMatchObject({ records: [], errors: [{ rowNumber: 2, field: null }] });
});

test('names the row of an unclosed quotation mark', async () => {
  await expect(parseUnits('Serial,Model\nBX-0001,A\nBX-0002,"B\nBX-0003,C')).rejects.toMatchObject({
    code: 'UNREADABLE_SPREADSHEET',
    message: expect.stringContaining('Row 3 '),
  });
});

test.each([
  ['an empty file', '', 'UNREADABLE_SPREADSHEET'],
  ['a file of empty rows', ',,\n\n', 'UNREADABLE_SPREADSHEET'],
  ['a row of 1,001 columns', 'a,'.repeat(1001), 'UNREADABLE_SPREADSHEET'],
  ['a JPEG', JPEG_FILE.bytes, 'UNSUPPORTED_FILE_TYPE'],
  ['a PDF', createPdfFile().bytes, 'UNSUPPORTED_FILE_TYPE'],
])('refuses %s', async (_description, content, code) => {
  await expect(parseUnits(content)).rejects.toMatchObject({ code });
});
