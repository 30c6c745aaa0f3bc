import {
  buildVisit,
  PLAN_DATE,
  PLAN_ORIGIN,
  toPlanInstant,
} from '@dev/fixtures/routePlanning';
import {offsetPosition} from '../geo/position';
import {computeSchedule} from './schedule';

const START = {
  serviceDate: PLAN_DATE,
  startPosition: PLAN_ORIGIN,
  departureAt: toPlanInstant('09:00'),
};
const CURRENT_POSITION = offsetPosition(PLAN_ORIGIN, 2500, 0);

describe('computeSchedule', () => {
  it('drives at 25 km/h', () => {
    const {arrivals} = computeSchedule(START, [
      buildVisit('a', {northM: 5000}),
    ]);

    expect(arrivals).toEqual([{eta: toPlanInstant('09:12'), latenessMs: 0}]);
  });

  it('spends 5 minutes at each stop', () => {
    const stops = [
      buildVisit('a', {northM: 5000}),
      buildVisit('b', {northM: 5000}),
    ];

    expect(computeSchedule(START, stops).endAt).toBe(toPlanInstant('09:22'));
  });

  it('delays a stop and its successors until windowStart', () => {
    const {arrivals} = computeSchedule(START, [
      buildVisit('a', {northM: 5000, windowStart: '10:00'}),
      buildVisit('b', {northM: 10_000}),
    ]);

    expect(arrivals.map(arrival => arrival.eta)).toEqual([
      toPlanInstant('10:00'),
      toPlanInstant('10:17'),
    ]);
  });

  it('reports the time after windowEnd as latenessMs', () => {
    const stop = buildVisit('a', {northM: 5000, windowEnd: '09:10'});

    expect(computeSchedule(START, [stop]).arrivals[0].latenessMs).toBe(120_000);
  });

  it('counts an arrival at windowEnd as on time', () => {
    const stop = buildVisit('a', {northM: 5000, windowEnd: '09:12'});

    expect(computeSchedule(START, [stop]).arrivals[0].latenessMs).toBe(0);
  });

  it('starts at currentPosition', () => {
    const {arrivals} = computeSchedule(
      {...START, currentPosition: CURRENT_POSITION},
      [buildVisit('a', {northM: 5000})],
    );

    expect(arrivals[0].eta).toBe(toPlanInstant('09:06'));
  });

  it('loads at startPosition before a stop with requiresPickup', () => {
    const schedule = computeSchedule(
      {...START, currentPosition: CURRENT_POSITION},
      [{...buildVisit('a', {northM: 5000}), requiresPickup: true}],
    );

    expect(schedule).toMatchObject({
      arrivals: [{eta: toPlanInstant('09:23')}],
      path: [
        CURRENT_POSITION,
        PLAN_ORIGIN,
        offsetPosition(PLAN_ORIGIN, 5000, 0),
      ],
    });
  });

  it('ends at departureAt without stops', () => {
    expect(computeSchedule(START, [])).toEqual({
      arrivals: [],
      path: [PLAN_ORIGIN],
      endAt: toPlanInstant('09:00'),
    });
  });
});
