import type {LocationAdapter} from '@/shared/platform/phoneAdapters';
import {computeDistanceM, type Position} from '@domain/geo/position';
import {MS_PER_SECOND} from '@domain/time/units';
import {delay} from 'es-toolkit';
import {buildStationaryFix} from '../fixtures/gpsFixes';

/** 60 km/h, which is fast enough to watch and slow enough for the trip filter. */
const SPEED_MPS = 17;

/** Unlike the tests' fake, it moves in real time, so that trips and results get real timestamps. */
export interface RealTimeLocation extends LocationAdapter {
  /** Drives in a straight line, and resolves on arrival. */
  driveTo(destination: Position): Promise<void>;
}

export function createRealTimeLocation(start: Position): RealTimeLocation {
  let leg = {from: start, to: start, startedAt: 0, durationMs: 0};

  function getPositionAt(fraction: number): Position {
    const {from, to} = leg;
    return {
      lat: from.lat + (to.lat - from.lat) * fraction,
      lng: from.lng + (to.lng - from.lng) * fraction,
    };
  }

  return {
    watchPosition(observer) {
      const timer = setInterval(() => {
        const now = Date.now();
        const elapsedMs = now - leg.startedAt;
        const isMoving = elapsedMs < leg.durationMs;
        const position = isMoving
          ? getPositionAt(elapsedMs / leg.durationMs)
          : leg.to;
        void observer.onFix({
          ...buildStationaryFix(position, now),
          speedMps: isMoving ? SPEED_MPS : 0,
        });
      }, MS_PER_SECOND);
      return () => clearInterval(timer);
    },

    driveTo(destination) {
      const durationMs =
        (computeDistanceM(leg.to, destination) / SPEED_MPS) * MS_PER_SECOND;
      leg = {from: leg.to, to: destination, startedAt: Date.now(), durationMs};
      return delay(durationMs);
    },
  };
}
