// Tests the branches of the unit search against a filter over every unit.
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { listAllItems } from './support/requests.js';
import { createTestContext } from './support/testContext.js';

const SEED = 20260301;

const { managerClient, engineerClient, archiveUnit, createSite, seedUnit } = await createTestContext();
const engineerId = engineerClient.user.id;

/** With so few characters, most terms match several fields of several units. */
function createTextArbitrary(minLength, maxLength) {
  return fc.string({ unit: fc.constantFrom(...'aAb1-'), minLength, maxLength });
}

const siteNames = fc.sample(createTextArbitrary(3, 5), { seed: SEED, numRuns: 10 });
const models = fc.sample(createTextArbitrary(3, 5), { seed: SEED + 1, numRuns: 10 });
const siteIds = (await Promise.all(siteNames.map((name) => createSite({ name })))).map(({ id }) => id);

const arbitraryUnit = fc.record({
  serial: createTextArbitrary(4, 6),
  model: fc.constantFrom(...models),
  sitePosition: fc.option(createTextArbitrary(2, 3)),
  siteId: fc.constantFrom(null, ...siteIds),
  stage: fc.constantFrom('FactoryRegistered', 'Packed'),
  engineerId: fc.constantFrom(null, engineerId),
});
const arbitraryFleet = fc.uniqueArray(arbitraryUnit, { minLength: 40, maxLength: 40, selector: getSerialKey });
const units = [];
for (const [index, fields] of fc.sample(arbitraryFleet, { seed: SEED, numRuns: 1 })[0].entries()) {
  const unit = await seedUnit(fields);
  units.push(index % 8 === 0 ? await archiveUnit(unit) : unit);
}

function getSerialKey({ serial }) {
  return serial.toLowerCase();
}

function isMatch(unit, { search, archived = false, limit, ...fieldFilters }) {
  const texts = [unit.serial, unit.model, unit.sitePosition, unit.siteName];
  return (
    texts.some((text) => text?.toLowerCase().includes(search.toLowerCase())) &&
    Boolean(unit.archivedAt) === archived &&
    Object.entries(fieldFilters).every(([fieldName, value]) => unit[fieldName] === value)
  );
}

test.each([
  ['no filter', managerClient, {}],
  ['a stage', managerClient, { stage: 'Packed' }],
  ['a site', managerClient, { siteId: siteIds[0] }],
  ['archived units', managerClient, { archived: true }],
  ["an engineer's scope", engineerClient, {}],
])('returns each match once, in serial order, across pages, with %s', async (_description, client, filters) => {
  const readableUnits = units.filter((unit) => client === managerClient || unit.assignedEngineerId === engineerId);
  const property = fc.asyncProperty(createTextArbitrary(1, 4), fc.constantFrom(1, 3, 50), async (search, limit) => {
    const query = { ...filters, search, limit };
    const expectedUnits = readableUnits.filter((unit) => isMatch(unit, query));

    const listedUnits = await listAllItems(client, '/units', query);

    expect(listedUnits.map(getSerialKey)).toEqual(expectedUnits.map(getSerialKey).sort());
  });

  await fc.assert(property, { seed: SEED, numRuns: 30 });
});
