import {addMonths, toKstMonth} from '@domain/time/kst';
import {captureConnectionStates} from '../support/captureConnectionStates';
import {getDevPanel} from '../support/devPanel';
import {expect, test} from '../support/fixtures';
import {
  captureState,
  captureVariants,
  seedTestCompany,
} from '../support/screenshots';

/** Opens the row `rowName`, runs `capture` and goes back. */
async function visitRow(page, rowName, capture) {
  await page.getByRole('button', {name: rowName}).click();
  await capture();
  await page.getByRole('button', {name: '뒤로'}).click();
}

test('settings of an admin', async ({openApp, createApiClientFor}) => {
  const {admin} = await seedTestCompany();
  const callApi = await createApiClientFor(admin);
  await callApi('setFuelRate', {
    month: addMonths(toKstMonth(Date.now()), -1),
    rateKrwPerKm: 280,
    scope: 'onward',
  });
  const page = await openApp({user: admin, path: '/settings'});
  await expect(page.getByText('280원/km')).toBeVisible();
  await captureVariants(page, 'settings-admin', admin);

  await visitRow(page, /유류비 단가/, () =>
    captureVariants(page, 'fuel-rates', admin),
  );
  await visitRow(page, /회사 정보/, () =>
    captureState(page, 'company-details'),
  );
  await visitRow(page, /차고지/, async () => {
    await captureVariants(page, 'depot', admin);
    await page.getByRole('button', {name: '주소 검색'}).click();
    await captureState(page, 'address-search-sheet');
    await page.keyboard.press('Escape');
  });
  await visitRow(page, '라이선스', () => captureState(page, 'licenses'));

  await page.getByRole('button', {name: '계정 삭제'}).click();
  await captureState(page, 'delete-account');
});

test('settings of a driver', async ({openApp, createApiClientFor}) => {
  const {
    admin,
    drivers: [driver],
  } = await seedTestCompany();
  const callApi = await createApiClientFor(admin);
  const page = await openApp({user: driver, path: '/settings', isPhone: true});
  await getDevPanel(page).setSetting('While in use');
  await expect(
    page.getByRole('button', {name: '위치 권한 해결'}),
  ).toBeVisible();
  await captureVariants(page, 'settings-driver', driver);

  await page.getByRole('button', {name: '로그아웃'}).click();
  await captureState(page, 'sign-out-sheet');
  await page.getByRole('button', {name: '취소'}).click();

  await page.getByRole('button', {name: /위치 정보 보호/}).click();
  await captureVariants(page, 'location-privacy', driver);
  await visitRow(page, '내 위치를 본 사람', async () => {
    await expect(
      page.getByText('이 달에는 열람 기록이 없습니다'),
    ).toBeVisible();
    await captureState(page, 'access-log-empty');
    await callApi('getLivePositionKeys', {driverIds: [driver.id]});
    await expect(page.getByText('정수아')).toBeVisible();
    await captureState(page, 'access-log');
    await captureConnectionStates(page, 'access-log');
  });

  await page.goto('/settings/location');
  await page.getByRole('button', {name: '동의 철회'}).click();
  await captureState(page, 'withdraw-consent-sheet');
});
