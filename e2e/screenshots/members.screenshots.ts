import {buildInviteFields} from '@tests/support/testAccounts';
import {captureConnectionStates} from '../support/captureConnectionStates';
import {expect, test} from '../support/fixtures';
import {
  captureState,
  captureVariants,
  seedTestCompany,
} from '../support/screenshots';

test('drivers', async ({openApp, createApiClientFor}) => {
  const {admin, drivers} = await seedTestCompany();
  const callApi = await createApiClientFor(admin);
  await callApi('issueInvite', buildInviteFields({email: 'jihun@example.com'}));
  await callApi('deactivateMember', {memberId: drivers[3].id});
  const page = await openApp({user: admin, path: '/drivers', isPhone: true});
  await expect(page.getByText('jihun@example.com')).toBeVisible();
  await captureVariants(page, 'drivers', admin);
  await captureConnectionStates(page, 'drivers');

  await page.getByRole('button', {name: /오지훈/}).click();
  await captureState(page, 'invite-sheet');
  await page.getByRole('button', {name: '새 링크 만들기'}).click();
  await expect(page.getByRole('button', {name: '링크 복사'})).toBeVisible();
  await captureVariants(page, 'invite-link-sheet', admin);
  await page.getByRole('dialog').getByRole('button', {name: '닫기'}).click();

  await page.getByRole('button', {name: '기사 초대'}).click();
  await captureState(page, 'invite-form');
  await page.getByRole('button', {name: '뒤로'}).click();

  await page.getByRole('button', {name: /김도윤/}).click();
  await captureVariants(page, 'member-form', admin);
  await page.getByRole('button', {name: '비활성화'}).click();
  await captureState(page, 'member-deactivate-sheet');
  await page.getByRole('button', {name: '취소'}).click();

  await page.getByRole('button', {name: /출발지/}).click();
  await captureState(page, 'member-start-position');
});
