// Collects the errors of preview pages, so that any one of them fails the test in which it occurs.

const errorMessages = [];

export function collectPageErrors(page) {
  page.on('pageerror', (error) => errorMessages.push(error.stack || error.message));
  page.on('crash', () => errorMessages.push(`Page crashed: ${page.url()}`));
  page.on('console', (message) => {
    // React passes an error that a boundary caught to console.error. Chromium's log of a failed request has no arguments.
    if (message.type() === 'error' && message.args().length > 0) errorMessages.push(message.text());
  });
}

/** Returns and clears the collected messages. A test that expects a page error calls it. */
export function takePageErrors() {
  return errorMessages.splice(0);
}

export function assertNoPageErrors() {
  const messages = takePageErrors();
  if (messages.length > 0) throw new Error(`The page reported errors:\n${messages.join('\n')}`);
}
