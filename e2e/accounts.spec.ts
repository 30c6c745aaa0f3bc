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

test('a double click that closes a new invite link stays in Drivers', async ({
  openApp,
}) => {
  const page = await openApp({user: admin, path: '/vehicles'});
  await page.getByRole('link', {name: 'Drivers'}).click();
  await page.getByRole('button', {name: 'Invite driver'}).click();
  await page.getByLabel('E-mail').fill(buildInviteFields().email);
  await page.getByLabel('Name').fill('오지훈');
  await page.getByRole('button', {name: 'Create invite link'}).click();

  await page.getByRole('button', {name: 'Close', exact: true}).dblclick();

  await expect(page.getByText('Pending invites')).toBeVisible();
});

test('a slow save leaves a screen open that was opened above its form', async ({
  openApp,
}) => {
  const page = await openApp({user: admin, path: `/drivers/${admin.id}`});
  const positionHeading = page.getByRole('heading', {name: 'Start position'});
  await page.getByLabel('Department').fill('운영팀');
  await page.route('**/api', async route => {
    await positionHeading.waitFor();
    await route.fallback();
  });

  await page.getByRole('button', {name: 'Save'}).click();
  await page.getByRole('button', {name: /Start position/}).click();

  await expect(page.getByText('Saved')).toBeVisible();
  await expect(page.getByText('Saved')).toBeHidden();
  await expect(positionHeading).toBeVisible();
});
