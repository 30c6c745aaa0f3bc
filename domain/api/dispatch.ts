import type {CallableDefinitions} from './definition';

export const dispatchCallables = {} as const satisfies CallableDefinitions;
