import {launchApp} from '@tests/support/launchApp';
import {recordTripOnScreen} from '@tests/support/recording';
import {createTestCompany} from '@tests/support/testCompany';

let app;

beforeEach(async () => {
  const {driver} = await createTestCompany();
  app = await launchApp({user: driver});
  await app.findByText('12가3456');
});

it('lists an offline trip and why it is waiting', async () => {
  app.device.setAirplaneMode(true);
  await recordTripOnScreen(app, {distanceM: 500});
  await app.press('Done');

  await app.press('1 pending');

  expect(await app.findByText('12가3456 · 0.5 km')).toBeOnTheScreen();
  expect(app.getByText('No connection')).toBeOnTheScreen();
});

describe('with a refused operation', () => {
  beforeEach(async () => {
    await app.runtime.services.outbox.enqueue({
      name: 'editTrip',
      payload: {tripId: 'missing', changes: {purpose: 'commute'}},
      orderingKey: 'trip/missing',
      label: 'Fri, Jan 8 09:00',
    });
    await app.press('1 pending');
  });

  it('shows the reason', async () => {
    expect(
      await app.findByText(app.runtime.services.i18n.t('errors.notFound')),
    ).toBeOnTheScreen();
  });

  it('discards it after a confirmation', async () => {
    await app.press('Discard');
    await app.findByText('Discard without sending?');
    await app.press('Discard');

    expect(await app.findByText('Everything has been sent.')).toBeOnTheScreen();
  });
});
