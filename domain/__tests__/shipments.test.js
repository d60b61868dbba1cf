// Tests shipment transitions and their effects on units.
import { expect, test } from 'vitest';
import {
  findMembershipRefusal,
  findStatusChangeRefusal,
  getCheckpointStatus,
  getStatusChangeEffect,
  isShipmentActive,
  isShipmentOverdue,
  isUnitForAnotherSite,
  SHIPMENT_STATUSES,
} from '../shipments.js';

const STATUS_CHANGED_AT = '2026-03-01T08:00:00.000Z';

test.each([
  ['Planned', ['InTransit', 'Cancelled']],
  ['InTransit', ['AtPort', 'Delivered', 'Cancelled']],
  ['AtPort', ['InTransit', 'Delivered', 'Cancelled']],
  ['Delivered', []],
  ['Cancelled', []],
])('%s can change to %j', (status, expectedStatuses) => {
  const shipment = { status, unitCount: 1 };

  expect(SHIPMENT_STATUSES.filter((nextStatus) => !findStatusChangeRefusal(shipment, nextStatus))).toEqual(
    expectedStatuses,
  );
});

test('a shipment is active until it is delivered or cancelled', () => {
  expect(SHIPMENT_STATUSES.filter((status) => !isShipmentActive({ status }))).toEqual(['Delivered', 'Cancelled']);
});

test('an empty shipment can change to Cancelled but not to InTransit', () => {
  const shipment = { status: 'Planned', unitCount: 0 };

  expect(findStatusChangeRefusal(shipment, 'Cancelled')).toBeNull();
  expect(findStatusChangeRefusal(shipment, 'InTransit').code).toBe('SHIPMENT_EMPTY');
});

test.each([
  ['InTransit', 'InTransit', ['Packed'], ['InTransit', 'WarehouseStored']],
  ['AtPort', 'PortArrived', ['InTransit'], ['Packed', 'WarehouseStored']],
  ['Delivered', null, [], ['Packed', 'InTransit', 'WarehouseStored']],
])('the status %s has toStage %s for the units at %j', (status, toStage, movedStages, unmovedStages) => {
  const buildUnits = (stages) => stages.map((stage) => ({ stage }));

  const effect = getStatusChangeEffect(buildUnits(['Packed', 'InTransit', 'WarehouseStored']), status);

  expect(effect).toEqual({ toStage, movedUnits: buildUnits(movedStages), unmovedUnits: buildUnits(unmovedStages) });
});

test.each([
  [{ status: 'Planned', unitCount: 1 }, 'InTransit'],
  [{ status: 'Planned', unitCount: 0 }, null],
  [{ status: 'AtPort', unitCount: 1 }, null],
])('a checkpoint without a status changes %j to %s', (fields, expectedStatus) => {
  expect(getCheckpointStatus({ ...fields, statusChangedAt: null }, { at: STATUS_CHANGED_AT })).toBe(expectedStatus);
});

test.each([
  [{ status: 'AtPort', at: STATUS_CHANGED_AT }, 'AtPort'],
  [{ status: 'AtPort', at: '2026-03-01T07:59:59.999Z' }, null],
  [{ status: 'Planned', at: STATUS_CHANGED_AT }, null],
  [{ status: 'InTransit', at: STATUS_CHANGED_AT }, null],
])('the checkpoint %j changes a shipment in transit to %s', (checkpoint, expectedStatus) => {
  const shipment = { status: 'InTransit', unitCount: 1, statusChangedAt: STATUS_CHANGED_AT };

  expect(getCheckpointStatus(shipment, checkpoint)).toBe(expectedStatus);
});

test.each([
  [{ status: 'InTransit', eta: '2026-02-28' }, true],
  [{ status: 'InTransit', eta: '2026-03-01' }, false],
  [{ status: 'InTransit', eta: null }, false],
  [{ status: 'Delivered', eta: '2026-02-28' }, false],
])('on 1 March, isShipmentOverdue for %j is %s', (shipment, isExpected) => {
  expect(isShipmentOverdue(shipment, '2026-03-01')).toBe(isExpected);
});

test.each([
  [{ shipmentId: null }, undefined],
  [{ shipmentId: 'shipment-id' }, undefined],
  [{ shipmentId: 'other-id' }, 'UNIT_IN_ACTIVE_SHIPMENT'],
  [{ shipmentId: null, archivedAt: STATUS_CHANGED_AT }, 'UNIT_ARCHIVED'],
])('loading the unit %j has the refusal code %s', (unit, expectedCode) => {
  expect(findMembershipRefusal(unit, 'shipment-id')?.code).toBe(expectedCode);
});

test.each([
  ['site-a', 'site-b', true],
  ['site-a', 'site-a', false],
  [null, 'site-b', false],
  ['site-a', null, false],
])('isUnitForAnotherSite for siteId %s and destinationSiteId %s is %s', (siteId, destinationSiteId, isExpected) => {
  expect(isUnitForAnotherSite({ siteId }, { destinationSiteId })).toBe(isExpected);
});

test('a status change moves no archived unit', () => {
  const unit = { stage: 'Packed', archivedAt: '2026-03-01T08:00:00.000Z' };

  expect(getStatusChangeEffect([unit], 'InTransit').movedUnits).toEqual([]);
});
