import {createTestCompany} from './testCompany';
import {createTestDevice, startRuntime} from './testDevice';
import {waitUntil} from './waitUntil';

/** Waits until the server has acknowledged every queued operation. */
export function waitForSync(runtime) {
  return waitUntil(async () => {
    await runtime.services.outbox.flush();
    const {queuedOperations} = runtime.services.outbox.store.getState();
    expect(
      queuedOperations.map(({name, refusal}) => ({name, refusal})),
    ).toEqual([]);
  }, 90_000);
}

/** Starts an app process without screens, and waits until it has restored the user's trip. */
export async function startRecorder(device, user) {
  const runtime = await startRuntime(device, user);
  const {controls, recordingStore} = runtime.tracking;
  await waitUntil(() => {
    expect(runtime.services.session.store.getState().status).toBe('active');
    expect(recordingStore.getState().isRestored).toBe(true);
  });
  return {
    ...runtime,
    ...controls,
    getRecording: () => recordingStore.getState().recording,
    getPrompt: () => controls.store.getState().prompt,
    async recordTrip(vehicle, driveOptions) {
      await controls.requestStart({vehicle});
      await device.phone.location.drive(driveOptions);
      await controls.requestStop();
    },
  };
}

/** Returns a new company, a phone, and the driver's app process on it. */
export async function setUpRecorder() {
  const testCompany = await createTestCompany();
  const device = await createTestDevice();
  const app = await startRecorder(device, testCompany.driver);
  return {...testCompany, device, phone: device.phone, app};
}

/** Records a trip with the buttons on Today. */
export async function recordTripOnScreen(app, driveOptions) {
  await app.press('Start trip');
  await app.findByRole('button', {name: 'Stop trip'});
  await app.device.phone.location.drive(driveOptions);
  await app.press('Stop trip');
}

export function waitForStatusNotification(phone, expectedFields) {
  return waitUntil(() =>
    expect(phone.notifications.store.getState()).toMatchObject({
      status: expectedFields,
    }),
  );
}
