import {
  computeRetryDelayMs,
  isRefusal,
  selectNextOperation,
} from './retryPolicy';

const buildOperation = (operationId, orderingKey, name = 'editTrip') => ({
  operationId,
  orderingKey,
  name,
});
const OPERATIONS = [
  buildOperation('a1', 'trip/a'),
  buildOperation('a2', 'trip/a'),
  buildOperation('b1', 'trip/b'),
];

function selectAfterFirstFailed(retry, isServerReachable = true) {
  const retriesById = new Map([
    ['a1', {failureCount: 1, isRefused: false, isDue: false, ...retry}],
  ]);
  return (
    selectNextOperation(OPERATIONS, retriesById, isServerReachable)
      ?.operationId ?? null
  );
}

describe('selectNextOperation', () => {
  it('selects a user action before an older track upload', () => {
    const operations = [
      buildOperation('chunk', 'track/a', 'uploadTrackChunk'),
      ...OPERATIONS,
    ];

    expect(selectNextOperation(operations, new Map(), true).operationId).toBe(
      'a1',
    );
  });

  it('selects nothing during the backoff after a network failure', () => {
    expect(selectAfterFirstFailed({})).toBeNull();
  });

  it('selects the failed operation once it is due', () => {
    expect(selectAfterFirstFailed({isDue: true})).toBe('a1');
  });

  it('skips only the orderingKey of a refused operation', () => {
    expect(selectAfterFirstFailed({isRefused: true})).toBe('b1');
  });

  it('skips an operation that keeps failing on a reachable server', () => {
    expect(selectAfterFirstFailed({failureCount: 3})).toBe('b1');
  });

  it('skips nothing while the server is unreachable', () => {
    expect(selectAfterFirstFailed({failureCount: 3}, false)).toBeNull();
  });
});

it.each([
  [1, false, 1000],
  [4, false, 8000],
  [5000, false, 60_000],
  [5000, true, 900_000],
])(
  'after %i failures with isRefused %s, waits %i ms',
  (failureCount, isRefused, expectedDelayMs) => {
    expect(computeRetryDelayMs({failureCount, isRefused})).toBe(
      expectedDelayMs,
    );
  },
);

it('does not treat a failed token refresh as a refusal', () => {
  expect(isRefusal('unauthenticated')).toBe(false);
});
