// Tests the bulk actions that move units between stages.
import { getStageRange } from '@cellhaul/domain';
import { describe, expect, test } from 'vitest';
import { getIds } from '../support/assertions.js';
import { sendConcurrently } from '../support/requests.js';
import { createTestContext } from '../support/testContext.js';
import { getOutcomes, runBulkAction } from './support.js';

const { managerClient, warehouseClient, ...fixtures } = await createTestContext();
const { completeChecklist, createDefect, getUnit, seedUnit } = fixtures;

async function seedCompleteUnit(stage) {
  const unit = await seedUnit({ stage });
  await completeChecklist(unit);
  return unit;
}

async function getStages(units) {
  const currentUnits = await Promise.all(getIds(units).map(getUnit));
  return currentUnits.map(({ stage }) => stage);
}

describe('advance', () => {
  test('moves each unit to its own next stage', async () => {
    const units = await Promise.all(['Packed', 'PortArrived'].map(seedCompleteUnit));

    await runBulkAction(warehouseClient, 'advance', units);

    expect(await getStages(units)).toEqual(['InTransit', 'WarehouseStored']);
  });

  test('applies the checklist gate, the defect rule and the role range to each unit', async () => {
    const units = [await seedUnit(), ...(await Promise.all(['Packed', 'Dispatched', 'Packed'].map(seedCompleteUnit)))];
    await createDefect(units[1]);

    const response = await runBulkAction(warehouseClient, 'advance', units);

    const expectedOutcomes = ['CHECKLIST_INCOMPLETE', 'BLOCKING_DEFECT', 'STAGE_FORBIDDEN', 'succeeded'];
    expect(getOutcomes(response, units)).toEqual(expectedOutcomes);
    expect(await getStages(units)).toEqual(['FactoryRegistered', 'Packed', 'Dispatched', 'InTransit']);
  });

  test('concurrent identical requests move a unit once', async () => {
    const unit = await seedCompleteUnit('InTransit');
    await completeChecklist(unit, 'PortArrived');

    const responses = await sendConcurrently(3, () => runBulkAction(warehouseClient, 'advance', [unit]));

    const outcomes = responses.flatMap((response) => getOutcomes(response, [unit]));
    expect(outcomes.sort()).toEqual(['STAGE_CONFLICT', 'STAGE_CONFLICT', 'succeeded']);
    expect(await getStages([unit])).toEqual(['PortArrived']);
  });

  test('refuses a unit whose revertCount differs', async () => {
    const unit = await seedCompleteUnit('Packed');

    const response = await runBulkAction(warehouseClient, 'advance', [unit], { revertCountByUnitId: { [unit.id]: 1 } });

    expect(getOutcomes(response, [unit])).toEqual(['STAGE_CONFLICT']);
  });
});

describe('revert', () => {
  test('a repeated request steps each unit back once', async () => {
    const units = [await seedUnit({ stage: 'Dispatched' }), await seedUnit()];
    await runBulkAction(managerClient, 'revert', units, { note: 'Wrong load' });

    const response = await runBulkAction(managerClient, 'revert', units, { note: 'Wrong load' });

    expect(getOutcomes(response, units)).toEqual(['STAGE_CONFLICT', 'NO_PREVIOUS_STAGE']);
    expect(await getStages(units)).toEqual(['WarehouseStored', 'FactoryRegistered']);
  });

  test('resetChecklist turns the entries of the earlier stage into history', async () => {
    const unit = await seedUnit({ stage: 'PortArrived' });
    await completeChecklist(unit, 'InTransit');

    await runBulkAction(managerClient, 'revert', [unit], { note: 'Redo', resetChecklist: true });

    const expectedEntries = { checklistEntries: [], supersededEntries: [{ done: true }, { done: true }] };
    expect(await getUnit(unit.id)).toMatchObject(expectedEntries);
  });
});

describe('deliver-direct', () => {
  const deliverDirect = (units) => runBulkAction(warehouseClient, 'deliver-direct', units, { reason: 'By road' });

  test('records one stage event for each stage up to Dispatched', async () => {
    const unit = await seedCompleteUnit('Packed');

    await deliverDirect([unit]);

    const { stage, stageEvents } = await getUnit(unit.id);
    expect(stage).toBe('Dispatched');
    expect(stageEvents.map(({ toStage }) => toStage)).toEqual(getStageRange('FactoryRegistered', 'Dispatched'));
    expect(stageEvents.at(-1)).toMatchObject({ fromStage: 'WarehouseStored', note: 'Delivered direct: By road' });
  });

  test('marks the 7 items of the skipped stages as not applicable', async () => {
    const unit = await seedUnit({ stage: 'InTransit' });

    await deliverDirect([unit]);

    const { checklistEntries } = await getUnit(unit.id);
    expect(checklistEntries).toMatchObject(Array(7).fill({ done: false, notApplicableReason: 'By road' }));
  });

  test('changes nothing on a unit whose Packed checklist is open', async () => {
    const unit = await seedCompleteUnit('FactoryRegistered');
    const unitBefore = await getUnit(unit.id);

    const { body } = await deliverDirect([unit]);

    expect(body.refusals).toMatchObject([{ message: "The Packed checklist isn't finished" }]);
    expect(await getUnit(unit.id)).toEqual(unitBefore);
  });

  test('refuses a dispatched unit and one with a blocking defect', async () => {
    const units = [await seedUnit({ stage: 'Dispatched' }), await seedUnit({ stage: 'InTransit' })];
    await createDefect(units[1]);

    expect(getOutcomes(await deliverDirect(units), units)).toEqual(['DIRECT_DELIVERY_REFUSED', 'BLOCKING_DEFECT']);
  });
});
