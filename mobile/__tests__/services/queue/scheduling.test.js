// Tests which action is sent next, and what each response does to an action.
import { createSchedule, getFailureChanges } from '../../../services/queue/scheduling.js';

function createAction(id, kind, payload, fields) {
  return { id, kind, status: 'pending', attempts: 0, payload, ...fields };
}

function createItemAction(id, kind, { itemId, stage = 'Packed', photoId, file }) {
  return createAction(id, kind, { unitId: 'unit-1', itemId, photoId }, { templateItem: { id: itemId, stage }, file });
}

const ACTIONS = [
  createItemAction('tick', 'updateEntry', { itemId: 'item-1' }),
  createItemAction('sameItemNote', 'updateEntry', { itemId: 'item-1' }),
  createItemAction('otherStageTick', 'updateEntry', { itemId: 'item-2', stage: 'InTransit' }),
  createItemAction('photo', 'addChecklistPhoto', { itemId: 'item-1', file: {} }),
  createItemAction('photoRemoval', 'removePhoto', { itemId: 'item-1', photoId: 'photo' }),
  createAction('advance', 'advanceUnit', { unitId: 'unit-1', fromStage: 'Packed' }),
  createAction('nextAdvance', 'advanceUnit', { unitId: 'unit-1', fromStage: 'InTransit' }),
  createAction('otherUnitAdvance', 'advanceUnit', { unitId: 'unit-2', fromStage: 'Dispatched' }),
  createAction('defect', 'reportDefect', { unitId: 'unit-1' }),
  createAction('resolution', 'resolveDefect', { unitId: 'unit-1', defectId: 'defect' }),
  createAction('checkpoint', 'addCheckpoint', { shipmentId: 'shipment-1' }),
  createAction('nextCheckpoint', 'addCheckpoint', { shipmentId: 'shipment-1' }),
  createAction('receipt', 'addReceipt', { shipmentId: 'shipment-1' }),
];
const getAction = (actionId) => ACTIONS.find(({ id }) => id === actionId);

function findBlockedIds({ failedId, laterIds, isTransient }) {
  const failedAction = { ...getAction(failedId), status: 'failed', error: { isTransient } };
  return [...createSchedule([failedAction, ...laterIds.map(getAction)]).blockedIds];
}

test.each([
  {
    actionIds: ['tick', 'otherUnitAdvance', 'photo', 'checkpoint'],
    expectedIds: ['tick', 'otherUnitAdvance', 'checkpoint'],
  },
  // The checkpoint's status moves the unit only if the advance is applied first.
  { actionIds: ['photo', 'advance', 'checkpoint', 'receipt'], expectedIds: ['photo'] },
])('of $actionIds, $expectedIds can be sent', ({ actionIds, expectedIds }) => {
  const { sendableActions } = createSchedule(actionIds.map(getAction));

  expect(sendableActions.map(({ id }) => id)).toEqual(expectedIds);
});

test.each([
  { failedId: 'tick', laterIds: ['sameItemNote', 'otherStageTick', 'photo'], expectedIds: ['sameItemNote'] },
  {
    failedId: 'tick',
    laterIds: ['advance', 'nextAdvance', 'otherUnitAdvance'],
    expectedIds: ['advance', 'nextAdvance'],
  },
  { failedId: 'otherStageTick', laterIds: ['advance'], expectedIds: [] },
  { failedId: 'photo', laterIds: ['tick', 'photoRemoval', 'advance'], expectedIds: ['photoRemoval', 'advance'] },
  { failedId: 'defect', laterIds: ['tick', 'resolution', 'advance'], expectedIds: ['resolution', 'advance'] },
  { failedId: 'resolution', laterIds: ['tick', 'advance'], expectedIds: ['advance'] },
  { failedId: 'checkpoint', laterIds: ['receipt', 'nextCheckpoint'], expectedIds: ['nextCheckpoint'] },
])('a refused $failedId blocks $expectedIds of $laterIds', ({ expectedIds, ...actionIds }) => {
  expect(findBlockedIds({ ...actionIds, isTransient: false })).toEqual(expectedIds);
});

test.each([
  {
    failedId: 'tick',
    laterIds: ['otherStageTick', 'defect', 'otherUnitAdvance'],
    expectedIds: ['otherStageTick', 'defect'],
  },
  { failedId: 'photo', laterIds: ['otherStageTick', 'advance'], expectedIds: ['advance'] },
])('a $failedId that used all its attempts blocks $expectedIds of $laterIds', ({ expectedIds, ...actionIds }) => {
  expect(findBlockedIds({ ...actionIds, isTransient: true })).toEqual(expectedIds);
});

test('a conflict is not sent and blocks nothing', () => {
  const { sendableActions } = createSchedule([
    { ...getAction('advance'), status: 'conflict' },
    getAction('nextAdvance'),
  ]);

  expect(sendableActions).toEqual([getAction('nextAdvance')]);
});

test.each([
  ['tick', { status: 503 }, 3, 'pending'],
  ['tick', { status: 503 }, 4, 'failed'],
  ['tick', { status: 408 }, 0, 'pending'],
  ['tick', { status: 429 }, 0, 'pending'],
  ['tick', { status: 400 }, 0, 'failed'],
  ['photo', { status: 413 }, 0, 'failed'],
  ['advance', { status: 409 }, 0, 'conflict'],
  ['advance', { status: 503 }, 4, 'failed'],
  ['advance', { status: 403, code: 'UNIT_NOT_ASSIGNED' }, 0, 'failed'],
])('%s with the response %j after %i attempts becomes %s', (actionId, error, attempts, expectedStatus) => {
  expect(getFailureChanges({ ...getAction(actionId), attempts }, error).status).toBe(expectedStatus);
});
