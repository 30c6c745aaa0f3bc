import {setImmediate as flushPromises} from 'node:timers/promises';
import {createPositionPublisher} from './positionPublisher';

let now;
let position;
let calls;
let response;
let publisher;

beforeEach(() => {
  now = 0;
  position = {lat: 1};
  calls = [];
  response = Promise.resolve();
  const document = {
    writePosition(getPosition) {
      calls.push(getPosition().lat);
      return response;
    },
    deletePosition() {
      calls.push('delete');
      return response;
    },
  };
  publisher = createPositionPublisher(
    document,
    () => position,
    () => now,
  );
});

async function publishAt(timeMs, lat = 1) {
  now = timeMs;
  position = {lat};
  publisher.publishIfDue();
  await flushPromises();
}

/** Keeps requests in flight until the returned function is called. */
function delayResponses() {
  const {promise, resolve} = Promise.withResolvers();
  response = promise;
  return () => {
    resolve();
    return flushPromises();
  };
}

it('writes 2,880 times in 8 hours with a fix every second', async () => {
  for (let timeMs = 0; timeMs < 28_800_000; timeMs += 1000) {
    await publishAt(timeMs);
  }

  expect(calls).toHaveLength(2880);
});

it('sends only the newest position after a slow write', async () => {
  const respond = delayResponses();
  await publishAt(0, 1);
  await publishAt(10_000, 2);
  await publishAt(20_000, 3);

  await respond();

  expect(calls).toEqual([1, 3]);
});

it('keeps writing after the clock is set back', async () => {
  await publishAt(3_600_000, 1);
  await publishAt(0, 2);

  expect(calls).toEqual([1, 2]);
});

it('does not delete while a write is in flight', async () => {
  delayResponses();
  await publishAt(0);

  void publisher.deletePosition();
  await flushPromises();

  expect(calls).toEqual([1]);
});

it('does not write while a deletion is in flight', async () => {
  delayResponses();
  void publisher.deletePosition();

  await publishAt(0);

  expect(calls).toEqual(['delete']);
});

it('deletes once however often it is asked', async () => {
  await publisher.deletePosition();
  await publisher.deletePosition();

  expect(calls).toEqual(['delete']);
});
