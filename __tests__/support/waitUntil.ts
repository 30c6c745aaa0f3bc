import pRetry from 'p-retry';

const POLL_INTERVAL_MS = 50;

/** Runs `assertion` until it stops throwing, and returns its result. */
export function waitUntil(assertion, timeoutMs = 30_000) {
  // p-retry gives up on a TypeError, which an assertion on data that has not arrived can throw.
  const attempt = async () => {
    try {
      return await assertion();
    } catch (error) {
      throw new Error(error.message, {cause: error});
    }
  };
  return pRetry(attempt, {
    retries: Infinity,
    factor: 1,
    minTimeout: POLL_INTERVAL_MS,
    maxRetryTime: timeoutMs,
  });
}
