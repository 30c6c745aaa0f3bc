import type {CallableDefinitions} from './definition';

export const accountCallables = {} as const satisfies CallableDefinitions;
