import type {deliveryCallables} from '@domain/api/deliveries';
import type {Handlers} from '../callable/handler';
import {finishDay} from './finishDay';
import {getLivePositionKeys} from './getLivePositionKeys';
import {setStopResult} from './setStopResult';
import {startRoute} from './startRoute';

export const deliveryHandlers: Handlers<typeof deliveryCallables> = {
  finishDay,
  getLivePositionKeys,
  setStopResult,
  startRoute,
};
