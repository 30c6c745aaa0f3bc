import Geolocation from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import {createNativeLocation} from './nativeLocation';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(() => 1000),
  clearWatch: jest.fn(),
}));

let fixes, clearWatch;

beforeEach(() => {
  fixes = [];
  clearWatch = createNativeLocation().watchPosition({
    onFix: async fix => fixes.push(fix),
  });
});

afterEach(() => jest.restoreAllMocks());

function emitResponse(coords, timestamp = 1000) {
  const [onResponse] = Geolocation.watchPosition.mock.lastCall;
  onResponse({
    coords: {latitude: 37.5, longitude: 127, accuracy: 5, speed: 12, ...coords},
    timestamp,
  });
}

it('uses Play services and leaves the permission prompts to the app', () => {
  expect(Geolocation.setRNConfiguration).toHaveBeenCalledWith({
    skipPermissionRequests: true,
    locationProvider: 'playServices',
  });
});

it('watches every second, at high accuracy, without a distance filter', () => {
  expect(Geolocation.watchPosition.mock.lastCall[2]).toEqual({
    enableHighAccuracy: true,
    interval: 1000,
    fastestInterval: 1000,
    distanceFilter: 0,
    maximumAge: 0,
  });
});

it('converts a response to a GpsFix', () => {
  emitResponse({});

  expect(fixes).toEqual([
    {lat: 37.5, lng: 127, accuracyM: 5, speedMps: 12, timestampMs: 1000},
  ]);
});

it("reads iOS's negative speed as unknown", () => {
  emitResponse({speed: -1});

  expect(fixes).toMatchObject([{speedMps: null}]);
});

it("rounds iOS's fractional timestamp, which the server would refuse", () => {
  emitResponse({}, 1000.625);

  expect(fixes).toMatchObject([{timestampMs: 1001}]);
});

it("replaces Android's timestamp with the device's time", () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Date, 'now').mockReturnValue(301_000);

  emitResponse({}, 1000);

  expect(fixes).toMatchObject([{timestampMs: 301_000}]);
});

it('drops a response with a negative accuracy', () => {
  emitResponse({accuracy: -1});

  expect(fixes).toEqual([]);
});

it('clears its watch', () => {
  clearWatch();

  expect(Geolocation.clearWatch).toHaveBeenCalledWith(1000);
});
