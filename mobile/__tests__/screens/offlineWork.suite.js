// Tests offline work and live updates through the screens. They share a file because loading the app takes seconds.
import { STAGE_NAMES } from '@cellhaul/domain';
import { screen } from '@testing-library/react-native';
import { formatDateTime } from '../../utils/formatting.js';
import { createAdvanceAction } from '../support/actions.js';
import {
  enterText,
  findRole,
  findText,
  listTexts,
  openTab,
  pressButton,
  pressRole,
  pullToRefresh,
  waitUntilAbsent,
} from '../support/interactions.js';
import { renderApp } from '../support/renderApp.js';
import { server } from '../support/server.js';
import { countResponses, createAssignment, createPhoneWithQueue, isWriteRequest } from '../support/services.js';
import { expireTimers, findTimers, waitUntil } from '../support/timers.js';

const WEEK_MS = 7 * 24 * 60 * 60_000;
const OFFLINE_NOTICE = /^Offline – last updated at /;

/** Waits for the launch's fetch of `path`, and for the refetch that follows the socket's connection. */
function waitForLaunchRequests(app, path) {
  return waitUntil(() => countResponses(app, path) >= 2);
}

async function setCacheTime({ storage }, updatedAt) {
  for (const [key, value] of await storage.multiGet(await storage.getAllKeys())) {
    if (key.startsWith('cache:')) await storage.setItem(key, JSON.stringify({ ...JSON.parse(value), updatedAt }));
  }
}

async function completeChecklist(items) {
  for (const { text, photoRequired, measurement } of items) {
    if (!measurement) {
      await pressRole('checkbox', text);
    } else {
      await pressButton('Add reading');
      await enterText('Reading', '48,5');
      await pressButton('Save reading');
      await waitUntilAbsent('Save reading');
    }
    if (!photoRequired) continue;
    const photoCount = screen.queryAllByLabelText('Photo 1 of 1').length;
    await pressButton('Take photo');
    await waitUntil(() => screen.queryAllByLabelText('Photo 1 of 1').length > photoCount);
  }
}

