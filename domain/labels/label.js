// Builds the result of a format parser: `{ fields, isUnitSpecific }`.

// An `itemId` is unique to one item but is not its serial, such as an asset number.
const UNIT_SPECIFIC_NAMES = ['serial', 'qualifiedSerial', 'itemId'];

/** Returns the value that all `entries` called `name` share, null when they differ, or undefined without any. */
function findUniqueValue(entries, name) {
  const values = new Set(entries.filter((entry) => entry.name === name).map((entry) => entry.value));
  return values.size > 1 ? null : [...values][0];
}

function findPreferredValue(entries, preferredName, fallbackName) {
  const preferredValue = findUniqueValue(entries, preferredName);
  return preferredValue === undefined ? findUniqueValue(entries, fallbackName) : preferredValue;
}

/**
 * Returns the label for `entries`, or null when there are none. An entry is `{ name, value }`, where `value` is null
 * when the label states it in an invalid or ambiguous form.
 */
export function createLabel(entries) {
  if (entries.length === 0) return null;

  const values = {
    serial: findPreferredValue(entries, 'serial', 'qualifiedSerial'),
    gtin: findUniqueValue(entries, 'gtin'),
    model: findPreferredValue(entries, 'model', 'partNumber'),
    batch: findUniqueValue(entries, 'batch'),
    manufactureDate: findUniqueValue(entries, 'manufactureDate'),
    capacityKwh: findUniqueValue(entries, 'capacityKwh'),
    powerKw: findUniqueValue(entries, 'powerKw'),
    chemistry: findUniqueValue(entries, 'chemistry'),
  };
  const presentValues = Object.entries(values).filter(([, value]) => value != null);
  return {
    fields: { serial: null, ...Object.fromEntries(presentValues) },
    isUnitSpecific: entries.some((entry) => UNIT_SPECIFIC_NAMES.includes(entry.name)),
  };
}

/** Returns a label without fields that cannot belong to one unit. */
export function createEmptyLabel() {
  return { fields: { serial: null }, isUnitSpecific: false };
}

/** Returns a label without fields whose whole payload may identify one unit. */
export function createOpaqueLabel() {
  return { fields: { serial: null }, isUnitSpecific: true };
}

/** Returns `label` with `passportUrl`, unless it describes a model or batch: a passport belongs to one battery. */
export function addPassportUrl(label, passportUrl) {
  if (!label.isUnitSpecific) return label;
  return { ...label, fields: { ...label.fields, passportUrl } };
}

/** Returns `label` without its fields, for a payload whose values are unreliable. */
export function clearFields(label) {
  return { ...label, fields: { serial: null } };
}
