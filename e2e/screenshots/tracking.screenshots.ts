import {buildTrip} from '@dev/fixtures/builders';
import {
  readStoredDocuments,
  saveDocuments,
  updateStoredDocument,
} from '@tests/support/database';
import {getDevPanel} from '../support/devPanel';
import {expect, test} from '../support/fixtures';
import {
  captureState,
  captureVariants,
  seedTestCompany,
} from '../support/screenshots';

async function openDriverPhone(openApp) {
  const {company, drivers, vehicles} = await seedTestCompany();
  const [driver] = drivers;
  const page = await openApp({user: driver, isPhone: true});
  const getButton = name =>
    page.getByRole('button', {name, exact: true}).last();
  await expect(page.getByRole('button', {name: /운행 차량/})).toBeVisible();
  return {
    company,
    driver,
    drivers,
    vehicles,
    page,
    getButton,
    devPanel: getDevPanel(page),
  };
}

test('trip recording', async ({openApp}) => {
  const {driver, page, getButton, devPanel} = await openDriverPhone(openApp);
  await captureVariants(page, 'trip-idle', driver);

  await page.getByRole('button', {name: /운행 차량/}).click();
  await captureState(page, 'trip-vehicle-sheet');
  await page.getByRole('radio').first().click();

  await devPanel.setSetting('While in use');
  await getButton('운행 시작').click();
  await captureState(page, 'trip-permission-sheet');
  await getButton('앱을 켜 둔 채로 기록').click();
  await expect(getButton('운행 종료')).toBeVisible();
  await devPanel.drive('3.2 km');
  await devPanel.setSetting('Location on', false);
  await captureState(page, 'trip-location-off');

  await devPanel.setSetting('Location on', true);
  await devPanel.setSetting('Always');
  await captureVariants(page, 'trip-recording', driver);

  await getButton('운행 종료').click();
  await captureVariants(page, 'trip-summary', driver);
});

test('trip without a vehicle or consent', async ({openApp}) => {
  const {driver, vehicles, page, getButton} = await openDriverPhone(openApp);
  await saveDocuments(
    'vehicles',
    vehicles.map(vehicle => ({...vehicle, deleted: true})),
  );
  await expect(page.getByText(vehicles[0].plate)).toBeHidden();
  await getButton('운행 시작').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureState(page, 'trip-no-vehicle-sheet');
  await getButton('닫기').click();

  await updateStoredDocument('members', driver.id, {
    locationConsent: {isGranted: false, decidedAt: Date.now()},
  });
  await getButton('위치 공유 안 함').click();
  await expect(page.getByText(/동의하지 않아/)).toBeVisible();
  await captureState(page, 'today-no-consent-sheet');
  await getButton('닫기').click();
  await getButton('운행 시작').click();
  await captureState(page, 'trip-consent-sheet');
});

test('trip on another phone', async ({openApp}) => {
  const {company, driver, vehicles, page, getButton} =
    await openDriverPhone(openApp);
  await saveDocuments('trips', [
    buildTrip({
      companyId: company.id,
      driverId: driver.id,
      vehicleId: vehicles[0].id,
      status: 'recording',
      endedAt: null,
    }),
  ]);
  await expect(getButton('운행 시작')).toBeDisabled();
  await captureState(page, 'trip-other-phone');

  await getButton('자세히').click();
  await captureState(page, 'trip-other-phone-sheet');
});

test('outbox', async ({openApp}) => {
  const {company, drivers, page, getButton, devPanel} =
    await openDriverPhone(openApp);
  const findRecordingTrip = async () =>
    (await readStoredDocuments('trips', company.id)).find(
      trip => trip.status === 'recording',
    );
  await getButton('운행 시작').click();
  await expect.poll(findRecordingTrip).toBeDefined();
  await devPanel.setSetting('Airplane mode', true);
  await devPanel.drive('3.2 km');
  await getButton('운행 종료').click();
  await captureState(page, 'trip-summary-offline');
  await getButton('완료').click();
  await captureVariants(page, 'outbox-banner');

  await getButton('전송 대기 1').click();
  await captureState(page, 'outbox-sheet');

  // The server refuses to finish another driver's trip.
  await saveDocuments('trips', [
    {...(await findRecordingTrip()), driverId: drivers[1].id},
  ]);
  await devPanel.setSetting('Airplane mode', false);
  await expect(page.getByText('거부됨')).toHaveCount(2);
  await captureVariants(page, 'outbox-refused');

  await getButton('삭제').click();
  // The confirmation opens under the pointer, and a phone has no hover state.
  await page.mouse.move(0, 0);
  await captureState(page, 'outbox-discard-sheet');
});

test('phone simulator', async ({openApp}) => {
  const {page, getButton} = await openDriverPhone(openApp);
  await getButton('운행 시작').click();
  await getButton('Simulator').click();
  await expect(page.getByRole('button', {name: '운행 종료'})).toHaveCount(2);
  await page.screenshot({path: 'screenshots/phone-simulator.png'});
});
