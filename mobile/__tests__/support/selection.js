// Creates units, and selects them in the Units list.
import { findText, pressButton } from './interactions.js';
import { renderApp } from './renderApp.js';
import { server } from './server.js';

/** Creates one unit at each of `stages`, with empty checklists. */
export async function createUnits(stages, fields) {
  const units = [];
  for (const stage of stages) units.push(await server.createUnitWithoutHistory({ stage, ...fields }));
  return units;
}

/** Opens the list of a new site that has only `units`. */
export async function openUnitMenu(units, client = server.managerClient) {
  const { id: siteId } = await server.createSite();
  await server.managerClient.post('/bulk-actions/set-site', { siteId, unitIds: units.map(({ id }) => id) });
  const app = await renderApp({ client, path: `/units/filtered?siteId=${siteId}&siteName=Depot` });
  await findText(units[0].serial);
  await pressButton('More actions');
  return app;
}

export async function selectUnits(units, client) {
  const app = await openUnitMenu(units, client);
  for (const name of ['Select units', 'Select all', `Continue with ${units.length}`]) await pressButton(name);
  await findText('Attach document');
  return app;
}
