import {generateId} from '@domain/model/generateId';
import {toKstMonth} from '@domain/time/kst';
import {updateStoredDocument} from '@tests/support/database';
import {launchApp} from '@tests/support/launchApp';
import {createReportCompany} from '@tests/support/reportCompany';
import {getMonthInstant} from '@tests/support/tripClient';

let company, admin, driver, saveTrips;

beforeEach(async () => {
  ({company, admin, driver, saveTrips} = await createReportCompany());
});

describe('Export', () => {
  async function openExport(user) {
    const app = await launchApp({user});
    await app.openSection('Trip log');
    await app.press('Export');
    return app;
  }

  it('announces a gap', async () => {
    await saveTrips({startedAt: Date.now(), odometerGapKm: 12.5});

    const app = await openExport(admin);

    expect(
      await app.findByText(/^12.5 km between odometer readings has no trip/),
    ).toBeOnTheScreen();
  });

  it('announces a gap that is in the file but synced after the preview', async () => {
    await saveTrips({startedAt: Date.now()});
    const app = await openExport(admin);
    await app.findByText('100.0%');
    await saveTrips({startedAt: Date.now(), odometerGapKm: 12.5});

    await app.press('Export to Excel');

    expect(await app.findByText(/^12.5 km between/)).toBeOnTheScreen();
  });

  it('announces an overlap', async () => {
    await saveTrips({startedAt: Date.now(), odometerGapKm: -2});

    const app = await openExport(admin);

    expect(
      await app.findByText(
        'The readings of 1 trip overlap the trip before it.',
      ),
    ).toBeOnTheScreen();
  });

  it('announces a trip that another phone has not finished', async () => {
    await saveTrips({startedAt: Date.now(), status: 'recording'});

    const app = await openExport(admin);

    expect(
      await app.findByText(/^1 trip is still recording/),
    ).toBeOnTheScreen();
  });

  it('announces a change that this phone has not synced', async () => {
    const app = await openExport(driver);
    app.device.setAirplaneMode(true);

    await app.runtime.services.outbox.enqueue({
      name: 'deleteTrip',
      payload: {tripId: generateId()},
      orderingKey: 'trip/1',
      label: '12가3456',
    });

    expect(
      await app.findByText(/^1 trip on this device has not synced/),
    ).toBeOnTheScreen();
  });

  it('tells a driver that the export is partial', async () => {
    const app = await openExport(driver);

    expect(await app.findByText(/^This export is partial/)).toBeOnTheScreen();
  });
});

describe('Fuel settlement', () => {
  let app;

  beforeEach(async () => {
    await saveTrips({
      startedAt: Date.now(),
      distanceKm: 30,
      status: 'edited',
      originLabel: '물류센터',
      destLabel: '역삼동',
    });
    app = await launchApp({user: admin});
    await app.openSection('Fuel settlement');
  });

  it("shows a driver's amount", async () => {
    expect(await app.findByRole('button', {name: /김도윤/})).toHaveTextContent(
      /₩7,500/,
    );
  });

  it('marks a row with an edited trip', async () => {
    expect(await app.findByText('1 edited')).toBeOnTheScreen();
  });

  it("opens a driver's trips", async () => {
    await app.press(/김도윤/);

    expect(await app.findByText('물류센터 → 역삼동')).toBeOnTheScreen();
  });

  it('opens only the trips of a driver who has deleted their account', async () => {
    const startedAt = getMonthInstant(-60);
    await saveTrips(
      {startedAt, distanceKm: 20},
      {startedAt, distanceKm: 4, driverId: generateId(), driverName: '오지훈'},
    );
    await app.press('Previous month');

    await app.press(/오지훈/);

    expect(await app.findByLabelText('Business 4.0 km')).toBeOnTheScreen();
  });

  it('changes the rate of the month that it shows', async () => {
    await saveTrips({startedAt: getMonthInstant(-60), distanceKm: 10});
    await app.press('Previous month');

    await app.press(/^Change.* rate$/);
    await app.fill('New rate', '310');
    await app.press('Save');

    expect(await app.findByRole('button', {name: /₩3,100/})).toBeOnTheScreen();
  });

  it('follows a corrected rate', async () => {
    await app.findByText('1 edited');

    await updateStoredDocument('companies', company.id, {
      fuelRates: [{effectiveMonth: '2026-01', rateKrwPerKm: 300}],
    });

    expect(await app.findByRole('button', {name: /₩9,000/})).toBeOnTheScreen();
  });

  it('includes a trip that was added while another screen was open', async () => {
    await app.findByText('1 edited');
    await app.openSection('Vehicles');
    await saveTrips({startedAt: Date.now(), distanceKm: 10});

    await app.openSection('Fuel settlement');

    expect(await app.findByRole('button', {name: /₩10,000/})).toBeOnTheScreen();
  });

  it('shows the exported amount after a trip has synced meanwhile', async () => {
    await app.findByText('1 edited');
    await saveTrips({startedAt: Date.now(), distanceKm: 10});

    await app.press('Export settlement');

    expect(await app.findByRole('button', {name: /₩10,000/})).toBeOnTheScreen();
  });

  it('passes the export to the share sheet', async () => {
    await app.press('Export settlement');
    await app.findByText(/^Created/);

    expect(app.device.platform.sharing.sharedFiles).toMatchObject([
      {fileName: `유류비 정산_${toKstMonth(Date.now())}.xlsx`},
    ]);
  });
});
