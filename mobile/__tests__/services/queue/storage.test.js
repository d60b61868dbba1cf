// Tests a queue as stored in format version 1, with every kind of action. Phones hold such queues: never edit the fixture.
import { getPhotoUrl } from '@cellhaul/domain';
import { queueText } from '../../../locales/queue.js';
import { applyPendingActions } from '../../../services/queue/projection.js';
import { getRecordId } from '../../../services/queue/scheduling.js';
import { createPhone } from '../../support/phone.js';
import { server } from '../../support/server.js';
import { launchServices, waitForStatuses } from '../../support/services.js';
import storedQueue from './formatVersion1.json';

let actions;
let initialRecords;
let syncedRecords;

/** `ids` replace the fixture's placeholders, such as {unitId}. */
async function createPhoneWithStoredQueue(ids) {
  const phone = await createPhone();
  const valuesByKey = JSON.parse(JSON.stringify(storedQueue).replace(/\{(\w+Id)\}/g, (_match, name) => ids[name]));
  for (const [key, value] of Object.entries(valuesByKey)) {
    await phone.adapters.storage.setItem(key, JSON.stringify(value));
    if (!value.file) continue;
    const { uri } = value.file.mimeType === 'image/jpeg' ? phone.device.createPhoto() : phone.device.createPdf();
    await phone.adapters.files.copyToDocuments(uri, value.file.path);
  }
  return phone;
}

function projectRecords(records) {
  const listActions = ({ id }) => actions.filter((action) => getRecordId(action) === id);
  return records.map((record) => applyPendingActions(record, listActions(record), server.managerClient.user));
}

function expectActionsApplied([unit, shipment]) {
  expect(unit.checklistEntries.find(({ itemId }) => itemId === actions[0].payload.itemId)).toMatchObject({
    done: true,
    note: 'Read at the display',
    at: '2026-03-02T08:01:00.000Z',
    readings: [{ id: actions[0].id, value: 30 }],
    photoUrls: [getPhotoUrl(actions[2].id)],
  });
  expect(unit).toMatchObject({
    stage: 'InTransit',
    stageEvents: [
      { toStage: 'FactoryRegistered' },
      { toStage: 'InTransit', note: 'Loaded', at: '2026-03-02T08:09:00.000Z' },
    ],
    documents: [{ id: actions[4].id, fileName: 'certificate.pdf', uploadedAt: '2026-03-02T08:05:00.000Z' }],
    defects: [
      {
        id: actions[5].id,
        status: 'Resolved',
        resolutionNote: 'Door replaced',
        reportedAt: '2026-03-02T08:06:00.000Z',
        resolvedAt: '2026-03-02T08:08:00.000Z',
        photoUrls: [getPhotoUrl(actions[6].id)],
      },
    ],
  });
  expect(shipment).toMatchObject({
    status: 'InTransit',
    checkpoints: [{ id: actions[9].id, location: 'Factory gate', at: '2026-03-02T07:30:00.000Z' }],
    receipts: [
      { receivedUnitIds: [unit.id], missingUnitIds: [], unexpectedCodes: ['BX-0002'], at: '2026-03-02T08:11:00.000Z' },
    ],
  });
}

beforeAll(async () => {
  const client = server.managerClient;
  const unit = await server.createUnitWithoutHistory({ stage: 'Packed', serial: 'BX-0001' });
  const shipment = await server.createShipment({ units: [unit] });
  const [item, ...otherItems] = await server.listTemplateItems('Packed');
  for (const otherItem of otherItems) await server.completeItem(unit, otherItem);
  const fetchRecords = () => Promise.all([server.getUnit(unit.id), server.getShipment(shipment.id)]);
  initialRecords = await fetchRecords();

  const phone = await createPhoneWithStoredQueue({
    userId: client.user.id,
    unitId: unit.id,
    shipmentId: shipment.id,
    itemId: item.id,
  });
  const app = await launchServices({ client, phone });
  actions = app.queue.getActions();
  await waitForStatuses(app, ['failed', 'conflict']);
  await app.queue.retryAction(app.queue.getActions()[0]);
  await waitForStatuses(app, ['conflict']);
  syncedRecords = await fetchRecords();
});

test('the server applies every action, with the time at which the work was done', () => {
  expectActionsApplied(syncedRecords);
});

test('the phone shows the same records before it syncs', () => {
  expectActionsApplied(projectRecords(initialRecords));
});

test('the phone shows no action twice on a record that already contains it', () => {
  expectActionsApplied(projectRecords(syncedRecords));
});

test("every action is described in the user's words", () => {
  expect(actions.map(queueText.describeAction)).toEqual([
    'Reading: 30\u00a0%',
    'Photo',
    'Photo',
    'Photo removed',
    'Certificate: certificate.pdf',
    'Defect: Dented door',
    'Photo of a defect',
    'Defect resolved: Door replaced',
    'Advance to In Transit · Loaded',
    'Checkpoint: Factory gate',
    'Receipt of 1 unit',
    'Advance to Packed',
  ]);
});
