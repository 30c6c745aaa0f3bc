import {projectToPlane, type PlanePoint} from '../../crossing';
import type {PlanRequest} from '../request';
import {LegMatrix} from './legMatrix';
import {findNeighbors} from './neighbors';
import {computeSpacingKm} from './spacing';
import {computeStopCountRanges, type StopCountRange} from './stopCountRanges';
import {buildTimeLimits, type TimeLimits} from './timeLimits';

/**
 * A request in the form that the search reads. A node is an integer: first the orders, then the
 * drivers' start positions, then `endNode`.
 */
export interface Problem {
  orderCount: number;
  routeCount: number;
  /** Ends every route at no cost, so that the last stop needs no special case. */
  endNode: number;
  legs: LegMatrix;
  /** By node: the nearest other orders, nearest first. */
  neighbors: Int32Array[];
  points: PlanePoint[];
  stopCountRanges: StopCountRange[];
  /** `null` if no stop can be late. */
  timeLimits: TimeLimits | null;
  /** A route that crosses itself can be the cheapest only with time windows or biases. */
  tracksCrossings: boolean;
  /** The typical distance between adjacent orders: the unit of temperatures and penalties. */
  spacingKm: number;
}

export function buildProblem(request: PlanRequest): Problem {
  const {orders, drivers, pairBiases = []} = request;
  const positions = [...orders, ...drivers.map(driver => driver.startPosition)];
  const legs = new LegMatrix(positions);
  legs.applyBiases(orders, pairBiases);
  const timeLimits = buildTimeLimits(request, legs);
  return {
    orderCount: orders.length,
    routeCount: drivers.length,
    endNode: positions.length,
    legs,
    neighbors: positions.map((_, node) =>
      findNeighbors(legs, node, orders.length),
    ),
    points: positions.map(position => projectToPlane(position, positions[0])),
    stopCountRanges: computeStopCountRanges(
      drivers.map(driver => driver.assignedStopCount ?? 0),
      orders.length,
    ),
    timeLimits,
    tracksCrossings: timeLimits !== null || legs.hasBiases(),
    spacingKm: computeSpacingKm(legs, orders.length),
  };
}
