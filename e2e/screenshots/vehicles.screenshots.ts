import {captureConnectionStates} from '../support/captureConnectionStates';
import {expect, test} from '../support/fixtures';
import {
  captureState,
  captureVariants,
  seedTestCompany,
} from '../support/screenshots';

test('vehicles', async ({openApp}) => {
  const {admin} = await seedTestCompany();
  const page = await openApp({user: admin, path: '/vehicles'});
  await expect(page.getByText('12가3456')).toBeVisible();
  await captureVariants(page, 'vehicles', admin);
  await captureConnectionStates(page, 'vehicles');

  await page.getByRole('button', {name: '메뉴 열기'}).click();
  await captureState(page, 'drawer');
  await page.getByRole('link', {name: '차량'}).click();

  await page.getByRole('button', {name: /12가3456/}).click();
  await captureState(page, 'vehicle-edit');
  await page.getByRole('button', {name: '차량 삭제'}).click();
  await page.getByRole('button', {name: '삭제', exact: true}).click();
  await expect(page.getByRole('alert')).toBeVisible();
  // A phone has no hover state.
  await page.mouse.move(0, 0);
  await captureState(page, 'vehicle-delete-blocked');
  await page.goto('/vehicles/new');

  await page.getByLabel('시작 계기판 거리').fill('10,5');
  await page.getByRole('button', {name: '저장'}).click();
  await captureState(page, 'vehicle-form-error');

  await page.getByRole('button', {name: /연료/}).click();
  await captureVariants(page, 'vehicle-form-sheet', admin);
});
