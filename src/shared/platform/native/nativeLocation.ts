import type {GpsFix} from '@domain/model/track';
import type {EpochMs} from '@domain/time/units';
import Geolocation, {
  type GeolocationOptions,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import type {LocationAdapter} from '../phoneAdapters';

// The trip filter does the sampling; the library's default 100 m filter would cut corners.
// On iOS the same values are constants in the library's patch.
const WATCH_OPTIONS: GeolocationOptions = {
  enableHighAccuracy: true,
  interval: 1000,
  fastestInterval: 1000,
  distanceFilter: 0,
  maximumAge: 0,
};

/** Returns the time on the device's clock. Android may use the satellites' clock, but reports no cached fix. */
function toDeviceTime(timestamp: number): EpochMs {
  return Platform.OS === 'android' ? Date.now() : Math.round(timestamp);
}

function toGpsFix({coords, timestamp}: GeolocationResponse): GpsFix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    timestampMs: toDeviceTime(timestamp),
    accuracyM: coords.accuracy,
    // iOS reports a negative speed if it is unknown.
    speedMps: coords.speed !== null && coords.speed >= 0 ? coords.speed : null,
  };
}

export function createNativeLocation(): LocationAdapter {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    locationProvider: 'playServices',
  });

  return {
    watchPosition({onFix, onError}) {
      function handleResponse(response: GeolocationResponse): void {
        // iOS marks invalid coordinates with a negative accuracy.
        if (response.coords.accuracy >= 0) {
          onFix(toGpsFix(response)).catch(console.warn);
        }
      }
      const watchId = Geolocation.watchPosition(
        handleResponse,
        onError,
        WATCH_OPTIONS,
      );
      return () => Geolocation.clearWatch(watchId);
    },
  };
}
