// Tests reading the numbers, dates and text of a column.
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { parseColumn } from '../../imports/parsing/cells.js';

/** Returns each cell's value, 'question' for an ambiguous cell and 'error' for an invalid one. */
function readCells(fieldName, cells, { header = 'Column', ...options } = {}) {
  const resultsByCell = parseColumn({ fieldName, header, cells, options });
  return [...resultsByCell.values()].map(({ value, question }) => value ?? (question ? 'question' : 'error'));
}

describe('numbers', () => {
  test.each([
    ['3727,5', 3727.5],
    ['3,727.5', 3727.5],
    ['3.727,5', 3727.5],
    ['3\u202f727,5', 3727.5],
    ["3'727.5", 3727.5],
    ['3.7275E+03', 3727.5],
    ['３７２７', 3727],
    ['0,125', 0.125],
    ['3727 kWh', 3727],
    ['1.005 MWh', 1005],
    ['3,727', 'question'],
    ['150.000', 'question'],
    ['2500 kW', 'error'],
    ['about 3727', 'error'],
    ['37,27,5', 'error'],
    ['1e999', 'error'],
  ])('reads the capacity %j as %j', (cell, expectedValue) => {
    expect(readCells('capacityKwh', [cell])).toEqual([expectedValue]);
  });

  test.each([
    ['Energy (Wh)', 0.005],
    ['Energy (K Wh)', 5],
    ['Energy (MWh)', 5000],
    ['Energy (megawatt-hours)', 5000],
  ])('reads 5 under "%s" as %d kWh', (header, expectedValue) => {
    expect(readCells('capacityKwh', ['5'], { header })).toEqual([expectedValue]);
  });

  test.each([
    [['12,5'], 3.727],
    [['12.5'], 3727],
    [['12,5', '12.5'], 'question'],
  ])('beside %j, reads "3,727" as %j', (otherCells, expectedValue) => {
    expect(readCells('capacityKwh', ['3,727', ...otherCells])[0]).toBe(expectedValue);
  });

  test('decimalSeparator settles an ambiguous cell and rejects one that contradicts it', () => {
    expect(readCells('capacityKwh', ['3,727', '12,5'], { decimalSeparator: '.' })).toEqual([3727, 'error']);
  });

  test.each([
    ['11.551', 11.551],
    ['−1,063', -1.063],
    ['1.5° W', -1.5],
    ['-1.5°', -1.5],
    ['-1.5 W', 'error'],
    ['48.1 N', 'error'],
  ])('reads the longitude %j as %j', (cell, expectedValue) => {
    expect(readCells('longitude', [cell])).toEqual([expectedValue]);
  });

  test.each([
    ['Latitude (°S)', 33.1, -33.1],
    ['Latitude (S)', '33.1 N', 33.1],
    ['Latitude (°S)', '-33.1', 'error'],
    ['Latitude (°N/°S)', '33.1', 33.1],
  ])('under "%s", reads %j as %j', (header, cell, expectedValue) => {
    expect(readCells('latitude', [cell], { header })).toEqual([expectedValue]);
  });
});

describe('dates', () => {
  const readDates = (cells, options) => readCells('manufactureDate', cells, options);

  test.each([
    '2025-03-14',
    '2025-03-14T23:30:00-05:00',
    '2025/3/14 9:05',
    '2025年3月14日',
    '20250314',
    '14.03.2025',
    '3/14/2025',
    '3/14/25',
    '14-Mar-25',
    '14th March 2025',
    'Friday, March 14, 2025',
    '45730',
    45730,
  ])('reads %j as 2025-03-14', (cell) => {
    expect(readDates([cell])).toEqual(['2025-03-14']);
  });

  test.each(['2025-02-30', '13/13/2025', 'March 2025', '2025', '14 Smarch 2025'])('rejects %j', (cell) => {
    expect(readDates([cell])).toEqual(['error']);
  });

  test.each([
    [[], 'question'],
    [['03/03/2025'], 'question'],
    [['25/03/2025'], '2025-02-01'],
    [['03/25/2025'], '2025-01-02'],
    [['25/03/2025', '03/25/2025'], 'question'],
  ])('beside %j, reads "01/02/2025" as %j', (otherCells, expectedValue) => {
    expect(readDates(['01/02/2025', ...otherCells])[0]).toBe(expectedValue);
  });

  test.each([
    [undefined, 'question'],
    ['DMY', '2014-03-25'],
    ['YMD', '2025-03-14'],
    ['MDY', 'error'],
  ])('with dateOrder %s, reads "25/03/14" as %j', (dateOrder, expectedValue) => {
    expect(readDates(['25/03/14'], { dateOrder })).toEqual([expectedValue]);
  });

  test('does not offer a reading of "31/01/24" that is in the future', () => {
    vi.setSystemTime('2026-03-01');
    onTestFinished(() => vi.useRealTimers());

    expect(readDates(['31/01/24'])).toEqual(['2024-01-31']);
  });

  test('takes the order that the header states', () => {
    expect(readDates(['01/02/2025'], { header: 'Built (mm/dd/yyyy)' })).toEqual(['2025-01-02']);
  });
});

test.each([
  ['chemistry', 'lfp', 'LFP'],
  ['chemistry', 'Zinc-air', 'Zinc-air'],
  ['name', 'Mill Lane\r\nphase 2', 'Mill Lane phase 2'],
  ['model', '#REF!', 'error'],
  ['qrCode', '1.23457E+11', 'error'],
  ['qrCode', 'u\u0308\u00a07', 'u\u0308\u00a07'],
])('reads the %s %j as %j', (fieldName, cell, expectedValue) => {
  expect(readCells(fieldName, [cell])).toEqual([expectedValue]);
});
