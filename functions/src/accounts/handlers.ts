import type {accountCallables} from '@domain/api/accounts';
import type {Handlers} from '../callable/handler';

export const accountHandlers: Handlers<typeof accountCallables> = {};
