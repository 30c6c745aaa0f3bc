import {createTestCompany} from '@tests/support/testCompany';
import {expect, test} from './support/fixtures';

let page;

test.beforeEach(async ({openApp}) => {
  const {admin} = await createTestCompany();
  page = await openApp({user: admin, path: '/vehicles/new'});
});

test('a URL opens its screen after sign-in', async () => {
  await expect(page.getByRole('heading', {name: 'Add vehicle'})).toBeVisible();
});

test('a reload keeps the screen', async () => {
  await expect(page).toHaveURL('/vehicles/new');

  await page.reload();

  await expect(page.getByRole('heading', {name: 'Add vehicle'})).toBeVisible();
});

test('a reload asks about typed text', async () => {
  const dialogTypes = [];
  page.on('dialog', dialog => {
    dialogTypes.push(dialog.type());
    return dialog.accept();
  });
  await page.getByLabel('Model').pressSequentially('Porter');

  await page.reload();

  expect(dialogTypes).toEqual(['beforeunload']);
});

test('Escape closes a dialog', async () => {
  await page.getByRole('button', {name: /Fuel type/}).click();
  await expect(page.getByRole('dialog')).toBeVisible();

  await page.keyboard.press('Escape');

  await expect(page.getByRole('dialog')).toBeHidden();
});

test("the browser's Back closes a dialog of the section that it leaves", async () => {
  await page.getByRole('link', {name: 'Settings'}).click();
  await page.getByRole('button', {name: 'Sign out'}).click();
  await expect(page.getByRole('dialog')).toBeVisible();

  await page.goBack();

  await expect(page.getByRole('dialog')).toBeHidden();
});
