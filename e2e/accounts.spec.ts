import {buildInviteFields} from '@tests/support/testAccounts';
import {createTestCompany} from '@tests/support/testCompany';
import {expect, signIn, test} from './support/fixtures';

let admin;

test.beforeEach(async () => {
  ({admin} = await createTestCompany());
});

test('an invite link takes a new manager to the dispatch board', async ({
  openApp,
  createApiClientFor,
}) => {
  const callApi = await createApiClientFor(admin);
  const {token} = await callApi(
    'issueInvite',
    buildInviteFields({role: 'manager'}),
  );
  const page = await openApp({path: `/invite/${token}`});

  await page.getByLabel('New password').fill('chosen-password');
  await page.keyboard.press('Enter');

  await expect(page).toHaveURL(/\/dispatch/);
});

test('the URL of an unknown vehicle says that it does not exist', async ({
  openApp,
}) => {
  const page = await openApp({user: admin, path: '/vehicles/a%2Fb'});

  await expect(page.getByText('This item no longer exists.')).toBeVisible();
});

test('a user can sign in again after signing out', async ({openApp}) => {
  const page = await openApp({user: admin, path: '/settings'});
  await page.getByRole('button', {name: 'Sign out'}).click();
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Sign out'})
    .click();

  await signIn(page, admin);

  await expect(page).toHaveURL(/\/dispatch/);
});
