import NetInfo from '@react-native-community/netinfo';
import {createNativeConnectivity} from './nativeConnectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

it("turns off NetInfo's requests to a third-party host", () => {
  createNativeConnectivity();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
    false,
  );
});

it.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as %s', (isConnected, expectedValue) => {
  const listener = jest.fn();
  createNativeConnectivity().subscribe(listener);

  NetInfo.addEventListener.mock.lastCall[0]({isConnected});

  expect(listener).toHaveBeenCalledWith(expectedValue);
});
