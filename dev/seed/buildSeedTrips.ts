import {toKm} from '@domain/geo/tenths';
import type {Member} from '@domain/model/member';
import type {Trip} from '@domain/model/trip';
import type {Vehicle} from '@domain/model/vehicle';
import {
  addDays,
  toEpochMs,
  toKstDate,
  toKstWallClock,
  type KstDate,
  type KstTime,
} from '@domain/time/kst';
import {MS_PER_MINUTE} from '@domain/time/units';
import {range} from 'es-toolkit';
import {uniformInt} from 'pure-rand/distribution/uniformInt';
import {mersenne} from 'pure-rand/generator/mersenne';
import {buildTrip} from '../fixtures/builders';
import {PUBLIC_BUILDINGS} from '../fixtures/publicBuildings';

const DAY_COUNT = 62;
const MINUTES_PER_KM = 3;
const SATURDAY = 6;
const SUNDAY = 0;
const HOME_LABEL = '집';

type DrawInteger = (min: number, max: number) => number;

interface PlannedTrip extends Pick<
  Trip,
  'purpose' | 'originLabel' | 'destLabel' | 'distanceKm'
> {
  startTime: KstTime;
}

function planDay(
  date: KstDate,
  depotLabel: string,
  commuteTenths: number,
  drawInteger: DrawInteger,
): PlannedTrip[] {
  const weekday = toKstWallClock(toEpochMs(date)).day();
  if (weekday === SUNDAY) {
    return [];
  }
  if (weekday === SATURDAY) {
    return [
      {
        startTime: '11:00',
        purpose: 'personal',
        originLabel: '',
        destLabel: '',
        distanceKm: toKm(drawInteger(40, 220)),
      },
    ];
  }
  const {neighborhood} =
    PUBLIC_BUILDINGS[drawInteger(0, PUBLIC_BUILDINGS.length - 1)];
  const drawCommuteKm = (): number => toKm(commuteTenths + drawInteger(-2, 3));
  return [
    {
      startTime: '07:50',
      purpose: 'commute',
      originLabel: HOME_LABEL,
      destLabel: depotLabel,
      distanceKm: drawCommuteKm(),
    },
    {
      startTime: '09:10',
      purpose: 'business',
      originLabel: depotLabel,
      destLabel: neighborhood,
      distanceKm: toKm(drawInteger(150, 420)),
    },
    {
      startTime: '13:20',
      purpose: 'business',
      originLabel: neighborhood,
      destLabel: depotLabel,
      distanceKm: toKm(drawInteger(120, 380)),
    },
    {
      startTime: '18:00',
      purpose: 'commute',
      originLabel: depotLabel,
      destLabel: HOME_LABEL,
      distanceKm: drawCommuteKm(),
    },
  ];
}

/** Returns a driver's trips of the last two months, up to now, with a continuous odometer. */
export function buildSeedTrips(
  driver: Member,
  vehicle: Vehicle,
  depotLabel: string,
): Trip[] {
  const generator = mersenne(driver.colorIndex);
  const drawInteger: DrawInteger = (min, max) =>
    uniformInt(generator, min, max);
  const commuteTenths = drawInteger(60, 140);
  const today = toKstDate(Date.now());
  const trips: Trip[] = [];

  for (const date of range(-DAY_COUNT, 1).map(dayOffset =>
    addDays(today, dayOffset),
  )) {
    for (const {startTime, ...fields} of planDay(
      date,
      depotLabel,
      commuteTenths,
      drawInteger,
    )) {
      const startedAt =
        toEpochMs(date, startTime) + drawInteger(0, 20) * MS_PER_MINUTE;
      const endedAt =
        startedAt +
        Math.round(fields.distanceKm * MINUTES_PER_KM) * MS_PER_MINUTE;
      if (endedAt < Date.now()) {
        const odometerStartKm =
          trips.at(-1)?.odometerEndKm ?? vehicle.initialOdometerKm;
        trips.push(
          buildTrip({
            ...fields,
            companyId: driver.companyId,
            driverId: driver.id,
            driverName: driver.name,
            vehicleId: vehicle.id,
            startedAt,
            endedAt,
            odometerStartKm,
          }),
        );
      }
    }
  }
  return trips;
}
