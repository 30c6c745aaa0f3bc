import type {CallableDefinitions} from './definition';

export const orderCallables = {} as const satisfies CallableDefinitions;
