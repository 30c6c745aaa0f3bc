import type {EpochMs} from '../time/units';
import type {Role} from './member';

export interface Invite {
  id: string;
  companyId: string;
  email: string;
  name: string;
  role: Role;
  tokenHash: string;
  createdAt: EpochMs;
  expiresAt: EpochMs;
}
