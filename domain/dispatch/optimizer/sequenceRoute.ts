import type {Position} from '../../geo/position';
import type {Visit} from '../schedule';
import {planRoutes} from './planRoutes';
import type {PlanRequest} from './request';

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
  return planRoutes({...request, drivers: [{startPosition}]})[0];
}
