import BackgroundTimer from 'react-native-background-timer';
import {nativeClock} from './nativeClock';

jest.mock('react-native-background-timer', () => ({
  start: jest.fn(),
  stop: jest.fn(),
  setInterval: jest.fn(() => 7),
  clearInterval: jest.fn(),
}));

const onTick = jest.fn();

it('takes the wake lock for an interval', () => {
  nativeClock.startInterval(onTick, 5000);

  expect(BackgroundTimer.start).toHaveBeenCalled();
  expect(BackgroundTimer.setInterval).toHaveBeenCalledWith(onTick, 5000);
});

it('releases the wake lock with the interval', () => {
  const stopInterval = nativeClock.startInterval(onTick, 5000);

  stopInterval();

  expect(BackgroundTimer.clearInterval).toHaveBeenCalledWith(7);
  expect(BackgroundTimer.stop).toHaveBeenCalled();
});
