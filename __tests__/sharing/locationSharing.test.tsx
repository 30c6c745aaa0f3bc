import {
  enqueueRouteOperation,
  reportStopResult,
} from '@/entities/route/model/routeCommands';
import {savePublishedRoute} from '@dev/fixtures/savePublishedRoute';
import {addDays, toEpochMs, toKstDate} from '@domain/time/kst';
import {MS_PER_HOUR} from '@domain/time/units';
import {
  readStoredDocument,
  updateStoredDocument,
} from '@tests/support/database';
import {recordLivePositions} from '@tests/support/recordLivePositions';
import {createTestClient} from '@tests/support/testClient';
import {createTestCompany} from '@tests/support/testCompany';
import {createTestDevice, startRuntime} from '@tests/support/testDevice';
import {waitUntil} from '@tests/support/waitUntil';
import {uniq} from 'es-toolkit';

let admin;
let driver;
let device;
let runtime;

beforeEach(async () => {
  ({admin, driver} = await createTestCompany());
  device = await createTestDevice();
  await device.phone.location.moveTo({lat: 37.5, lng: 127.05});
});

const readLiveDocument = () => readStoredDocument('live', driver.id);
const getStatus = () => runtime.tracking.sharing.store.getState().status;

const waitForDocument = () =>
  waitUntil(async () => expect(await readLiveDocument()).toBeDefined());
const waitForDeletion = () =>
  waitUntil(async () => expect(await readLiveDocument()).toBeUndefined());

/** Starts the app and waits until it has the driver's one route. */
async function startApp(user) {
  runtime = await startRuntime(device, user);
  await waitUntil(() =>
    expect(runtime.tracking.driverRoutes.store.getState().data).toHaveLength(1),
  );
}

async function startSharing() {
  const {route} = await savePublishedRoute(driver, {stopCount: 1});
  await startApp(driver);
  await waitForDocument();
  return route;
}

async function expectNothingShared(status) {
  expect(getStatus()).toBe(status);
  expect(device.phone.location.isWatching()).toBe(false);
  expect(await readLiveDocument()).toBeUndefined();
}

describe("with today's route", () => {
  let route;

  beforeEach(async () => {
    route = await startSharing();
  });

  it('stores the position only as ciphertext', async () => {
    expect(await readLiveDocument()).toEqual({
      id: driver.id,
      companyId: driver.companyId,
      coordCipher: expect.stringMatching(/^[\w+/=]+$/),
      routeId: route.id,
      currentSeq: 1,
      updatedAt: expect.any(Number),
      expiresAt: expect.any(Number),
    });
  });

  it('keeps the position of a parked driver current', async () => {
    const {updatedAt} = await readLiveDocument();

    device.phone.clock.advance(MS_PER_HOUR);

    await waitUntil(async () =>
      expect((await readLiveDocument()).updatedAt).toBeGreaterThan(updatedAt),
    );
  });

  it('sends only the current position after reconnecting', async () => {
    const {callApi} = await createTestClient(admin);
    const positions = await recordLivePositions(callApi, driver);
    device.setAirplaneMode(true);
    await device.phone.location.drive({distanceM: 1000, headingDegrees: 0});
    await device.phone.location.moveTo({lat: 37.52, lng: 127.05});

    device.setAirplaneMode(false);

    await waitUntil(() => expect(positions.at(-1).lat).toBe(37.52));
    expect(uniq(positions.map(({lat}) => lat))).toEqual([37.5, 37.52]);
  });

  it.each([
    [
      'the driver pauses',
      'paused',
      () => runtime.tracking.sharing.setIsPaused(true),
    ],
    [
      'consent is withdrawn',
      'noConsent',
      () =>
        updateStoredDocument('members', driver.id, {
          locationConsent: {isGranted: false, decidedAt: 0},
        }),
    ],
    [
      'the day is finished',
      'offDuty',
      () => enqueueRouteOperation(runtime.services, 'finishDay', route),
    ],
    [
      'the last stop is delivered',
      'offDuty',
      () =>
        reportStopResult(runtime.services, route.stops[0], {
          status: 'delivered',
          failReason: null,
        }),
    ],
    [
      '16 hours have passed',
      'offDuty',
      () => device.phone.clock.advance(16 * MS_PER_HOUR),
    ],
    [
      'the driver signs out',
      'offDuty',
      () => runtime.services.session.signOut(),
    ],
  ])('ends and deletes the position when %s', async (_event, status, act) => {
    await act();

    await waitForDeletion();
    await expectNothingShared(status);
  });

  it('shares again after the driver resumes', async () => {
    await runtime.tracking.sharing.setIsPaused(true);
    await waitForDeletion();

    await runtime.tracking.sharing.setIsPaused(false);

    await waitForDocument();
  });

  it('keeps a pause that was chosen offline across a restart', async () => {
    device.setAirplaneMode(true);
    await runtime.tracking.sharing.setIsPaused(true);
    await runtime.kill();
    device.setAirplaneMode(false);

    await startApp();

    await waitForDeletion();
    await expectNothingShared('paused');
  });
});

describe("with tomorrow's route", () => {
  let departureAt;

  beforeEach(async () => {
    const publishedAt = Date.now();
    const serviceDate = addDays(toKstDate(publishedAt), 1);
    departureAt = toEpochMs(serviceDate, '09:00');
    await savePublishedRoute(driver, {
      route: {serviceDate, departureAt, publishedAt},
    });
    await startApp(driver);
  });

  it('shares nothing', () => expectNothingShared('offDuty'));

  it('starts sharing at the departure time', async () => {
    device.phone.clock.advance(departureAt - Date.now());

    await waitForDocument();
  });

  it('shares only for the duration of a trip', async () => {
    await runtime.tracking.controls.requestStart();
    await waitForDocument();

    await runtime.tracking.controls.requestStop();

    await waitForDeletion();
  });
});

it('shares nothing without consent', async () => {
  await updateStoredDocument('members', driver.id, {locationConsent: null});
  await savePublishedRoute(driver);

  await startApp(driver);

  await expectNothingShared('noConsent');
});
