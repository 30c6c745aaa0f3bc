import {MS_PER_MINUTE} from '@domain/time/units';
import {buildLivePosition} from './buildLivePosition';

const FIX = {lat: 37.5, lng: 127, timestampMs: 0, accuracyM: 10};

it('repeats the last fix of a parked phone', () => {
  expect(
    buildLivePosition({...FIX, speedMps: 0}, [], 20 * MS_PER_MINUTE),
  ).toEqual({lat: 37.5, lng: 127, routeId: null, currentSeq: null});
});

it('does not repeat the last fix of a phone that lost its signal while moving', () => {
  expect(
    buildLivePosition({...FIX, speedMps: 15}, [], MS_PER_MINUTE),
  ).toBeNull();
});
