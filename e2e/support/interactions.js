// What a user does on a preview page. A name is a string, which must match whole, or a RegExp.

/** Returns the last visible match, so a sheet takes precedence over the screen below it. */
export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true }).filter({ visible: true }).last();
}

export async function pressButtons(page, ...names) {
  for (const name of names) await getButton(page, name).click();
}

/** Waits until the page has received the response to a request for the API's `path`. */
export function waitForDownload(page, path) {
  const hasResponse = (pathname) =>
    performance.getEntriesByType('resource').some(({ name }) => new URL(name).pathname === pathname);
  return page.waitForFunction(hasResponse, `/api${path}`);
}
