import type {LegMatrix} from './legMatrix';

const MAX_NEIGHBOR_COUNT = 64;

/** Returns the orders nearest to `node`, nearest first, without `node` itself. */
export function findNeighbors(
  legs: LegMatrix,
  node: number,
  orderCount: number,
): Int32Array {
  // An insertion sort into a bounded list is several times faster than sorting all orders.
  const neighbors: number[] = [];
  for (let order = 0; order < orderCount; order++) {
    const distanceKm = legs.getDistanceKm(node, order);
    let rank = neighbors.length;
    while (
      rank > 0 &&
      distanceKm < legs.getDistanceKm(node, neighbors[rank - 1])
    ) {
      rank--;
    }
    if (order !== node && rank < MAX_NEIGHBOR_COUNT) {
      neighbors.splice(rank, 0, order);
      neighbors.length = Math.min(neighbors.length, MAX_NEIGHBOR_COUNT);
    }
  }
  return Int32Array.from(neighbors);
}
