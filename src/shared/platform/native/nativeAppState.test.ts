import {AppState} from 'react-native';
import {nativeAppState} from './nativeAppState';

it.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
])('reports the state %s as isActive %s', (state, expectedIsActive) => {
  const listener = jest.fn();
  nativeAppState.subscribe(listener);

  AppState.addEventListener.mock.lastCall[1](state);

  expect(listener).toHaveBeenCalledWith(expectedIsActive);
});
