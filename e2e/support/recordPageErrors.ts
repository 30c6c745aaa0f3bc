const EXPECTED_CONSOLE_ERRORS = [
  // The browser and Firestore log refused requests and lost connections, which tests cause on purpose.
  'Failed to load resource',
  'Could not reach Cloud Firestore backend',
  // After a lost connection Firestore probes with this image, which the content security policy blocks.
  'cleardot.gif',
];

/** Appends the page's exceptions and unexpected console errors to `errors`. */
export function recordPageErrors(page, errors) {
  page.on('pageerror', error => errors.push(error.message));
  page.on('console', message => {
    if (
      message.type() === 'error' &&
      !EXPECTED_CONSOLE_ERRORS.some(text => message.text().includes(text))
    ) {
      errors.push(message.text());
    }
  });
}
