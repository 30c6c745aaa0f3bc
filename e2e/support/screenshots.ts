import {TEST_LOGINS} from '@dev/fixtures/testLogins';
import {seedCompany} from '@dev/seed/seedCompany';
import {generateId} from '@domain/model/generateId';
import {expect} from '@playwright/test';
import {updateStoredDocument} from '@tests/support/database';
import {mkdir, writeFile} from 'node:fs/promises';
import {findAccessibilityViolations} from './accessibility';

/** Stores a copy of the development seed with logins of its own. */
export function seedTestCompany() {
  return seedCompany(
    TEST_LOGINS.map(login => {
      const id = generateId();
      return {
        ...login,
        id,
        email: `${login.role}.${id.slice(0, 6)}@example.com`,
      };
    }),
  );
}

/** Waits until no map is loading and two consecutive frames are equal, then saves the frame. */
async function saveStableScreenshot(page, name) {
  await expect(
    page.getByTestId('map-loading').filter({visible: true}),
  ).toHaveCount(0);
  let image = Buffer.alloc(0);
  await expect(async () => {
    const previousImage = image;
    image = await page.screenshot({
      animations: 'disabled',
      style: '#dev-panel {display: none}',
    });
    expect(image.equals(previousImage)).toBe(true);
  }).toPass({intervals: [300], timeout: 30_000});
  await mkdir('screenshots', {recursive: true});
  await writeFile(`screenshots/${name}.png`, image);
}

/** Saves the page as `screenshots/NAME.png`, and fails the test on an accessibility violation. */
export async function captureState(page, name) {
  await saveStableScreenshot(page, name);
  expect.soft(await findAccessibilityViolations(page), name).toEqual([]);
}

/** Captures the page at 390, 360 and 1440 px and in dark mode, and in English if `member` is given. */
export async function captureVariants(page, name, member) {
  const viewport = page.viewportSize();
  await captureState(page, name);

  await page.emulateMedia({colorScheme: 'dark'});
  await captureState(page, `${name}-dark`);
  await page.emulateMedia({colorScheme: 'light'});

  await page.setViewportSize({width: 360, height: 640});
  await saveStableScreenshot(page, `${name}-360`);
  if (member) {
    await setLanguage(page, member, 'en');
    await saveStableScreenshot(page, `${name}-english`);
    await setLanguage(page, member, 'ko');
  }

  await page.setViewportSize({width: 1440, height: 900});
  await captureState(page, `${name}-1440`);
  await page.setViewportSize(viewport);
}

async function setLanguage(page, member, language) {
  await updateStoredDocument('members', member.id, {language});
  await expect(page.locator('html')).toHaveAttribute('lang', language);
}
