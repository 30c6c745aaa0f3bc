import {savePublishedRoute} from '@dev/fixtures/savePublishedRoute';
import {addDays, toKstDate} from '@domain/time/kst';
import {MS_PER_DAY} from '@domain/time/units';
import {readStoredDocument} from '@tests/support/database';
import {launchApp} from '@tests/support/launchApp';
import {reassignStop} from '@tests/support/reassignStop';
import {shiftSystemTime} from '@tests/support/shiftSystemTime';
import {createTestClient} from '@tests/support/testClient';
import {createTestCompany} from '@tests/support/testCompany';
import {waitUntil} from '@tests/support/waitUntil';

it('shows stops that were published on an earlier day after a cold start in airplane mode', async () => {
  const {driver} = await createTestCompany();
  await savePublishedRoute(driver, {
    orders: [{label: 'Library'}],
    route: {serviceDate: addDays(toKstDate(Date.now()), 2)},
  });
  const app = await launchApp({user: driver});
  await app.findByText(/1 stop, leaving at/);
  await app.kill();
  app.device.setAirplaneMode(true);
  shiftSystemTime(2 * MS_PER_DAY);

  const restartedApp = await launchApp({device: app.device});

  expect(await restartedApp.findByText('Library')).toBeOnTheScreen();
});

describe('after a delivery in airplane mode', () => {
  let admin;
  let drivers;
  let stop;
  let callAsAdmin;
  let app;

  beforeEach(async () => {
    ({admin, drivers} = await createTestCompany({driverCount: 2}));
    [stop] = (await savePublishedRoute(drivers[0], {stopCount: 2})).route.stops;
    callAsAdmin = (await createTestClient(admin)).callApi;
    app = await launchApp({user: drivers[0]});
    await app.findByText('0 / 2 done');
    app.device.setAirplaneMode(true);
    await app.press('Delivered');
    await app.findByText('Not sent yet');
  });

  async function reconnect() {
    app.device.setAirplaneMode(false);
    const {store} = app.runtime.services.outbox;
    await waitUntil(() =>
      expect(store.getState().pendingOperations).toEqual([]),
    );
  }

  it('keeps the result across a restart', async () => {
    await app.kill();

    const restartedApp = await launchApp({device: app.device});

    expect(await restartedApp.findByText('1 / 2 done')).toBeOnTheScreen();
  });

  it.each([
    ['moved', () => reassignStop(callAsAdmin, stop, drivers[1])],
    ['deleted', () => callAsAdmin('deleteOrders', {orderIds: [stop.orderId]})],
  ])(
    'both sides see the delivery of a stop that was %s meanwhile',
    async (_change, changeStop) => {
      await changeStop();

      await reconnect();

      expect(await app.findByText('1 / 2 done')).toBeOnTheScreen();
      const managerApp = await launchApp({user: admin});
      await managerApp.openSection('Live map');
      expect(await managerApp.findByText('1 / 2 delivered')).toBeOnTheScreen();
    },
  );

  it('an undo after Finish day reopens the route with that stop', async () => {
    await app.press('Finish day');
    await app.press('Finish');
    await app.findByText('Your deliveries are finished');
    await app.press(new RegExp(stop.label));
    await app.press('Undo');

    await reconnect();

    expect(await readStoredDocument('orders', stop.orderId)).toMatchObject({
      status: 'assigned',
    });
  });

  it('an undo leaves an order that was deleted meanwhile deleted', async () => {
    await app.press(new RegExp(stop.label));
    await app.press('Undo');
    await app.findByText('0 / 2 done');
    await callAsAdmin('deleteOrders', {orderIds: [stop.orderId]});

    await reconnect();

    expect(await readStoredDocument('orders', stop.orderId)).toMatchObject({
      deleted: true,
    });
  });
});
