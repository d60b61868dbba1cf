// Builds the pending actions that both a single unit's screens and the bulk actions queue.

export function createAdvanceAction({ id, serial, stage, revertCount }, note) {
  return { kind: 'advanceUnit', subject: serial, payload: { unitId: id, fromStage: stage, revertCount, note } };
}

export function createChecklistAction(kind, { id, serial }, templateItem, fields) {
  return { kind, subject: serial, templateItem, payload: { unitId: id, itemId: templateItem.id, ...fields } };
}
