import type {CallableDefinitions} from './definition';

export const reportCallables = {} as const satisfies CallableDefinitions;
