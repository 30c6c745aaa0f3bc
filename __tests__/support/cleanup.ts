const fileCleanups = [];
let testCleanups = null;

/** Runs `cleanup` after the current test, or after the file if it is registered in `beforeAll`. */
export function registerCleanup(cleanup) {
  (testCleanups ?? fileCleanups).unshift(cleanup);
}

async function runCleanups(cleanups) {
  for (const cleanup of cleanups) {
    await cleanup();
  }
}

beforeEach(() => {
  testCleanups = [];
});

afterEach(async () => {
  const cleanups = testCleanups ?? [];
  testCleanups = null;
  await runCleanups(cleanups);
});

afterAll(() => runCleanups(fileCleanups));
