import {MS_PER_MINUTE} from '@domain/time/units';
import {
  readStoredDocument,
  readStoredDocuments,
  updateStoredDocument,
} from '@tests/support/database';
import {
  setUpRecorder,
  startRecorder,
  waitForSync,
} from '@tests/support/recording';
import {waitUntil} from '@tests/support/waitUntil';
import {getFirestore} from 'firebase-admin/firestore';

// Far from every fixture, so that any occurrence of these digits comes from the trip.
const BUSAN_STATION = {lat: 35.11523, lng: 129.04221};
const TRIP_COORDINATE_PATTERN = /35\.11|129\.0[4-6]/;

let company, driver, device, phone, app;

beforeEach(async () => {
  ({company, driver, device, phone, app} = await setUpRecorder());
  await phone.location.moveTo(BUSAN_STATION);
  await app.requestStart();
});

async function readLocalStorage() {
  const {storage} = device.platform;
  return storage.getMany(await storage.getAllKeys());
}

async function readCompanyDocuments() {
  const collections = await getFirestore().listCollections();
  return Object.fromEntries(
    await Promise.all(
      collections.map(async ({id}) => [
        id,
        await readStoredDocuments(id, company.id),
      ]),
    ),
  );
}

/** Includes the decoded form of each string, so that base64 alone does not pass as encryption. */
function toSearchableText(data) {
  return JSON.stringify(data, (_key, value) =>
    typeof value === 'string'
      ? value + Buffer.from(value, 'base64').toString('latin1')
      : value,
  );
}

async function updateMember(changes) {
  await updateStoredDocument('members', driver.id, changes);
  await waitUntil(() =>
    expect(app.services.session.store.getState().member).toMatchObject(changes),
  );
}

it('stores no readable coordinate on the phone, during or after a trip', async () => {
  device.setAirplaneMode(true);
  await phone.location.drive({distanceM: 1500});
  const storageWhileRecording = await readLocalStorage();
  await app.requestStop();

  const text = toSearchableText([
    storageWhileRecording,
    await readLocalStorage(),
  ]);

  expect(text).toMatch(/recording\/point\/.*outbox\//);
  expect(text).not.toMatch(TRIP_COORDINATE_PATTERN);
});

it('stores no readable coordinate in Firestore, during or after a trip', async () => {
  await phone.location.drive({distanceM: 1500});
  const livePosition = await waitUntil(async () => {
    await phone.location.standStill(5000);
    const document = await readStoredDocument('live', driver.id);
    expect(document).toBeTruthy();
    return document;
  });
  await app.requestStop();
  await waitForSync(app);

  const documents = await readCompanyDocuments();

  expect(documents.trackChunks).not.toEqual([]);
  expect(toSearchableText([livePosition, documents])).not.toMatch(
    TRIP_COORDINATE_PATTERN,
  );
});

it('leaves no point on the phone after sync', async () => {
  await phone.location.drive({distanceM: 1500});
  await app.requestStop();
  await waitForSync(app);

  const userKeys = Object.keys(await readLocalStorage()).filter(key =>
    /\/(point|outbox)\//.test(key),
  );

  expect(userKeys).toEqual([]);
});

it('counts a drive while sharing is paused, and uploads none of its positions', async () => {
  await updateMember({sharingPaused: true});
  await phone.location.drive({distanceM: 1500});
  await app.requestStop();
  await waitForSync(app);

  expect(await readStoredDocuments('trips', company.id)).toMatchObject([
    {distanceKm: 1.5, originCell: null, destCell: null},
  ]);
  expect(await readStoredDocuments('trackChunks', company.id)).toEqual([]);
});

it('uploads no position of a recovered trip that was paused offline', async () => {
  await app.kill();
  device.setAirplaneMode(true);
  app = await startRecorder(device);
  await app.tracking.sharing.setIsPaused(true);
  await phone.location.drive({distanceM: 1500});
  await app.kill();
  phone.clock.advance(31 * MS_PER_MINUTE);

  app = await startRecorder(device);
  device.setAirplaneMode(false);
  await waitForSync(app);

  expect(await readStoredDocuments('trackChunks', company.id)).toEqual([]);
});

it.each([
  ['withdraws consent', {locationConsent: {isGranted: false, decidedAt: 1}}],
  ['is deactivated', {active: false, deactivatedAt: 1}],
])(
  'stops watching the location when the member %s',
  async (_event, changes) => {
    await updateMember(changes);

    await waitUntil(() => expect(phone.location.isWatching()).toBe(false));
  },
);
