import {addDays} from '@domain/time/kst';
import {act, waitFor, within} from '@testing-library/react-native';
import {updateStoredDocument} from '@tests/support/database';
import {launchApp} from '@tests/support/launchApp';
import {getMapScene, pressMapStop} from '@tests/support/map';
import {createDraftBoard, createTestBoard} from '@tests/support/testBoard';
import {disableNetwork} from 'firebase/firestore';

async function openBoard(board) {
  const app = await launchApp({user: board.admin});
  await app.press('Next day');
  return app;
}

/** Waits until the listed route has `expectedRows`, each its seq and label. */
function expectRows(app, expectedRows) {
  const readRow = row =>
    within(row)
      .getAllByText(/./)
      .slice(0, 2)
      .flatMap(text => text.children)
      .join(' ');
  return waitFor(() =>
    expect(app.queryAllByTestId('stop-row').map(readRow)).toEqual(expectedRows),
  );
}

describe('before dispatch', () => {
  it('offers to add orders on a date without any', async () => {
    const app = await openBoard(await createTestBoard());

    expect(await app.findByText('No orders to dispatch')).toBeOnTheScreen();
  });

  it('shows "No active drivers" and disables Auto dispatch without drivers', async () => {
    const board = await createTestBoard({driverCount: 0});
    await board.addOrder('A');
    const app = await openBoard(board);

    expect(await app.findByText('No active drivers')).toBeOnTheScreen();
    expect(app.getByRole('button', {name: 'Auto dispatch'})).toBeDisabled();
  });

  it('dispatches with a switch and a departure time that were set just before', async () => {
    const board = await createTestBoard();
    await board.addOrder('A', {northM: 5001});
    await board.addOrder('B', {northM: 10001});
    const app = await openBoard(board);

    await app.press('김도윤 is working', 'switch');
    await app.fill('Departure time', '07:30');
    await app.press('Auto dispatch');

    expect(
      await app.findByText('2 stops · 10.0 km · ends 08:04'),
    ).toBeOnTheScreen();
  });

  it('shows Auto dispatch as running until the listener reports the draft', async () => {
    const board = await createTestBoard();
    await board.addOrder('A');
    const app = await launchApp({user: board.admin});
    const {services} = app.runtime;
    const {callApi} = services;
    let response;
    services.callApi = async (name, request) => {
      await disableNetwork(services.firebase.firestore);
      response = await callApi(name, request);
      return response;
    };
    await app.press('Next day');

    await app.press('Auto dispatch');
    await waitFor(() => expect(response).toEqual({version: 1}));

    expect(app.getByText('Finding the shortest routes')).toBeOnTheScreen();
  });

  it('links to the excluded orders', async () => {
    const board = await createTestBoard();
    await board.addOrder('새봄약국', {
      status: 'needs_location',
      lat: null,
      lng: null,
    });
    const app = await openBoard(board);

    await app.press('Fix');

    expect(await app.findByText('새봄약국')).toBeOnTheScreen();
  });

  it('dispatches an order whose geocoding was interrupted', async () => {
    const board = await createTestBoard({driverCount: 1});
    await board.addOrder('Ready');
    await board.addOrder('Imported', {status: 'new', lat: null, lng: null});
    const app = await openBoard(board);

    await app.press('Auto dispatch');

    await expectRows(app, ['1 Ready', '2 Imported']);
  });

  it('links to the unfinished orders of earlier days', async () => {
    const board = await createTestBoard();
    await board.forDate(addDays(board.serviceDate, -3)).addOrder('새봄약국');
    const app = await launchApp({user: board.admin});
    await app.findByText('1 unfinished order from an earlier day');

    await app.press('View orders');

    expect(await app.findByText('새봄약국')).toBeOnTheScreen();
  });

  it('disables Auto dispatch on a past date', async () => {
    const board = await createTestBoard();
    await board.forDate(addDays(board.serviceDate, -2)).addOrder('A');
    const app = await launchApp({user: board.admin});

    await app.press('Previous day');

    await app.findByText(/This date has passed/);
    expect(app.getByRole('button', {name: 'Auto dispatch'})).toBeDisabled();
  });

  it('marks an ETA after midnight as the next day', async () => {
    const board = await createTestBoard({driverCount: 1});
    await board.addOrder('A', {northM: 5001});
    await board.call('setDepartureTime', {departureTime: '23:55'});
    const app = await openBoard(board);

    await app.press('Auto dispatch');

    expect(await app.findByText('00:07 +1d')).toBeOnTheScreen();
  });

  it('marks a stop at which the driver waits for the time window', async () => {
    const board = await createTestBoard({driverCount: 1});
    await board.addOrder('A', {windowStart: '14:00'});
    const app = await openBoard(board);

    await app.press('Auto dispatch');

    expect(await app.findByText('Waits')).toBeOnTheScreen();
  });

  it('marks a stop whose ETA is after its time window', async () => {
    const board = await createTestBoard({driverCount: 1});
    await board.addOrder('A', {northM: 4999, windowEnd: '09:00'});
    const app = await openBoard(board);

    await app.press('Auto dispatch');
    await app.press(/Late/);

    expect(await app.findByText('12 min late')).toBeOnTheScreen();
  });
});

