import {createTestCompany} from '@tests/support/testCompany';
import {expect, test} from './support/fixtures';

let page;

test.beforeEach(async ({openApp}) => {
  const {admin} = await createTestCompany();
  page = await openApp({user: admin, path: '/trips/new'});
});

test('a date is typed with leading zeros', async () => {
  await page.getByLabel('Date').pressSequentially('03052025');

  await expect(page.getByLabel('Date')).toHaveValue('2025-03-05');
});

test('a time is typed with leading zeros', async () => {
  await page.getByLabel('Start time').pressSequentially('0905P');

  await expect(page.getByLabel('Start time')).toHaveValue('21:05');
});

test('a partly erased date is refused', async () => {
  await page.getByLabel('Date').press('Backspace');
  await page.getByRole('button', {name: 'Save'}).press('Enter');

  await expect(page.getByText('Fill in every part.')).toBeVisible();
});

test('Enter in the distance field saves the trip', async () => {
  const distanceInput = page.getByRole('textbox', {name: 'Distance'});
  await distanceInput.fill('12.4');
  await distanceInput.press('Enter');

  await expect(page.getByText('Trip added')).toBeVisible();
});

test('Enter opens a section of the sidebar', async () => {
  await page.getByRole('link', {name: 'Vehicles'}).press('Enter');

  await expect(page).toHaveURL('/vehicles');
});

test('Space selects a segment', async () => {
  await page.getByRole('radio', {name: 'Commute'}).press('Space');

  await expect(page.getByRole('radio', {name: 'Commute'})).toBeChecked();
});

test('a closed dialog returns the focus to its button', async () => {
  const button = page.getByRole('button', {name: 'Vehicle: 12가3456'});
  await button.press('Enter');

  await page.getByRole('radio', {name: /12가3456/}).press('Enter');

  await expect(button).toBeFocused();
});

test('going back returns the focus to the row that was opened', async () => {
  await page.goto('/vehicles');
  const row = page.getByRole('button', {name: /12가3456/});
  await row.press('Enter');

  await page.getByRole('button', {name: 'Back'}).press('Enter');

  await expect(row).toBeFocused();
});

test('a time window without AM or PM is reported as incomplete', async () => {
  await page.goto('/orders/new');

  await page.locator('input[type=time]').first().pressSequentially('0930');
  await page.locator('input[type=time]').last().focus();

  await expect(page.getByText('Fill in every part.')).toBeVisible();
});

test('the focused field stays visible when an on-screen keyboard shrinks the window', async () => {
  await page.setViewportSize({width: 390, height: 844});
  await page.getByRole('textbox', {name: 'Distance'}).click();

  await page.setViewportSize({width: 390, height: 400});

  await expect(page.getByRole('textbox', {name: 'Distance'})).toBeInViewport({
    ratio: 1,
  });
});
