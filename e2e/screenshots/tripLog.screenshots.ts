import {buildOperationFields} from '@dev/fixtures/buildOperationFields';
import {buildFinishTripPayload} from '@dev/fixtures/tripPayloads';
import {sumKm} from '@domain/geo/tenths';
import {MS_PER_MINUTE} from '@domain/time/units';
import {createTestCompany, createTestMember} from '@tests/support/testCompany';
import {captureConnectionStates} from '../support/captureConnectionStates';
import {expect, test} from '../support/fixtures';
import {
  captureState,
  captureVariants,
  seedTestCompany,
} from '../support/screenshots';

// Along Teheran-ro from Gangnam station, then north on Yeongdong-daero.
const TRACK = [
  {lat: 37.498, lng: 127.0276},
  {lat: 37.5007, lng: 127.0365},
  {lat: 37.5045, lng: 127.049},
  {lat: 37.5088, lng: 127.0631},
  {lat: 37.5142, lng: 127.0602},
  {lat: 37.5202, lng: 127.0568},
];

/** Adds three trips to the seed's first driver: with a track, with a gap and a signal gap, and deleted. */
async function seedTripLog(createApiClientFor) {
  const {admin, drivers, vehicles} = await seedTestCompany();
  const [driver] = drivers;
  const [vehicle] = vehicles;
  const callApi = await createApiClientFor(driver);
  const sendOperation = (name, payload) =>
    callApi(name, {...buildOperationFields(driver), ...payload});

  async function finishTrip(minuteCount, overrides) {
    const payload = buildFinishTripPayload({
      vehicleId: vehicle.id,
      startedAt: Date.now() - minuteCount * MS_PER_MINUTE,
      origin: TRACK.at(-1),
      destination: TRACK[0],
      ...overrides,
    });
    await sendOperation('finishTrip', payload);
    return payload.tripId;
  }

  const tripId = await finishTrip(3, {
    distanceKm: 4.7,
    origin: TRACK[0],
    destination: TRACK.at(-1),
  });
  await sendOperation('uploadTrackChunk', {
    tripId,
    points: TRACK.map((position, timestampMs) => ({
      ...position,
      timestampMs,
      accuracyM: 5,
      speedMps: null,
    })),
  });
  await sendOperation('editTrip', {
    tripId: await finishTrip(2, {distanceKm: 5.1, hasSignalGap: true}),
    changes: {
      manualOdometerStartKm: sumKm([vehicle.odometerKm, 17]),
      note: '한결상사 견본 전달',
    },
  });
  await sendOperation('deleteTrip', {
    tripId: await finishTrip(1, {distanceKm: 0.4}),
  });
  return {admin, driver};
}

function getButton(page, name) {
  return page.getByRole('button', {name, exact: true}).first();
}

test('trip log', async ({openApp, createApiClientFor}) => {
  const {admin, driver} = await seedTripLog(createApiClientFor);
  const page = await openApp({user: driver, path: '/trips', isPhone: true});
  await expect(page.getByText('총 주행거리')).toBeVisible();
  await captureVariants(page, 'trip-log', driver);

  await getButton(page, '모아 보기').click();
  await getButton(page, '개인 운행으로 추가').click();
  await captureState(page, 'trip-log-gap-sheet');
  await getButton(page, '취소').click();

  await getButton(page, /삭제된 운행/).click();
  await captureState(page, 'trip-log-deleted-sheet');
  await getButton(page, / 0\.4 km/).click();
  await expect(page.getByText('변경 이력')).toBeVisible();
  await captureState(page, 'trip-deleted');

  const adminPage = await openApp({user: admin, path: '/trips'});
  await expect(adminPage.getByText('총 주행거리')).toBeVisible();
  await captureVariants(adminPage, 'trip-log-manager', admin);
  await captureConnectionStates(adminPage, 'trip-log');
});

test('trip edit', async ({openApp, createApiClientFor}) => {
  const {driver} = await seedTripLog(createApiClientFor);
  const page = await openApp({user: driver, path: '/trips', isPhone: true});
  await getButton(page, / 5\.1 km/).click();
  await expect(page.getByText('변경 이력')).toBeVisible();
  await captureVariants(page, 'trip-edit', driver);
  await page.getByText('비고 변경').scrollIntoViewIfNeeded();
  await captureState(page, 'trip-edit-history');
  await captureConnectionStates(page, 'trip-edit');

  await getButton(page, '이동 경로 보기').click();
  await expect(page.getByText('저장된 경로가 없습니다')).toBeVisible();
  await captureState(page, 'trip-track-empty');
  await getButton(page, '뒤로').click();
  await getButton(page, '운행 삭제').click();
  await captureState(page, 'trip-delete-sheet');
  await getButton(page, '취소').click();
  await getButton(page, '뒤로').click();

  await getButton(page, / 4\.7 km/).click();
  await getButton(page, '이동 경로 보기').click();
  await expect(page.locator('iframe').filter({visible: true})).toBeVisible();
  await captureState(page, 'trip-track');
  await getButton(page, '뒤로').click();

  await page.getByLabel('주행 후 계기판').fill('474');
  await getButton(page, '저장').click();
  await captureState(page, 'trip-edit-error');
  await page.getByLabel('주행 후 계기판').fill('900,032');
  await getButton(page, '저장').click();
  await captureState(page, 'trip-edit-implausible-sheet');
});

test('trip log without trips', async ({openApp}) => {
  const {company} = await createTestCompany();
  const manager = await createTestMember(company, {
    role: 'manager',
    language: 'ko',
  });
  const page = await openApp({user: manager, path: '/trips'});
  await expect(page.getByText('이 달의 운행 기록이 없습니다')).toBeVisible();
  await captureState(page, 'trip-log-empty');

  await getButton(page, '운행 추가').click();
  await page.getByLabel('주행거리', {exact: true}).fill('12.3');
  await page.getByLabel('출발지').fill('물류센터');
  await page.getByLabel('도착지').fill('일원본동');
  await page.getByLabel('날짜').scrollIntoViewIfNeeded();
  await captureVariants(page, 'trip-create', manager);

  await page.context().setOffline(true);
  await getButton(page, '저장').click();
  await expect(page.getByText('물류센터 → 일원본동')).toBeVisible();
  await captureState(page, 'trip-log-pending');
});
