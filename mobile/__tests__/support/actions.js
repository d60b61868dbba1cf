// Builds the arguments of `queue.enqueueAction`, as the hooks do.
import { createChecklistAction } from '../../services/queue/actions.js';

export { createAdvanceAction, createUnitAction } from '../../services/queue/actions.js';

export function createEntryAction(unit, templateItem, update = { done: true }) {
  return createChecklistAction('updateEntry', unit, templateItem, update);
}

export function createPhotoAction(unit, templateItem, file) {
  return { ...createChecklistAction('addChecklistPhoto', unit, templateItem), file };
}

export function createCheckpointAction({ id, reference }, location = 'Gate 2') {
  const payload = { shipmentId: id, location, at: new Date().toISOString() };
  return { kind: 'addCheckpoint', subject: reference, payload };
}
