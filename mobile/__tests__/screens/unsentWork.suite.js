// Tests, through the screens, how unsent work is shown, retried, discarded and kept.
import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { createEntryAction, createPhotoAction } from '../support/actions.js';
import {
  enterText,
  findRole,
  findText,
  listTexts,
  pressButton,
  pressRole,
  waitUntilAbsent,
} from '../support/interactions.js';
import { renderApp } from '../support/renderApp.js';
import { server } from '../support/server.js';
import { countResponses, createAssignment, createPhoneWithQueue, isWriteRequest } from '../support/services.js';
import { skipBackoffUntil, waitUntil } from '../support/timers.js';

test('gives the reason for each failure; Discard deletes one action, and Retry sends another', async () => {
  const { client, unit, items } = await createAssignment();
  const phone = await createPhoneWithQueue(client, (device) => [
    createEntryAction(unit, items[0], { note: 'Seal intact' }),
    createPhotoAction(unit, items[0], device.createPhoto()),
  ]);
  await server.assignUnit(unit, null);
  const app = await renderApp({ client, phone, path: '/queue' });
  await findText('Note: Seal intact');
  expect(screen.getAllByText('Waiting to send')).toHaveLength(2);
  app.goOnline();
  await waitUntil(() => screen.queryAllByText("This unit isn't assigned to you").length === 2);

  await pressButton('Discard');
  await pressButton('Discard change');
  await waitUntilAbsent('Photo');
  await server.assignUnit(unit, client.user.id);
  await pressButton('Retry');

  await findText('Everything has been sent');
  expect((await server.getUnit(unit.id)).checklistEntries).toMatchObject([{ note: 'Seal intact', photoUrls: [] }]);
  expect(await app.adapters.files.listDocuments(`queue/${client.user.id}`)).toEqual([]);
});

test('shows a queued photo after the document directory has moved, and its upload progress', async () => {
  const { client, unit, items } = await createAssignment();
  const phone = await createPhoneWithQueue(client, (device) => [
    createPhotoAction(unit, items[0], device.createPhoto()),
  ]);
  const { device, proxy } = phone;
  device.moveDocumentDirectory();
  proxy.holdResponses(isWriteRequest);
  phone.goOnline();

  await renderApp({ client, phone, path: '/queue' });

  await findText(/^Uploading \d+%$/);
  expect(device.readFile(screen.UNSAFE_getByType(Image).props.source.uri)).toEqual(
    device.readFile(device.createPhoto().uri),
  );
});

test('offers Discard for an upload that is always cut off, after which the later work is sent', async () => {
  const { client, unit, items } = await createAssignment();
  const phone = await createPhoneWithQueue(client, (device) => [
    createPhotoAction(unit, items[0], device.createPhoto()),
    createEntryAction(unit, items[0]),
  ]);
  phone.goOnline();
  phone.proxy.setFault(({ path }) => path === '/checklist-photos' && 'dropRequest');
  await renderApp({ client, phone, path: '/queue' });

  await skipBackoffUntil(() => screen.queryByText(/^The connection keeps dropping/));
  await pressButton('Discard');
  await pressButton('Discard change');
  phone.device.setConnected(true);

  await findText('Everything has been sent');
  expect((await server.getUnit(unit.id)).checklistEntries).toMatchObject([{ done: true, photoUrls: [] }]);
});

test('says that the queue could not be read, and the next launch loads it', async () => {
  const { client, unit, items } = await createAssignment();
  const phone = await createPhoneWithQueue(client, () => [createEntryAction(unit, items[0])]);
  phone.device.failNextStorageRead('queue:');

  const app = await renderApp({ client, phone, path: '/queue' });
  await findText("Your unsent work couldn't be read. Nothing has been deleted.");
  expect(listTexts()).not.toContain('Everything has been sent');

  await app.restartApp('/queue');
  await findText('Ticked');
});

test('with full storage, a tick is reported as not saved, and the earlier one is kept', async () => {
  const { client, unit, items } = await createAssignment();
  const app = await renderApp({ client, path: `/units/${unit.id}/checklist` });
  await findText(items[0].text);
  app.goOffline();
  await pressRole('checkbox', items[0].text);
  await findText('Waiting to send');

  app.device.setStorageFull(true);
  await pressRole('checkbox', items[1].text);

  await findText(/^Not saved\./);
  expect(await findRole('checkbox', items[0].text)).toBeChecked();
  expect(await findRole('checkbox', items[1].text)).not.toBeChecked();
});

test('signing out with unsent work asks first, and the work is sent after the next sign-in', async () => {
  const { client, unit, items } = await createAssignment();
  const phone = await createPhoneWithQueue(client, (device) => [
    createPhotoAction(unit, items[0], device.createPhoto()),
  ]);
  const app = await renderApp({ client, phone, path: '/profile' });

  await pressButton('Sign out');
  await findText(/^You have 1 unsent change\./);
  await pressButton('Sign out anyway');
  await enterText('E-mail address', client.user.email);
  app.goOnline();
  await pressButton('Send code');
  await findText('Check your e-mail');
  expect((await server.getUnit(unit.id)).checklistEntries).toEqual([]);
  await enterText('Six-digit code', (await server.listMail()).at(-1).text.match(/\d{6}/)[0]);

  await waitUntil(() => countResponses(app, '/checklist-photos') === 1);
  expect((await server.getUnit(unit.id)).checklistEntries[0].photoUrls).toHaveLength(1);
});
