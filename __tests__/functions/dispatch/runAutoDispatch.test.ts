import {buildMember} from '@dev/fixtures/builders';
import {toKstTime} from '@domain/time/kst';
import {registerCleanup} from '@tests/support/cleanup';
import {
  readStoredDocument,
  saveDocuments,
  updateStoredDocument,
} from '@tests/support/database';
import {deleteStoredDocuments} from '@tests/support/deleteStoredDocuments';
import {createTestBoard} from '@tests/support/testBoard';
import {range} from 'es-toolkit';

async function runAndCountStops(board) {
  await board.call('runAutoDispatch');
  return (await board.readDraftLabels()).map(labels => labels.length);
}

it('leaves an order ready until the draft is published', async () => {
  const board = await createTestBoard();
  const order = await board.addOrder('A');

  await board.call('runAutoDispatch');

  expect(await readStoredDocument('orders', order.id)).toMatchObject({
    status: 'ready',
    driverId: null,
  });
});

it('gives no stop to a driver who is switched off', async () => {
  const board = await createTestBoard();
  await board.addOrders(4);
  await board.call('setDriverWorking', {
    driverId: board.drivers[0].id,
    isWorking: false,
  });

  expect(await runAndCountStops(board)).toEqual([0, 4]);
});

it('shares the orders with an admin who is switched on', async () => {
  const board = await createTestBoard();
  await board.addOrders(6);
  await board.call('setDriverWorking', {
    driverId: board.admin.id,
    isWorking: true,
  });

  expect(await runAndCountStops(board)).toEqual([2, 2]);
});

it('replaces the assignments of an earlier draft', async () => {
  const board = await createTestBoard();
  await board.moveOrders(await board.addOrders(4), board.drivers[0]);

  expect(await runAndCountStops(board)).toEqual([2, 2]);
});

it('computes ETAs from departureTime at 25 km/h and 5 minutes a stop', async () => {
  const board = await createTestBoard({driverCount: 1});
  await board.addOrder('A', {northM: 5001});
  await board.addOrder('B', {northM: 10001});
  await board.call('setDepartureTime', {departureTime: '07:30'});

  await board.call('runAutoDispatch');

  const [route] = await board.readDraftRoutes();
  expect(route.stops.map(stop => toKstTime(stop.eta))).toEqual([
    '07:42',
    '07:59',
  ]);
});

it("starts a route at the driver's startPosition in preference to the depot", async () => {
  const board = await createTestBoard({driverCount: 1});
  const startPosition = {label: '집', lat: 37.6, lng: 127};
  await updateStoredDocument('members', board.driver.id, {startPosition});
  await board.addOrder('A');

  await board.call('runAutoDispatch');

  const [route] = await board.readDraftRoutes();
  expect(route.startPosition).toEqual({lat: 37.6, lng: 127});
});

it('starts a route at the centroid of the orders without a depot', async () => {
  const board = await createTestBoard({driverCount: 1, depot: null});
  await board.addOrder('A', {lat: 37.25, lng: 127});
  await board.addOrder('B', {lat: 37.75, lng: 127.5});

  await board.call('runAutoDispatch');

  const [route] = await board.readDraftRoutes();
  expect(route.startPosition).toEqual({lat: 37.5, lng: 127.25});
});

it('refuses a company whose only driver is deactivated', async () => {
  const board = await createTestBoard({driverCount: 1});
  await board.addOrder('A');
  await updateStoredDocument('members', board.driver.id, {active: false});

  await expect(board.call('runAutoDispatch')).rejects.toMatchObject({
    errorCode: 'noActiveDrivers',
  });
});

it('refuses a date whose only order is deleted', async () => {
  const board = await createTestBoard();
  await board.addOrder('A', {deleted: true});

  await expect(board.call('runAutoDispatch')).rejects.toMatchObject({
    errorCode: 'noReadyOrders',
  });
});

it('refuses 2,001 orders and names the limit', async () => {
  const board = await createTestBoard();
  await board.addOrders(2001);
  registerCleanup(() => deleteStoredDocuments(['orders'], board.company.id));

  await expect(board.call('runAutoDispatch')).rejects.toMatchObject({
    errorCode: 'dispatchOrderLimit',
    params: {limit: 2000},
  });
});

it('refuses 101 drivers and names the limit', async () => {
  const board = await createTestBoard({driverCount: 0});
  await saveDocuments(
    'members',
    range(101).map(() => buildMember({companyId: board.company.id})),
  );

  await expect(board.call('runAutoDispatch')).rejects.toMatchObject({
    errorCode: 'dispatchDriverLimit',
    params: {limit: 100},
  });
});

it('refuses a caller with the driver role', async () => {
  const board = await createTestBoard();

  await expect(
    board.call('runAutoDispatch', {}, board.driver),
  ).rejects.toMatchObject({errorCode: 'permissionDenied'});
});
