// Computes the old and new values for an audit record.
import { isDeepStrictEqual } from 'node:util';

/** Returns `{ oldValues, newValues }` for those of `fieldNames` that differ. An absent field counts as null. */
export function getChangedValues(oldRecord, newRecord, fieldNames) {
  const oldValues = {};
  const newValues = {};
  for (const fieldName of fieldNames) {
    const oldValue = oldRecord[fieldName] ?? null;
    const newValue = newRecord[fieldName] ?? null;
    if (isDeepStrictEqual(oldValue, newValue)) continue;
    oldValues[fieldName] = oldValue;
    newValues[fieldName] = newValue;
  }
  return { oldValues, newValues };
}
