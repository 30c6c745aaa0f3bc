import {TEST_PASSWORD} from '@dev/fixtures/testLogins';
import {readTaxForm} from '@tests/support/readWorkbook';
import {generateEmail} from '@tests/support/testAccounts';
import {readFile} from 'node:fs/promises';
import {findAccessibilityViolations} from './support/accessibility';
import {getDevPanel} from './support/devPanel';
import {expect, test} from './support/fixtures';

const PASTED_ORDERS = `강남구청, 서울특별시 강남구 학동로 426
강동구청, 서울특별시 강동구 성내로 25
강서구청, 서울특별시 강서구 화곡로 302
관악구청, 서울 관악구 관악로 145
동대문구청, 서울 동대문구 천호대로 145
서대문구청, 서울시 서대문구 연희로 248
송파구청, 송파구 올림픽로 326
은평구청, 서울특별시 은평구 은평로 195
서울시청, 서울 중구 세종대로 110, 3층 (태평로1가, 시청)
중랑구청, 서울특별시 중랑구 봉화산로 179`;

const press = (page, name) =>
  page.getByRole('button', {name, exact: true}).last().click();
const fill = (page, label, text) =>
  page.getByLabel(label, {exact: true}).filter({visible: true}).fill(text);
const getVisibleText = (page, text) =>
  page.getByText(text).filter({visible: true});
const openSection = (page, name) => page.getByRole('link', {name}).click();

async function expectAccessible(page) {
  expect.soft(await findAccessibilityViolations(page)).toEqual([]);
}

async function createCompanyWithVehicle(page) {
  await press(page, 'Register your company');
  await fill(page, 'New password', TEST_PASSWORD);
  await fill(page, 'E-mail', generateEmail());
  await press(page, 'Create account');

  await fill(page, 'Your name', '정수아');
  await fill(page, 'Company name', '한결물류');
  await fill(page, 'Business registration number', '123-45-67891');
  await fill(page, 'Fuel rate', '250');
  await expectAccessible(page);
  await press(page, 'Create company');

  await press(page, 'Add vehicle');
  await fill(page, 'Plate', '12가3456');
  await fill(page, 'Model', '포터 II');
  await fill(page, 'Starting odometer', '10,000');
  await press(page, 'Save');
  await expect(getVisibleText(page, '10,000.0 km')).toBeVisible();
  await expectAccessible(page);
}

/** Returns the simulated phone on which the driver accepted the invite. */
async function inviteDriver(adminPage, openApp, name) {
  await press(adminPage, 'Invite driver');
  await fill(adminPage, 'Name', name);
  await fill(adminPage, 'E-mail', generateEmail());
  await press(adminPage, 'Create invite link');
  await press(adminPage, 'Copy link');
  const inviteUrl = await adminPage.evaluate(() =>
    navigator.clipboard.readText(),
  );
  await press(adminPage, 'Close');

  const phone = await openApp({path: inviteUrl, isPhone: true});
  await fill(phone, 'New password', TEST_PASSWORD);
  await press(phone, 'Accept invite');
  await press(phone, 'I agree');
  await expect(phone.getByRole('button', {name: 'Start trip'})).toBeVisible();
  return phone;
}

async function pasteOrders(page) {
  await openSection(page, 'Orders');
  await press(page, 'Paste or import');
  await fill(page, 'Paste orders', PASTED_ORDERS);
  await press(page, 'Preview');
  await press(page, 'Add 10 orders');
  await expect(page.getByRole('radio', {name: 'Ready 10'})).toBeVisible();
  await expectAccessible(page);
}

async function dispatchAndPublish(page) {
  await openSection(page, 'Dispatch');
  await press(page, 'Auto dispatch');
  await expect(getVisibleText(page, /^4 stops/)).toHaveCount(1);
  await expect(getVisibleText(page, /^3 stops/)).toHaveCount(2);
  await expectAccessible(page);
  await press(page, 'Publish');
  await expect(page.getByRole('button', {name: 'Open live map'})).toBeVisible();
}

async function driveAndDeliver(phone) {
  await expect(phone.getByRole('button', {name: 'Delivered'})).toBeVisible();
  await press(phone, 'Start trip');
  await phone.getByRole('radio', {name: /12가3456/}).click();
  await expect(phone.getByRole('button', {name: 'Stop trip'})).toBeVisible();
  await getDevPanel(phone).drive('3.2 km');
  await expectAccessible(phone);
  await press(phone, 'Stop trip');
  await press(phone, 'Done');
  await phone.getByRole('button', {name: 'Delivered'}).click();
}

async function exportMonth(page) {
  await openSection(page, 'Trip log');
  await expect(getVisibleText(page, /10,003\.2/)).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Export');
  const download = page.waitForEvent('download');
  await press(page, 'Export to Excel');
  return readTaxForm({
    base64: await readFile(await (await download).path(), 'base64'),
  });
}

test('a new company goes from pasted orders to a delivered stop and a tax log', async ({
  openApp,
}) => {
  test.slow();
  const page = await openApp({
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await createCompanyWithVehicle(page);

  await openSection(page, 'Drivers');
  const phone = await inviteDriver(page, openApp, '김도윤');
  for (const name of ['박서준', '이하은']) {
    const otherPhone = await inviteDriver(page, openApp, name);
    await otherPhone.close();
  }
  await expectAccessible(page);

  await pasteOrders(page);
  await dispatchAndPublish(page);
  await driveAndDeliver(phone);

  await openSection(page, 'Live map');
  const map = page.locator('iframe').filter({visible: true}).contentFrame();
  await expect(map.getByRole('button', {name: /김도윤/})).toContainText(
    /1\/[34]/,
  );
  await expectAccessible(page);

  const {trips} = await exportMonth(page);
  expect(trips).toMatchObject([
    {
      driverName: '김도윤',
      odometerStartKm: 10000,
      odometerEndKm: 10003.2,
      businessKm: 3.2,
    },
  ]);

  await openSection(page, 'Vehicles');
  await expect(getVisibleText(page, '10,003.2 km')).toBeVisible();
});
