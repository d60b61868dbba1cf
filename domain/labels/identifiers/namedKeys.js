// Reads keys such as "S/N" and "Rated power (kW)", which JSON, key-value text and manufacturer URLs share.
import { parseDate } from '../values/date.js';
import { parseGtin } from '../values/gtin.js';
import { parseRating } from '../values/rating.js';
import { createEntries } from './entries.js';

// Keys with several common meanings, such as "id", "type" and "date", are deliberately absent.
const DEFINITIONS = new Map([
  ...defineKeys({ name: 'serial' }, ['sn', 'serial', 'serialno', 'serialnr', 'serialnum', 'serialnumber', 'serno']),
  ...defineKeys({ name: 'serial' }, ['seriennummer', 'seriennr', '序列号']),
  ...defineKeys({ name: 'itemId' }, ['asset', 'assetid', 'assetno', 'assetnr', 'assetnumber', 'assettag']),
  ...defineKeys({ name: 'itemId' }, ['deviceid', 'unitid', 'uuid']),
  ...defineKeys({ name: 'model' }, ['model', 'modelname', 'modelno', 'modelnumber', 'productmodel', 'modell', '型号']),
  ...defineKeys({ name: 'partNumber' }, ['pn', 'partno', 'partnumber']),
  ...defineKeys({ name: 'productId' }, ['product', 'productcode', 'sku']),
  ...defineKeys({ name: 'gtin', parseValue: parseGtin }, ['gtin', 'ean', 'upc']),
  ...defineKeys({ name: 'batch' }, ['batch', 'batchno', 'batchnumber', 'lot', 'lotno', 'lotnumber']),
  ...defineKeys({ name: 'chemistry' }, ['chem', 'chemistry', 'batterychemistry', 'cellchemistry']),
  ...defineKeys({ name: 'manufactureDate', parseValue: parseDate }, [
    'dateofmanufacture',
    'manufactured',
    'manufacturedate',
    'manufacturingdate',
    'mfd',
    'mfgdate',
    'productiondate',
  ]),
]);

// Captures the unit that a key such as "capacityKwh" ends with.
const RATING_KEY_PATTERN = /^(?:rated|nominal|nameplate)?(?:capacity|energy|energycapacity|power)([km]?wh?)?$/;

function defineKeys(definition, keys) {
  return keys.map((key) => [key, definition]);
}

function normalizeKey(key) {
  return key.toLowerCase().replace(/[\s._/#()[\]-]/g, '');
}

/** A rating that is neither energy nor power, such as 314 Ah, has no value but still marks a product's nameplate. */
function readRating([key, rawValue]) {
  const match = key.match(RATING_KEY_PATTERN);
  return match && (parseRating(rawValue, match[1]) ?? { name: 'rating', value: null });
}

/** Returns the entries for `[key, rawValue]` pairs. Keys match without regard to case, spaces and punctuation. */
export function readNamedKeys(pairs) {
  const normalizedPairs = pairs.map(([key, rawValue]) => [normalizeKey(key), rawValue]);
  return [...createEntries(normalizedPairs, DEFINITIONS), ...normalizedPairs.map(readRating).filter(Boolean)];
}
