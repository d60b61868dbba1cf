// Signing in and out, the profile, and user management.
import { screen, waitFor } from '@testing-library/react-native';
import { DARK_THEME } from '../../constants/colors.js';
import { SESSION_KEY } from '../../services/session.js';
import { mockBackButton, pickOption, pressTwice } from '../support/controls.js';
import {
  enterText,
  findText,
  listTexts,
  openTab,
  pressButton,
  pressRole,
  waitUntilAbsent,
  findRole,
} from '../support/interactions.js';
import { renderApp } from '../support/renderApp.js';
import { server } from '../support/server.js';

const WRONG_CODE_MESSAGE = 'That code is wrong or has expired';

async function listMailTo(email) {
  return (await server.listMail()).filter(({ to }) => to === email);
}

describe('sign-in', () => {
  async function listCodes(email) {
    return (await listMailTo(email)).map(({ text }) => text.match(/\d{6}/)[0]);
  }

  function createWrongCode(code, offset = 1) {
    return String((Number(code) + offset) % 1_000_000).padStart(6, '0');
  }

  async function openCodeStep() {
    const { email } = (await server.createClient('engineer')).user;
    const app = await renderApp();
    await enterText('E-mail address', email);
    await pressButton('Send code');
    await findText('Check your e-mail');
    const [code] = await listCodes(email);
    return { ...app, email, code };
  }

  test.each([
    ['uninvited@example.com', 'Ask your admin for access'],
    ['engineer@example', 'Enter a valid e-mail address'],
  ])('keeps %s in the field and shows "%s"', async (email, expectedMessage) => {
    await renderApp();

    await enterText('E-mail address', email);
    await pressButton('Send code');

    await findText(expectedMessage);
    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(email);
  });

  test('signs in with a pasted code, and keeps the token in the secure store alone', async () => {
    const { adapters, proxy, code } = await openCodeStep();

    await enterText('Six-digit code', ` ${code.slice(0, 3)} ${code.slice(3)}\n`);

    await findText('No open assignments');
    const { token } = JSON.parse(await adapters.secureStore.getItem(SESSION_KEY));
    expect(proxy.requests.find(({ path }) => path === '/checklist-template-items').headers.authorization).toBe(
      `Bearer ${token}`,
    );
    expect(JSON.stringify(await adapters.storage.multiGet(await adapters.storage.getAllKeys()))).not.toContain(token);
  });

  test('accepts a code that is pasted after a wrong one', async () => {
    const { code } = await openCodeStep();
    await enterText('Six-digit code', createWrongCode(code));
    await findText(WRONG_CODE_MESSAGE);

    await enterText('Six-digit code', createWrongCode(code) + code);

    expect(await findText('My assignments')).toBeOnTheScreen();
  });

  test('refuses the right code after five wrong ones', async () => {
    const { adapters, proxy, code } = await openCodeStep();
    for (let attemptCount = 1; attemptCount <= 5; attemptCount += 1) {
      await enterText('Six-digit code', createWrongCode(code, attemptCount));
      await waitFor(() => expect(proxy.requests.filter(({ status }) => status === 401)).toHaveLength(attemptCount));
      await findText(WRONG_CODE_MESSAGE);
      await findRole('button', 'Sign in');
    }

    await enterText('Six-digit code', code);

    await findText('Too many wrong codes. Try again in 15 minutes.');
    expect(await adapters.secureStore.getItem(SESSION_KEY)).toBeNull();
  });

  test('sends one new code for a double tap', async () => {
    const { email } = await openCodeStep();

    await pressTwice('button', 'Send a new code');
    await findText('New code sent');
    await enterText('Six-digit code', (await listCodes(email))[1]);

    await findText('My assignments');
    expect(await listCodes(email)).toHaveLength(2);
  });

  test("returns to the address on Android's back button", async () => {
    const pressBackButton = mockBackButton();
    const { email } = await openCodeStep();

    pressBackButton();

    expect(await screen.findByLabelText('E-mail address')).toHaveDisplayValue(email);
  });
});

