import {readStoredDocuments} from '@tests/support/database';
import {launchApp} from '@tests/support/launchApp';
import {waitForStatusNotification, waitForSync} from '@tests/support/recording';
import {createTestCompany} from '@tests/support/testCompany';

it('finishes the trip from the notification, which then offers Start', async () => {
  const {company, driver} = await createTestCompany();
  const app = await launchApp({user: driver});
  const {phone} = app.device;
  await app.press('Start trip');
  await waitForStatusNotification(phone, {action: {title: 'Stop trip'}});
  await app.unmount();
  phone.appState.setIsActive(false);
  await phone.location.drive({distanceM: 1000});

  await phone.notifications.pressAction('stopTrip');
  await waitForSync(app.runtime);

  expect(await readStoredDocuments('trips', company.id)).toMatchObject([
    {status: 'finished', distanceKm: 1},
  ]);
  await waitForStatusNotification(phone, {action: {title: 'Start trip'}});
});
