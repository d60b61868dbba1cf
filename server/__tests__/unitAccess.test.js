// Tests which queued work an archived unit still accepts.
import { expect, test } from 'vitest';
import { expectApiError } from './support/assertions.js';
import { JPEG_FILE } from './support/files.js';
import { createTestContext } from './support/testContext.js';
import { getPastTime } from './support/times.js';

const { server, engineerClient, archiveUnit, createDefect, listTemplateItems, seedUnit } = await createTestContext();
const otherEngineerClient = await server.createClient('engineer');
const unit = await seedUnit({ stage: 'Dispatched', engineerId: engineerClient.user.id });
const [item] = await listTemplateItems(unit.stage);
const defect = await createDefect(unit);
await archiveUnit(unit);

const entryKey = { unitId: unit.id, itemId: item.id };
const EVIDENCE_REQUESTS = [
  ['a tick', 'put', '/checklist-entries', { ...entryKey, done: true }],
  ['a checklist photo', 'upload', '/checklist-photos', { ...entryKey, file: JPEG_FILE }],
  ['a document', 'upload', `/units/${unit.id}/documents`, { type: 'Other', file: JPEG_FILE }],
  ['a defect', 'post', `/units/${unit.id}/defects`, { description: 'Fire damage', isBlocking: true }],
  ['a defect photo', 'upload', `/defects/${defect.id}/photos`, { file: JPEG_FILE }],
  ['a resolution', 'post', `/defects/${defect.id}/resolve`, { note: 'Hose replaced' }],
];

test.each(EVIDENCE_REQUESTS)('accepts %s only from before the archiving', async (_name, method, path, fields) => {
  const sendRequest = (at) => engineerClient[method](path, { ...fields, at });

  expectApiError(await sendRequest(getPastTime(0)), 409, 'UNIT_ARCHIVED');
  expect((await sendRequest(getPastTime(60))).status).toBeOneOf([200, 201]);
});

test.each(EVIDENCE_REQUESTS)('returns 403 for %s from another engineer', async (_name, method, path, fields) => {
  expectApiError(await otherEngineerClient[method](path, { ...fields, at: getPastTime(60) }), 403, 'UNIT_NOT_ASSIGNED');
});

test('returns 409 for an advance from before the archiving', async () => {
  const response = await engineerClient.post(`/units/${unit.id}/advance`, {
    fromStage: unit.stage,
    at: getPastTime(60),
  });

  expectApiError(response, 409, 'UNIT_ARCHIVED');
});
