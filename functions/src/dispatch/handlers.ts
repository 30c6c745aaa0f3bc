import type {dispatchCallables} from '@domain/api/dispatch';
import type {Handlers} from '../callable/handler';

export const dispatchHandlers: Handlers<typeof dispatchCallables> = {};
