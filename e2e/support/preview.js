// The end-to-end harness: the browser preview in Chromium, against the real server on a temporary database.
import { launchChromium } from '../../dev/chromium.js';
import { createDemoServer } from './demoServer.js';
import { assertNoPageErrors, collectPageErrors } from './pageErrors.js';
import { exportPreview } from './previewExport.js';
import { startPreviewServer } from './previewServer.js';

// Where the preview's secure store keeps the app's `session` key.
const SESSION_STORAGE_KEY = 'secure:session';
const DEFAULT_PAGE_OPTIONS = { viewport: { width: 390, height: 844 }, colorScheme: 'light', locale: 'en-GB' };

/** Returns `{ url, server, browser, openPage, close }`. It does not depend on Vitest, so a script can use it too. */
export async function startPreview({ hasDemoData = false } = {}) {
  const previewDirectory = await exportPreview();
  const browser = await launchChromium();
  const server = await createDemoServer({ hasDemoData });
  const previewServer = await startPreviewServer({ previewDirectory, testServer: server });
  const { url } = previewServer;

  async function createSignedInState(email) {
    const { token, user } = await server.signIn(email);
    const session = { name: SESSION_STORAGE_KEY, value: JSON.stringify({ token, user }) };
    return { cookies: [], origins: [{ origin: url, localStorage: [session] }] };
  }

  /**
   * Returns a page at `path` with its own storage, signed in as `email` or `user`, or signed out with neither.
   * `pageOptions` are those of Playwright's `browser.newPage`, such as `colorScheme` and `viewport`.
   */
  async function openPage({ user, email = user?.email, path = '/', ...pageOptions } = {}) {
    const storageState = email && (await createSignedInState(email));
    const page = await browser.newPage({ ...DEFAULT_PAGE_OPTIONS, baseURL: url, storageState, ...pageOptions });
    collectPageErrors(page);
    await page.goto(path);
    return page;
  }

  async function closePreview() {
    await browser.close();
    previewServer.close();
    await server.close();
    assertNoPageErrors();
  }

  return { url, server, browser, openPage, close: closePreview };
}
