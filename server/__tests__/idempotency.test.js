// Tests that a write with an Idempotency-Key is applied at most once.
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { countStatuses, expectApiError, expectFieldError } from './support/assertions.js';
import { createPdfFile, JPEG_FILE } from './support/files.js';
import { sendConcurrently } from './support/requests.js';
import { createTestContext } from './support/testContext.js';

const SITE_FIELDS = { name: 'Bramford', region: 'Suffolk' };

const { server, managerClient, operationsClient, ...fixtures } = await createTestContext();
const { completeChecklist, createShipment, getUnit, listTemplateItems, queryRows, seedUnit } = fixtures;
const [item] = await listTemplateItems('Packed');

const createKeyHeaders = (key = randomUUID()) => ({ 'Idempotency-Key': key });
const advanceUnit = (unit, headers) =>
  managerClient.post(`/units/${unit.id}/advance`, { fromStage: unit.stage }, headers);

test('returns the first success for a repeated advance, with one stage event', async () => {
  const unit = await seedUnit();
  await completeChecklist(unit);
  const headers = createKeyHeaders();
  const { body } = await advanceUnit(unit, headers);

  const response = await advanceUnit(unit, headers);

  expect(response).toMatchObject({ status: 200, body });
  expect(await getUnit(unit.id)).toMatchObject({ stage: 'Packed', stageEvents: { length: 2 } });
});

test('applies one of twenty concurrent requests, and returns its response to all', async () => {
  const unit = await seedUnit();
  const headers = createKeyHeaders();
  const defect = { description: 'Dented door', isBlocking: false };

  const responses = await sendConcurrently(20, () => managerClient.post(`/units/${unit.id}/defects`, defect, headers));

  const { defects } = await getUnit(unit.id);
  expect(defects).toHaveLength(1);
  expect(responses).toMatchObject(Array(20).fill({ status: 201, body: defects[0] }));
});

test('does not undo a later write when an earlier one is repeated', async () => {
  const unit = await seedUnit();
  const setDone = (done, headers) =>
    managerClient.put('/checklist-entries', { unitId: unit.id, itemId: item.id, done }, headers);
  const headers = createKeyHeaders();
  await setDone(true, headers);
  await setDone(false, createKeyHeaders());

  await setDone(true, headers);

  expect((await getUnit(unit.id)).checklistEntries).toMatchObject([{ done: false }]);
});

test('does not store a refusal, so that the same key can succeed later', async () => {
  const unit = await seedUnit();
  const headers = createKeyHeaders();
  expectApiError(await advanceUnit(unit, headers), 409, 'CHECKLIST_INCOMPLETE');

  await completeChecklist(unit);

  expect((await advanceUnit(unit, headers)).body.stage).toBe('Packed');
});

test('returns 409 for the same key on another path', async () => {
  const headers = createKeyHeaders();
  await managerClient.post('/sites', SITE_FIELDS, headers);

  expectApiError(await advanceUnit(await seedUnit(), headers), 409, 'IDEMPOTENCY_KEY_REUSED');
});

test('scopes a key to its user', async () => {
  const headers = createKeyHeaders();
  const { body: firstSite } = await managerClient.post('/sites', SITE_FIELDS, headers);

  const response = await operationsClient.post('/sites', SITE_FIELDS, headers);

  expect(response.status).toBe(201);
  expect(response.body.id).not.toBe(firstSite.id);
});

test('stores a repeated photo upload once', async () => {
  const unit = await seedUnit();
  const headers = createKeyHeaders();
  const fields = { unitId: unit.id, itemId: item.id, file: JPEG_FILE };

  const responses = await sendConcurrently(3, () => managerClient.upload('/checklist-photos', fields, headers));

  expect(countStatuses(responses)).toEqual({ 201: 3 });
  expect((await getUnit(unit.id)).checklistEntries).toMatchObject([{ photoUrls: [responses[0].body.url] }]);
});

test('stores a repeated document upload once', async () => {
  const unit = await seedUnit();
  const headers = createKeyHeaders();
  const fields = { type: 'Certificate', file: createPdfFile() };

  const responses = await sendConcurrently(3, () =>
    managerClient.upload(`/units/${unit.id}/documents`, fields, headers),
  );

  expect(countStatuses(responses)).toEqual({ 201: 3 });
  expect((await getUnit(unit.id)).documents).toMatchObject([{ id: responses[0].body.id }]);
});

test('repeats the 204 of a deletion', async () => {
  const unit = await seedUnit();
  const { body: photo } = await managerClient.upload('/checklist-photos', {
    unitId: unit.id,
    itemId: item.id,
    file: JPEG_FILE,
  });
  const headers = createKeyHeaders();

  const responses = [await managerClient.delete(photo.url, headers), await managerClient.delete(photo.url, headers)];

  expect(countStatuses(responses)).toEqual({ 204: 2 });
});

test('stores neither a tracking token nor a session token', async () => {
  const { email } = managerClient.user;
  await server.anonymousClient.post('/auth/code', { email });
  const [code] = server.mailer.messages.at(-1).text.match(/\d{6}/);
  const shipment = await createShipment();

  const responses = [
    await managerClient.post('/auth/verify', { email, code }, createKeyHeaders()),
    await managerClient.post(`/shipments/${shipment.id}/tracking-token`, {}, createKeyHeaders()),
  ];

  const storedResponses = JSON.stringify(await queryRows('SELECT response_body FROM idempotency_keys'));
  for (const { body } of responses) {
    expect(body.token).toEqual(expect.any(String));
    expect(storedResponses).not.toContain(body.token);
  }
});

test('accepts a key of 255 characters and refuses one of 256', async () => {
  expect((await managerClient.post('/sites', SITE_FIELDS, createKeyHeaders('k'.repeat(255)))).status).toBe(201);
  expectFieldError(
    await managerClient.post('/sites', SITE_FIELDS, createKeyHeaders('k'.repeat(256))),
    'Idempotency-Key',
  );
});
