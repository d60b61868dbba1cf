// Tests the demo data through the API, and the error messages of `npm run dev`.
import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import {
  ATTENTION_KINDS,
  canMoveIntoStage,
  DEFECT_STATUSES,
  DOCUMENT_STATUSES,
  findIncompleteItems,
  findReadinessProblem,
  hasLeftStage,
  isShipmentOverdue,
  SHIPMENT_STATUSES,
  STAGES,
} from '@cellhaul/domain';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { formatCalendarDate } from '../dev/demo/batches.js';
import { ACCEPTANCE_RECORDS, DEMO_USERS, EXAMPLE_RECORDS } from '../dev/demo/names.js';
import { createTestDatabase } from '../server/__tests__/support/database.js';
import { getSuccessBody, UNIT_FIELDS } from '../server/__tests__/support/fixtures.js';
import { createDemoServer } from './support/demoServer.js';
import { findFreePorts, startListener } from './support/listener.js';

function getDistinctValues(records, fieldName) {
  return new Set(records.map((record) => record[fieldName]));
}

describe('the demo data', () => {
  // The records are read once, before the acceptance checks change them.
  let server, managerClient, engineerClient, units, shipments, templateItems;
  const getUnit = (serial) => units.find((unit) => unit.serial === serial);
  const getShipment = (reference) => shipments.find((shipment) => shipment.reference === reference);
  const listItems = async (path) => (await getSuccessBody(managerClient.get(`${path}?limit=200`))).items;

  async function listDetails(path) {
    const items = await listItems(path);
    return Promise.all(items.map(({ id }) => getSuccessBody(managerClient.get(`${path}/${id}`))));
  }

  beforeAll(async () => {
    server = await createDemoServer();
    managerClient = await server.signIn(DEMO_USERS.manager.email);
    engineerClient = await server.signIn(DEMO_USERS.engineer.email);
    units = await listDetails('/units');
    shipments = await listDetails('/shipments');
    templateItems = await listItems('/checklist-template-items');
  });
  afterAll(() => server?.close());

  test('has units at every stage, and shipments, documents and defects in every status', () => {
    const documents = units.flatMap((unit) => unit.documents);
    const defects = units.flatMap((unit) => unit.defects);

    expect(units).toHaveLength(100);
    expect(getDistinctValues(units, 'stage')).toEqual(new Set(STAGES));
    expect(getDistinctValues(shipments, 'status')).toEqual(new Set(SHIPMENT_STATUSES));
    expect(getDistinctValues(documents, 'status')).toEqual(new Set(DOCUMENT_STATUSES));
    expect(getDistinctValues(defects, 'status')).toEqual(new Set(DEFECT_STATUSES));
  });

  test('records each stage event at the time of the work, in chronological order', () => {
    for (const { stageEvents } of units) {
      expect(stageEvents.map(({ recordedAt }) => recordedAt)).toEqual(stageEvents.map(({ at }) => at).sort());
    }
  });

  test('attributes each stage event to a role that may make it', async () => {
    const usersById = new Map((await listItems('/users')).map((user) => [user.id, user]));
    const events = units.flatMap((unit) => unit.stageEvents.slice(1));

    expect(events.filter(({ byUserId, toStage }) => !canMoveIntoStage(usersById.get(byUserId), toStage))).toEqual([]);
  });

  test('leaves an item of a past stage open only on the unit that a shipment moved past it', () => {
    const hasOpenItem = (unit) =>
      STAGES.some((stage) => hasLeftStage(unit, stage) && findIncompleteItems(unit, templateItems, stage).length > 0);

    expect(units.filter(hasOpenItem)).toMatchObject([{ serial: EXAMPLE_RECORDS.openItemSerial }]);
  });

  test('has a current, final handover for each unit in operation', () => {
    const operatingUnits = units.filter(({ stage }) => stage === 'ActiveOperation');

    expect(new Set(operatingUnits.map(findReadinessProblem))).toEqual(new Set([null]));
  });

  test.each([
    [
      'handedOverSerial',
      'checklistEntries',
      { readings: [expect.objectContaining({ value: 0.8 }), expect.anything()] },
    ],
    ['resolvedDefectSerial', 'defects', { isBlocking: true, status: 'Resolved' }],
    ['rejectedDocumentSerial', 'documents', { status: 'Rejected' }],
    ['revertedSerial', 'stageEvents', { fromStage: 'AcInstallation', toStage: 'DcInstallation' }],
    ['punchListSerial', 'defects', { isBlocking: false, status: 'Open' }],
    ['blockedSerial', 'defects', { isBlocking: true, status: 'Open' }],
    ['notApplicableSerial', 'checklistEntries', { notApplicableReason: expect.any(String) }],
  ])('has the example %s in its %s', (name, listName, expectedFields) => {
    expect(getUnit(EXAMPLE_RECORDS[name])[listName]).toContainEqual(expect.objectContaining(expectedFields));
  });

  test('backs up every file, and removes the triggers that backdate rows', async () => {
    const { rows } = await server.pool.query(`
      SELECT sha256 FROM stored_files EXCEPT SELECT sha256 FROM demo_media_files
      UNION SELECT tgname FROM pg_trigger WHERE tgname = 'demo_clock'`);

    expect(rows).toEqual([]);
  });

  test('has work of every kind that needs attention', async () => {
    const responses = await Promise.all([managerClient, engineerClient].map((client) => client.get('/attention')));

    const items = responses.flatMap(({ body }) => body.items).filter(({ count }) => count > 0);
    expect(getDistinctValues(items, 'kind')).toEqual(new Set(ATTENTION_KINDS));
  });

  test('has one overdue shipment', () => {
    const overdueShipments = shipments.filter((shipment) =>
      isShipmentOverdue(shipment, formatCalendarDate(new Date())),
    );

    expect(overdueShipments).toMatchObject([{ reference: EXAMPLE_RECORDS.overdueShipmentReference }]);
  });

  test('checks 1 and 2: the unregistered serial is free', async () => {
    const response = await managerClient.post('/units', {
      ...UNIT_FIELDS,
      serial: ACCEPTANCE_RECORDS.unregisteredSerial,
    });

    expect(response.status).toBe(201);
  });

  test.each([
    ['assignedSerial', 200],
    ['otherEngineerSerial', 403],
  ])("checks 3 and 6: the engineer's scan of %s returns %i", async (name, expectedStatus) => {
    const response = await engineerClient.get(`/units/lookup?code=${ACCEPTANCE_RECORDS[name]}`);

    expect(response.status).toBe(expectedStatus);
  });

  test('check 5: one missing photo blocks the advance from Civil Installation', async () => {
    const unit = getUnit(ACCEPTANCE_RECORDS.missingPhotoSerial);

    const { body } = await engineerClient.post(`/units/${unit.id}/advance`, { fromStage: 'CivilInstallation' });

    const blockingEntries = body.details.itemIds.map((id) => unit.checklistEntries.find(({ itemId }) => itemId === id));
    expect(blockingEntries).toMatchObject([{ done: true, photoUrls: [], item: { photoRequired: true } }]);
  });

  test('check 7: the planned shipment holds two Packed units', () => {
    const shipment = getShipment(ACCEPTANCE_RECORDS.plannedShipmentReference);

    expect(shipment).toMatchObject({ status: 'Planned', units: [{ stage: 'Packed' }, { stage: 'Packed' }] });
  });

  test('check 8: the tracked shipment is in transit, with checkpoints and a dense route', () => {
    const shipment = getShipment(ACCEPTANCE_RECORDS.trackedShipmentReference);

    expect(shipment.status).toBe('InTransit');
    expect(shipment.checkpoints).toHaveLength(2);
    expect(shipment.route.length).toBeGreaterThan(100);
  });

  test('checks 9 and 10: the handover is refused until the certificate is verified', async () => {
    const unit = getUnit(ACCEPTANCE_RECORDS.pendingCertificateSerial);
    const certificate = unit.documents.find(({ type }) => type === 'Certificate');

    const firstResponse = await managerClient.get(`/units/${unit.id}/handover`);
    await managerClient.post(`/documents/${certificate.id}/verify`);
    const secondResponse = await managerClient.get(`/units/${unit.id}/handover`);

    expect(firstResponse.body.code).toBe('HANDOVER_CERTIFICATE_MISSING');
    expect(secondResponse.body.isDraft).toBe(false);
  });

  test('check 11: every test login but one is active', async () => {
    const users = await listItems('/users');

    expect(getDistinctValues(users, 'email')).toEqual(getDistinctValues(Object.values(DEMO_USERS), 'email'));
    expect(users.filter(({ active }) => !active)).toMatchObject([DEMO_USERS.deactivated]);
  });
});

