// The browser and Firestore log refused requests and lost connections, which tests cause on purpose.
const EXPECTED_CONSOLE_ERRORS =
  /^Failed to load resource|Could not reach Cloud Firestore backend/;

/** Appends the page's exceptions and unexpected console errors to `errors`. */
export function recordPageErrors(page, errors) {
  page.on('pageerror', error => errors.push(error.message));
  page.on('console', message => {
    if (
      message.type() === 'error' &&
      !EXPECTED_CONSOLE_ERRORS.test(message.text())
    ) {
      errors.push(message.text());
    }
  });
}
