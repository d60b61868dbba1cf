// Tests matching headers to fields.
import { expect, test } from 'vitest';
import { assertRequestedMapping, mapColumns } from '../../imports/parsing/columnMapping.js';

function mapUnitColumns(headers, requestedMapping = {}) {
  return mapColumns({ kind: 'units', headers, requestedMapping });
}

test.each([
  ['S/N', 'serial'],
  ['SERIAL_NO.', 'serial'],
  ['qrCode', 'qrCode'],
  ['capacityKwh', 'capacityKwh'],
  ['Capacity', 'capacityKwh'],
  ['Rated energy in kW·h', 'capacityKwh'],
  ['Kapazität [kWh]', 'capacityKwh'],
  ['额定容量（kWh）', 'capacityKwh'],
  ['Capacity (MW)', 'powerKw'],
  ['Installed Capacity (MWelec)', 'powerKw'],
  ['power_kw', 'powerKw'],
  ['Mfg. date (dd/mm/yyyy)', 'manufactureDate'],
])('maps "%s" to %s', (header, fieldName) => {
  expect(mapUnitColumns([header])).toEqual({ [fieldName]: header });
});

test.each(['Capacity (Ah)', 'Power (kVA)', 'Summer Capacity (MW)', 'Shipping date', 'Plant'])(
  'maps "%s" to no field',
  (header) => {
    expect(mapUnitColumns([header])).toEqual({});
  },
);

test('prefers the more specific header to the earlier column', () => {
  const headers = ['County', 'Name', 'Site Name', 'Region'];

  expect(mapColumns({ kind: 'sites', headers, requestedMapping: {} })).toEqual({ name: 'Site Name', region: 'Region' });
});

test('requestedMapping replaces, removes or leaves each match', () => {
  const columnMapping = mapUnitColumns(['Serial', 'Tag', 'Model', 'Site'], { serial: 'Tag', siteName: null });

  expect(columnMapping).toEqual({ serial: 'Tag', model: 'Model' });
});

test.each([
  [{ serial: 'Tag' }, 'There is no column named "Tag"'],
  [{ capacityKwh: 'Capacity (MW)' }, `"Capacity (MW)" is in MW, so it can't fill Capacity (kWh)`],
])('refuses the requestedMapping %j', (requestedMapping, expectedMessage) => {
  const headers = ['Capacity (MW)'];

  expect(() => assertRequestedMapping({ kind: 'units', headers, requestedMapping })).toThrow(expectedMessage);
});
