import type {orderCallables} from '@domain/api/orders';
import type {Handlers} from '../callable/handler';

export const orderHandlers: Handlers<typeof orderCallables> = {};
