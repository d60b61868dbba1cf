// Tests energy and power rating parsing.
import { expect, test } from 'vitest';

import { parseRating } from '../../../labels/values/rating.js';

test.each([
  ['4180kWh', 4180],
  ['4 180 KWH', 4180],
  ['4,180.5 kWh', 4180.5],
  ['4.180,5 kWh', 4180.5],
  ['4180,5 kWh', 4180.5],
  ['4180.125 kWh', 4180.125],
  ['0,800 kWh', 0.8],
  ['4,180,000 Wh', 4180],
  ['1.005 MWh', 1005],
  ['4,18 MWh', 4180],
])('reads %s as capacityKwh %d', (text, value) => {
  expect(parseRating(text)).toStrictEqual({ name: 'capacityKwh', value });
});

test('reads a JSON number with three decimals as a fraction', () => {
  expect(parseRating(4.608, 'kw')).toStrictEqual({ name: 'powerKw', value: 4.608 });
});

test('prefers the unit in rawValue to defaultUnit', () => {
  expect(parseRating('2 MW', 'kw')).toStrictEqual({ name: 'powerKw', value: 2000 });
});

test.each(['4,180 kWh', '4.180 kWh', '41,80,0 kWh', '0 kWh'])('returns a null value for %s', (text) => {
  expect(parseRating(text)).toStrictEqual({ name: 'capacityKwh', value: null });
});

test.each(['4180', '314 Ah', '2100 kVA', '-5 kW', '2 x 2090 kWh'])('returns null for %s', (text) => {
  expect(parseRating(text)).toBeNull();
});
