import {addDays} from '@domain/time/kst';
import {readStoredDocuments} from '@tests/support/database';
import {createTestBoard} from '@tests/support/testBoard';
import {range} from 'es-toolkit';

// The shortest sequence is P, A, B, Q. The driver visits B before A.
async function dispatchOrders(board) {
  const [P, A, B, Q] = await Promise.all([
    board.addOrder('P', {eastM: 1000}),
    board.addOrder('A', {northM: 150, eastM: 2000}),
    board.addOrder('B', {northM: -150, eastM: 2100}),
    board.addOrder('Q', {eastM: 3000}),
  ]);
  await board.call('runAutoDispatch');
  return {P, A, B, Q};
}

async function driveDay(board) {
  const {P, A, B, Q} = await dispatchOrders(board);
  await board.call('publishDraft');
  for (const order of [P, B, A, Q]) {
    await board.reportResult(order);
  }
}

/** Returns the board of the following day, with its draft. */
async function dispatchAfterDays(dayCount) {
  const {forDate, serviceDate} = await createTestBoard({driverCount: 1});
  for (const dayIndex of range(dayCount)) {
    await driveDay(forDate(addDays(serviceDate, dayIndex)));
  }
  const board = forDate(addDays(serviceDate, dayCount));
  await dispatchOrders(board);
  return board;
}

it('a finished route writes its planned and actual sequences', async () => {
  const board = await createTestBoard({driverCount: 1});

  await driveDay(board);

  expect(
    await readStoredDocuments('routeFeedback', board.company.id),
  ).toMatchObject([
    {
      plannedSeq: [0, 1, 2, 3],
      actualSeq: [0, 2, 1, 3],
      kmPlanned: 3.2,
      kmActual: 3.4,
    },
  ]);
});

it("one day in another sequence does not change the next day's route", async () => {
  const board = await dispatchAfterDays(1);

  expect(await board.readDraftLabels()).toEqual([['P', 'A', 'B', 'Q']]);
});

it("three days in another sequence change the fourth day's route", async () => {
  const board = await dispatchAfterDays(3);

  expect(await board.readDraftLabels()).toEqual([['P', 'B', 'A', 'Q']]);
});

it('a move keeps the learned sequence', async () => {
  const board = await dispatchAfterDays(3);
  const order = await board.addOrder('R', {eastM: 4000});

  await board.moveOrders([order], board.driver);

  expect(await board.readDraftLabels()).toEqual([['P', 'B', 'A', 'Q', 'R']]);
});
