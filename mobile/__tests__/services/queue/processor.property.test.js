// Drives the real queue against the real server with random faults and kills. docs/offline.md gives the settings.
import { FINAL_STAGE, getNextStage } from '@cellhaul/domain';
import * as fc from 'fast-check';
import { getRecordId } from '../../../services/queue/scheduling.js';
import {
  createAdvanceAction,
  createCheckpointAction,
  createEntryAction,
  createPhotoAction,
  createUnitAction,
} from '../../support/actions.js';
import { createFaultyPhone } from '../../support/faultyPhone.js';
import { server } from '../../support/server.js';

const ACTION_COUNT = Number(process.env.QUEUE_TEST_ACTION_COUNT ?? 150);
const SEED = Number(process.env.QUEUE_TEST_SEED ?? 1);
const ACTIONS_PER_SCENARIO = 50;

// Each action has a unique marker, which the server stores with it: its note, description or location, or its id.
const APPLIED_ACTIONS_QUERY = `
  SELECT "recordId", marker FROM (
    SELECT unit_id AS "recordId", recorded_at, by_user_id,
           CASE action WHEN 'checklist.update' THEN new_values ->> 'note'
                       WHEN 'defect.report' THEN subject
                       ELSE record_id::text END AS marker
    FROM audit_records
    UNION ALL SELECT unit_id, recorded_at, by_user_id, note FROM stage_events
    UNION ALL SELECT shipment_id, recorded_at, by_user_id, location FROM checkpoints
  ) AS writes
  WHERE by_user_id = $1 AND marker IS NOT NULL
  ORDER BY recorded_at`;

const getMarker = ({ id, payload }) => payload.note ?? payload.description ?? payload.location ?? id;

const ACTION_FACTORIES = {
  note: ({ unit, item, marker }) => createEntryAction(unit, item, { note: marker }),
  photo: ({ unit, item, device }) => createPhotoAction(unit, item, device.createPhoto()),
  document: ({ unit, device }) => ({
    ...createUnitAction('uploadDocument', unit, { type: 'Other' }),
    file: device.createPdf(),
  }),
  defect: ({ unit, marker }) => createUnitAction('reportDefect', unit, { description: marker, isBlocking: false }),
  advance: ({ unit, marker }) => createAdvanceAction(unit, marker),
  checkpoint: ({ shipment, marker }) => createCheckpointAction(shipment, marker),
};

function createRareArbitrary(arbitrary, commonArbitrary) {
  return fc.oneof({ arbitrary: commonArbitrary, weight: 5 }, { arbitrary, weight: 1 });
}

const faultsArbitrary = fc.array(fc.constantFrom('dropRequest', 'dropResponse', 'unavailable', 'captivePortal'), {
  maxLength: 3,
});
const stepArbitrary = fc.record({
  kind: fc.constantFrom(...Object.keys(ACTION_FACTORIES)),
  unitIndex: fc.nat(2),
  // The faults of the successive requests for this step's action. Five 503s make it fail.
  faults: createRareArbitrary(fc.oneof(faultsArbitrary, fc.constant(Array(5).fill('unavailable'))), faultsArbitrary),
  killStepCount: createRareArbitrary(fc.integer({ min: 1, max: 20 }), fc.constant(null)),
  event: createRareArbitrary(
    fc.constantFrom('goOffline', 'goOnline', 'retry', 'moveUnit'),
    fc.constantFrom('none', 'sync'),
  ),
});
const scenarioArbitrary = fc.array(stepArbitrary, { minLength: ACTIONS_PER_SCENARIO, maxLength: ACTIONS_PER_SCENARIO });

/** Another user's advance, which makes the server refuse the phone's advance from the same stage. */
async function moveUnit({ id }) {
  const { stage } = await server.getUnit(id);
  await server.managerClient.post(`/units/${id}/advance`, { fromStage: stage });
}

/** The device is read first, so that an action which moves to the server between the two reads is seen. */
async function expectNothingLost({ phone, client, confirmedActions }) {
  const storedActions = await phone.listStoredActions();
  const rows = await server.queryRows(APPLIED_ACTIONS_QUERY, [client.user.id]);
  const knownMarkers = new Set([...storedActions.map(getMarker), ...rows.map(({ marker }) => marker)]);
  expect(confirmedActions.filter((action) => !knownMarkers.has(getMarker(action)))).toEqual([]);
}

