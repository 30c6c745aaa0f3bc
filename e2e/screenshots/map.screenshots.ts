import {expect, test} from '../support/fixtures';
import {
  captureState,
  captureVariants,
  seedTestCompany,
} from '../support/screenshots';

test('position picker', async ({openApp}) => {
  const {admin, drivers} = await seedTestCompany();
  const page = await openApp({
    user: admin,
    path: `/drivers/${drivers[0].id}/start-position`,
  });
  const coordinatesInput = page.getByRole('textbox', {name: '좌표'});
  await coordinatesInput.fill(`37°30'16.2"N 127°02'56.4"E`);
  await captureVariants(page, 'position-picker', admin);

  await coordinatesInput.fill('127.049, 37.5045');
  await captureState(page, 'position-picker-swapped');

  await page.addInitScript(() => {
    HTMLCanvasElement.prototype.getContext = () => null;
  });
  await page.frame({url: /map\/index\.html/}).evaluate(() => location.reload());
  await expect(page.getByText(/그래픽 가속/)).toBeVisible();
  await coordinatesInput.fill('https://naver.me/5a3BcD7e');
  await coordinatesInput.press('Enter');
  await captureState(page, 'position-picker-without-webgl');
});
