import {boolean, object, string} from 'yup';
import type {Position} from '../geo/position';
import type {InvitePreview} from '../model/invite';
import {LANGUAGES} from '../model/member';
import {
  addressSearchSchema,
  companyDetailsSchema,
  companySetupSchema,
  fuelRateChangeSchema,
  inviteFieldsSchema,
  memberFieldsSchema,
  newPasswordField,
  nullableLabeledPositionField,
} from './accountFields';
import {declareResponse, type CallableDefinitions} from './definition';
import {idField} from './fields';

const languageField = string().required().oneOf(LANGUAGES);

// Any text is accepted, so that a damaged link fails as `inviteInvalid`.
const inviteTokenSchema = object({token: string().required()});
const INVITE_TOKEN_ERROR_CODES = ['inviteInvalid', 'inviteExpired'] as const;

export const accountCallables = {
  createCompany: {
    service: 'api',
    access: 'signedIn',
    requestSchema: companySetupSchema.shape({language: languageField}),
    response: declareResponse<{companyId: string}>(),
    errorCodes: ['alreadyMember'],
  },
  updateCompany: {
    service: 'api',
    access: 'admin',
    requestSchema: companyDetailsSchema,
    response: declareResponse(),
    errorCodes: [],
  },
  /** Finds the address of a depot or a start position. */
  findAddress: {
    service: 'api',
    access: 'admin',
    requestSchema: addressSearchSchema,
    response: declareResponse<{position: Position; isExact: boolean}>(),
    errorCodes: ['addressNotFound', 'geocoderUnavailable'],
  },
  setDepot: {
    service: 'api',
    access: 'admin',
    requestSchema: object({depot: nullableLabeledPositionField}),
    response: declareResponse(),
    errorCodes: [],
  },
  setFuelRate: {
    service: 'api',
    access: 'admin',
    requestSchema: fuelRateChangeSchema,
    response: declareResponse(),
    errorCodes: [],
  },

  /** Replaces a pending invite to the same address, and so also reissues a link. */
  issueInvite: {
    service: 'api',
    access: 'admin',
    requestSchema: inviteFieldsSchema,
    response: declareResponse<{token: string}>(),
    errorCodes: ['emailInCompany'],
  },
  revokeInvite: {
    service: 'api',
    access: 'admin',
    requestSchema: object({inviteId: idField}),
    response: declareResponse(),
    errorCodes: [],
  },
  previewInvite: {
    service: 'api',
    access: 'public',
    requestSchema: inviteTokenSchema,
    response: declareResponse<InvitePreview>(),
    errorCodes: INVITE_TOKEN_ERROR_CODES,
  },
  createInvitedUser: {
    service: 'api',
    access: 'public',
    requestSchema: inviteTokenSchema.shape({password: newPasswordField}),
    response: declareResponse(),
    errorCodes: [...INVITE_TOKEN_ERROR_CODES, 'accountExists'],
  },
  acceptInvite: {
    service: 'api',
    access: 'signedIn',
    requestSchema: inviteTokenSchema.shape({language: languageField}),
    response: declareResponse(),
    errorCodes: [...INVITE_TOKEN_ERROR_CODES, 'alreadyMember'],
  },

  updateMember: {
    service: 'api',
    access: 'admin',
    requestSchema: memberFieldsSchema.shape({memberId: idField}),
    response: declareResponse(),
    errorCodes: ['lastAdmin'],
  },
  setStartPosition: {
    service: 'api',
    access: 'admin',
    requestSchema: object({
      memberId: idField,
      startPosition: nullableLabeledPositionField,
    }),
    response: declareResponse(),
    errorCodes: [],
  },
  deactivateMember: {
    service: 'api',
    access: 'admin',
    requestSchema: object({memberId: idField}),
    response: declareResponse(),
    errorCodes: ['lastAdmin'],
  },
  reactivateMember: {
    service: 'api',
    access: 'admin',
    requestSchema: object({memberId: idField}),
    response: declareResponse(),
    errorCodes: [],
  },

  /** Repairs the caller's claims after a function stored a membership but failed to set them. */
  repairClaims: {
    service: 'api',
    access: 'signedIn',
    requestSchema: object({}),
    response: declareResponse(),
    errorCodes: [],
  },
  setLocationConsent: {
    service: 'api',
    access: 'driver',
    requestSchema: object({isGranted: boolean().required()}),
    response: declareResponse(),
    errorCodes: [],
  },
  deleteAccount: {
    service: 'api',
    access: 'signedIn',
    requestSchema: object({}),
    response: declareResponse(),
    errorCodes: ['lastAdmin'],
  },
} as const satisfies CallableDefinitions;
