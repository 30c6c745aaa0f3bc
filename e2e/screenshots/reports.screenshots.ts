import {updateStoredDocument} from '@tests/support/database';
import {captureConnectionStates} from '../support/captureConnectionStates';
import {expect, test} from '../support/fixtures';
import {
  captureState,
  captureVariants,
  seedTestCompany,
} from '../support/screenshots';

async function seedCompanyWithOdometerIssues() {
  const seed = await seedTestCompany();
  await updateStoredDocument('trips', seed.trips.at(-1).id, {
    status: 'edited',
    purpose: 'business',
    odometerGapKm: -2.4,
  });
  await updateStoredDocument('trips', seed.trips.at(-2).id, {
    odometerGapKm: 18.6,
  });
  return seed;
}

test('fuel settlement', async ({openApp}) => {
  const {admin} = await seedCompanyWithOdometerIssues();
  const page = await openApp({user: admin, path: '/fuel-settlement'});
  await expect(page.getByText('기사별 정산')).toBeVisible();
  await captureVariants(page, 'settlement', admin);
  await captureConnectionStates(page, 'settlement');

  await page.getByRole('button', {name: /^\d+년 \d+월$/}).click();
  await captureVariants(page, 'month-sheet', admin);
  await page.keyboard.press('Escape');

  const download = page.waitForEvent('download');
  await page.getByRole('button', {name: '정산서 내보내기'}).click();
  await (await download).saveAs('screenshots/settlement.xlsx');

  await page.goto('/fuel-settlement?month=2020-01');
  await expect(
    page.getByText('이 달에는 정산할 운행이 없습니다'),
  ).toBeVisible();
  await captureState(page, 'settlement-empty');
});

test('trip export', async ({openApp}) => {
  const {admin} = await seedCompanyWithOdometerIssues();
  const page = await openApp({user: admin, path: '/trips/export'});
  await expect(page.getByText(/미기록 거리로 합산/)).toBeVisible();
  await captureVariants(page, 'export', admin);

  await page.getByRole('radio', {name: '여러 달'}).click();
  await page.getByRole('button', {name: '이전 달'}).first().click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', {name: '엑셀로 내보내기'}).click();
  await (await download).saveAs('screenshots/trip-log.xlsx');
  await captureState(page, 'export-range');
  await captureConnectionStates(page, 'export');
});
