import type {reportCallables} from '@domain/api/reports';
import type {Handlers} from '../callable/handler';

export const reportHandlers: Handlers<typeof reportCallables> = {};
