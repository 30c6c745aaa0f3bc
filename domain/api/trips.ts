import type {CallableDefinitions} from './definition';

export const tripCallables = {} as const satisfies CallableDefinitions;
