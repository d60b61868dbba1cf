// Sets up a test file: a server that closes after it, a signed-in client for each role, and the fixtures.
import { FIRST_STAGE, getPreviousStage, getStageRange } from '@cellhaul/domain';
import { afterAll } from 'vitest';
import { createDatabase } from '../../database/database.js';
import { insertStageChanges } from '../../stages/queries.js';
import { updateUnitEngineers } from '../../units/queries.js';
import { registerUnits } from '../../units/service.js';
import { createFixtures, UNIT_FIELDS } from './fixtures.js';
import { createTestServer } from './testServer.js';

/** A valid UUID that no record has. */
export const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

function getStageChanges(unitId, stage) {
  const enteredStages = getStageRange(FIRST_STAGE, stage).slice(1);
  return enteredStages.map((toStage) => ({ unitId, fromStage: getPreviousStage(toStage), toStage }));
}

/** `appOptions` are passed to `createTestServer`. */
export async function createTestContext(appOptions) {
  const server = await createTestServer(appOptions);
  afterAll(server.close);
  const database = createDatabase({ pool: server.pool });
  const managerClient = await server.createClient('manager');
  const { user } = managerClient;
  let serialCount = 0;
  const createSerial = () => `SEED-${String((serialCount += 1)).padStart(4, '0')}`;

  /**
   * Stores `unitCount` units at `stage`, with stage events and empty checklists, and returns them by serial.
   * It takes one transaction, where `createUnit` takes a request for each checklist item.
   */
  function seedUnits(unitCount, { stage = FIRST_STAGE, engineerId = null, ...fields } = {}) {
    const unitFields = Array.from({ length: unitCount }, () => ({ ...UNIT_FIELDS, serial: createSerial(), ...fields }));
    return database.runInTransaction(async (transaction) => {
      const unitIds = await registerUnits(transaction, { user, unitFields });
      const changes = unitIds.flatMap((unitId) => getStageChanges(unitId, stage));
      await insertStageChanges(transaction, { changes, byUserId: user.id, at: new Date() });

      const unitKeys = unitIds.map((id) => ({ id }));
      const units = await updateUnitEngineers(transaction, unitKeys, engineerId);
      return units.sort((first, second) => first.serial.localeCompare(second.serial));
    });
  }

  async function seedUnit(fields) {
    const [unit] = await seedUnits(1, fields);
    return unit;
  }

  async function queryRows(text, values) {
    const { rows } = await server.pool.query(text, values);
    return rows;
  }

  return {
    server,
    managerClient,
    adminClient: await server.createClient('admin'),
    operationsClient: await server.createClient('operations'),
    warehouseClient: await server.createClient('warehouse'),
    engineerClient: await server.createClient('engineer'),
    ...createFixtures(managerClient),
    seedUnit,
    seedUnits,
    queryRows,
  };
}