describe('npm run dev', () => {
  const entryPath = fileURLToPath(new URL('../dev/index.js', import.meta.url));

  /** Returns the stderr of a start that fails. By default, DATABASE_URL names a closed port. */
  async function getStartError(settings) {
    const [PORT, EXPO_PORT, PREVIEW_PORT, closedPort] = await findFreePorts(4);
    const DATABASE_URL = `postgres://postgres:secret@127.0.0.1:${closedPort}/cellhaul`;
    const env = { ...process.env, LAN_ADDRESS: '127.0.0.1', DATABASE_URL, PORT, EXPO_PORT, PREVIEW_PORT, ...settings };
    const result = await promisify(execFile)(process.execPath, [entryPath], { env }).catch((error) => error);
    expect(result.code).toBe(1);
    expect(result.stderr).not.toMatch(/secret|^\s+at /m);
    return result.stderr;
  }

  test('names DATABASE_URL when PostgreSQL is unreachable', async () => {
    expect(await getStartError()).toMatch(/PostgreSQL is not reachable at 127\.0\.0\.1:\d+.*\nSet DATABASE_URL/);
  });

  test('names DATABASE_URL when PostgreSQL refuses the login', async ({ onTestFinished }) => {
    const { databaseUrl, dropDatabase } = await createTestDatabase();
    onTestFinished(dropDatabase);
    const url = Object.assign(new URL(databaseUrl), { username: 'unknown_role', password: 'secret' });

    expect(await getStartError({ DATABASE_URL: url.href })).toMatch(
      /refused the login "unknown_role".*\nSet DATABASE_URL/,
    );
  });

  test.for(['PORT', 'PREVIEW_PORT'])('names %s when its port is in use', async (name, { onTestFinished }) => {
    const { port, close } = await startListener();
    onTestFinished(close);

    expect(await getStartError({ [name]: port })).toContain(`Port ${port} is in use. Free it, or set ${name} to`);
  });

  test.each([
    [{ CHROMIUM_PATH: '/missing/chromium' }, 'Chromium was not found at CHROMIUM_PATH: /missing/chromium'],
    [{ DATABASE_URL: 'postgres://localhost' }, 'DATABASE_URL must name a host and a database'],
  ])('names the invalid setting in %o', async (settings, expectedMessage) => {
    expect(await getStartError(settings)).toContain(expectedMessage);
  });
});
