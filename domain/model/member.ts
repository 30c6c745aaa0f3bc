import type {EpochMs} from '../time/units';
import type {LabeledPosition} from './company';

/** Ascending by privilege. */
export const ROLES = ['driver', 'manager', 'admin'] as const;
export type Role = (typeof ROLES)[number];

export const LANGUAGES = ['ko', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

interface LocationConsent {
  isGranted: boolean;
  decidedAt: EpochMs;
}

export interface Member {
  /** The Firebase Authentication uid. */
  id: string;
  companyId: string;
  email: string;
  name: string;
  role: Role;
  active: boolean;
  defaultVehicleId: string | null;
  department: string | null;
  startPosition: LabeledPosition | null;
  language: Language;
  /** `null` until the member has consented or declined. */
  locationConsent: LocationConsent | null;
  sharingPaused: boolean;
  /** Index into the route colours, assigned on joining so that it never changes. */
  colorIndex: number;
  deactivatedAt: EpochMs | null;
}

/** The custom claims of a member's ID token. Only functions set them. */
export type MemberClaims = Pick<Member, 'companyId' | 'role'>;

export function hasRole(
  member: Pick<Member, 'role'>,
  minimumRole: Role,
): boolean {
  return ROLES.indexOf(member.role) >= ROLES.indexOf(minimumRole);
}
