import {
  buildPlanRequest,
  buildVisit,
  PLAN_DATE,
} from '@dev/fixtures/routePlanning';
import {range} from 'es-toolkit';
import {addDays} from '../../time/kst';
import {buildFeedbackSequences} from '../learning/feedbackSequences';
import {getLocationKey} from '../learning/locationKey';
import {computePairBiases} from '../learning/pairBias';
import {planRoutes} from './planRoutes';

const DRIVEN_IDS = ['a', 'c', 'b', 'd'];

/** Returns the sequence after `dayCount` days on which a route planned as a, b, c, d was driven as `DRIVEN_IDS`. */
function planAfterSwaps(dayCount, offsetsById) {
  const orders = Object.entries(offsetsById).map(([id, offsets]) =>
    buildVisit(id, offsets),
  );
  const stops = orders.map((order, index) => ({
    ...order,
    seq: index + 1,
    completedAt: DRIVEN_IDS.indexOf(order.id),
  }));
  const feedbacks = range(dayCount).map(index => ({
    serviceDate: addDays(PLAN_DATE, -1 - index),
    ...buildFeedbackSequences(stops),
  }));
  const pairBiases = computePairBiases(feedbacks, PLAN_DATE);
  const [route] = planRoutes(buildPlanRequest({orders, pairBiases}));
  return route.map(order => order.id);
}

describe('planRoutes with learned biases', () => {
  const nearbyPair = {
    a: {eastM: 1000},
    b: {northM: 150, eastM: 2000},
    c: {northM: -150, eastM: 2100},
    d: {eastM: 3000},
  };

  it('adopts a swap of nearby stops after three days', () => {
    expect(planAfterSwaps(3, nearbyPair)).toEqual(['a', 'c', 'b', 'd']);
  });

  it('keeps the shortest sequence after one day', () => {
    expect(planAfterSwaps(1, nearbyPair)).toEqual(['a', 'b', 'c', 'd']);
  });

  it('collects the bias of two addresses with several orders only once', () => {
    const addresses = [
      buildVisit('a', {eastM: 1000}),
      buildVisit('b', {eastM: 1050}),
      buildVisit('c', {northM: 50, eastM: 1060}),
    ];
    const [firstKey, secondKey] = addresses.map(getLocationKey);
    const request = buildPlanRequest({
      orders: [...addresses, ...addresses],
      pairBiases: [{firstKey, secondKey, biasKm: 0.5}],
    });

    const [route] = planRoutes(request);

    expect(route.map(order => order.id).join('')).toBe('aabbcc');
  });

  it('never adopts a swap that adds more than 1 km', () => {
    const distantPair = {
      a: {eastM: 1000},
      b: {northM: 150, eastM: 2000},
      c: {northM: -150, eastM: 2600},
      d: {eastM: 4000},
    };

    expect(planAfterSwaps(30, distantPair)).toEqual(['a', 'b', 'c', 'd']);
  });

  it('never adopts a swap that makes the route cross itself', () => {
    const pairOnOneSide = {
      a: {eastM: 1000},
      b: {northM: 500, eastM: 2000},
      c: {northM: 500, eastM: 2200},
      d: {eastM: 4000},
    };

    expect(planAfterSwaps(30, pairOnOneSide)).toEqual(['a', 'b', 'c', 'd']);
  });
});
