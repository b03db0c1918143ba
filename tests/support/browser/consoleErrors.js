const FAILED_REQUEST_PREFIX = 'Failed to load resource';

// After a failed stream the Firestore SDK probes this image, whose host Chromium does not resolve.
const CONNECTIVITY_PROBE_PATTERN = /\/images\/cleardot\.gif/;

/** Collects the console errors and uncaught exceptions of a test's pages. */
export function createConsoleErrorLog() {
  const errors = [];
  const allowedPatterns = [CONNECTIVITY_PROBE_PATTERN];

  // The browser logs each failed request itself, even one that the app handles.
  const isAllowed = (error) =>
    error.startsWith(FAILED_REQUEST_PREFIX) &&
    allowedPatterns.some((pattern) => pattern.test(error));

  return {
    subscribeToPage(page) {
      page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
      page.on('console', (message) => {
        if (message.type() === 'error') errors.push(`${message.text()} ${message.location().url}`);
      });
    },
    /** @param {RegExp} pattern Matched against the browser's line, which ends with the URL. */
    allowFailedRequests: (pattern) => allowedPatterns.push(pattern),
    listUnexpectedErrors: () => errors.filter((error) => !isAllowed(error)),
  };
}
