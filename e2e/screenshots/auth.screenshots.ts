import {expect, test} from '../support/fixtures';
import {captureVariants} from '../support/screenshots';

test('sign-in', async ({openApp}) => {
  const page = await openApp();
  await page.getByLabel('이메일').fill('driver@example.com');
  await page.getByLabel('비밀번호', {exact: true}).fill('wrong-password');
  await page.getByRole('button', {name: '로그인'}).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureVariants(page, 'sign-in-error');
});