async function expectAppliedOnceInOrder({ phone, client, confirmedActions }) {
  const rows = await server.queryRows(APPLIED_ACTIONS_QUERY, [client.user.id]);
  const conflicts = await phone.listStoredActions();
  expect(conflicts.filter(({ kind, status }) => kind !== 'advanceUnit' || status !== 'conflict')).toEqual([]);
  expect(new Set(rows.map(({ marker }) => marker)).size).toBe(rows.length);

  const appliedActions = confirmedActions.filter((action) => rows.some(({ marker }) => marker === getMarker(action)));
  expect(appliedActions).toEqual(confirmedActions.filter((action) => !conflicts.some(({ id }) => id === action.id)));

  // A failed upload does not hold up its record's later actions, so it alone can be applied after them.
  const orderedActions = appliedActions.filter(({ id, file }) => !file || !phone.failedActionIds.has(id));
  for (const recordId of new Set(orderedActions.map(getRecordId))) {
    const expectedMarkers = orderedActions.filter((action) => getRecordId(action) === recordId).map(getMarker);
    const recordRows = rows.filter((row) => row.recordId === recordId && expectedMarkers.includes(row.marker));
    expect(recordRows.map(({ marker }) => marker)).toEqual(expectedMarkers);
  }
  return { applied: appliedActions.length, conflicts: confirmedActions.length - appliedActions.length };
}

async function runScenario(steps) {
  const client = await server.createClient('manager');
  const [shipment, ...units] = await Promise.all([
    server.createShipment(),
    ...[0, 1, 2].map(() => server.createUnit()),
  ]);
  const [item] = await server.listTemplateItems(FINAL_STAGE);
  const phone = await createFaultyPhone(client, units);
  const scenario = { phone, client, confirmedActions: [] };

  for (const [index, { kind, unitIndex, faults, killStepCount, event }] of steps.entries()) {
    const unit = units[unitIndex];
    const fields = ACTION_FACTORIES[kind]({ unit, shipment, item, device: phone.device, marker: `Step ${index}` });
    if (killStepCount) phone.scheduleKill(killStepCount);
    const action = await phone.enqueueAction(fields, faults);
    if (action) scenario.confirmedActions.push(action);
    if (action && kind === 'advance') unit.stage = getNextStage(unit.stage) ?? unit.stage;

    if (event === 'goOffline') phone.goOffline();
    if (event === 'goOnline') phone.goOnline();
    if (event === 'retry') await phone.retryFailedActions();
    if (event === 'moveUnit') await moveUnit(unit);
    if (event === 'sync') await phone.waitUntilIdle();
    await expectNothingLost(scenario);
  }

  await phone.drainQueue();
  const outcomeCounts = await expectAppliedOnceInOrder(scenario);
  expect(await phone.listStoredFiles()).toEqual([]);
  phone.close();
  return {
    actions: steps.length,
    confirmed: scenario.confirmedActions.length,
    ...outcomeCounts,
    failedThenRetried: phone.failedActionIds.size,
    ...phone.faultCounts,
  };
}

test(
  'every confirmed action is applied once and in order, is still on the device, or is a conflict',
  async () => {
    // With no checklist to complete, an advance is refused only when another user has moved the unit.
    await server.queryRows('UPDATE checklist_template_items SET retired_at = now() WHERE stage <> $1', [FINAL_STAGE]);
    const totals = {};

    const property = fc.asyncProperty(scenarioArbitrary, async (steps) => {
      for (const [name, count] of Object.entries(await runScenario(steps))) totals[name] = (totals[name] ?? 0) + count;
    });
    await fc.assert(property, {
      seed: SEED,
      numRuns: Math.ceil(ACTION_COUNT / ACTIONS_PER_SCENARIO),
      unbiased: true,
      endOnFailure: true,
    });

    if (process.env.QUEUE_TEST_ACTION_COUNT) console.info(totals);
    expect(Object.keys(totals).filter((name) => totals[name] === 0)).toEqual([]);
  },
  60_000 + ACTION_COUNT * 500,
);
