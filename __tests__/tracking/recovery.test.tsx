import {buildOperationFields} from '@dev/fixtures/buildOperationFields';
import {MS_PER_MINUTE} from '@domain/time/units';
import {readStoredDocuments} from '@tests/support/database';
import {
  setUpRecorder,
  startRecorder,
  waitForSync,
} from '@tests/support/recording';
import {createTestClient} from '@tests/support/testClient';

let company, driver, device, phone, tripId;

beforeEach(async () => {
  const context = await setUpRecorder();
  ({company, driver, device, phone} = context);
  await context.app.requestStart();
  ({tripId} = context.app.getRecording());
  await phone.location.drive({distanceM: 2000});
  await context.app.kill();
});

async function readSyncedTrips(app) {
  await waitForSync(app);
  return readStoredDocuments('trips', company.id);
}

it('resumes a trip within 30 minutes of its last fix', async () => {
  phone.clock.advance(25 * MS_PER_MINUTE);

  const app = await startRecorder(device);

  expect(app.getRecording()).toMatchObject({tripId});
});

it('counts the distance from before and after process death', async () => {
  const app = await startRecorder(device);
  await phone.location.drive({distanceM: 1200});
  await app.requestStop();

  expect(await readSyncedTrips(app)).toMatchObject([
    {id: tripId, distanceKm: 3.2},
  ]);
});

it('finishes an older trip at its last fix, with hasSignalGap', async () => {
  const killedAt = phone.clock.getTime();
  phone.clock.advance(31 * MS_PER_MINUTE);

  const [trip] = await readSyncedTrips(await startRecorder(device));

  expect(trip).toMatchObject({
    status: 'finished',
    distanceKm: 2,
    hasSignalGap: true,
  });
  expect(trip.endedAt).toBeLessThanOrEqual(killedAt);
});

it('uploads every stored point of a recovered trip', async () => {
  phone.clock.advance(31 * MS_PER_MINUTE);
  const app = await startRecorder(device);
  await waitForSync(app);

  const {path} = await app.services.callApi('getTripTrack', {tripId});

  expect(path).toHaveLength(41);
});

it('logs a trip that another phone cleared in the meantime', async () => {
  const app = await startRecorder(device);
  await waitForSync(app);
  const otherPhone = await createTestClient(driver);
  await otherPhone.callApi('discardTrip', {
    ...buildOperationFields(driver),
    tripId,
  });

  await app.requestStop();

  expect(await readSyncedTrips(app)).toMatchObject([
    {status: 'finished', deleted: false, distanceKm: 2},
  ]);
});

it('keeps the stored trip if the keychain cannot be read at launch', async () => {
  const readSecret = jest
    .spyOn(phone.secureStorage, 'readSecret')
    .mockRejectedValue(new Error('locked'));
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const app = await startRecorder(device);
  readSecret.mockRestore();
  warn.mockRestore();

  await app.requestStart();

  expect(app.getRecording()).toMatchObject({tripId});
});