describe('profile', () => {
  test('signing out deletes the token on the phone and on the server', async () => {
    const client = await server.createClient('engineer');
    const { adapters } = await renderApp({ client, path: '/profile' });

    await pressButton('Sign out');

    await findText('Send code');
    await waitFor(async () => expect((await client.get('/me')).status).toBe(401));
    expect(await adapters.secureStore.getItem(SESSION_KEY)).toBeNull();
  });

  test('shows the name and the role, and no management to a role that lacks it', async () => {
    const client = await server.createClient('operations');
    await renderApp({ client, path: '/profile' });

    await findText(client.user.name);

    expect(listTexts()).toContain('Operations coordinator');
    expect(listTexts()).not.toContain('Manage');
  });

  test('keeps the chosen appearance after a restart', async () => {
    const { restartApp } = await renderApp({ client: server.managerClient, path: '/profile' });
    const waitForDarkTheme = () =>
      waitFor(() => expect(screen.getByText('Appearance')).toHaveStyle({ color: DARK_THEME.colors.text }));
    await pressButton('Appearance');
    await pressRole('radio', 'Dark');
    await waitForDarkTheme();

    await restartApp('/profile');

    await waitForDarkTheme();
  });
});

describe('users', () => {
  let adminClient;
  beforeAll(async () => {
    adminClient = await server.createClient('admin');
  });

  async function getUser({ id }) {
    return (await adminClient.get(`/users/${id}`)).body;
  }

  test('an admin invites a user with a role, who gets an e-mail and is listed', async () => {
    await renderApp({ client: adminClient });
    await openTab('Profile');
    await pressButton('Users');
    await pressButton('Invite user');

    await enterText('Name', 'Depot lead');
    await enterText('E-mail address', 'depot@example.com');
    await pickOption('Role', 'role', 'warehouse');
    await pressButton('Send invitation');

    await findText('Depot lead');
    expect(await listMailTo('depot@example.com')).toMatchObject([{ text: expect.stringContaining('Warehouse staff') }]);
  });

  test('an admin changes a role', async () => {
    const { user } = await server.createClient('warehouse');
    await renderApp({ client: adminClient, path: `/users/${user.id}` });

    await pressButton('Edit user');
    await pickOption('Role', 'role', 'operations');
    await pressButton('Save');

    await findText('Deactivate user');
    await findText('Operations coordinator');
    expect((await getUser(user)).role).toBe('operations');
  });

  test('refuses to demote the last admin, with the reason', async () => {
    await renderApp({ client: adminClient, path: `/users/${adminClient.user.id}/edit` });

    await pickOption('Role', 'role', 'manager');
    await pressButton('Save');

    expect(await findText(/This is the last active admin/)).toBeOnTheScreen();
  });

  test('a manager deactivates a user after seeing the last sync, and reactivates them', async () => {
    const { user } = await server.createClient('engineer');
    await renderApp({ client: server.managerClient, path: `/users/${user.id}` });

    await pressButton('Deactivate user');
    await findText(/^Last synced .+ They are signed out at once/);
    await pressButton('Deactivate');
    await findText('Deactivated');
    expect((await getUser(user)).active).toBe(false);

    await pressButton('Reactivate user');
    await waitUntilAbsent('Deactivated');
    expect((await getUser(user)).active).toBe(true);
  });

  test('a manager can neither invite nor change an admin', async () => {
    await renderApp({ client: server.managerClient, path: '/users' });
    await findText(adminClient.user.name);
    expect(screen.queryByLabelText('Invite user')).toBeNull();

    await pressButton(adminClient.user.name);

    await findText(adminClient.user.email);
    expect(screen.queryAllByLabelText(/Edit user|Deactivate user/)).toEqual([]);
  });

  test("opens an engineer's assignments from their count", async () => {
    const { user } = await server.createClient('engineer');
    const assignedUnit = await server.createUnit({ engineerId: user.id });
    const otherUnit = await server.createUnit();
    await renderApp({ client: server.managerClient, path: `/users/${user.id}` });

    await pressButton('1 open assignment');

    await findText(assignedUnit.serial);
    expect(listTexts()).not.toContain(otherUnit.serial);
  });
});
