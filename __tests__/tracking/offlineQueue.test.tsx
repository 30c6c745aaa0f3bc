import {StorageError} from '@/shared/outbox/storageError';
import {TEST_PASSWORD} from '@dev/fixtures/testLogins';
import {MS_PER_HOUR} from '@domain/time/units';
import {readStoredDocument, readStoredDocuments} from '@tests/support/database';
import {
  setUpRecorder,
  startRecorder,
  waitForSync,
} from '@tests/support/recording';
import {waitUntil} from '@tests/support/waitUntil';
import {sumBy} from 'es-toolkit';
import {signInWithEmailAndPassword} from 'firebase/auth';

// One point every 5 s for 10 hours.
const TEN_HOUR_DRIVE = {distanceM: 7199 * 50};

let company, vehicle, admin, driver, device, phone, app;

beforeEach(async () => {
  ({company, vehicle, admin, driver, device, phone, app} =
    await setUpRecorder());
});

const readTrips = () => readStoredDocuments('trips', company.id);

async function countUploadedPoints(trips) {
  const tracks = await Promise.all(
    trips.map(trip => app.services.callApi('getTripTrack', {tripId: trip.id})),
  );
  return sumBy(tracks, track => track.path.length);
}

it('syncs by itself after Wi-Fi without internet access', async () => {
  await app.requestStart();
  device.network.setIsBlocked(true);
  await phone.location.drive({distanceM: 1000});
  await app.requestStop();
  await app.services.outbox.flush();

  device.network.setIsBlocked(false);

  await waitUntil(async () =>
    expect(await readTrips()).toMatchObject([{distanceKm: 1}]),
  );
});

it('syncs three offline 10-hour days completely', async () => {
  device.setAirplaneMode(true);
  phone.clock.advance(-72 * MS_PER_HOUR);
  for (const headingDegrees of [180, 0, 180]) {
    await app.recordTrip(vehicle, {...TEN_HOUR_DRIVE, headingDegrees});
    await app.kill();
    phone.clock.advance(14 * MS_PER_HOUR);
    app = await startRecorder(device);
  }

  device.setAirplaneMode(false);
  await waitForSync(app);

  expect(await countUploadedPoints(await readTrips())).toBe(21_600);
}, 300_000);

it('writes no more for a point in hour 10 than in minute 1', async () => {
  await app.kill();
  const setMany = jest.spyOn(device.platform.storage, 'setMany');
  device.setAirplaneMode(true);
  app = await startRecorder(device);
  async function measureWrittenLength() {
    await phone.location.drive({distanceM: 200});
    return JSON.stringify(setMany.mock.lastCall).length;
  }
  await app.requestStart({vehicle});

  const firstLength = await measureWrittenLength();
  await phone.location.drive(TEN_HOUR_DRIVE);
  const lastLength = await measureWrittenLength();

  // Only the number of digits varies.
  expect(lastLength).toBeLessThan(firstLength * 1.1);
});

describe('a second user on the phone', () => {
  async function switchUser(user) {
    await app.services.session.signOut();
    device.setAirplaneMode(false);
    // The first attempt can reuse a connection that airplane mode has reset.
    await waitUntil(() =>
      signInWithEmailAndPassword(
        app.services.firebase.auth,
        user.email,
        TEST_PASSWORD,
      ),
    );
    await waitUntil(() =>
      expect(app.services.session.store.getState().member.id).toBe(user.id),
    );
  }

  beforeEach(async () => {
    device.setAirplaneMode(true);
    await app.recordTrip(vehicle, {distanceM: 1000});
    await switchUser(admin);
    await app.services.outbox.flush();
  });

  it("does not see the first user's queue", () => {
    expect(app.services.outbox.store.getState().queuedOperations).toEqual([]);
  });

  it("does not send the first user's queue", async () => {
    expect(await readTrips()).toEqual([]);
  });

  it('leaves the queue for the first user to sync', async () => {
    await switchUser(driver);
    await waitForSync(app);

    expect(await readTrips()).toMatchObject([
      {driverId: driver.id, distanceKm: 1},
    ]);
  });
});

it('finishes and sends a running trip before sign-out', async () => {
  await app.requestStart();
  await phone.location.drive({distanceM: 500});
  await waitForSync(app);

  await app.services.session.signOut();

  await waitUntil(async () =>
    expect(await readStoredDocument('vehicles', vehicle.id)).toMatchObject({
      odometerKm: 10_000.5,
    }),
  );
});

describe('with full storage', () => {
  // The query cache warns that it cannot be written.
  beforeAll(() => jest.spyOn(console, 'warn').mockImplementation());
  afterAll(() => jest.restoreAllMocks());

  it('does not start a trip', async () => {
    device.platform.storage.setIsFull(true);

    await expect(app.requestStart({vehicle})).rejects.toThrow(StorageError);
    expect(app.getRecording()).toBeNull();
  });

  it('does not report a trip as stopped', async () => {
    await app.requestStart();
    await phone.location.drive({distanceM: 500});
    device.platform.storage.setIsFull(true);

    await expect(app.requestStop()).rejects.toThrow(StorageError);
    expect(app.getRecording()).not.toBeNull();
  });

  it('alerts the driver during a trip', async () => {
    await app.requestStart();
    device.platform.storage.setIsFull(true);

    await phone.location.drive({distanceM: 500});

    expect(phone.notifications.store.getState().messages).toMatchObject([
      {title: 'The trip is not being saved'},
    ]);
  });

  it('stores the missed points once there is space', async () => {
    await app.requestStart();
    device.platform.storage.setIsFull(true);
    await phone.location.drive({distanceM: 1000});
    device.platform.storage.setIsFull(false);

    await app.requestStop();
    await waitForSync(app);

    expect(await countUploadedPoints(await readTrips())).toBe(21);
  });
});
