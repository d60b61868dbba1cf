// Creates the callers and the records on which every row of the route table can succeed.
import { readdir } from 'node:fs/promises';
import { getSuccessBody } from '../../support/fixtures.js';
import { createHandoverFixtures } from '../../support/handoverFixtures.js';
import { createSnapshot } from './snapshot.js';

async function createClients(server) {
  return {
    signedOut: server.anonymousClient,
    otherEngineer: await server.createClient('engineer'),
    engineer: await server.createClient('engineer'),
    warehouse: await server.createClient('warehouse'),
    operations: await server.createClient('operations'),
    manager: await server.createClient('manager'),
    admin: await server.createClient('admin'),
  };
}

/** Every unit is assigned to `clients.engineer` and has a complete checklist. */
async function createRecords(server, clients) {
  const fixtures = createHandoverFixtures(clients.manager);
  const postJson = (path, body) => getSuccessBody(clients.manager.post(path, body));
  const engineer = clients.engineer.user;
  const site = await fixtures.createSite();
  const unitFields = { siteId: site.id, engineerId: engineer.id };

  async function createCompleteUnit(stage) {
    const unit = await fixtures.createUnit({ ...unitFields, stage });
    await fixtures.completeChecklist(unit);
    return unit;
  }

  const unit = await createCompleteUnit('Dispatched');
  const packedUnit = await createCompleteUnit('Packed');
  const blockedUnit = await createCompleteUnit('FactoryRegistered');
  const commissionedUnit = await fixtures.createCommissionedUnit(unitFields);
  const shipment = await fixtures.createShipment({ units: [packedUnit] });
  const resolvedDefect = await fixtures.createDefect(unit, { isBlocking: false });
  await postJson(`/defects/${resolvedDefect.id}/resolve`, { note: 'Tightened' });
  await postJson('/auth/code', { email: engineer.email });
  const { items } = await getSuccessBody(clients.manager.get('/checklist-template-items?limit=200'));

  return {
    engineer,
    manager: clients.manager.user,
    site,
    unit,
    packedUnit,
    blockedUnit,
    commissionedUnit,
    shipment,
    resolvedDefect,
    items,
    defect: await fixtures.createDefect(blockedUnit),
    document: await fixtures.createDocument(unit),
    photo: await fixtures.addPhoto(unit, await fixtures.findTemplateItem(unit.stage)),
    handover: await fixtures.createHandover(commissionedUnit),
    revision: (await fixtures.getHandover(commissionedUnit)).revision,
    trackingToken: (await postJson(`/shipments/${shipment.id}/tracking-token`)).token,
    signInCode: server.mailer.messages.at(-1).text.match(/\d{6}/)[0],
  };
}

function toText(value) {
  return typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value);
}

function toTextEntries(fields = {}) {
  return Object.entries(fields).flatMap(([name, value]) => (value === undefined ? [] : [[name, toText(value)]]));
}

/** An array in `query` repeats its parameter. `rawBody` is sent as it is, in place of `body` and `file`. */
function sendRequest(client, { routeName, params, query = {}, body, file, headers, rawBody }) {
  const [method, pathPattern] = routeName.split(' ');
  const path = pathPattern.replace(/:(\w+)/g, (_match, name) => encodeURIComponent(toText(params[name])));
  const queryEntries = Object.entries(query).flatMap(([name, values]) =>
    [values].flat().flatMap((value) => toTextEntries({ [name]: value })),
  );
  const url = `${path}?${new URLSearchParams(queryEntries)}`;

  if (rawBody) return client.sendRequest(method, url, { body: rawBody, headers });
  if (file) return client.upload(url, { ...Object.fromEntries(toTextEntries(body)), file }, headers);
  const jsonHeaders = { 'Content-Type': 'application/json', ...headers };
  return client.sendRequest(method, url, { body: JSON.stringify(body), headers: jsonHeaders });
}

export async function createScenario(server) {
  const clients = await createClients(server);
  const records = await createRecords(server, clients);
  // Authentication records a session's use once a minute, which would count as a write of the request.
  await server.pool.query("UPDATE sessions SET last_used_at = now() + interval '1 day'");
  const restoreSnapshot = await createSnapshot(server.pool);
  const countMediaEntries = async () => (await readdir(server.mediaDirectory, { recursive: true })).length;

  /** Returns the response with `writes`: the tables, and "media", that the request changed. Its rows are then restored. */
  async function sendIsolatedRequest(callerName, request) {
    if (!request.file) return { ...(await sendRequest(clients[callerName], request)), writes: await restoreSnapshot() };

    const entryCount = await countMediaEntries();
    // Trailing line feeds give the upload a new hash, so that storing it adds a file.
    const bytes = Buffer.concat([request.file.bytes, Buffer.alloc(request.file.bytes.length && entryCount, '\n')]);
    const response = await sendRequest(clients[callerName], { ...request, file: { ...request.file, bytes } });
    const mediaWrites = (await countMediaEntries()) > entryCount ? ['media'] : [];
    return { ...response, writes: [...(await restoreSnapshot()), ...mediaWrites] };
  }

  return { callerNames: Object.keys(clients), records, sendIsolatedRequest };
}
