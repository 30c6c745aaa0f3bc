import {savePublishedRoute} from '@dev/fixtures/savePublishedRoute';
import {MS_PER_SECOND} from '@domain/time/units';
import {createTestCompany} from '@tests/support/testCompany';
import {expect, test} from './support/fixtures';

let page;

test.beforeEach(async ({openApp}) => {
  const {driver} = await createTestCompany();
  await savePublishedRoute(driver, {
    orders: [{label: 'Library'}, {label: 'Clinic'}],
  });
  page = await openApp({user: driver, isPhone: true});
  await page.clock.install();
  await page.reload();
  await expect(page.getByText('0 / 2 done')).toBeVisible();
});

const getButton = name => page.getByRole('button', {name}).last();

/** Taps `button` and keeps the time at that instant. */
async function tapWithTimersPaused(button) {
  await expect(button).toBeInViewport({ratio: 1});
  await button.click({trial: true});
  await page.clock.pauseAt(Date.now() + 10 * MS_PER_SECOND);
  await button.click();
}

function receivesTaps(button) {
  return button.evaluate(element => {
    const {x, y, width, height} = element.getBoundingClientRect();
    return element.contains(
      document.elementFromPoint(x + width / 2, y + height / 2),
    );
  });
}

test('a double tap on Start does not reach Stop', async () => {
  await tapWithTimersPaused(getButton('Start trip'));

  expect(await receivesTaps(getButton('Stop trip'))).toBe(false);
});

test('a double tap on Delivered does not reach the next stop', async () => {
  await tapWithTimersPaused(getButton('Delivered'));
  await expect(page.getByText('1 / 2 done')).toBeVisible();

  expect(await receivesTaps(getButton(/^Delivered$/))).toBe(false);
});

test("a double tap on a sheet's Delivered does not reach the trip button", async () => {
  await getButton('Clinic').click();
  const sheet = page.getByRole('dialog');

  await tapWithTimersPaused(sheet.getByRole('button', {name: 'Delivered'}));
  await expect(sheet).toBeHidden();

  expect(await receivesTaps(getButton('Start trip'))).toBe(false);
});
