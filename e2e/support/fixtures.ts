import {createUserClient} from '@dev/emulators/createUserClient';
import {TEST_PASSWORD} from '@dev/fixtures/testLogins';
import {test as baseTest, expect} from '@playwright/test';
import {TEST_PORTS} from '@tests/support/emulators';
import {deleteApp} from 'firebase/app';
import {recordPageErrors} from './recordPageErrors';

export async function signIn(page, user, password = TEST_PASSWORD) {
  const passwordInput = page.getByLabel(/^(Password|비밀번호)$/);
  await page.getByLabel(/^(E-mail|이메일)$/).fill(user.email);
  await passwordInput.fill(password);
  await passwordInput.press('Enter');
  await expect(passwordInput).toBeHidden();
}

export const test = baseTest.extend({
  /** `openApp({user, path, isPhone})` opens the app in a browser of its own. A console error fails the test. */
  async openApp({browser}, provide) {
    const contexts = [];
    const errors = [];

    await provide(
      async ({user, path = '/', isPhone = false, ...contextOptions} = {}) => {
        const phoneOptions = isPhone
          ? {viewport: {width: 390, height: 844}, hasTouch: true}
          : {};
        const context = await browser.newContext({
          ...phoneOptions,
          ...contextOptions,
        });
        contexts.push(context);
        if (isPhone) {
          await context.addInitScript(() =>
            sessionStorage.setItem('phone', 'true'),
          );
        }
        const page = await context.newPage();
        recordPageErrors(page, errors);
        await page.goto(path);
        if (user) {
          await signIn(page, user);
        }
        return page;
      },
    );

    await Promise.all(contexts.map(context => context.close()));
    expect(errors).toEqual([]);
  },

  /** `createApiClientFor(user)` returns `callApi`, to prepare data through the functions. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  async createApiClientFor({}, provide) {
    const apps = [];
    await provide(async user => {
      const client = await createUserClient(TEST_PORTS, user);
      apps.push(client.app);
      return client.callApi;
    });
    await Promise.all(apps.map(deleteApp));
  },
});

export {expect};
