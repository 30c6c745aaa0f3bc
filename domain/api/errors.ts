import type {CallableName, Callables} from './callables';

type CommonErrorCode =
  | 'unauthenticated'
  | 'permissionDenied'
  | 'memberInactive'
  | 'invalidRequest'
  | 'notFound'
  // The client cannot tell an unreachable server from a server exception; both are worth a retry.
  | 'unavailable';

export type ErrorCode =
  CommonErrorCode | Callables[CallableName]['errorCodes'][number];

/** Values that the translated message interpolates, such as a limit. */
type ErrorParams = Record<string, string | number>;

export interface ApiErrorDetails {
  errorCode: ErrorCode;
  params: ErrorParams;
}

/** Thrown by a handler, and rethrown by the client with the same `errorCode` and `params`. */
export class ApiError extends Error implements ApiErrorDetails {
  readonly errorCode: ErrorCode;
  readonly params: ErrorParams;

  constructor(errorCode: ErrorCode, message: string, params: ErrorParams = {}) {
    super(message);
    this.name = 'ApiError';
    this.errorCode = errorCode;
    this.params = params;
  }
}
