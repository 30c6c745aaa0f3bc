import {savePublishedRoute} from '@dev/fixtures/savePublishedRoute';
import {createTestCompany} from '@tests/support/testCompany';
import {getDevPanel} from './support/devPanel';
import {expect, test} from './support/fixtures';

const MARKUP_LABEL = '<img src=x onerror=alert(1)>';

const getMap = page =>
  page.locator('iframe').filter({visible: true}).contentFrame();

/** Returns the box of `marker` once it has stopped moving. */
async function getSettledBox(marker) {
  let box = null;
  await expect(async () => {
    const previousBox = box;
    box = await marker.boundingBox();
    expect(box).toEqual(previousBox);
  }).toPass({intervals: [1000]});
  return box;
}

async function openBothApps(openApp) {
  const {admin, driver} = await createTestCompany();
  await savePublishedRoute(driver, {stopCount: 3});
  const managerPage = await openApp({user: admin, path: '/live'});
  const driverPage = await openApp({user: driver, isPhone: true});
  const marker = getMap(managerPage).getByRole('button', {name: /김도윤/});
  await expect(marker).toContainText('0/3');
  return {managerPage, driverPage, marker};
}

async function deliverAndDrive(driverPage) {
  await driverPage.getByRole('button', {name: 'Delivered'}).click();
  await getDevPanel(driverPage).drive('3.2 km');
}

async function waitForProgress(marker, startX) {
  await expect(marker).toContainText('1/3');
  await expect
    .poll(async () => (await marker.boundingBox()).x)
    .toBeGreaterThan(startX + 50);
}

test('the manager sees 1/3 and the marker moves after stop 1 is delivered', async ({
  openApp,
}) => {
  const {managerPage, driverPage, marker} = await openBothApps(openApp);
  const {x: startX} = await getSettledBox(marker);

  await deliverAndDrive(driverPage);

  await waitForProgress(marker, startX);
  await expect(managerPage.getByText('1 / 3')).toBeVisible();
});

test("updates keep the manager's zoom", async ({openApp}) => {
  const {managerPage, driverPage, marker} = await openBothApps(openApp);
  const depot = getMap(managerPage).locator('[data-kind=depot] .symbol');
  await managerPage.getByRole('button', {name: 'Zoom out'}).click();
  const depotBox = await getSettledBox(depot);
  const {x: startX} = await marker.boundingBox();

  await deliverAndDrive(driverPage);

  await waitForProgress(marker, startX);
  expect(await depot.boundingBox()).toEqual(depotBox);
});

test('markup in a label is shown as text on the map', async ({openApp}) => {
  const {driver} = await createTestCompany();
  await savePublishedRoute(driver, {orders: [{label: MARKUP_LABEL}]});
  const page = await openApp({user: driver, isPhone: true});

  await page.getByRole('button', {name: 'Expand map'}).click();

  await expect(getMap(page).getByText(MARKUP_LABEL)).toBeVisible();
  await expect(getMap(page).locator('img')).toHaveCount(0);
});