describe('with a draft', () => {
  let board, app;

  beforeEach(async () => {
    board = await createDraftBoard();
    app = await openBoard(board);
    await app.findByText('E1');
  });

  it('highlights the selected route on the map and dims the other', async () => {
    await app.press(/박서준/, 'radio');

    expect(getMapScene(app).polylines.map(({emphasis}) => emphasis)).toEqual([
      'dimmed',
      'highlighted',
    ]);
  });

  it('moves a stop with "Move to driver" and moves it back with Undo', async () => {
    await app.press(/E1/);
    await app.press('Move to driver');
    await app.press(/박서준/, 'radio');
    await expectRows(app, ['1 E2', '2 E3']);

    await app.press('Undo');

    await expectRows(app, ['1 E1', '2 E2', '3 E3']);
  });

  it('reorders a stop that is opened from the map', async () => {
    await pressMapStop(app, 'W2');
    await app.press('Earlier');

    expect(await app.findByText('박서준 · stop 1')).toBeOnTheScreen();
  });

  it("opens a stop's order", async () => {
    await app.press(/E1/);
    await app.press('Order details');

    expect(await app.findByText('Timeline')).toBeOnTheScreen();
  });

  it('discards the draft after a confirmation', async () => {
    await app.press('Discard draft');
    await app.press('Discard');

    await app.findByText('Draft discarded');
    await expectRows(app, []);
  });

  it('closes the discard confirmation when another manager publishes', async () => {
    await app.press('Discard draft');
    await app.findByText('Discard this draft?');

    await board.call('publishDraft');

    await app.findByText('Published', {includeHiddenElements: true});
    await waitFor(() =>
      expect(app.queryByText('Discard this draft?')).toBeNull(),
    );
  });

  it('does not reopen the sheet of a stop that left the board and returned', async () => {
    const {id} = await board.addOrder('Late');
    await app.press(/^Unassigned/, 'radio');
    await app.press(/Late/);
    await app.findByText('Assign to driver');
    await updateStoredDocument('orders', id, {status: 'needs_location'});
    await app.findByText('1 order excluded: no location');

    await updateStoredDocument('orders', id, {status: 'ready'});

    await app.press(/^Unassigned/, 'radio');
    expect(app.queryByText('Assign to driver')).toBeNull();
  });

  it('says that a new departure time leaves published routes unchanged', async () => {
    await board.call('publishDraft');

    await app.press('Drivers and departure');

    expect(
      await app.findByText(/A published route keeps its time/),
    ).toBeOnTheScreen();
  });

  it('gives the reason as soon as the draft is out of date', async () => {
    await updateStoredDocument('orders', board.orders.E2.id, {
      windowEnd: '12:00',
    });

    expect(
      await app.findByText(/“E2” was edited after this draft/),
    ).toBeOnTheScreen();
  });

  it('disables Publish while the draft is out of date', async () => {
    await updateStoredDocument('orders', board.orders.E2.id, {deleted: true});

    await waitFor(() =>
      expect(app.getByRole('button', {name: 'Publish'})).toBeDisabled(),
    );
  });

  it('warns of an order that became ready after the draft was made', async () => {
    await board.addOrder('Late');

    expect(
      await app.findByText('1 order is not in this draft'),
    ).toBeOnTheScreen();
  });

  it('restores the stop and gives the reason when a move is refused', async () => {
    await updateStoredDocument('orders', board.orders.E1.id, {deleted: true});

    await app.press(/E1/);
    await app.press('Move to driver');
    await app.press(/박서준/, 'radio');

    await app.findByText(/This stop was completed or changed/);
    await expectRows(app, ['1 E1', '2 E2', '3 E3']);
  });

  it('keeps the routes and disables Publish while offline', async () => {
    await act(() => app.device.setAirplaneMode(true));

    await app.findByText('Offline – showing last data');
    expect(app.getByText('E1')).toBeOnTheScreen();
    expect(app.getByRole('button', {name: 'Publish'})).toBeDisabled();
  });
});

it("moves a driver's remaining stops after Publish and leaves the delivered one", async () => {
  const board = await createDraftBoard();
  await board.call('publishDraft');
  await board.reportResult(board.orders.W1);
  const app = await openBoard(board);

  await app.press(/박서준/, 'radio');
  await app.press('Move the remaining stops of 박서준');
  await app.press(/김도윤/, 'radio');
  await app.findByText('Drivers get these changes when you publish');
  await app.press('Publish');
  await app.findByText('Routes published and drivers notified');

  expect(await board.readPublishedLabels()).toEqual([
    ['E1', 'E2', 'E3', 'W2'],
    ['W1'],
  ]);
});

it('restores the published routes by discarding a draft that unassigns every stop', async () => {
  const board = await createDraftBoard();
  await board.call('publishDraft');
  await board.moveOrders(Object.values(board.orders), null);
  const app = await openBoard(board);

  await app.press('Discard draft');
  await app.press('Discard');

  await expectRows(app, ['1 E1', '2 E2', '3 E3']);
});
