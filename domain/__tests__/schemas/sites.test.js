// Tests the input schemas for sites.
import { expect, test } from 'vitest';
import { siteSchema } from '../../schemas/sites.js';
import { getInvalidFields } from '../support/parsing.js';

test.each([
  [{}, []],
  [{ latitude: 0, longitude: 0 }, []],
  [{ latitude: -90, longitude: 180 }, []],
  [{ latitude: null, longitude: null }, []],
  [{ latitude: 90.1, longitude: -180.1 }, ['latitude', 'longitude']],
  [{ latitude: 52 }, ['longitude']],
  [{ latitude: null, longitude: 1 }, ['longitude']],
  [{ name: ' ', region: undefined }, ['name', 'region']],
])('a site with %j has the invalid fields %j', (fields, expectedFields) => {
  expect(getInvalidFields(siteSchema, { name: 'Bramford', region: 'Suffolk', ...fields })).toEqual(expectedFields);
});
