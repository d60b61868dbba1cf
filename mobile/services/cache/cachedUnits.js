// An index of the unit details in the query cache, for scanning and searching without a connection.
import { getUnitCodeKeys, resolveScannedUnit } from '@cellhaul/domain';
import { createStore } from 'zustand';
import { getPermittedData } from './queryState.js';

export function createCachedUnits(queryClient) {
  const unitsById = new Map();
  const unitsByCodeKey = new Map();
  // The maps are updated in place; the store only notifies components of a change.
  const store = createStore(() => ({ changeCount: 0 }));
  let unitList = null;

  function removeUnit(unit) {
    unitsById.delete(unit.id);
    for (const codeKey of getUnitCodeKeys(unit)) {
      if (unitsByCodeKey.get(codeKey) === unit) unitsByCodeKey.delete(codeKey);
    }
  }

  function addUnit(unit) {
    unitsById.set(unit.id, unit);
    for (const codeKey of getUnitCodeKeys(unit)) unitsByCodeKey.set(codeKey, unit);
  }

  queryClient.getQueryCache().subscribe(({ type, query }) => {
    const [resource, unitId] = query.queryKey;
    if (resource !== 'unit' || !['updated', 'removed'].includes(type)) return;

    const data = type === 'removed' ? undefined : getPermittedData(query.state);
    const unit = data?.archivedAt ? undefined : data;
    const previousUnit = unitsById.get(unitId);
    if (unit === previousUnit) return;

    if (previousUnit) removeUnit(previousUnit);
    if (unit) addUnit(unit);
    unitList = null;
    store.setState(({ changeCount }) => ({ changeCount: changeCount + 1 }));
  });

  return {
    subscribe: store.subscribe,
    /** Returns the same array until a unit changes. */
    listUnits: () => (unitList ??= [...unitsById.values()]),
    findUnitByCode: (payload) => resolveScannedUnit(payload, unitsByCodeKey),
  };
}
