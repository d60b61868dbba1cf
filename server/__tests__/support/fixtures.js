// Creates test records through the API, so that they obey the rules of the product.
import { getChecklistRows, hasReachedStage } from '@cellhaul/domain';
import { createPdfFile, JPEG_FILE } from './files.js';

// Within the limits of every item in the default checklist.
const PASSING_READING = 50;

export const UNIT_FIELDS = {
  model: 'GridBlock 5000',
  capacityKwh: 5015,
  powerKw: 2500,
  chemistry: 'LFP',
  manufactureDate: '2026-03-01',
};

/** Returns the body of a 2xx response, and throws for any other. */
export async function getSuccessBody(responsePromise) {
  const { status, body } = await responsePromise;
  if (status >= 300) throw new Error(`Fixture request failed with status ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** `client` is signed in as a manager or an admin. */
export function createFixtures(client) {
  let recordCount = 0;
  const getUniqueSuffix = () => String((recordCount += 1)).padStart(4, '0');

  function getUnit(unitId) {
    return getSuccessBody(client.get(`/units/${unitId}`));
  }

  async function listTemplateItems(stage) {
    const { items } = await getSuccessBody(client.get(`/checklist-template-items?stage=${stage}`));
    return items;
  }

  async function completeItem(unit, item) {
    const key = { unitId: unit.id, itemId: item.id };
    if (item.photoRequired) await getSuccessBody(client.upload('/checklist-photos', { ...key, file: JPEG_FILE }));
    const measuredValue = item.measurement ? PASSING_READING : undefined;
    return getSuccessBody(client.put('/checklist-entries', { ...key, done: true, measuredValue }));
  }

  async function completeChecklist(unit, stage = unit.stage) {
    const rows = getChecklistRows(await getUnit(unit.id), await listTemplateItems(stage), stage);
    for (const { item, problems } of rows) if (problems.length > 0) await completeItem(unit, item);
  }

  /** Completes every checklist on the way. The checklist of `stage` itself stays empty. */
  async function advanceToStage(unit, stage) {
    let currentUnit = unit;
    while (!hasReachedStage(currentUnit, stage)) {
      await completeChecklist(currentUnit);
      currentUnit = await getSuccessBody(client.post(`/units/${unit.id}/advance`, { fromStage: currentUnit.stage }));
    }
    return currentUnit;
  }

  function assignUnit(unit, engineerId) {
    return getSuccessBody(client.put(`/units/${unit.id}/assignment`, { engineerId }));
  }

  async function createUnit({ stage = 'FactoryRegistered', engineerId, ...fields } = {}) {
    const body = { ...UNIT_FIELDS, serial: `UNIT-${getUniqueSuffix()}`, ...fields };
    const unit = await advanceToStage(await getSuccessBody(client.post('/units', body)), stage);
    return engineerId ? assignUnit(unit, engineerId) : unit;
  }

  function archiveUnit(unit) {
    return getSuccessBody(client.post(`/units/${unit.id}/archive`, { reason: 'Registered by mistake' }));
  }

  function getShipment(shipmentId) {
    return getSuccessBody(client.get(`/shipments/${shipmentId}`));
  }

  function createSite(fields) {
    return getSuccessBody(client.post('/sites', { name: `Site ${getUniqueSuffix()}`, region: 'Suffolk', ...fields }));
  }

  /** `statuses` are applied in order after the shipment is created. */
  async function createShipment({ units = [], statuses = [], ...fields } = {}) {
    const defaults = { reference: `SHIP-${getUniqueSuffix()}`, origin: 'Ningde', destination: 'Felixstowe' };
    const body = { ...defaults, unitIds: units.map(({ id }) => id), ...fields };
    let shipment = await getSuccessBody(client.post('/shipments', body));
    for (const status of statuses) {
      shipment = await getSuccessBody(client.post(`/shipments/${shipment.id}/status`, { status }));
    }
    return shipment;
  }

  async function createDocument(unit, { type = 'Certificate', status = 'Pending', file = createPdfFile() } = {}) {
    const document = await getSuccessBody(client.upload(`/units/${unit.id}/documents`, { type, file }));
    if (status === 'Pending') return document;
    if (status === 'Verified') return getSuccessBody(client.post(`/documents/${document.id}/verify`));
    return getSuccessBody(client.post(`/documents/${document.id}/reject`, { reason: 'Expired' }));
  }

  function createDefect(unit, fields) {
    const body = { description: 'Coolant leak at rack 3', isBlocking: true, ...fields };
    return getSuccessBody(client.post(`/units/${unit.id}/defects`, body));
  }

  return {
    getUnit,
    listTemplateItems,
    completeItem,
    completeChecklist,
    advanceToStage,
    assignUnit,
    createUnit,
    archiveUnit,
    getShipment,
    createSite,
    createShipment,
    createDocument,
    createDefect,
  };
}
