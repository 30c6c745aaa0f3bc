import {savePublishedRoute} from '@dev/fixtures/savePublishedRoute';
import {readStoredDocument} from '@tests/support/database';
import {launchApp} from '@tests/support/launchApp';
import {getMapScene, pressMapStop} from '@tests/support/map';
import {createTestCompany} from '@tests/support/testCompany';
import {waitUntil} from '@tests/support/waitUntil';

const ORDERS = [
  {label: 'Library', lat: 37.51, lng: 127.04, phoneNumber: '010-1234-5678'},
  {label: 'Clinic', address: '강남구 선릉로 668'},
];

let driver;
let app;
let orders;

beforeEach(async () => {
  ({driver} = await createTestCompany());
  app = await launchApp({user: driver});
  await app.findByText('No deliveries today');
  ({orders} = await savePublishedRoute(driver, {orders: ORDERS}));
  await app.findByText('0 / 2 done');
});

const waitForOrder = (index, expectedFields) =>
  waitUntil(async () =>
    expect(await readStoredDocument('orders', orders[index].id)).toMatchObject(
      expectedFields,
    ),
  );
const waitForOpenedUrls = expectedUrls =>
  waitUntil(() =>
    expect(app.device.platform.sharing.openedUrls).toEqual(expectedUrls),
  );

it('delivers a stop out of order from its marker', async () => {
  await pressMapStop(app, 'Clinic');
  await app.findByText('2. Clinic');

  await app.press('Delivered');

  await waitForOrder(1, {status: 'delivered'});
});

it('undoes a delivery', async () => {
  await app.press('Delivered');
  await waitForOrder(0, {status: 'delivered'});
  await app.press(/Library/);

  await app.press('Undo');

  await waitForOrder(0, {status: 'assigned'});
});

it('requires a reason for a failure', async () => {
  await app.press('Failed');

  await app.press('Mark as failed');

  expect(await app.findByText('This is required.')).toBeOnTheScreen();
});

it('sends a preset as the reason for a failure', async () => {
  await app.press('Failed');
  await app.press('Nobody there', 'radio');

  await app.press('Mark as failed');

  await waitForOrder(0, {status: 'failed', failReason: 'Nobody there'});
});

it('keeps a typed reason when its sheet is closed', async () => {
  await app.press('Failed');
  await app.fill('Reason', 'Gate locked');
  await app.press('Close');

  await app.press('Failed');

  expect(await app.findByDisplayValue('Gate locked')).toBeOnTheScreen();
});

it('shows a summary after the last stop', async () => {
  await app.press('Delivered');
  await app.findByText('1 / 2 done');

  await app.press('Delivered');

  expect(
    await app.findByText('Your deliveries are finished'),
  ).toBeOnTheScreen();
});

it('asks for a navigation app only once', async () => {
  const url = 'kakaomap://route?ep=37.51,127.04&by=CAR';
  await app.press('Navigate');
  await app.press('Kakao Map', 'radio');
  await waitForOpenedUrls([url]);

  await app.press('Navigate');

  await waitForOpenedUrls([url, url]);
});

it('offers the other navigation apps if the chosen one is not installed', async () => {
  app.device.platform.sharing.openUrl = () => Promise.reject(new Error());
  await app.press('Navigate');

  await app.press('TMAP', 'radio');

  await app.findByText(/Could not open TMAP/, {includeHiddenElements: true});
  expect(await app.findByText('Naver Map')).toBeOnTheScreen();
});

it('calls the recipient', async () => {
  await app.press('Call 010-1234-5678');

  await waitForOpenedUrls(['tel:01012345678']);
});

it('copies an address', async () => {
  await app.press(/Clinic/);

  await app.press('Copy address');

  expect(app.device.platform.sharing.copiedTexts).toEqual([
    '강남구 선릉로 668',
  ]);
});

it('returns the pending stops on Finish day', async () => {
  await app.press('Finish day');

  await app.press('Finish');

  await waitForOrder(1, {status: 'ready'});
});

it('counts the stops left in the drawer', async () => {
  await app.press('Delivered');

  expect(
    await app.findByText('1 left', {includeHiddenElements: true}),
  ).toBeOnTheScreen();
});

it('pauses sharing from the header', async () => {
  await app.press('Sharing location');

  await app.press('Pause sharing');

  expect(await app.findByText('Sharing paused')).toBeOnTheScreen();
});

describe('without the location permission', () => {
  let permissions;

  beforeEach(async () => {
    permissions = app.device.phone.permissions.store;
    permissions.setState({location: 'denied', areNotificationsEnabled: false});
    await app.press('Turn on location');
  });

  it('shares once the driver allows it', async () => {
    expect(await app.findByText('Sharing location')).toBeOnTheScreen();
  });

  it('also asks for notifications', () =>
    waitUntil(() =>
      expect(permissions.getState().areNotificationsEnabled).toBe(true),
    ));
});

it('shows one notice when location is switched off during a trip', async () => {
  await app.press('Start trip');
  await app.findByRole('button', {name: 'Stop trip'});

  app.device.phone.permissions.store.setState({isLocationEnabled: false});

  await app.findByText(/no distance is recorded/);
  expect(app.queryByRole('button', {name: 'Turn on location'})).toBeNull();
});

it("moves the driver's marker without rendering the stop list", async () => {
  const getListProps = () => app.getByText('Clinic').props;
  await waitUntil(() =>
    expect(app.device.phone.location.isWatching()).toBe(true),
  );
  const listProps = getListProps();

  await app.device.phone.location.moveTo({lat: 37.52, lng: 127.05});

  await waitUntil(() =>
    expect(getMapScene(app).markers.at(-1).position.lat).toBe(37.52),
  );
  expect(getListProps()).toBe(listProps);
});
