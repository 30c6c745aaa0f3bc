import {createStore} from 'zustand/vanilla';
import {waitForListeners} from './waitForListeners';

let connectionStore, onResolved;

beforeEach(() => {
  jest.useFakeTimers();
  connectionStore = createStore(() => ({
    isNetworkConnected: true,
    isServerReachable: true,
  }));
  onResolved = jest.fn();
  waitForListeners(connectionStore).then(onResolved);
});

afterEach(() => jest.useRealTimers());

it('resolves after 5 s while online', async () => {
  await jest.advanceTimersByTimeAsync(5000);

  expect(onResolved).toHaveBeenCalled();
});

describe('when Firestore is unreachable for a minute', () => {
  beforeEach(async () => {
    connectionStore.setState({isServerReachable: false});
    await jest.advanceTimersByTimeAsync(60_000);
  });

  it('stays pending', () => {
    expect(onResolved).not.toHaveBeenCalled();
  });

  it('resolves 5 s after reconnecting', async () => {
    connectionStore.setState({isServerReachable: true});
    await jest.advanceTimersByTimeAsync(5000);

    expect(onResolved).toHaveBeenCalled();
  });
});
