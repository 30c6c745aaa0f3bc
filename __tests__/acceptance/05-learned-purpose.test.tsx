import {readStoredDocuments} from '@tests/support/database';
import {launchApp} from '@tests/support/launchApp';
import {recordTripOnScreen} from '@tests/support/recording';
import {createTestCompany} from '@tests/support/testCompany';

it('gives a repeated trip the purpose that the first one was marked with', async () => {
  const {company, driver} = await createTestCompany();
  const app = await launchApp({user: driver});
  const {location} = app.device.phone;
  const home = location.getPosition();
  await recordTripOnScreen(app, {distanceM: 1000});
  await app.press('Commute', 'radio');
  await app.findByRole('radio', {name: 'Commute', checked: true});
  await app.press('Done');
  await location.moveTo(home);

  await recordTripOnScreen(app, {distanceM: 1000});

  expect(
    await app.findByRole('radio', {name: 'Commute', checked: true}),
  ).toBeOnTheScreen();
  expect(await readStoredDocuments('trips', company.id)).toMatchObject([
    {purpose: 'commute'},
    {purpose: 'commute'},
  ]);
});
