import {savePublishedRoute} from '@dev/fixtures/savePublishedRoute';
import {updateStoredDocument} from '@tests/support/database';
import {createDraftBoard} from '@tests/support/testBoard';
import {createTestCompany} from '@tests/support/testCompany';

const INITIAL_LABELS = [
  ['E1', 'E2', 'E3'],
  ['W1', 'W2'],
];

let board, orders, drivers;

beforeEach(async () => {
  board = await createDraftBoard();
  ({orders, drivers} = board);
});

describe('moveStops', () => {
  it('re-sequences the route that gains the stop', async () => {
    await board.moveOrders([orders.E1], drivers[1]);

    expect(await board.readDraftLabels()).toEqual([
      ['E2', 'E3'],
      ['E1', 'W1', 'W2'],
    ]);
  });

  it('re-sequences the route that loses the stop', async () => {
    await board.call('reorderStop', {
      driverId: drivers[0].id,
      orderId: orders.E3.id,
      targetOrderId: orders.E1.id,
    });

    await board.moveOrders([orders.E1], null);

    expect(await board.readDraftLabels()).toEqual([
      ['E2', 'E3'],
      ['W1', 'W2'],
    ]);
  });

  it('applies only one of two moves with the same expectedVersion', async () => {
    const moveOrder = order =>
      board.call('moveStops', {
        expectedVersion: 2,
        orderIds: [order.id],
        toDriverId: drivers[1].id,
      });

    const results = await Promise.allSettled([
      moveOrder(orders.E1),
      moveOrder(orders.E2),
    ]);

    expect(results.flatMap(result => result.reason?.errorCode ?? [])).toEqual([
      'draftChanged',
    ]);
  });

  it('refuses an order without a location', async () => {
    const order = await board.addOrder('A', {
      lat: null,
      lng: null,
      status: 'needs_location',
    });

    await expect(board.moveOrders([order], drivers[0])).rejects.toMatchObject({
      errorCode: 'stopNotMovable',
    });
  });

  it('refuses a deactivated driver', async () => {
    await updateStoredDocument('members', drivers[1].id, {active: false});

    await expect(
      board.moveOrders([orders.E1], drivers[1]),
    ).rejects.toMatchObject({errorCode: 'driverDeactivated'});
  });

  it("refuses another company's driver", async () => {
    const {driver} = await createTestCompany();

    await expect(board.moveOrders([orders.E1], driver)).rejects.toMatchObject({
      errorCode: 'notFound',
    });
  });

  it("refuses another company's order", async () => {
    const order = await board.addOrder('A', {companyId: 'other-company'});

    await expect(board.moveOrders([order], drivers[0])).rejects.toMatchObject({
      errorCode: 'notFound',
    });
  });
});

describe('reorderStop', () => {
  it('keeps the sequence that the manager chose and updates totalKm', async () => {
    await board.call('reorderStop', {
      driverId: drivers[0].id,
      orderId: orders.E1.id,
      targetOrderId: orders.E3.id,
    });

    const [route] = await board.readDraftRoutes();
    expect(route).toMatchObject({
      totalKm: 5,
      stops: [{label: 'E2'}, {label: 'E3'}, {label: 'E1'}],
    });
  });

  it("refuses another company's route", async () => {
    const {driver} = await createTestCompany();
    const [first, second] = (
      await savePublishedRoute(driver, {
        route: {serviceDate: board.serviceDate},
      })
    ).orders;

    await expect(
      board.call('reorderStop', {
        driverId: driver.id,
        orderId: first.id,
        targetOrderId: second.id,
      }),
    ).rejects.toMatchObject({errorCode: 'stopNotMovable'});
  });
});

describe('undoDraftChange', () => {
  it('reverts two moves in turn', async () => {
    await board.moveOrders([orders.E1], drivers[1]);
    await board.moveOrders([orders.W1, orders.W2], null);

    await board.call('undoDraftChange');
    await board.call('undoDraftChange');

    expect(await board.readDraftLabels()).toEqual(INITIAL_LABELS);
  });

  it('restores the draft that auto dispatch replaced', async () => {
    await board.addOrders(3);
    await board.call('runAutoDispatch');

    await board.call('undoDraftChange');

    expect(await board.readDraftLabels()).toEqual(INITIAL_LABELS);
  });

  it('removes the route that the last change created', async () => {
    await board.call('undoDraftChange');

    expect(await board.readDraftRoutes()).toEqual([
      expect.anything(),
      undefined,
    ]);
  });

  it('does not undo Publish', async () => {
    await board.call('publishDraft');

    await expect(board.call('undoDraftChange')).rejects.toMatchObject({
      errorCode: 'nothingToUndo',
    });
  });
});

it('discardDraft deletes every draft route', async () => {
  await board.call('discardDraft');

  expect(await board.readDraftRoutes()).toEqual([undefined, undefined]);
});
