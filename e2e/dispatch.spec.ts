import {buildOrder} from '@dev/fixtures/builders';
import {savePublishedRoute} from '@dev/fixtures/savePublishedRoute';
import {saveReadyOrders} from '@dev/fixtures/saveReadyOrders';
import {saveDocuments} from '@tests/support/database';
import {deleteStoredDocuments} from '@tests/support/deleteStoredDocuments';
import {createTestCompany} from '@tests/support/testCompany';
import {range} from 'es-toolkit';
import {getCenter, startMouseDrag, startTouchDrag} from './support/drag';
import {expect, test} from './support/fixtures';

/** Opens a board on which 김도윤 has A1 to A12 and 박서준 has B1. */
async function openBoard(openApp, options) {
  const {admin, drivers} = await createTestCompany({driverCount: 2});
  await savePublishedRoute(drivers[0], {
    orders: range(1, 13).map(number => ({label: `A${number}`})),
  });
  await savePublishedRoute(drivers[1], {orders: [{label: 'B1'}]});
  const page = await openApp({user: admin, ...options});
  await expect(getRow(page, 'A1')).toBeVisible();
  return page;
}

function getRow(page, label) {
  return page
    .getByTestId('stop-row')
    .filter({has: page.getByText(label, {exact: true})});
}

function getHandleCenter(page, label) {
  return getCenter(getRow(page, label).getByTestId('drag-handle'));
}

async function waitForDraft(page) {
  await expect(page.getByRole('button', {name: 'Publish'})).toBeEnabled();
}

test('a mouse drags a row to another driver, and the preview follows it', async ({
  openApp,
}) => {
  const page = await openBoard(openApp);
  const column = page.getByRole('group', {name: '박서준'});
  const target = await getCenter(column);

  const release = await startMouseDrag(
    page,
    await getCenter(getRow(page, 'A2')),
    target,
  );
  await expect
    .poll(async () => (await getCenter(page.getByTestId('drag-preview'))).x)
    .toBeCloseTo(target.x, -1);
  await release();

  await waitForDraft(page);
  await expect(column.getByText('A2')).toBeVisible();
});

test('a mouse drags a handle to reorder a route', async ({openApp}) => {
  const page = await openBoard(openApp);

  const release = await startMouseDrag(
    page,
    await getHandleCenter(page, 'A1'),
    await getHandleCenter(page, 'A3'),
  );
  await release();

  await waitForDraft(page);
  await expect(getRow(page, 'A1')).toHaveText(/^3A1/);
});

test('a row that is dropped on itself opens no sheet and makes no draft', async ({
  openApp,
}) => {
  const page = await openBoard(openApp);
  const center = await getCenter(getRow(page, 'A2'));

  const release = await startMouseDrag(page, center, {
    ...center,
    x: center.x - 60,
  });
  await expect(page.getByTestId('drag-preview')).toBeVisible();
  await release();

  await expect(page.getByTestId('drag-preview')).toBeHidden();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('button', {name: 'Open live map'})).toBeVisible();
});

test("a finger drags a handle to another driver's tab", async ({openApp}) => {
  const page = await openBoard(openApp, {isPhone: true});
  const tab = page.getByRole('radio', {name: '박서준'});

  const release = await startTouchDrag(
    page,
    await getHandleCenter(page, 'A2'),
    await getCenter(tab),
  );
  await release();

  await waitForDraft(page);
  await expect(tab).toContainText('2 stops');
  await expect(getRow(page, 'A2')).toBeHidden();
});

test('a finger that holds a stop at the end of the list scrolls to the last index', async ({
  openApp,
}) => {
  const page = await openBoard(openApp, {isPhone: true});
  const {x, y, height} = await page.getByTestId('stop-list').boundingBox();

  const release = await startTouchDrag(
    page,
    await getHandleCenter(page, 'A1'),
    {x: x + 100, y: y + height - 4},
  );
  await expect(getRow(page, 'A12')).toBeInViewport({ratio: 0.9});
  await release();

  await waitForDraft(page);
  await expect(getRow(page, 'A1')).toHaveText(/^12A1/);
});

test('a finger that swipes a row scrolls the list and drags nothing', async ({
  openApp,
}) => {
  const page = await openBoard(openApp, {isPhone: true});

  await startTouchDrag(
    page,
    await getCenter(getRow(page, 'A4')),
    await getCenter(getRow(page, 'A1')),
  );

  await expect(getRow(page, 'A1')).not.toBeInViewport();
  await expect(page.getByTestId('drag-preview')).toBeHidden();
});

test('a stop is dragged to a distant driver on a board of 40 drivers and 1,000 stops', async ({
  openApp,
}) => {
  const {admin, company} = await createTestCompany({driverCount: 40});
  await saveReadyOrders(1000, {companyId: company.id});
  const page = await openApp({user: admin});
  await page.getByRole('button', {name: 'Auto dispatch'}).click();
  await expect(page.getByRole('button', {name: 'Publish'})).toBeEnabled({
    timeout: 120_000,
  });
  const start = await getCenter(page.getByTestId('stop-row').first());

  const release = await startMouseDrag(page, start, {
    ...start,
    x: page.viewportSize().width - 4,
  });
  await expect(
    page.getByRole('group', {name: /^기사/}).nth(3),
  ).not.toBeInViewport();
  await release();

  await expect(page.getByText(/^24 stops/)).toHaveCount(1);
  await expect(page.getByText(/^26 stops/)).toHaveCount(1);
  expect(await page.getByTestId('stop-row').count()).toBeLessThan(250);

  await page.close();
  await deleteStoredDocuments(['orders', 'routeStops'], company.id);
});

test('an invalid date in the URL shows today', async ({openApp}) => {
  const {admin} = await createTestCompany();

  const page = await openApp({user: admin, path: '/dispatch?date=2027-13-45'});

  await expect(page.getByText('Working today')).toBeVisible();
});

test.describe('after a geocoding request has failed', () => {
  let page;

  test.beforeEach(async ({openApp}) => {
    const {admin, company} = await createTestCompany();
    page = await openApp({user: admin});
    await page.route('**/api', route =>
      route.fulfill({status: 500, json: {error: {status: 'INTERNAL'}}}),
    );
    await saveDocuments('orders', [
      buildOrder({companyId: company.id}),
      buildOrder({companyId: company.id, status: 'new', lat: null, lng: null}),
    ]);
    await expect(page.getByRole('button', {name: 'Try again'})).toBeVisible();
  });

  test('the ready orders can be dispatched', async () => {
    await expect(
      page.getByRole('button', {name: 'Auto dispatch'}),
    ).toBeEnabled();
  });

  test('a retry finishes the geocoding', async () => {
    await page.unroute('**/api');

    await page.getByRole('button', {name: 'Try again'}).click();

    await expect(page.getByText('Finding addresses')).toBeHidden();
  });
});
