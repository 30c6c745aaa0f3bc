import {buildVehicle} from '@dev/fixtures/builders';
import {MS_PER_MINUTE} from '@domain/time/units';
import {
  readStoredDocuments,
  saveDocuments,
  updateStoredDocument,
} from '@tests/support/database';
import {
  setUpRecorder,
  startRecorder,
  waitForStatusNotification,
  waitForSync,
} from '@tests/support/recording';
import {startRuntime} from '@tests/support/testDevice';
import {waitUntil} from '@tests/support/waitUntil';

let company, vehicle, device, phone, app;

beforeEach(async () => {
  ({company, vehicle, device, phone, app} = await setUpRecorder());
});

const getMessages = () => phone.notifications.store.getState().messages;

describe('the notification', () => {
  it('offers Start while idle, without a service', async () => {
    await waitForStatusNotification(phone, {
      action: {id: 'startTrip'},
      isForegroundService: false,
    });
  });

  it('shows the start time, distance, Stop and the sharing notice while recording', async () => {
    await app.requestStart();
    await phone.location.drive({distanceM: 1000});
    await phone.location.standStill(0);

    await waitForStatusNotification(phone, {
      body: 'Your company can see your location',
      progress: {
        startedAt: app.getRecording().startedAt,
        distanceText: '1.0 km',
      },
      action: {id: 'stopTrip'},
      isForegroundService: true,
    });
  });

  it('keeps the service until a trip stopped in the background has synced', async () => {
    await app.requestStart();
    await phone.location.drive({distanceM: 500});
    await waitForSync(app);
    phone.appState.setIsActive(false);

    await phone.notifications.pressAction('stopTrip');
    await waitForStatusNotification(phone, {isForegroundService: false});

    expect(app.services.outbox.store.getState().queuedOperations).toEqual([]);
  });

  it('returns when the app is opened after the driver cleared it', async () => {
    phone.appState.setIsActive(false);
    await waitForStatusNotification(phone, {action: {id: 'startTrip'}});
    phone.notifications.store.setState({status: null});

    phone.appState.setIsActive(true);

    await waitForStatusNotification(phone, {action: {id: 'startTrip'}});
  });

  it('is removed at sign-out', async () => {
    await app.requestStart();

    await app.services.session.signOut();

    await waitForStatusNotification(phone, null);
  });

  it('starts no service for a resumed trip without the location permission', async () => {
    await app.requestStart();
    await app.kill();
    phone.permissions.store.setState({location: 'denied'});

    await startRecorder(device);

    await waitForStatusNotification(phone, {
      action: {id: 'stopTrip'},
      isForegroundService: false,
    });
  });
});

describe('with notifications denied', () => {
  beforeEach(async () => {
    phone.permissions.setPromptResult('blocked');
    phone.permissions.store.setState({areNotificationsEnabled: false});
    await app.tracking.permissions.refresh();
  });

  it('hides the idle control', async () => {
    await waitForStatusNotification(phone, null);
  });

  it('still runs the service while recording', async () => {
    await app.requestStart();

    await waitForStatusNotification(phone, {isForegroundService: true});
  });
});

describe('the Start action', () => {
  async function recordTripInOtherVehicle() {
    const otherVehicle = buildVehicle({
      companyId: company.id,
      plate: '34나7812',
    });
    await saveDocuments('vehicles', [otherVehicle]);
    await app.recordTrip(otherVehicle, {distanceM: 500});
    return otherVehicle;
  }

  it('uses the default vehicle at first', async () => {
    await phone.notifications.pressAction('startTrip');

    expect(app.getRecording().vehicleId).toBe(vehicle.id);
  });

  it('uses the last vehicle, also in a new process', async () => {
    const otherVehicle = await recordTripInOtherVehicle();
    await waitForSync(app);
    await app.kill();
    app = await startRecorder(device);

    await phone.notifications.pressAction('startTrip');

    expect(app.getRecording().vehicleId).toBe(otherVehicle.id);
  });

  it('opens the picker if the default vehicle is deleted', async () => {
    await updateStoredDocument('vehicles', vehicle.id, {deleted: true});

    await phone.notifications.pressAction('startTrip');

    expect(app.getPrompt()).toEqual({type: 'vehicle'});
  });

  it('starts one trip if it is delivered twice', async () => {
    await Promise.all([
      phone.notifications.pressAction('startTrip'),
      phone.notifications.pressAction('startTrip'),
    ]);
    await waitForSync(app);

    expect(await readStoredDocuments('trips', company.id)).toHaveLength(1);
  });

  it('starts the service once the app is in the foreground', async () => {
    phone.appState.setIsActive(false);
    const press = phone.notifications.pressAction('startTrip');

    phone.appState.setIsActive(true);
    await press;

    await waitForStatusNotification(phone, {isForegroundService: true});
  });
});

describe('the Stop action', () => {
  it('finishes the stored trip in a process that it started', async () => {
    await app.requestStart();
    await phone.location.drive({distanceM: 1000});
    await app.kill();
    phone.appState.setIsActive(false);
    const headlessRuntime = await startRuntime(device);

    await phone.notifications.pressAction('stopTrip');
    await waitForSync(headlessRuntime);

    expect(await readStoredDocuments('trips', company.id)).toMatchObject([
      {status: 'finished', distanceKm: 1},
    ]);
  });

  it('ends the location watch', async () => {
    await app.requestStart();

    await phone.notifications.pressAction('stopTrip');

    expect(phone.location.isWatching()).toBe(false);
  });

  it('reports a discarded trip in a notification while the app is in the background', async () => {
    await app.requestStart();
    phone.appState.setIsActive(false);

    await phone.notifications.pressAction('stopTrip');

    expect(getMessages()).toMatchObject([
      {body: 'Trips under 0.1 km are not saved'},
    ]);
  });
});

describe('alerts', () => {
  beforeEach(() => app.requestStart());

  it('reminds the driver after 30 minutes without movement', async () => {
    await phone.location.standStill(31 * MS_PER_MINUTE);

    expect(getMessages()).toMatchObject([{title: 'Still driving?'}]);
  });

  it('does not remind after 25 minutes', async () => {
    await phone.location.standStill(25 * MS_PER_MINUTE);

    expect(getMessages()).toEqual([]);
  });

  it('removes the reminder when the vehicle moves', async () => {
    await phone.location.standStill(31 * MS_PER_MINUTE);
    await phone.location.drive({distanceM: 200});

    expect(getMessages()).toEqual([]);
  });

  it('removes the reminder of an earlier process whose trip is finished at launch', async () => {
    await phone.location.standStill(31 * MS_PER_MINUTE);
    await app.kill();
    phone.clock.advance(31 * MS_PER_MINUTE);

    await startRecorder(device);

    expect(getMessages()).toEqual([]);
  });

  it('tells the driver when location is switched off', async () => {
    phone.permissions.store.setState({isLocationEnabled: false});

    await waitUntil(() =>
      expect(getMessages()).toMatchObject([{title: 'Turn on location'}]),
    );
  });

  it('watches again once location is switched back on', async () => {
    phone.permissions.store.setState({isLocationEnabled: false});
    await waitUntil(() => expect(phone.location.isWatching()).toBe(false));

    phone.permissions.store.setState({isLocationEnabled: true});

    await waitUntil(() => {
      phone.clock.advance(5000);
      expect(phone.location.isWatching()).toBe(true);
    });
  });
});
