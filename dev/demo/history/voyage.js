// The steps of a batch's voyage from the factory, through the port, to the warehouse.
import { completeChecklists, completeStage } from '../checklists.js';
import { OVERSEAS_FACTORY, PORT, VOYAGE_CHECKPOINTS, WAREHOUSE } from '../locations.js';
import { addCheckpoint, createShipment, deliverShipment } from './shipments.js';

const BOOKING_DAY_INDEX = 3;
const PORT_DAY_INDEX = 32;
const WAREHOUSE_DAY_INDEX = 35;

export function planVoyageSteps(demo, batch) {
  if (!batch.voyage) return [];
  const { units } = batch;
  const { reference, isHeldAtPort } = batch.voyage;

  function bookVoyage() {
    const route = { origin: OVERSEAS_FACTORY.location, destination: WAREHOUSE.location };
    return createShipment(demo, { batch, reference, ...route, etaDayIndex: WAREHOUSE_DAY_INDEX });
  }

  async function recordPortArrival() {
    await completeChecklists(demo, { login: 'operations', units, stage: 'InTransit' });
    await addCheckpoint(demo, { reference, ...PORT, status: 'AtPort', note: 'Discharged to the dangerous goods yard' });
  }

  function recordCustomsHold() {
    return addCheckpoint(demo, { reference, ...PORT, note: 'Held for a customs inspection. No release date yet.' });
  }

  async function storeUnits() {
    await deliverShipment(demo, { reference, destination: WAREHOUSE, login: 'warehouse', units });
    await completeStage(demo, { login: 'warehouse', units, stage: 'PortArrived' });
  }

  return [
    { dayIndex: BOOKING_DAY_INDEX, hour: 15, runStep: bookVoyage },
    ...VOYAGE_CHECKPOINTS.map(({ dayIndex, ...checkpoint }) => ({
      dayIndex,
      runStep: () => addCheckpoint(demo, { reference, ...checkpoint }),
    })),
    { dayIndex: PORT_DAY_INDEX, runStep: recordPortArrival },
    { dayIndex: WAREHOUSE_DAY_INDEX, hour: 11, runStep: isHeldAtPort ? recordCustomsHold : storeUnits },
  ];
}
