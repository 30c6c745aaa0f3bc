import {EMULATOR_PROJECT_ID, getLoopbackUrl} from '@dev/emulators/ports';
import {TEST_PASSWORD} from '@dev/fixtures/testLogins';
import {
  readStoredDocument,
  updateStoredDocument,
} from '@tests/support/database';
import {TEST_PORTS} from '@tests/support/emulators';
import {launchApp} from '@tests/support/launchApp';
import {createTestUser, generateEmail} from '@tests/support/testAccounts';
import {createTestCompany} from '@tests/support/testCompany';
import {createTestDevice} from '@tests/support/testDevice';
import {getAuth} from 'firebase-admin/auth';

let admin, driver;

beforeEach(async () => {
  ({admin, driver} = await createTestCompany());
});

async function signIn(app, email, password = TEST_PASSWORD) {
  await app.fill('E-mail', email);
  await app.fill('Password', password);
  await app.press('Sign in');
}

describe('sign-in', () => {
  it('opens Today for a driver whose address is typed with capitals and a space', async () => {
    const app = await launchApp();

    await signIn(app, `${driver.email.toUpperCase()} `);

    expect(await app.findByRole('heading', {name: 'Today'})).toBeOnTheScreen();
  });

  it('opens Dispatch for an admin', async () => {
    const app = await launchApp({user: admin});

    expect(
      await app.findByRole('heading', {name: 'Dispatch'}),
    ).toBeOnTheScreen();
  });

  it('reports a wrong password', async () => {
    const app = await launchApp();

    await signIn(app, driver.email, 'wrong-password');

    expect(await app.findByText('Wrong e-mail or password')).toBeOnTheScreen();
  });

  it('asks to retry when the service is unreachable', async () => {
    const app = await launchApp();
    app.device.setAirplaneMode(true);

    await signIn(app, driver.email);

    expect(
      await app.findByText(/Check your connection and try again/),
    ).toBeOnTheScreen();
  });

  it('sends a driver on the web build to the phone app', async () => {
    const app = await launchApp({
      user: driver,
      device: await createTestDevice({isPhone: false}),
    });

    expect(await app.findByText('Continue on your phone')).toBeOnTheScreen();
  });

  it('tells a deactivated member to ask the admin', async () => {
    await updateStoredDocument('members', driver.id, {active: false});

    const app = await launchApp({user: driver});

    expect(
      await app.findByText(/Ask your company’s admin to reactivate you/),
    ).toBeOnTheScreen();
  });

  it('recovers a member without claims on retry', async () => {
    await getAuth().setCustomUserClaims(driver.id, null);
    const app = await launchApp({user: driver});

    await app.press('Try again');

    expect(await app.findByRole('heading', {name: 'Today'})).toBeOnTheScreen();
  });
});

describe('password reset', () => {
  async function requestReset(email) {
    const app = await launchApp();
    await app.press('Forgot your password?');
    await app.findByText('Reset your password');
    await app.fill('E-mail', email);
    await app.press('Send reset link');
    return app.findByText('Check your inbox');
  }

  it('sends a reset e-mail', async () => {
    await requestReset(driver.email);

    const response = await fetch(
      `${getLoopbackUrl(TEST_PORTS.auth)}/emulator/v1/projects/${EMULATOR_PROJECT_ID}/oobCodes`,
    );
    expect((await response.json()).oobCodes).toContainEqual(
      expect.objectContaining({
        email: driver.email,
        requestType: 'PASSWORD_RESET',
      }),
    );
  });

  it('gives an unknown address the same answer', async () => {
    expect(await requestReset(generateEmail())).toBeOnTheScreen();
  });
});

it('sign-up points an existing address to sign-in', async () => {
  const app = await launchApp();
  await app.press('Register your company');
  await app.fill('New password', 'another-password');
  await app.fill('E-mail', driver.email);

  await app.press('Create account');

  expect(
    await app.findByText(/This e-mail already has an account/),
  ).toBeOnTheScreen();
});

describe('company setup', () => {
  let user, app;

  beforeEach(async () => {
    user = await createTestUser();
    app = await launchApp({user});
    await app.findByText('Set up your company');
  });

  it('resumes after process death', async () => {
    await app.kill();

    const restartedApp = await launchApp({device: app.device});

    expect(
      await restartedApp.findByText('Set up your company'),
    ).toBeOnTheScreen();
  });

  it('saves a bizRegNo with a wrong check digit after a confirmation', async () => {
    await app.fill('Your name', '정수아');
    await app.fill('Company name', '한결물류');
    await app.fill('Business registration number', '123-45-67890');
    await app.fill('Fuel rate', '250');
    await app.press('Create company');

    await app.press('Save anyway');

    await app.findByText('Add your first vehicle');
    const {companyId} = await readStoredDocument('members', user.id);
    expect((await readStoredDocument('companies', companyId)).bizRegNo).toBe(
      '123-45-67890',
    );
  });
});
