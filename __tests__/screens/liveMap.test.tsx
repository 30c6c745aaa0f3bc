import {saveLivePosition} from '@dev/fixtures/saveLivePosition';
import {savePublishedRoute} from '@dev/fixtures/savePublishedRoute';
import {toEpochMs} from '@domain/time/kst';
import {MS_PER_HOUR, MS_PER_MINUTE} from '@domain/time/units';
import {
  readStoredDocuments,
  updateStoredDocument,
} from '@tests/support/database';
import {launchApp} from '@tests/support/launchApp';
import {getMapScene, pressMapDriver} from '@tests/support/map';
import {shiftSystemTime} from '@tests/support/shiftSystemTime';
import {createTestClient} from '@tests/support/testClient';
import {createTestCompany, createTestMember} from '@tests/support/testCompany';
import {waitUntil} from '@tests/support/waitUntil';
import {difference} from 'es-toolkit';

const POSITION = {lat: 37.5, lng: 127.05};

let company;
let admin;
let driver;
let callAsDriver;

beforeEach(async () => {
  ({company, admin, driver} = await createTestCompany());
  callAsDriver = (await createTestClient(driver)).callApi;
});

const sharePosition = (position, ageMs) =>
  saveLivePosition(callAsDriver, driver, position, ageMs);
const waitForMarkers = (app, expectedMarkers) =>
  waitUntil(() =>
    expect(getMapScene(app).drivers).toMatchObject(expectedMarkers),
  );

async function openLiveMap() {
  const app = await launchApp({user: admin});
  await app.openSection('Live map');
  return app;
}

it('greys the marker of a driver who was last seen 12 minutes ago', async () => {
  await sharePosition(POSITION, 12 * MS_PER_MINUTE);

  const app = await openLiveMap();

  await waitForMarkers(app, [{isStale: true}]);
  expect(app.getByText('12 min ago')).toBeOnTheScreen();
});

it("measures a position's age against the server when the manager's clock is wrong", async () => {
  await sharePosition(POSITION);
  shiftSystemTime(MS_PER_HOUR / 2);

  const app = await openLiveMap();

  await waitForMarkers(app, [{isStale: false}]);
});

it("moves a marker without rendering the driver's card or stops", async () => {
  await savePublishedRoute(driver, {orders: [{label: 'Library'}]});
  await sharePosition(POSITION);
  const app = await openLiveMap();
  await pressMapDriver(app, '김도윤');
  await app.findByRole('listitem');
  // Each render gives an element a new props object.
  const getListProps = () =>
    ['Just now', 'Next: Library', /^ETA/].map(
      text => app.getByText(text).props,
    );
  const previousProps = getListProps();

  await sharePosition({...POSITION, lat: 37.51});

  await waitForMarkers(app, [{position: {lat: 37.51}}]);
  expect(difference(getListProps(), previousProps)).toEqual([]);
});

it('says why each driver without a marker has none', async () => {
  await savePublishedRoute(driver);
  await createTestMember(company, {name: 'Ahn', sharingPaused: true});
  await savePublishedRoute(await createTestMember(company, {name: 'Bae'}), {
    orders: [{status: 'delivered'}],
  });

  const app = await openLiveMap();

  for (const name of [/김도윤.*Not started/, /Ahn.*Paused/, /Bae.*Finished/]) {
    expect(await app.findByRole('button', {name})).toBeOnTheScreen();
  }
});

it("opens a driver's stops with their times and failure reasons from the marker", async () => {
  const deliveredAt = toEpochMs('2026-01-08', '09:03');
  await savePublishedRoute(driver, {
    orders: [
      {label: 'Library', status: 'delivered', deliveredAt},
      {label: 'Clinic', status: 'failed', failReason: 'Closed'},
      {label: 'Bakery'},
    ],
  });
  await sharePosition(POSITION);
  const app = await openLiveMap();

  await pressMapDriver(app, '김도윤');

  const rows = await app.findAllByRole('listitem');
  expect(rows[0]).toHaveTextContent(/Library.*Delivered 09:03/);
  expect(rows[1]).toHaveTextContent(/Clinic.*Closed.*Failed \d\d:\d\d/);
  expect(rows[2]).toHaveTextContent(/Bakery.*ETA \d\d:\d\d/);
});

it('hides the last position of a driver who has paused', async () => {
  await sharePosition(POSITION);
  const app = await openLiveMap();
  await waitForMarkers(app, [{name: '김도윤'}]);

  await updateStoredDocument('members', driver.id, {sharingPaused: true});

  await waitForMarkers(app, []);
});

it('hides a position that cannot be decrypted', async () => {
  await sharePosition(POSITION);
  const app = await openLiveMap();
  await waitForMarkers(app, [{name: '김도윤'}]);

  await updateStoredDocument('live', driver.id, {coordCipher: 'invalid'});

  expect(await app.findByText('Not started')).toBeOnTheScreen();
});

it('keeps the last positions while offline', async () => {
  await sharePosition(POSITION);
  const app = await openLiveMap();
  await waitForMarkers(app, [{position: POSITION}]);

  app.device.setAirplaneMode(true);

  await app.findByText('Offline – showing last data');
  expect(getMapScene(app).drivers).toMatchObject([{position: POSITION}]);
});

it("logs an access to the driver's location each time the map is opened", async () => {
  const log = {driverId: driver.id, viewerId: admin.id, type: 'liveMap'};
  await sharePosition(POSITION);
  const app = await openLiveMap();
  await waitForMarkers(app, [{position: POSITION}]);

  await app.openSection('Vehicles');
  await app.findByText('12가3456');
  await app.openSection('Live map');

  await waitUntil(async () =>
    expect(
      await readStoredDocuments('locationAccessLogs', company.id),
    ).toMatchObject([log, log]),
  );
});
