import {readSentPushMessages} from '@dev/functions/fakePushSender';
import {addDays} from '@domain/time/kst';
import {getCollection} from '@functions/database/database';
import {
  readStoredDocument,
  updateStoredDocument,
} from '@tests/support/database';
import {createDraftBoard} from '@tests/support/testBoard';
import {createTestMember} from '@tests/support/testCompany';
import {sortBy} from 'es-toolkit';

const DRAFT_VERSION = {expectedVersion: 2};

let board, orders, drivers;

beforeEach(async () => {
  board = await createDraftBoard();
  ({orders, drivers} = board);
});

it('replaces the draft with published routes', async () => {
  await board.call('publishDraft');

  expect(await board.readPublishedLabels()).toEqual([
    ['E1', 'E2', 'E3'],
    ['W1', 'W2'],
  ]);
  expect(await board.readDraftRoutes()).toEqual([undefined, undefined]);
});

it('assigns each order to its driver', async () => {
  await board.call('publishDraft');

  expect(await readStoredDocument('orders', orders.W1.id)).toMatchObject({
    status: 'assigned',
    driverId: drivers[1].id,
    publishedDriverIds: [drivers[1].id],
    events: [
      {type: 'created'},
      {type: 'assigned', driverName: '박서준', occurredAt: expect.any(Number)},
    ],
  });
});

it('notifies each driver', async () => {
  await board.call('publishDraft');

  expect(
    sortBy(await readSentPushMessages(board.company.id), ['stopCount']),
  ).toMatchObject([
    {driverId: drivers[1].id, type: 'routePublished', stopCount: 2},
    {driverId: drivers[0].id, type: 'routePublished', stopCount: 3},
  ]);
});

it('acknowledges a concurrent repeat without notifying again', async () => {
  await Promise.all([
    board.call('publishDraft', DRAFT_VERSION),
    board.call('publishDraft', DRAFT_VERSION),
  ]);

  expect(await readSentPushMessages(board.company.id)).toHaveLength(2);
});

it('refuses a date without a draft', async () => {
  await board.call('discardDraft');

  await expect(board.call('publishDraft')).rejects.toMatchObject({
    errorCode: 'noDraft',
  });
});

describe('an out-of-date draft', () => {
  it('is refused with the label of an edited order', async () => {
    await updateStoredDocument('orders', orders.W2.id, {windowEnd: '10:00'});

    await expect(board.call('publishDraft')).rejects.toMatchObject({
      errorCode: 'draftOrderEdited',
      params: {label: 'W2'},
    });
  });

  it('is refused with the label of a rescheduled order', async () => {
    await updateStoredDocument('orders', orders.W2.id, {
      serviceDate: addDays(board.serviceDate, 1),
    });

    await expect(board.call('publishDraft')).rejects.toMatchObject({
      errorCode: 'draftOrderRemoved',
      params: {label: 'W2'},
    });
  });

  it('is refused with the name of a deactivated driver', async () => {
    await updateStoredDocument('members', drivers[1].id, {active: false});

    await expect(board.call('publishDraft')).rejects.toMatchObject({
      errorCode: 'driverDeactivated',
      params: {name: '박서준'},
    });
  });

  it('is refused after a driver has deleted their account', async () => {
    await getCollection('members').doc(drivers[1].id).delete();

    await expect(board.call('publishDraft')).rejects.toMatchObject({
      errorCode: 'driverDeleted',
    });
  });

  it('is refused with the name of the manager who published first', async () => {
    const manager = await createTestMember(board.company, {
      role: 'manager',
      name: '한지우',
    });
    await board.call('publishDraft', DRAFT_VERSION, manager);

    await expect(
      board.call('publishDraft', DRAFT_VERSION),
    ).rejects.toMatchObject({
      errorCode: 'draftAlreadyPublished',
      params: {name: '한지우'},
    });
  });

  it('is refused after a change that the manager has not seen', async () => {
    await board.moveOrders([orders.E1], drivers[1]);

    await expect(
      board.call('publishDraft', DRAFT_VERSION),
    ).rejects.toMatchObject({errorCode: 'draftChanged'});
  });

  it('publishes no route when one order is deleted', async () => {
    await updateStoredDocument('orders', orders.W2.id, {deleted: true});

    await expect(board.call('publishDraft')).rejects.toMatchObject({
      errorCode: 'draftOrderRemoved',
    });
    expect(await board.readPublishedRoutes()).toEqual([undefined, undefined]);
  });

  it('can be published once the deleted order is unassigned', async () => {
    await updateStoredDocument('orders', orders.W2.id, {deleted: true});

    await board.moveOrders([orders.W2], null);
    await board.call('publishDraft');

    expect(await board.readPublishedLabels()).toEqual([
      ['E1', 'E2', 'E3'],
      ['W1'],
    ]);
  });

  it('can be published with the edited details after another auto dispatch', async () => {
    await updateStoredDocument('orders', orders.W2.id, {label: 'Edited'});

    await board.call('runAutoDispatch');
    await board.call('publishDraft');

    expect(await readStoredDocument('routeStops', orders.W2.id)).toMatchObject({
      label: 'Edited',
    });
  });
});
