import {expect} from '@playwright/test';
import {TEST_PORTS} from '@tests/support/emulators';
import {captureState} from './screenshots';

const OFFLINE_TEXT = /^(오프라인|Offline) –/;
const ERROR_TEXT = /^(불러오지 못했습니다|Could not load this)$/;

function isDataUrl(url) {
  return [TEST_PORTS.firestore, TEST_PORTS.functions].includes(
    Number(url.port),
  );
}

function waitUntilVisible(locator) {
  return expect(locator.filter({visible: true}).first()).toBeVisible();
}

/** Runs in the page. It keeps the member and the company, which the session needs. */
async function deletePersistedQueries() {
  const isSessionKey = key => /"(members|companies)","id"/.test(key);
  const getResult = request =>
    new Promise(resolve => (request.onsuccess = () => resolve(request.result)));

  for (const {name} of await indexedDB.databases()) {
    const database = await getResult(indexedDB.open(name));
    for (const storeName of database.objectStoreNames) {
      const transaction = database.transaction(storeName, 'readwrite');
      const store = transaction.objectStore(storeName);
      for (const key of await getResult(store.getAllKeys())) {
        if (String(key).startsWith('queryCache/') && !isSessionKey(key)) {
          await getResult(store.delete(key));
        }
      }
    }
  }
}

/**
 * Captures the screen at the page's URL as `NAME-offline`, and after a reload without stored data as
 * `NAME-loading` and `NAME-load-error`. It leaves the page at that URL, reloaded and connected.
 */
export async function captureConnectionStates(page, name) {
  await page.context().setOffline(true);
  await waitUntilVisible(page.getByText(OFFLINE_TEXT));
  await captureState(page, `${name}-offline`);

  const failure = Promise.withResolvers();
  await page.route(isDataUrl, route =>
    failure.promise.then(() => route.abort()),
  );
  await page.context().setOffline(false);
  await page.evaluate(deletePersistedQueries);
  await page.reload();
  await waitUntilVisible(page.getByRole('heading'));
  await captureState(page, `${name}-loading`);

  failure.resolve();
  await waitUntilVisible(page.getByText(ERROR_TEXT));
  await waitUntilVisible(page.getByText(OFFLINE_TEXT));
  await captureState(page, `${name}-load-error`);

  await page.unroute(isDataUrl);
  await page.reload();
}
