import {updateStoredDocument} from '@tests/support/database';
import {buildInviteFields, createTestUser} from '@tests/support/testAccounts';
import {expect, signIn, test} from '../support/fixtures';
import {
  captureState,
  captureVariants,
  seedTestCompany,
} from '../support/screenshots';

test('sign-in', async ({openApp}) => {
  const page = await openApp();
  await page.getByLabel('이메일').fill('driver@example.com');
  await page.getByLabel('비밀번호', {exact: true}).fill('wrong-password');
  await page.getByRole('button', {name: '로그인'}).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureVariants(page, 'sign-in-error');

  await page.getByRole('button', {name: '비밀번호를 잊으셨나요?'}).click();
  await captureState(page, 'password-reset');
  await page.getByRole('textbox', {name: '이메일'}).fill('driver@example.com');
  await page.getByRole('button', {name: '재설정 링크 받기'}).click();
  await expect(page.getByText('메일함을 확인해 주세요')).toBeVisible();
  await captureState(page, 'password-reset-sent');

  await page.getByRole('button', {name: '로그인으로 돌아가기'}).click();
  await page.getByRole('button', {name: '회사 등록하기'}).click();
  await captureState(page, 'sign-up');
});

test('company setup', async ({openApp}) => {
  const page = await openApp({user: await createTestUser()});
  await page.getByLabel('내 이름').fill('정수아');
  await page.getByLabel('회사명').fill('한결물류');
  await page.getByLabel('사업자등록번호').fill('123-45-67890');
  await page.getByLabel('유류비 단가').fill('250');
  await captureVariants(page, 'company-setup');

  await page.getByRole('button', {name: '회사 만들기'}).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureState(page, 'company-setup-warning');

  await page.getByRole('button', {name: '이대로 저장'}).click();
  await expect(page.getByText('첫 차량을 등록해 주세요')).toBeVisible();
  await captureState(page, 'vehicles-empty');

  await page.getByRole('button', {name: '차량 등록'}).last().click();
  await page.getByLabel('차량 번호').fill('12가3456');
  await page.getByLabel('차종').fill('포터 II');
  await page.getByLabel('시작 계기판 거리').fill('10,000');
  await page.getByRole('button', {name: '저장'}).click();
  await expect(page.getByText('첫 배차 준비하기')).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
  await captureState(page, 'setup-checklist');

  await page.goto('/drivers');
  await expect(page.getByText('함께 일할 기사를 초대해 주세요')).toBeVisible();
  await captureState(page, 'drivers-empty');
});

test('invite', async ({openApp, createApiClientFor}) => {
  const {admin} = await seedTestCompany();
  const callApi = await createApiClientFor(admin);
  const {token} = await callApi('issueInvite', buildInviteFields());

  const adminPage = await openApp({user: admin, path: '/settings'});
  await adminPage.goto(`/invite/${token}`);
  await expect(adminPage.getByText('현재 로그인한 계정')).toBeVisible();
  await captureState(adminPage, 'invite-signed-in');

  const page = await openApp({path: `/invite/${token}`});
  await page.getByLabel('새 비밀번호').fill('chosen-password');
  await captureVariants(page, 'invite');

  await page.getByRole('button', {name: '초대 수락하기'}).click();
  await expect(page.getByText('휴대폰 앱을 열어 주세요')).toBeVisible();
  await captureState(page, 'driver-on-web');

  await page.goto(`/invite/${token}`);
  await expect(page.getByText('초대를 열 수 없습니다')).toBeVisible();
  await captureState(page, 'invite-used');
});

test('session states', async ({openApp}) => {
  const {
    drivers: [driver],
  } = await seedTestCompany();
  await updateStoredDocument('members', driver.id, {locationConsent: null});
  const page = await openApp({isPhone: true});
  await page.route(/google\.firestore/, route => route.abort());
  await signIn(page, driver);
  await expect(page.getByText('연결할 수 없습니다')).toBeVisible();
  await captureState(page, 'session-unreachable');

  await page.unrouteAll();
  await expect(page.getByText('위치 정보 수집 동의')).toBeVisible();
  await captureVariants(page, 'location-consent', driver);

  await updateStoredDocument('members', driver.id, {active: false});
  await expect(page.getByText('비활성화된 계정입니다')).toBeVisible();
  await captureState(page, 'session-deactivated');
});