describe('offline work', () => {
  test('acceptance check 8: an offline checkpoint is counted, and reaches the server after reconnecting', async () => {
    const shipment = await server.createShipment({ units: [await server.createUnit()], statuses: ['InTransit'] });
    const app = await renderApp({ client: await server.createClient('operations'), path: `/shipments/${shipment.id}` });
    await findText(shipment.reference);
    app.goOffline();

    await pressButton(/checkpoint/i);
    await enterText('Location', 'Suez Canal');
    await pressButton('Save checkpoint');
    await findText('Suez Canal');
    await pressButton('Back');
    await openTab('Profile, 1 unsent');
    expect(await findRole('button', 'Unsent work')).toHaveTextContent(/1/);
    app.goOnline();

    await findText('Everything has been sent');
    expect(await findRole('button', 'Unsent work')).toHaveTextContent(/0/);
    expect((await server.getShipment(shipment.id)).checkpoints).toMatchObject([{ location: 'Suez Canal' }]);
  });

  test('after a cold start offline a week later, an engineer can search, scan and open unopened units', async () => {
    const { client, unit, items } = await createAssignment();
    const otherUnit = await server.createUnit({ engineerId: client.user.id });
    const app = await renderApp({ client, path: '/profile' });
    await findText('2 units');
    app.killApp();
    app.goOffline();
    const updatedAt = Date.now() - WEEK_MS;
    await setCacheTime(app.adapters, updatedAt);
    const expectedNotice = `Offline – last updated at ${formatDateTime(updatedAt)}`;

    await app.launchApp();
    await findText(expectedNotice);
    expect(listTexts()).toEqual(expect.arrayContaining(['My assignments', unit.serial, otherUnit.serial]));

    await openTab('Units');
    await enterText(/^Search/, otherUnit.serial.toLowerCase());
    await waitUntilAbsent(unit.serial);
    expect(listTexts()).toEqual(expect.arrayContaining([otherUnit.serial, expectedNotice]));

    await openTab('Scan');
    await waitUntil(app.device.isScannerActive);
    app.device.scanCode('BX-9999');
    await findText('Not stored on this phone');
    await pressButton('Scan again');
    app.device.scanCode(unit.serial);
    await pressButton('Checklist');
    await findText(items[0].text);
    expect(listTexts()).toContain(expectedNotice);
  });

  test('two stages finished offline survive a restart, and sync with their original times', async () => {
    const { client, unit } = await createAssignment();
    const app = await renderApp({ client, path: `/units/${unit.id}` });
    await findText(unit.serial);
    app.goOffline();

    for (const [stage, nextStage] of [
      ['Dispatched', 'PreInstallation'],
      ['PreInstallation', 'CivilInstallation'],
    ]) {
      await pressButton(`Advance to ${STAGE_NAMES[nextStage]}`);
      await findText(/highlighted items before advancing/);
      await completeChecklist(await server.listTemplateItems(stage));
      await pressButton(`Advance to ${STAGE_NAMES[nextStage]}`);
      await pressButton('Advance stage');
      await findText('Stage history');
    }
    await app.restartApp();
    await findText('Civil Installation');
    const reconnectedAt = new Date().toISOString();
    await openTab('Profile, 12 unsent');
    app.goOnline();

    await findText('Everything has been sent');
    const {
      stageEvents: [, ...advances],
      checklistEntries,
    } = await server.getUnit(unit.id);
    expect(advances.map(({ toStage }) => toStage)).toEqual(['PreInstallation', 'CivilInstallation']);
    expect(checklistEntries.flatMap(({ photoUrls }) => photoUrls)).toHaveLength(2);
    expect([...advances, ...checklistEntries].filter(({ at }) => at >= reconnectedAt)).toEqual([]);
  });

  test('a refused advance shows a banner with the unit and the reason until it is dismissed', async () => {
    const { client, unit } = await createAssignment();
    const phone = await createPhoneWithQueue(client, () => [
      createAdvanceAction(unit),
      createAdvanceAction({ ...unit, stage: 'PreInstallation' }),
    ]);
    const expectedMessage = `${unit.serial} wasn't moved to Pre-Installation. The Dispatched checklist isn't finished`;
    phone.goOnline();
    const app = await renderApp({ client, phone, path: '/profile' });
    await findText('Everything has been sent');

    await app.restartApp();
    await findText('Dispatched');
    expect(listTexts()).toContain(expectedMessage);
    await pressButton('Dismiss');

    await waitUntilAbsent(/wasn't moved/);
  });

  test('a refetch does not hide a tick that is still being sent', async () => {
    const { client, unit, items } = await createAssignment();
    const app = await renderApp({ client, path: `/units/${unit.id}/checklist` });
    app.proxy.setFault((request) => isWriteRequest(request) && 'hang');
    await pressRole('checkbox', items[0].text);
    await findText('Sending');

    await server.managerClient.put('/checklist-entries', { unitId: unit.id, itemId: items[1].id, note: 'Use gate 2' });

    await findText('Use gate 2');
    expect(await findRole('checkbox', items[0].text)).toBeChecked();
  });
});

describe('live updates', () => {
  test("an engineer's Home gains and loses a unit without a refresh", async () => {
    const { client, unit } = await createAssignment();
    const app = await renderApp({ client });
    await findText(unit.serial);
    await waitForLaunchRequests(app, '/offline/manifest');

    const newUnit = await server.createUnit({ engineerId: client.user.id });
    await server.assignUnit(unit, null);

    await findText(newUnit.serial);
    await waitUntilAbsent(unit.serial);
  });

  test('an engineer who loses the open unit sees it go, and does not have it after a restart offline', async () => {
    const { client, unit } = await createAssignment();
    const app = await renderApp({ client, path: `/units/${unit.id}` });
    await findText(unit.serial);
    await waitForLaunchRequests(app, `/units/${unit.id}`);

    await server.assignUnit(unit, null);
    await findText("This unit isn't assigned to you");
    expect(listTexts()).not.toContain(unit.serial);
    app.goOffline();
    await app.restartApp();

    await findText('No open assignments');
  });

  test('only the visible screen is polled, not in the background, and at once on return', async () => {
    const site = await server.createSite();
    const app = await renderApp({ client: server.managerClient, path: '/units' });
    await waitForLaunchRequests(app, '/units');
    await openTab('Sites');
    await findText(site.name);
    expect(findTimers(30_000)).toHaveLength(1);

    // A change that is made in the database sends no event.
    const renameSite = (name) => server.queryRows('UPDATE sites SET name = $2 WHERE id = $1', [site.id, name]);
    await renameSite('After the poll');
    await expireTimers(30_000);
    await findText('After the poll');
    app.setAppState('background');
    await expireTimers(30_000);
    await renameSite('After the return');
    app.setAppState('active');

    await findText('After the return');
    expect(['/sites', '/units'].map((path) => countResponses(app, path))).toEqual([3, 2]);
  });

  test('a refresh behind a captive portal keeps the data, says Offline and offers Retry', async () => {
    const { client, unit } = await createAssignment();
    const app = await renderApp({ client, path: '/units' });
    await findText(unit.serial);
    await waitForLaunchRequests(app, '/offline/manifest');
    app.proxy.setFault('captivePortal');

    await pullToRefresh();
    await findText(OFFLINE_NOTICE);
    expect(listTexts()).toContain(unit.serial);
    app.proxy.setFault(null);
    await pressButton('Retry');

    await waitUntilAbsent(OFFLINE_NOTICE);
  });
});
