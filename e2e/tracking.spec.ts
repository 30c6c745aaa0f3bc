import {readStoredDocument} from '@tests/support/database';
import {createTestCompany} from '@tests/support/testCompany';
import {getDevPanel} from './support/devPanel';
import {expect, test} from './support/fixtures';

test('a simulated phone keeps its trip and its queue across reloads in airplane mode', async ({
  openApp,
}) => {
  const {driver, vehicle} = await createTestCompany();
  const page = await openApp({user: driver, isPhone: true});
  const devPanel = getDevPanel(page);
  const stopButton = page.getByRole('button', {name: 'Stop trip'});
  const badge = page.getByRole('button', {name: '1 pending'});
  await expect(page.getByText('12가3456')).toBeVisible();

  await devPanel.setSetting('Airplane mode', true);
  await page.getByRole('button', {name: 'Start trip'}).click();
  await expect(stopButton).toBeVisible();
  await devPanel.drive('3.2 km');
  await page.reload();
  await expect(stopButton).toBeVisible();
  expect(await readStoredDocument('live', driver.id)).toBeUndefined();
  await devPanel.pressNotificationAction('Stop trip');
  await expect(page.getByText('Trip saved')).toBeVisible();
  await page.reload();
  await expect(badge).toBeVisible();
  await devPanel.setSetting('Airplane mode', false);

  await expect(badge).toBeHidden();
  expect(await readStoredDocument('vehicles', vehicle.id)).toMatchObject({
    odometerKm: 10_003.2,
  });
});
