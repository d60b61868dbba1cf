// The signed-in session, `{ token, user }`, kept in the secure store so that the app opens without a connection.
import { createStore } from 'zustand';
import { createApiClient } from './apiClient.js';

export const SESSION_KEY = 'session';

export function createSessionService({ apiUrl, adapters }) {
  const { secureStore } = adapters;
  const api = createApiClient({ apiUrl, adapters });
  const store = createStore(() => ({ isLoaded: false, session: null, wasRevoked: false }));

  async function loadSession() {
    try {
      store.setState({ session: JSON.parse(await secureStore.getItem(SESSION_KEY)) });
    } catch (error) {
      // The keystore can lose its key, for example in a restore to another phone. The user then signs in again.
      console.warn('Reading the stored session failed', error);
    }
    store.setState({ isLoaded: true });
  }

  function saveSession(session) {
    return secureStore.setItem(SESSION_KEY, JSON.stringify(session));
  }

  function requestCode(email) {
    return api.sendRequest({ method: 'post', url: '/auth/code', data: { email } });
  }

  async function verifyCode(email, code) {
    const session = await api.sendRequest({ method: 'post', url: '/auth/verify', data: { email, code } });
    await saveSession(session);
    store.setState({ session, wasRevoked: false });
  }

  /** This and `clearSession` change `store` before they await, so that an update cannot restore a cleared session. */
  async function updateUser(user) {
    const { session } = store.getState();
    const isChanged =
      session?.user.id === user.id && (session.user.name !== user.name || session.user.role !== user.role);
    if (!isChanged) return;
    store.setState({ session: { ...session, user } });
    // The next launch fetches the user again.
    await saveSession({ ...session, user }).catch((error) => console.warn('Storing the changed user failed', error));
  }

  /** `wasRevoked` is true when the server ended the session, which the sign-in screen then explains. */
  async function clearSession({ wasRevoked }) {
    store.setState({ session: null, wasRevoked });
    await secureStore.removeItem(SESSION_KEY);
  }

  return { store, loadSession, requestCode, verifyCode, updateUser, clearSession };
}
