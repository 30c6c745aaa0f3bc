import type {deliveryCallables} from '@domain/api/deliveries';
import type {Handlers} from '../callable/handler';

export const deliveryHandlers: Handlers<typeof deliveryCallables> = {};
