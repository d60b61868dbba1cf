// Entry point of the browser preview: registers the app with browser implementations of its adapters.
import { App } from '@cellhaul/mobile/App.js';
import { registerRootComponent } from 'expo';
import { createBrowserAdapters } from './adapters.js';

/** EXPO_PUBLIC_API_URL holds the LAN address for Expo Go. The browser reaches that port on the page's own host. */
function getApiUrl() {
  if (!process.env.EXPO_PUBLIC_API_URL) return `${location.origin}/api`;
  const url = new URL(process.env.EXPO_PUBLIC_API_URL);
  url.hostname = location.hostname;
  return url.href.replace(/\/$/, '');
}

const apiUrl = getApiUrl();

createBrowserAdapters({ apiUrl }).then((adapters) => {
  registerRootComponent(() => <App adapters={adapters} apiUrl={apiUrl} />);
});
