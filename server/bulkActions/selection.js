// Selects the units of a bulk action: by pasted codes, and by whether the action is allowed for each.
import {
  canAccessUnit,
  findUnitWriteRefusal,
  getScanCodeKeys,
  indexUnitsByCodeKey,
  resolveScannedUnit,
} from '@cellhaul/domain';
import { listUnitsByCodeKeys } from '../units/queries.js';

/** Resolves each of `codes` as a scan. `units` are distinct, and in the order of `codes`. */
export async function resolveCodes(database, { user, codes }) {
  const unitsByCodeKey = indexUnitsByCodeKey(await listUnitsByCodeKeys(database, codes.flatMap(getScanCodeKeys)));
  const units = new Set();
  const notFoundCodes = [];
  const notAssignedCodes = [];
  for (const code of new Set(codes)) {
    const unit = resolveScannedUnit(code, unitsByCodeKey);
    if (!unit) notFoundCodes.push(code);
    else if (!canAccessUnit(user, unit)) notAssignedCodes.push(code);
    else units.add(unit);
  }
  return { units: [...units], notFoundCodes, notAssignedCodes };
}

/**
 * Calls `applyAction` once with those of `lockedUnits` that `user` may change and for which `findRefusal` returns null.
 * Returns `{ succeededUnitIds, refusals }`, both in the order of `unitIds`.
 */
export async function applyToAllowedUnits({ user, unitIds, lockedUnits, findRefusal = () => null, applyAction }) {
  const unitsById = new Map(lockedUnits.map((unit) => [unit.id, unit]));
  const allowedUnits = [];
  const refusals = [];
  for (const unitId of unitIds) {
    const unit = unitsById.get(unitId);
    const refusal = findUnitWriteRefusal(user, unit) ?? findRefusal(unit);
    if (!refusal) {
      allowedUnits.push(unit);
      continue;
    }
    const serial = unit && canAccessUnit(user, unit) ? unit.serial : undefined;
    refusals.push({ unitId, serial, code: refusal.code, message: refusal.message });
  }

  if (allowedUnits.length > 0) await applyAction(allowedUnits);
  return { succeededUnitIds: allowedUnits.map(({ id }) => id), refusals };
}
