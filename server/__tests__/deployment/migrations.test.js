// Tests that records stored under migration 0008 are complete after the later migrations.
import { readFile } from 'node:fs/promises';
import pg from 'pg';
import { expect, test } from 'vitest';
import { applyMigrations } from '../../database/migrations.js';
import { expectApiError } from '../support/assertions.js';
import { getSuccessBody, UNIT_FIELDS } from '../support/fixtures.js';
import { createTestContext } from '../support/testContext.js';

async function prepareDatabase(databaseUrl) {
  await applyMigrations(databaseUrl, { count: 8 });
  const statements = await readFile(new URL('support/records0008.sql', import.meta.url), 'utf8');
  const pool = new pg.Pool({ connectionString: databaseUrl });
  await pool.query(statements).finally(() => pool.end());
}

const { managerClient, getUnit } = await createTestContext({ prepareDatabase });
const { id: unitId } = await getSuccessBody(managerClient.get('/units/lookup?code=OLD-1'));
const unit = await getUnit(unitId);

test('a note keeps its text, and each part gets the author that the audit trail names', () => {
  expect(unit.checklistEntries[0]).toMatchObject({
    done: true,
    byUserName: 'Ada',
    note: 'Tag 41\nЗаземление проверено',
    notes: [
      { text: 'Tag 41', isReplaced: false, byUserName: 'Ben', at: '2026-03-01T09:00:00.000Z' },
      { text: 'Заземление проверено', isReplaced: false, byUserName: 'Ada', at: '2026-03-01T10:00:00.000Z' },
    ],
  });
});

test('a removed note stays removed', () => {
  expect(unit.checklistEntries[1]).toMatchObject({ note: null, notes: [] });
});

test('a stored handover stays current', () => {
  expect(unit.documents).toMatchObject([{ type: 'Handover', isOutdated: false }]);
});

test('the serial that a stored label states cannot be registered', async () => {
  const response = await managerClient.post('/units', { ...UNIT_FIELDS, serial: 'STATED-1' });

  expectApiError(response, 409, 'UNIT_ALREADY_REGISTERED');
});

test("a stored unit whose serial another unit's label states can still be edited", async () => {
  const response = await managerClient.patch(`/units/${unitId}`, { serial: 'OLD-1', model: 'Edited' });

  expect(response.status).toBe(200);
});

test("a template item's updatedAt is the time of its last edit", async () => {
  const { items } = await getSuccessBody(managerClient.get('/checklist-template-items?stage=ActiveOperation'));

  expect(items.at(-1)).toMatchObject({ text: 'Edited', updatedAt: '2026-02-01T08:00:00.000Z' });
});
