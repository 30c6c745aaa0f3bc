import type {
  LocationAdapter,
  LocationObserver,
} from '@/shared/platform/phoneAdapters';
import {findLocationIssue} from '@/tracking/permissions/permissionIssues';
import type {Position} from '@domain/geo/position';
import type {GpsFix} from '@domain/model/track';
import {MS_PER_SECOND} from '@domain/time/units';
import {range} from 'es-toolkit';
import {
  buildDriveFixes,
  buildStationaryFix,
  type DriveOptions,
} from '../fixtures/gpsFixes';
import type {FakeClock} from './fakeClock';
import type {FakePermissions} from './fakePermissions';

const GANGNAM_STATION = {lat: 37.49795, lng: 127.02762};
const FIX_INTERVAL_MS = 5000;

/** A phone that stands still, with a fix every 5 s, until it is moved. A move takes no real time: it advances the clock. */
export interface FakeLocation extends LocationAdapter {
  getPosition(): Position;
  isWatching(): boolean;
  /** Drives straight from the current position, by default east at 36 km/h. */
  drive(options: DriveOptions): Promise<void>;
  standStill(durationMs: number): Promise<void>;
  /** Changes the position without a drive. */
  moveTo(position: Position): Promise<void>;
}

export function createFakeLocation(
  clock: FakeClock,
  permissions: FakePermissions,
): FakeLocation {
  let position: Position = GANGNAM_STATION;
  let observer: LocationObserver | null = null;
  let abortDelivery: (() => void) | null = null;
  const getNextFixTime = (): number => clock.getTime() + MS_PER_SECOND;

  /** A killed app never finishes with its fix, but the drive goes on. */
  function deliverFix(fix: GpsFix): Promise<void> {
    return new Promise((resolve, reject) => {
      abortDelivery = resolve;
      Promise.resolve(observer?.onFix(fix)).then(resolve, reject);
    });
  }

  async function emitFixes(fixes: GpsFix[]): Promise<void> {
    for (const fix of fixes) {
      clock.advance(Math.max(0, fix.timestampMs - clock.getTime()));
      position = {lat: fix.lat, lng: fix.lng};
      await deliverFix(fix);
    }
  }

  function emitCurrentPosition(): void {
    void observer?.onFix(buildStationaryFix(position, clock.getTime()));
  }

  permissions.store.subscribe(states => {
    if (findLocationIssue(states)) {
      observer?.onError();
    }
  });

  return {
    watchPosition(newObserver) {
      if (observer) {
        throw new Error('watchPosition was called while a watch is running');
      }
      observer = newObserver;
      void Promise.resolve().then(emitCurrentPosition);
      const timer = setInterval(emitCurrentPosition, FIX_INTERVAL_MS);
      return () => {
        clearInterval(timer);
        observer = null;
        abortDelivery?.();
      };
    },
    getPosition: () => position,
    isWatching: () => observer !== null,
    drive: options =>
      emitFixes(
        buildDriveFixes(position, getNextFixTime(), {
          fixIntervalMs: FIX_INTERVAL_MS,
          ...options,
        }),
      ),
    standStill(durationMs) {
      const startedAt = getNextFixTime();
      return emitFixes(
        range(0, durationMs + 1, FIX_INTERVAL_MS).map(elapsedMs =>
          buildStationaryFix(position, startedAt + elapsedMs),
        ),
      );
    },
    moveTo: newPosition =>
      emitFixes([buildStationaryFix(newPosition, getNextFixTime())]),
  };
}
