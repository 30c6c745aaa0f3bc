import {getLocationKey} from './locationKey';

describe('getLocationKey', () => {
  it('rounds each coordinate to four decimals', () => {
    expect(getLocationKey({lat: 37.566321, lng: 126.977968})).toBe(
      '37.5663,126.9780',
    );
  });
});
