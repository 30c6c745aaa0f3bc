import type {tripCallables} from '@domain/api/trips';
import type {Handlers} from '../callable/handler';

export const tripHandlers: Handlers<typeof tripCallables> = {};
