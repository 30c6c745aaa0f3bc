import {buildVehicle, SEOUL_CITY_HALL} from '@dev/fixtures/builders';
import {buildTrackPoints} from '@dev/fixtures/tripPayloads';
import {addMonths, toKstMonth} from '@domain/time/kst';
import {waitFor} from '@testing-library/react-native';
import {readStoredDocument, saveDocuments} from '@tests/support/database';
import {launchApp} from '@tests/support/launchApp';
import {getMapScene} from '@tests/support/map';
import {createTestCompany} from '@tests/support/testCompany';
import {createTripClient} from '@tests/support/tripClient';
import {waitUntil} from '@tests/support/waitUntil';

let app, client, tripId, vehicle;

function expectStoredTrip(expectedFields) {
  return waitUntil(async () =>
    expect(await readStoredDocument('trips', tripId)).toMatchObject(
      expectedFields,
    ),
  );
}

beforeEach(async () => {
  const testCompany = await createTestCompany();
  const {driver} = testCompany;
  vehicle = testCompany.vehicle;
  client = await createTripClient(driver, vehicle);
  tripId = await client.finishTrip({distanceKm: 3.2});
  app = await launchApp({user: driver});
  await app.openSection('Trip log');
  await app.findByText(/· 12가3456/);
});

describe('online', () => {
  beforeEach(() => app.press(/3.2 km/));

  it('recomputes the distance from a typed end reading', async () => {
    await app.fill('Odometer end', '10,004');
    await app.press('Save');

    await expectStoredTrip({distanceKm: 4, manualOdometerStartKm: null});
  });

  it('moves the automatic end reading along with a typed start reading', async () => {
    await app.fill('Odometer start', '10020');

    expect(await app.findByDisplayValue('10,023.2')).toBeOnTheScreen();
  });

  it('saves an implausible reading after a confirmation', async () => {
    await app.fill('Odometer end', '100,032');
    await app.press('Save');
    await app.findByText(/100,032.0 km is far from the expected 10,003.2 km/);

    await app.press('Save anyway');

    await expectStoredTrip({odometerEndKm: 100032});
  });

  it('asks before a typed reading moves to a vehicle with a distant odometer', async () => {
    await client.editTrip(tripId, {manualOdometerEndKm: 10004});
    await saveDocuments('vehicles', [
      buildVehicle({
        companyId: vehicle.companyId,
        plate: '34나7812',
        initialOdometerKm: 500,
        odometerKm: 500,
      }),
    ]);
    await app.findByDisplayValue('10,004.0');

    await app.press('Vehicle: 12가3456');
    await app.press(/34나7812/, 'radio');
    await app.press('Save');

    expect(
      await app.findByText(/10,004.0 km is far from the expected 503.2 km/),
    ).toBeOnTheScreen();
  });

  it('keeps both typed text and a change that arrives while the form is open', async () => {
    await app.fill('Note', '거래처 방문');
    await client.editTrip(tripId, {destLabel: '한결상사'});
    await app.findByDisplayValue('한결상사');

    await app.press('Save');

    await expectStoredTrip({note: '거래처 방문', destLabel: '한결상사'});
  });

  it('shows the previous reading in the history', async () => {
    await client.editTrip(tripId, {manualOdometerEndKm: 10004});

    expect(
      await app.findByText('Odometer end was 10,003.2 km'),
    ).toBeOnTheScreen();
  });

  it('returns typed readings to automatic', async () => {
    await client.editTrip(tripId, {manualOdometerStartKm: 10050});

    await app.press('Use automatic readings');
    await app.press('Remove');

    await expectStoredTrip({
      manualOdometerStartKm: null,
      odometerEndKm: 10003.2,
    });
  });

  it('draws the recorded track', async () => {
    await client.uploadTrackChunk(tripId, buildTrackPoints(SEOUL_CITY_HALL, 5));

    await app.press('Show track');

    await waitFor(() =>
      expect(getMapScene(app).polylines[0].positions).toHaveLength(5),
    );
  });

  it('deletes a trip with unsaved input without a second question', async () => {
    await app.fill('Note', '잘못 기록');

    await app.press('Delete trip');
    await app.press('Delete');

    expect(await app.findByText('No trips in this month')).toBeOnTheScreen();
  });
});

it('lists a trip in the month that an unsynced edit moves it to', async () => {
  app.device.setAirplaneMode(true);
  await app.press(/3.2 km/);
  await app.fill('Date', `${addMonths(toKstMonth(Date.now()), -1)}-28`);

  await app.press('Save');

  expect(await app.findByText('Pending')).toBeOnTheScreen();
});

describe('an edit in airplane mode', () => {
  beforeEach(async () => {
    app.device.setAirplaneMode(true);
    await app.press(/3.2 km/);
    await app.press('Commute', 'radio');
    await app.press('Save');
    await app.findByLabelText('Commute 3.2 km');
  });

  it('is shown as pending after a restart', async () => {
    await app.kill();

    const restartedApp = await launchApp({device: app.device});
    await restartedApp.openSection('Trip log');

    expect(await restartedApp.findByText('Pending')).toBeOnTheScreen();
    expect(
      await restartedApp.findByLabelText('Commute 3.2 km'),
    ).toBeOnTheScreen();
  });

  it('syncs after reconnecting', async () => {
    app.device.setAirplaneMode(false);

    await expectStoredTrip({purpose: 'commute'});
    await waitFor(() => expect(app.queryByText('Pending')).toBeNull());
  });
});
