import {object, type AnyObjectSchema, type InferType} from 'yup';
import type {Role} from '../model/member';
import {idField, instantField} from './fields';

export const FUNCTIONS_REGION = 'asia-northeast3';

/**
 * The deployed Cloud Functions. Callables with the same resource needs share one function, so a
 * rarely used callable does not pay a cold start of its own.
 */
export type ServiceName = 'api' | 'optimizer' | 'files';

export const SERVICE_TIMEOUT_SECONDS: Record<ServiceName, number> = {
  api: 60,
  optimizer: 120,
  files: 120,
};

/** A role means an active member with that role or a higher one. */
type Access = 'public' | 'signedIn' | Role;

/** Carries a response type. It has no runtime content. */
export interface ResponseType<TResponse> {
  readonly value?: TResponse;
}

export function declareResponse<TResponse = void>(): ResponseType<TResponse> {
  return {};
}

export interface CallableDefinition {
  service: ServiceName;
  access: Access;
  /** The app sends it through the outbox, and `requestSchema` extends `operationSchema`. */
  isOperation?: true;
  requestSchema: AnyObjectSchema;
  response: ResponseType<unknown>;
  /** The codes that it can fail with, besides a `CommonErrorCode`. */
  errorCodes: readonly string[];
}

export type CallableDefinitions = Record<string, CallableDefinition>;

/** The fields that the outbox adds to each request. */
export const operationSchema = object({
  operationId: idField,
  ownerUid: idField,
  /** The device's time of the user's action. */
  queuedAt: instantField,
  /** When the recording that queued the operation started. */
  recordingStartedAt: instantField.optional(),
});

export type OperationFields = InferType<typeof operationSchema>;
