// Tests that the audit trail records who changed what, with old and new values.
import { expect, test } from 'vitest';
import { expectApiError } from './support/assertions.js';
import { JPEG_FILE } from './support/files.js';
import { listAllItems } from './support/requests.js';
import { createTestContext, UNKNOWN_ID } from './support/testContext.js';

const { adminClient, managerClient, warehouseClient, engineerClient, ...fixtures } = await createTestContext();
const { archiveUnit, assignUnit, createDefect, createDocument, queryRows, seedUnit, seedUnits } = fixtures;
const [item] = await fixtures.listTemplateItems('Packed');

const listRecords = (unit) => listAllItems(managerClient, `/units/${unit.id}/audit-records`, { limit: 2 });
const updateEntry = (unit, fields) =>
  warehouseClient.put('/checklist-entries', { unitId: unit.id, itemId: item.id, ...fields });

test('records the author and only the changed fields of a unit edit', async () => {
  const unit = await seedUnit({ powerKw: 2500 });

  await warehouseClient.patch(`/units/${unit.id}`, { powerKw: 1250, model: unit.model });

  const [record] = await listRecords(unit);
  expect(record).toMatchObject({
    action: 'unit.update',
    byUserId: warehouseClient.user.id,
    byUserName: warehouseClient.user.name,
    recordedAt: expect.stringMatching(/Z$/),
  });
  expect([record.oldValues, record.newValues]).toEqual([{ powerKw: 2500 }, { powerKw: 1250 }]);
});

test('records nothing for an edit that changes nothing or is refused', async () => {
  const [unit, otherUnit] = await seedUnits(2);

  await warehouseClient.patch(`/units/${unit.id}`, { model: unit.model });
  await warehouseClient.patch(`/units/${unit.id}`, { serial: otherUnit.serial });

  expect(await listRecords(unit)).toEqual([]);
});

test('lists assignments and archiving newest first, across pages', async () => {
  const unit = await seedUnit();
  const { id, name } = engineerClient.user;

  await assignUnit(unit, id);
  await assignUnit(unit, null);
  await archiveUnit(unit);

  expect(await listRecords(unit)).toMatchObject([
    { action: 'unit.archive', newValues: { archiveReason: 'Registered by mistake' } },
    { action: 'unit.assign', oldValues: { assignedEngineerName: name }, newValues: { assignedEngineerId: null } },
    { action: 'unit.assign', oldValues: { assignedEngineerId: null }, newValues: { assignedEngineerId: id } },
  ]);
});

test('keeps the text of a checklist note that is replaced', async () => {
  const unit = await seedUnit();

  await updateEntry(unit, { done: true, measuredValue: 30, note: 'First note' });
  await updateEntry(unit, { note: 'Second note' });

  expect(await listRecords(unit)).toMatchObject([
    { action: 'checklist.update', oldValues: { note: 'First note' }, newValues: { note: 'Second note' } },
    { subject: item.text, oldValues: { done: false }, newValues: { done: true, measuredValue: 30 } },
  ]);
});

test('records each reading of a retest with its unit', async () => {
  const unit = await seedUnit();

  await updateEntry(unit, { measuredValue: 30 });
  await updateEntry(unit, { measuredValue: 28 });

  expect((await listRecords(unit))[0]).toMatchObject({
    oldValues: { measuredValue: 30, unitSymbol: '%' },
    newValues: { measuredValue: 28, unitSymbol: '%' },
  });
});

test('records a checklist reset', async () => {
  const unit = await seedUnit({ stage: 'InTransit' });

  await managerClient.post(`/units/${unit.id}/revert`, { fromStage: unit.stage, note: 'Repack', resetChecklist: true });

  expect(await listRecords(unit)).toMatchObject([{ action: 'checklist.reset', newValues: { stage: 'Packed' } }]);
});

test('records the hash of a photo that is added and removed', async () => {
  const unit = await seedUnit();
  const { body: photo } = await warehouseClient.upload('/checklist-photos', {
    unitId: unit.id,
    itemId: item.id,
    file: JPEG_FILE,
  });

  await warehouseClient.delete(photo.url);

  const hashValues = { sha256: expect.stringMatching(/^[0-9a-f]{64}$/) };
  expect(await listRecords(unit)).toMatchObject([
    { action: 'photo.remove', recordId: photo.id, oldValues: hashValues },
    { action: 'photo.add', recordId: photo.id, newValues: hashValues },
  ]);
});

test('records each decision on a document', async () => {
  const unit = await seedUnit();
  const document = await createDocument(unit, { status: 'Verified' });

  await managerClient.post(`/documents/${document.id}/reject`, { reason: 'Expired' });

  expect(await listRecords(unit)).toMatchObject([
    { oldValues: { status: 'Verified' }, newValues: { status: 'Rejected', rejectReason: 'Expired' } },
    { action: 'document.review', oldValues: { status: 'Pending' }, newValues: { status: 'Verified' } },
    { action: 'document.upload', subject: document.fileName },
  ]);
});

test('keeps the resolution of a defect that is reopened', async () => {
  const unit = await seedUnit();
  const defect = await createDefect(unit);

  await warehouseClient.post(`/defects/${defect.id}/resolve`, { note: 'Hose replaced' });
  await managerClient.post(`/defects/${defect.id}/reopen`);

  expect(await listRecords(unit)).toMatchObject([
    { action: 'defect.update', oldValues: { resolutionNote: 'Hose replaced' }, newValues: { status: 'Open' } },
    { action: 'defect.update', byUserId: warehouseClient.user.id, newValues: { status: 'Resolved' } },
    { action: 'defect.report', subject: defect.description },
  ]);
});

test("records a user's invitation and changes", async () => {
  const invitation = { email: 'audited@example.com', name: 'Audited user', role: 'engineer' };
  const { body: user } = await adminClient.post('/users', invitation);

  await adminClient.patch(`/users/${user.id}`, { role: 'warehouse', active: false });

  expect(await listAllItems(managerClient, `/users/${user.id}/audit-records`)).toMatchObject([
    { oldValues: { role: 'engineer', active: true }, newValues: { role: 'warehouse', active: false } },
    { action: 'user.invite', byUserId: adminClient.user.id, newValues: invitation },
  ]);
});

test.each([
  ['units', 'UNIT_NOT_FOUND'],
  ['users', 'USER_NOT_FOUND'],
])('returns 404 for an unknown id in /%s', async (resourceName, code) => {
  expectApiError(await managerClient.get(`/${resourceName}/${UNKNOWN_ID}/audit-records`), 404, code);
});

test.each(['UPDATE audit_records SET subject = NULL', 'DELETE FROM audit_records'])(
  'the database refuses %s',
  async (statement) => {
    await expect(queryRows(statement)).rejects.toThrow('append-only');
  },
);
