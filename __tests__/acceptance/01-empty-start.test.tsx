import {TEST_PASSWORD} from '@dev/fixtures/testLogins';
import {launchApp} from '@tests/support/launchApp';
import {generateEmail} from '@tests/support/testAccounts';

it('a new admin adds 12가3456 at 10,000 km to an empty company, and the list shows one vehicle', async () => {
  const app = await launchApp();
  await app.press('Register your company');
  await app.fill('New password', TEST_PASSWORD);
  await app.fill('E-mail', generateEmail());
  await app.press('Create account');

  await app.fill('Your name', '정수아');
  await app.fill('Company name', '한결물류');
  await app.fill('Business registration number', '1234567891');
  await app.fill('Fuel rate', '250');
  await app.press('Create company');
  expect(await app.findByText('Add your first vehicle')).toBeOnTheScreen();

  await app.press('Add vehicle');
  await app.fill('Plate', '12가3456');
  await app.fill('Model', '포터 II');
  await app.fill('Starting odometer', '10,000');
  await app.press('Save');

  const vehicleCards = await app.findAllByRole('button', {name: / km$/});
  expect(vehicleCards).toHaveLength(1);
  expect(vehicleCards[0]).toHaveTextContent(/^12가3456.*10,000\.0 km$/);
});
