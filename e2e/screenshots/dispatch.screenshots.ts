import {buildOrder} from '@dev/fixtures/builders';
import {PUBLIC_BUILDINGS} from '@dev/fixtures/publicBuildings';
import {savePublishedRoute} from '@dev/fixtures/savePublishedRoute';
import {saveReadyOrders, TEST_DEPOT} from '@dev/fixtures/saveReadyOrders';
import {saveDocuments, updateStoredDocument} from '@tests/support/database';
import {deleteStoredDocuments} from '@tests/support/deleteStoredDocuments';
import {createTestCompany} from '@tests/support/testCompany';
import {captureConnectionStates} from '../support/captureConnectionStates';
import {getCenter, startMouseDrag} from '../support/drag';
import {expect, test} from '../support/fixtures';
import {
  captureState,
  captureVariants,
  seedTestCompany,
} from '../support/screenshots';

const WIDE_VIEWPORT = {width: 1440, height: 900};

function getButton(page, name) {
  return page.getByRole('button', {name, exact: true});
}

async function createKoreanCompany(options) {
  const testCompany = await createTestCompany(options);
  await updateStoredDocument('members', testCompany.admin.id, {language: 'ko'});
  return testCompany;
}

async function runAutoDispatch(page) {
  await getButton(page, '자동 배차').click();
  await expect(getButton(page, '배차 확정')).toBeEnabled({timeout: 120_000});
}

/** Holds the requests to `url`. Returns a function that lets them continue. */
async function holdRequests(page, url) {
  const {promise, resolve} = Promise.withResolvers();
  await page.route(url, route => promise.then(() => route.continue()));
  return resolve;
}

test('dispatch before a draft', async ({openApp}) => {
  const {admin} = await seedTestCompany();
  const page = await openApp({user: admin});
  await expect(getButton(page, '자동 배차')).toBeEnabled();
  await captureVariants(page, 'dispatch-setup', admin);

  const releaseRun = await holdRequests(page, '**/optimizer');
  await getButton(page, '자동 배차').click();
  await captureState(page, 'dispatch-running');
  releaseRun();
  await expect(getButton(page, '배차 확정')).toBeEnabled();

  await captureConnectionStates(page, 'dispatch');
});

test('dispatch draft', async ({openApp}) => {
  const {admin} = await seedTestCompany();
  const page = await openApp({user: admin});
  await runAutoDispatch(page);
  await captureVariants(page, 'dispatch', admin);

  const handle = page.getByTestId('drag-handle').nth(1);
  const release = await startMouseDrag(
    page,
    await getCenter(handle),
    await getCenter(page.getByRole('radio', {name: '이하은'})),
  );
  await captureState(page, 'dispatch-drag');
  await release();
  await expect(getButton(page, '배차 확정')).toBeEnabled();

  await page.setViewportSize(WIDE_VIEWPORT);
  await page.getByRole('checkbox', {name: '박서준'}).click();
  await captureState(page, 'dispatch-selected-1440');
  await page.getByRole('checkbox', {name: '박서준'}).click();
  await startMouseDrag(
    page,
    await getCenter(handle),
    await getCenter(page.getByRole('group', {name: '이하은'})),
  );
  await captureState(page, 'dispatch-drag-1440');
});

test('dispatch sheets and failures', async ({openApp}) => {
  const {admin, orders} = await seedTestCompany();
  const page = await openApp({user: admin});
  await runAutoDispatch(page);

  await page.getByTestId('stop-row').first().getByRole('button').click();
  await captureState(page, 'dispatch-stop-sheet');
  await getButton(page, '다른 기사에게 옮기기').click();
  await captureState(page, 'dispatch-move-sheet');
  await page.keyboard.press('Escape');
  await getButton(page, '근무 기사와 출발 시각').click();
  await captureState(page, 'dispatch-settings-sheet');
  await page.keyboard.press('Escape');
  await getButton(page, '배차안 삭제').click();
  await captureState(page, 'dispatch-discard-sheet');
  await page.keyboard.press('Escape');

  await updateStoredDocument('orders', orders[0].id, {windowEnd: '12:00'});
  await expect(page.getByText(/주문이 수정되었습니다/)).toBeVisible();
  await captureState(page, 'dispatch-out-of-date');
});

test('dispatch while imported orders are geocoded', async ({openApp}) => {
  const {admin, company} = await seedTestCompany();
  const page = await openApp({user: admin});
  await runAutoDispatch(page);

  const releaseLookups = await holdRequests(page, '**/api');
  await saveDocuments('orders', [
    buildOrder({companyId: company.id, status: 'new', lat: null, lng: null}),
  ]);
  await expect(page.getByText('주소로 위치를 찾는 중')).toBeVisible();
  await captureState(page, 'dispatch-geocoding');

  releaseLookups();
  await expect(page.getByText(/배차안에서 빠져 있습니다/)).toBeVisible();
  await captureState(page, 'dispatch-order-not-in-draft');
});

test('dispatch after Publish', async ({openApp}) => {
  const {admin, company, drivers} = await createKoreanCompany({
    driverCount: 2,
    depot: TEST_DEPOT,
  });
  await savePublishedRoute(drivers[0], {
    orders: [
      {status: 'delivered'},
      {status: 'failed', failReason: '부재'},
      {windowEnd: '00:00'},
    ],
  });
  await savePublishedRoute(drivers[1], {
    orders: PUBLIC_BUILDINGS.slice(13, 17).map(({name, position}) => ({
      ...position,
      label: name,
    })),
  });
  const page = await openApp({user: admin});
  await expect(getButton(page, '실시간 위치 보기')).toBeVisible();
  await captureState(page, 'dispatch-published');

  await saveReadyOrders(1, {
    companyId: company.id,
    label: '새봄약국',
    lat: 37.49,
    lng: 127.03,
  });
  await runAutoDispatch(page);
  await captureVariants(page, 'dispatch-late-order', admin);
});

test('dispatch of a new company', async ({openApp}) => {
  const {admin} = await createKoreanCompany({driverCount: 0});
  const page = await openApp({user: admin});
  await expect(page.getByText('배차할 주문이 없습니다')).toBeVisible();
  await captureVariants(page, 'dispatch-empty', admin);
});

test('dispatch of 40 drivers and 1,000 stops', async ({openApp}) => {
  const {admin, company} = await createKoreanCompany({
    driverCount: 40,
    depot: TEST_DEPOT,
  });
  await saveReadyOrders(1000, {companyId: company.id});
  const page = await openApp({user: admin});
  await runAutoDispatch(page);
  await captureState(page, 'dispatch-large');
  await page.setViewportSize(WIDE_VIEWPORT);
  await captureState(page, 'dispatch-large-1440');

  await page.close();
  await deleteStoredDocuments(['orders', 'routeStops'], company.id);
});
