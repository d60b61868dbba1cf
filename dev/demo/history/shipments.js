// The API calls that every demo shipment is built from. A shipment is identified by its reference.
import { formatCalendarDate, getUnitIds } from '../batches.js';

export async function createShipment(demo, { batch, etaDayIndex, ...fields }) {
  const body = { ...fields, eta: formatCalendarDate(batch.getDay(etaDayIndex)), unitIds: getUnitIds(batch.units) };
  const { id, reference } = await demo.callRoute('operations', 'POST /shipments', body);
  demo.shipmentIdsByReference.set(reference, id);
}

/** `resource` is the last segment of the route's path. */
export function postToShipment(demo, resource, { login = 'operations', reference, ...fields }) {
  const shipmentId = demo.shipmentIdsByReference.get(reference);
  return demo.callRoute(login, `POST /shipments/:shipmentId/${resource}`, { shipmentId, ...fields });
}

export function addCheckpoint(demo, checkpoint) {
  return postToShipment(demo, 'checkpoints', checkpoint);
}

/** Marks the shipment as Delivered, and records that `login` received all of `units`. */
export async function deliverShipment(demo, { reference, destination, login, units }) {
  await addCheckpoint(demo, { reference, ...destination, status: 'Delivered', note: 'Offloaded and signed for' });
  await postToShipment(demo, 'receipts', { login, reference, receivedUnitIds: getUnitIds(units) });
}
