import {buildOperationFields} from '@dev/fixtures/buildOperationFields';
import {readSentPushMessages} from '@dev/functions/fakePushSender';
import {readStoredDocument} from '@tests/support/database';
import {createDraftBoard} from '@tests/support/testBoard';
import {createTestClient} from '@tests/support/testClient';

let board, orders, drivers;

beforeEach(async () => {
  board = await createDraftBoard();
  ({orders, drivers} = board);
  await board.call('publishDraft');
});

async function publishAndReadLabels() {
  await board.call('publishDraft');
  return board.readPublishedLabels();
}

describe('a late order', () => {
  beforeEach(() => board.addOrder('Late', {eastM: 500}));

  it('joins the route with fewer stops, which is re-sequenced', async () => {
    await board.call('runAutoDispatch');

    expect(await publishAndReadLabels()).toEqual([
      ['E1', 'E2', 'E3'],
      ['Late', 'W1', 'W2'],
    ]);
  });

  it('follows the pending stops of a started route, after a pickup', async () => {
    await board.reportResult(orders.W1);
    await board.call('runAutoDispatch');
    await board.call('publishDraft');

    const [, route] = await board.readPublishedRoutes();
    expect(route.stops).toMatchObject([
      {label: 'W1', status: 'delivered'},
      {label: 'W2', requiresPickup: false},
      {label: 'Late', requiresPickup: true},
    ]);
  });

  it('follows the pending stops of a route that starts before Publish', async () => {
    await board.call('runAutoDispatch');
    await board.reportResult(orders.W1);

    expect(await publishAndReadLabels()).toEqual([
      ['E1', 'E2', 'E3'],
      ['W1', 'W2', 'Late'],
    ]);
  });

  it('reopens a finished route and withdraws its feedback', async () => {
    await board.reportResult(orders.W1);
    await board.reportResult(orders.W2);
    await board.call('runAutoDispatch');
    await board.call('publishDraft');

    const [, route] = await board.readPublishedRoutes();
    expect(route).toMatchObject({status: 'published', finishedAt: null});
    expect(await readStoredDocument('routeFeedback', route.id)).toBeUndefined();
  });

  it('notifies only the driver whose route changed', async () => {
    await board.call('runAutoDispatch');
    await board.call('publishDraft');

    const messages = await readSentPushMessages(board.company.id);
    expect(messages.filter(({type}) => type === 'routeChanged')).toMatchObject([
      {driverId: drivers[1].id, stopCount: 3},
    ]);
  });
});

it('changes no published route until the move is published', async () => {
  await board.moveOrders([orders.E1], drivers[1]);

  expect(await board.readPublishedLabels()).toEqual([
    ['E1', 'E2', 'E3'],
    ['W1', 'W2'],
  ]);
});

it('keeps both drivers of a moved order in publishedDriverIds', async () => {
  await board.moveOrders([orders.E1], drivers[1]);
  await board.call('publishDraft');

  expect(await readStoredDocument('orders', orders.E1.id)).toMatchObject({
    driverId: drivers[1].id,
    publishedDriverIds: [drivers[0].id, drivers[1].id],
  });
});

it('returns an unassigned order to ready and deletes its stop', async () => {
  await board.moveOrders([orders.E2], null);
  await board.call('publishDraft');

  expect(await readStoredDocument('orders', orders.E2.id)).toMatchObject({
    status: 'ready',
    driverId: null,
  });
  expect(await readStoredDocument('routeStops', orders.E2.id)).toBeUndefined();
});

it('finishes a route whose remaining stops all move', async () => {
  await board.reportResult(orders.E1);
  await board.moveOrders([orders.E2, orders.E3], drivers[1]);
  await board.call('publishDraft');

  expect(await board.readPublishedRoutes()).toMatchObject([
    {status: 'done', stopCount: 1},
    {status: 'published', stopCount: 4},
  ]);
});

it('auto dispatch reassigns the stops that the draft unassigns', async () => {
  await board.call('setDriverWorking', {
    driverId: drivers[1].id,
    isWorking: false,
  });
  await board.moveOrders([orders.W1, orders.W2], null);
  await board.call('runAutoDispatch');

  expect(await publishAndReadLabels()).toEqual([
    ['E1', 'E2', 'E3', 'W1', 'W2'],
    [],
  ]);
});

it('leaves no draft after a stop moves back', async () => {
  await board.moveOrders([orders.E1], drivers[1]);
  await board.moveOrders([orders.E1], drivers[0]);

  expect(await board.readDraftRoutes()).toEqual([undefined, undefined]);
});

it('refuses to move a completed stop', async () => {
  await board.reportResult(orders.E1);

  await expect(board.moveOrders([orders.E1], drivers[1])).rejects.toMatchObject(
    {errorCode: 'stopNotMovable'},
  );
});

it('refuses to reorder a completed stop', async () => {
  await board.reportResult(orders.E1);

  await expect(
    board.call('reorderStop', {
      driverId: drivers[0].id,
      orderId: orders.E1.id,
      targetOrderId: orders.E3.id,
    }),
  ).rejects.toMatchObject({errorCode: 'stopNotMovable'});
});

it('leaves a moved stop with the driver who completes it before Publish', async () => {
  await board.moveOrders([orders.E1, orders.E2], drivers[1]);
  await board.reportResult(orders.E1);

  expect(await publishAndReadLabels()).toEqual([
    ['E1', 'E3'],
    ['E2', 'W1', 'W2'],
  ]);
});

it('keeps a stop whose result is undone before Publish', async () => {
  await board.reportResult(orders.E1);
  await board.moveOrders([orders.E3], null);
  await board.reportResult(orders.E1, 'pending');

  expect(await publishAndReadLabels()).toEqual([
    ['E1', 'E2'],
    ['W1', 'W2'],
  ]);
});

it('gives the stops that Finish day returned to another driver', async () => {
  await board.reportResult(orders.W1);
  const {callApi} = await createTestClient(drivers[1]);
  await callApi('finishDay', {
    ...buildOperationFields(drivers[1]),
    serviceDate: board.serviceDate,
  });

  await board.call('runAutoDispatch');

  expect(await publishAndReadLabels()).toEqual([
    ['E1', 'E2', 'E3', 'W2'],
    ['W1'],
  ]);
});
