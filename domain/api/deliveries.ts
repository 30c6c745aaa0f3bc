import type {CallableDefinitions} from './definition';

export const deliveryCallables = {} as const satisfies CallableDefinitions;
