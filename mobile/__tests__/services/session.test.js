// Tests the stored session.
import { createSessionService } from '../../services/session.js';
import { createPhone } from '../support/phone.js';
import { server } from '../support/server.js';

async function signIn() {
  const { user } = await server.createClient('engineer');
  const { adapters, proxy } = await createPhone();
  const service = createSessionService({ apiUrl: proxy.url, adapters });
  await service.requestCode(user.email);
  const messages = await server.listMail();
  await service.verifyCode(user.email, messages.at(-1).text.match(/\d{6}/)[0]);

  async function loadStoredState() {
    const nextService = createSessionService({ apiUrl: proxy.url, adapters });
    await nextService.loadSession();
    return nextService.store.getState();
  }
  return { service, user, adapters, loadStoredState };
}

test('the next launch loads the session of a verified code', async () => {
  const { user, loadStoredState } = await signIn();

  expect(await loadStoredState()).toMatchObject({ session: { token: expect.any(String), user: { id: user.id } } });
});

test('updateUser stores a changed role', async () => {
  const { service, user, loadStoredState } = await signIn();

  await service.updateUser({ ...user, role: 'manager' });

  expect(await loadStoredState()).toMatchObject({ session: { user: { role: 'manager' } } });
});

test('updateUser does not restore a session that is being cleared', async () => {
  const { service, user, loadStoredState } = await signIn();

  await Promise.all([service.clearSession({ wasRevoked: false }), service.updateUser({ ...user, name: 'Renamed' })]);

  expect(service.store.getState().session).toBeNull();
  expect(await loadStoredState()).toMatchObject({ session: null });
});

test('an unreadable secure store leads to signing in again', async () => {
  const { adapters, loadStoredState } = await signIn();
  jest.spyOn(adapters.secureStore, 'getItem').mockRejectedValue(new Error('Could not decrypt the value'));
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

  expect(await loadStoredState()).toMatchObject({ isLoaded: true, session: null });
});
