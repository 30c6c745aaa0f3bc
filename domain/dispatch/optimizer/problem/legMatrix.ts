import {groupBy, range} from 'es-toolkit';
import {computeDistanceKm, type Position} from '../../../geo/position';
import {MS_PER_MINUTE} from '../../../time/units';
import {getLocationKey} from '../../learning/locationKey';
import type {PairBias} from '../../learning/pairBias';
import {TRAVEL_MS_PER_KM} from '../../schedule';

const TRAVEL_MINUTES_PER_KM = TRAVEL_MS_PER_KM / MS_PER_MINUTE;

/** The distance and the cost of the leg between any two nodes. A cost is a distance plus its bias. */
export class LegMatrix {
  private readonly nodeCount: number;
  private readonly distancesKm: Float32Array;
  // Without biases both share the memory of `distancesKm`.
  private costsByOrigin: Float32Array;
  private costsByDestination: Float32Array;

  /** Adds one node after `positions`, whose distances are all 0. */
  constructor(positions: readonly Position[]) {
    const nodeCount = positions.length + 1;
    const distancesKm = new Float32Array(nodeCount * nodeCount);
    for (let from = 0; from < positions.length; from++) {
      for (let to = 0; to < from; to++) {
        const distanceKm = computeDistanceKm(positions[from], positions[to]);
        distancesKm[from * nodeCount + to] = distanceKm;
        distancesKm[to * nodeCount + from] = distanceKm;
      }
    }
    this.nodeCount = nodeCount;
    this.distancesKm = distancesKm;
    this.costsByOrigin = distancesKm;
    this.costsByDestination = distancesKm;
  }

  getDistanceKm(from: number, to: number): number {
    return this.distancesKm[from * this.nodeCount + to];
  }

  getTravelMinutes(from: number, to: number): number {
    return this.getDistanceKm(from, to) * TRAVEL_MINUTES_PER_KM;
  }

  getCost(from: number, to: number): number {
    return this.costsByOrigin[from * this.nodeCount + to];
  }

  /** Returns the cost of both legs. It reads only the rows of `via`, which a scan keeps in the CPU cache. */
  getCostVia(from: number, via: number, to: number): number {
    const row = via * this.nodeCount;
    return this.costsByDestination[row + from] + this.costsByOrigin[row + to];
  }

  hasBiases(): boolean {
    return this.costsByOrigin !== this.distancesKm;
  }

  applyBiases(
    orders: readonly Position[],
    pairBiases: readonly PairBias[],
  ): void {
    const nodesByKey = groupBy(range(orders.length), node =>
      getLocationKey(orders[node]),
    );
    for (const {firstKey, secondKey, biasKm} of pairBiases) {
      const firstNodes = nodesByKey[firstKey];
      const secondNodes = nodesByKey[secondKey];
      if (firstNodes === undefined || secondNodes === undefined) {
        continue;
      }
      // Only one leg is discounted, or a route would circle through both addresses once per order.
      this.addCost(firstNodes[0], secondNodes[0], -biasKm);
      for (const second of secondNodes) {
        firstNodes.forEach(first => this.addCost(second, first, biasKm));
      }
    }
  }

  private addCost(from: number, to: number, cost: number): void {
    if (!this.hasBiases()) {
      this.costsByOrigin = this.distancesKm.slice();
      this.costsByDestination = this.distancesKm.slice();
    }
    this.costsByOrigin[from * this.nodeCount + to] += cost;
    this.costsByDestination[to * this.nodeCount + from] += cost;
  }
}
