// Renders the whole app on a simulated phone, against the test server.
import nodePath from 'node:path';
import { render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { AppProvider } from '../../contexts/AppContext.js';
import { SESSION_KEY } from '../../services/session.js';
import { createAppProcess, setAppState } from './appProcess.js';
import { findText } from './interactions.js';
import { createPhone } from './phone.js';

const routeContext = getMockContext(nodePath.join(__dirname, '../../app'));
// With an empty Babel cache, loading a screen takes longer than a test may wait for it.
routeContext.keys().forEach((key) => routeContext(key));

/**
 * Launches the app at `path`, signed in as the user of `client` if there is one, on `phone` or on a new phone.
 * Resolves with the phone's members and the functions that control the app, once a screen is shown.
 */
export async function renderApp({ client, path = '/', phone } = {}) {
  const { adapters, proxy, ...phoneControls } = phone ?? (await createPhone());
  let appProcess;

  async function launchApp(location = '/') {
    appProcess = createAppProcess(adapters);
    setAppState('active');
    render(
      <AppProvider adapters={appProcess.adapters} apiUrl={proxy.url}>
        <ExpoRoot context={routeContext} location={location} />
      </AppProvider>,
    );
    await findText(/\w/);
  }

  function killApp() {
    appProcess.killProcess();
    screen.unmount();
  }

  function restartApp(location) {
    killApp();
    return launchApp(location);
  }

  if (client)
    await adapters.secureStore.setItem(SESSION_KEY, JSON.stringify({ token: client.token, user: client.user }));
  await launchApp(path);
  return { ...phoneControls, adapters, proxy, setAppState, killApp, launchApp, restartApp };
}
