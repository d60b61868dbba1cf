// Builds the pending actions of a unit, as arguments of `queue.enqueueAction`.

export function createUnitAction(kind, { id, serial }, fields) {
  return { kind, subject: serial, payload: { unitId: id, ...fields } };
}

export function createAdvanceAction(unit, note) {
  return createUnitAction('advanceUnit', unit, { fromStage: unit.stage, revertCount: unit.revertCount, note });
}

export function createChecklistAction(kind, unit, templateItem, fields) {
  return { ...createUnitAction(kind, unit, { itemId: templateItem.id, ...fields }), templateItem };
}
