import type {Position} from '../../geo/position';
import type {Visit} from '../schedule';
import {getSequenceBudget} from './budget';
import type {PlanRequest} from './request';
import {solveRequest} from './solveRequest';

interface SequenceRequest<TOrder extends Visit> extends Omit<
  PlanRequest<TOrder>,
  'drivers'
> {
  startPosition: Position;
}

/** Returns one driver's orders in sequence, with a budget small enough for an interactive edit. */
export function sequenceRoute<TOrder extends Visit>({
  startPosition,
  ...request
}: SequenceRequest<TOrder>): TOrder[] {
  const [route] = solveRequest(
    {...request, drivers: [{startPosition}]},
    getSequenceBudget,
  );
  return route;
}
