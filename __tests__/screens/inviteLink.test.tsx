import {TEST_PASSWORD} from '@dev/fixtures/testLogins';
import {launchApp} from '@tests/support/launchApp';
import {buildInviteFields, createTestUser} from '@tests/support/testAccounts';
import {createTestClient} from '@tests/support/testClient';
import {createTestCompany} from '@tests/support/testCompany';
import {TEST_WEB_URL} from '@tests/support/testDevice';
import {Linking} from 'react-native';

const CONSENT_TITLE = 'Share your location?';

let driver, fields, token;

beforeEach(async () => {
  const testCompany = await createTestCompany();
  driver = testCompany.driver;
  const {callApi} = await createTestClient(testCompany.admin);
  fields = buildInviteFields();
  ({token} = await callApi('issueInvite', fields));
});

function launchFromLink(url, options) {
  Linking.getInitialURL.mockResolvedValueOnce(url);
  return launchApp(options);
}

function openLinkInRunningApp(url) {
  const [, handleUrl] = Linking.addEventListener.mock.lastCall;
  handleUrl({url});
}

it('a new user joins by choosing a password', async () => {
  const app = await launchFromLink(`gilog://invite/${token}`);

  await app.fill('New password', 'chosen-password');
  await app.press('Accept invite');

  expect(await app.findByText(CONSENT_TITLE)).toBeOnTheScreen();
});

it('closes the invite when the session settles only after the acceptance', async () => {
  const app = await launchFromLink(`gilog://invite/${token}`);
  await app.fill('New password', 'chosen-password');
  app.device.network.setUnresponsiveServices(['firestore']);
  await app.press('Accept invite');
  await app.findByText(/joined/);

  app.device.network.setIsBlocked(true);

  expect(await app.findByText('Cannot connect')).toBeOnTheScreen();
});

it('closes the invite when the response to the acceptance was lost', async () => {
  const app = await launchApp({user: await createTestUser()});
  await app.findByText('Set up your company');
  openLinkInRunningApp(`gilog://invite/${token}`);
  await app.findByText('Accept with this account');
  app.device.network.setDropsResponses(true);

  await app.press('Accept with this account');

  expect(await app.findByText(CONSENT_TITLE)).toBeOnTheScreen();
});

it('an existing user joins with their own password', async () => {
  await createTestUser(fields.email);
  const app = await launchFromLink(`${TEST_WEB_URL}/invite/${token}`);

  await app.fill('Password', TEST_PASSWORD);
  await app.press('Sign in and accept');

  expect(await app.findByText(CONSENT_TITLE)).toBeOnTheScreen();
});

it('a user in company setup joins with one press', async () => {
  const app = await launchApp({user: await createTestUser()});
  await app.findByText('Set up your company');

  openLinkInRunningApp(`gilog://invite/${token}`);
  await app.press('Accept with this account');

  expect(await app.findByText(CONSENT_TITLE)).toBeOnTheScreen();
});

it('a member who signs out stays on the invite', async () => {
  const app = await launchApp({user: driver});
  await app.findByRole('heading', {name: 'Today'});
  openLinkInRunningApp(`gilog://invite/${token}`);

  await app.press('Use another account');
  await app.press('Sign out');

  expect(
    await app.findByRole('button', {name: 'Accept invite'}),
  ).toBeOnTheScreen();
});

it('a truncated link says to ask for a new one', async () => {
  const app = await launchFromLink(`gilog://invite/${token.slice(0, -1)}`);

  expect(
    await app.findByText(/ask your admin for a new link/),
  ).toBeOnTheScreen();
});
