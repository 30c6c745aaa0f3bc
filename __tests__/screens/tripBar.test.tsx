import {buildVehicle} from '@dev/fixtures/builders';
import {MS_PER_MINUTE} from '@domain/time/units';
import {saveDocuments, updateStoredDocument} from '@tests/support/database';
import {launchApp} from '@tests/support/launchApp';
import {startRecorder} from '@tests/support/recording';
import {createTestCompany} from '@tests/support/testCompany';
import {createTestDevice} from '@tests/support/testDevice';

let company, vehicle, admin, driver, app, phone;

beforeEach(async () => {
  ({company, vehicle, admin, driver} = await createTestCompany());
});

async function launchAs(user, permissionStates = {}) {
  const device = await createTestDevice();
  ({phone} = device);
  phone.permissions.store.setState(permissionStates);
  app = await launchApp({user, device});
}

const findStopButton = () => app.findByRole('button', {name: 'Stop trip'});

async function startTrip() {
  await app.press('Start trip');
  await findStopButton();
}

it('shows the distance and elapsed time while recording', async () => {
  await launchAs(driver);
  await startTrip();

  await phone.location.drive({distanceM: 1200});
  await phone.location.standStill(0);

  expect(await app.findByText(/^1\.2 km · 0[23]:\d\d$/)).toBeOnTheScreen();
});

it('records in the vehicle that the driver picks', async () => {
  await saveDocuments('vehicles', [
    buildVehicle({companyId: company.id, plate: '34나7812'}),
  ]);
  await launchAs(driver);

  await app.press(/^Vehicle ?12가3456/);
  await app.press(/34나7812/, 'radio');
  await app.press('Start trip');

  expect(await app.findByText('Recording · 34나7812')).toBeOnTheScreen();
});

it('uses the picked vehicle also for Start in the notification', async () => {
  await saveDocuments('vehicles', [
    buildVehicle({companyId: company.id, plate: '34나7812'}),
  ]);
  await launchAs(driver);
  await app.press(/^Vehicle ?12가3456/);
  await app.press(/34나7812/, 'radio');

  await phone.notifications.pressAction('startTrip');

  expect(await app.findByText(/^Recording · /)).toHaveTextContent(/34나7812/);
});

it('says that an admin must add a vehicle if there is none', async () => {
  await updateStoredDocument('vehicles', vehicle.id, {deleted: true});
  await launchAs(driver);

  await app.press('Start trip');

  expect(await app.findByText(/once an admin has added one/)).toBeOnTheScreen();
});

it('leads an admin to the vehicle form if there is no vehicle', async () => {
  await updateStoredDocument('vehicles', vehicle.id, {deleted: true});
  await launchAs(admin);
  await app.openSection(/Today/);

  await app.press('Start trip');
  await app.press('Add vehicle');

  expect(await app.findByLabelText('Model')).toBeOnTheScreen();
});

it('lets an admin start from the notification while another screen is open', async () => {
  await launchAs(admin);
  await app.findByRole('button', {name: 'Open menu'});

  await phone.notifications.pressAction('startTrip');
  await app.press(/12가3456/, 'radio');
  await app.openSection(/Today/);

  expect(await findStopButton()).toBeOnTheScreen();
});

it('asks to check the odometer after a signal gap, and opens the trip', async () => {
  await launchAs(driver);
  await startTrip();
  await phone.location.drive({distanceM: 300});
  phone.clock.advance(11 * MS_PER_MINUTE);

  await app.press('Stop trip');
  await app.findByText(/Check the odometer/);
  await app.press('Edit trip');

  expect(await app.findByDisplayValue('10,000.3')).toBeOnTheScreen();
});

it('asks for consent before it records', async () => {
  await updateStoredDocument('members', driver.id, {
    locationConsent: {isGranted: false, decidedAt: 1},
  });
  await launchAs(driver);

  await app.press('Start trip');

  expect(
    await app.findByText('Recording needs your consent'),
  ).toBeOnTheScreen();
});

it('says why Stop failed if storage is full', async () => {
  await launchAs(driver);
  await startTrip();
  app.device.platform.storage.setIsFull(true);

  await app.press('Stop trip');

  expect(await app.findByText(/Check its free storage/)).toBeOnTheScreen();
});

describe('permissions', () => {
  it('asks for location, then for "Always", then starts', async () => {
    await launchAs(driver, {location: 'denied'});

    await app.press('Start trip');
    await app.findByText('Allow location access');
    await app.press('Continue');
    await app.findByText('Allow location “Always”');
    await app.press('Open settings');

    expect(await findStopButton()).toBeOnTheScreen();
  });

  it('explains that an approximate location cannot measure distance', async () => {
    await launchAs(driver, {isLocationPrecise: false});

    await app.press('Start trip');

    expect(await app.findByText('Allow precise location')).toBeOnTheScreen();
  });

  it.each([
    [{location: 'whileInUse'}, 'app'],
    [{isLocationEnabled: false}, 'location'],
  ])(
    'with %j, opens the %s settings',
    async (permissionStates, expectedPage) => {
      await launchAs(driver, permissionStates);
      phone.permissions.setPromptResult('blocked');

      await app.press('Start trip');
      await app.press('Open settings');

      expect(phone.permissions.openedSettingsPages).toEqual([expectedPage]);
    },
  );

  it('starts when the driver returns from the settings with location switched on', async () => {
    await launchAs(driver, {isLocationEnabled: false});
    await app.press('Start trip');
    await app.findByText('Turn on location');

    phone.appState.setIsActive(false);
    phone.permissions.store.setState({isLocationEnabled: true});
    phone.appState.setIsActive(true);

    expect(await findStopButton()).toBeOnTheScreen();
  });

  it('records in the foreground without "Always"', async () => {
    await launchAs(driver, {location: 'whileInUse'});

    await app.press('Start trip');
    await app.press('Record with the app open');

    expect(
      await app.findByText('Keep the app open while recording'),
    ).toBeOnTheScreen();
  });

  it('starts with notifications denied', async () => {
    await launchAs(driver, {areNotificationsEnabled: false});
    phone.permissions.setPromptResult('denied');

    await app.press('Start trip');

    expect(await findStopButton()).toBeOnTheScreen();
  });

  it('warns when the permission is revoked mid-trip, and keeps the distance so far', async () => {
    await launchAs(driver);
    await startTrip();
    await phone.location.drive({distanceM: 500});

    phone.permissions.store.setState({location: 'denied'});
    await app.findByText('Location access is off, so no distance is recorded');
    await app.press('Stop trip');

    expect(await app.findByText('10,000.5 km')).toBeOnTheScreen();
  });
});

describe('while another phone records', () => {
  beforeEach(async () => {
    const otherPhoneApp = await startRecorder(await createTestDevice(), driver);
    await otherPhoneApp.requestStart();
    await launchAs(driver);
    await app.findByText('A trip is recording on another phone');
  });

  it('disables Start', () => {
    expect(app.getByRole('button', {name: 'Start trip'})).toBeDisabled();
  });

  it('does not start from the notification', async () => {
    await phone.notifications.pressAction('startTrip');

    expect(
      await app.findByText('Recording on another phone'),
    ).toBeOnTheScreen();
  });

  it('starts once the driver has cleared that trip', async () => {
    await app.press('Details');
    await app.press('Clear trip');
    await app.press('Start trip');

    expect(await findStopButton()).toBeOnTheScreen();
  });
});
