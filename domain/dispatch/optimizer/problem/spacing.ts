import {range} from 'es-toolkit';
import type {LegMatrix} from './legMatrix';

/** Keeps temperatures and penalties positive when all orders are at one address. */
const MIN_SPACING_KM = 0.05;

/**
 * Returns the length of the orders' minimum spanning tree per order, by Prim's algorithm. Unlike
 * the distance to the nearest order, it stays close to a route's mean leg when orders are clustered.
 */
export function computeSpacingKm(legs: LegMatrix, orderCount: number): number {
  const distancesToTreeKm = new Float64Array(orderCount).fill(Infinity);
  const remainingOrders = range(1, orderCount);
  let addedOrder = 0;
  let treeKm = 0;
  while (remainingOrders.length > 0) {
    let nearestOrder = remainingOrders[0];
    for (const order of remainingOrders) {
      distancesToTreeKm[order] = Math.min(
        distancesToTreeKm[order],
        legs.getDistanceKm(addedOrder, order),
      );
      if (distancesToTreeKm[order] < distancesToTreeKm[nearestOrder]) {
        nearestOrder = order;
      }
    }
    remainingOrders.splice(remainingOrders.indexOf(nearestOrder), 1);
    treeKm += distancesToTreeKm[nearestOrder];
    addedOrder = nearestOrder;
  }
  return Math.max(treeKm / orderCount, MIN_SPACING_KM);
}
