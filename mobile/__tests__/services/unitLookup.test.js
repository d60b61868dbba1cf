// Tests resolving a scanned code, from the cache and from the server.
import { lookUpUnit } from '../../services/unitLookup.js';
import { server } from '../support/server.js';
import { createAssignment, downloadRecords, fetchUnit, launchServices } from '../support/services.js';

test('resolves a downloaded unit without a request, in any case', async () => {
  const { client, unit } = await createAssignment();
  const app = await launchServices({ client });
  await downloadRecords(app);
  app.proxy.requests.length = 0;

  expect(await lookUpUnit(app, unit.serial.toLowerCase())).toMatchObject({ unit: { id: unit.id } });
  expect(app.proxy.requests).toEqual([]);
});

test("distinguishes an unregistered code from another engineer's unit", async () => {
  const { unit } = await createAssignment();
  const app = await launchServices({ client: await server.createClient('engineer') });

  expect(await lookUpUnit(app, 'BX-9999')).toEqual({ failure: 'unregistered' });
  expect(await lookUpUnit(app, unit.serial)).toEqual({ failure: 'notAssigned' });
});

test.each(['dropRequest', 'captivePortal'])('on %s, an uncached code is not called unregistered', async (fault) => {
  const app = await launchServices({ client: server.managerClient });
  app.proxy.setFault(fault);

  expect(await lookUpUnit(app, 'BX-9999')).toEqual({ failure: 'notCached' });
});

test('resolves a unit that was only opened from the cache when the server is unreachable', async () => {
  const unit = await server.createUnit();
  const app = await launchServices({ client: server.managerClient });
  await fetchUnit(app, unit);
  app.proxy.setFault('dropRequest');

  expect(await lookUpUnit(app, unit.serial)).toMatchObject({ unit: { id: unit.id } });
});

test('resolves a code that has passed from an opened unit to another', async () => {
  const archivedUnit = await server.createUnit();
  const app = await launchServices({ client: server.managerClient });
  await fetchUnit(app, archivedUnit);
  await server.archiveUnit(archivedUnit);
  const unit = await server.createUnit({ serial: archivedUnit.serial });

  expect(await lookUpUnit(app, unit.serial)).toMatchObject({ unit: { id: unit.id } });
});
