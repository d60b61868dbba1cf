// The steps of a batch's delivery by road: from the warehouse after a voyage, and otherwise direct from the factory.
import { completeStage } from '../checklists.js';
import { DOMESTIC_FACTORY, WAREHOUSE } from '../locations.js';
import { addCheckpoint, createShipment, deliverShipment } from './shipments.js';

const ARRIVAL_DAY_INDEX = 43;
const DIRECT_ARRIVAL_DAY_INDEX = 8;
const DIRECT_DELIVERY_REASON = 'By road from the factory to site';

export function getArrivalDayIndex(batch) {
  return batch.voyage ? ARRIVAL_DAY_INDEX : DIRECT_ARRIVAL_DAY_INDEX;
}

function getOrigin(batch) {
  return batch.voyage ? WAREHOUSE : DOMESTIC_FACTORY;
}

function createDelivery(demo, batch, reference) {
  const route = { origin: getOrigin(batch).location, destination: batch.site.name, destinationSiteId: batch.siteId };
  return createShipment(demo, { batch, reference, ...route, etaDayIndex: getArrivalDayIndex(batch) });
}

export function planDeliverySteps(demo, batch) {
  if (!batch.delivery) return [];
  const { units, site } = batch;
  const { reference, engineer, assignedUnitCount = units.length } = batch.delivery;

  async function bookDelivery() {
    await createDelivery(demo, batch, reference);
    const assignment = { units: units.slice(0, assignedUnitCount), engineerId: demo.users[engineer].id };
    await demo.callBulkAction('operations', 'assign-engineer', assignment);
  }

  async function dispatchUnits() {
    if (batch.voyage) await completeStage(demo, { login: 'warehouse', units, stage: 'WarehouseStored' });
    else await demo.callBulkAction('warehouse', 'deliver-direct', { units, reason: DIRECT_DELIVERY_REASON });
  }

  function recordDeparture() {
    return addCheckpoint(demo, { reference, ...getOrigin(batch), note: 'Loaded on low-loaders, lashings checked' });
  }

  async function receiveUnits() {
    const destination = { location: site.name, latitude: site.latitude, longitude: site.longitude };
    await deliverShipment(demo, { reference, destination, login: engineer, units });
    await completeStage(demo, { login: engineer, units, stage: 'Dispatched' });
  }

  const dailyActions = [bookDelivery, dispatchUnits, recordDeparture, receiveUnits];
  const firstDayIndex = getArrivalDayIndex(batch) - dailyActions.length + 1;
  return dailyActions.map((runStep, index) => ({ dayIndex: firstDayIndex + index, runStep }));
}

export function planCancelledDeliverySteps(demo, batch) {
  if (!batch.cancelledDelivery) return [];
  const { reference } = batch.cancelledDelivery;
  const note = 'The grid connection is delayed, so the units stay in the warehouse';
  const cancellation = { reference, ...WAREHOUSE, status: 'Cancelled', note };
  return [
    { dayIndex: ARRIVAL_DAY_INDEX - 2, runStep: () => createDelivery(demo, batch, reference) },
    { dayIndex: ARRIVAL_DAY_INDEX - 1, runStep: () => addCheckpoint(demo, cancellation) },
  ];
}
