import {CALLABLES, isCallableName, type Callables} from '@domain/api/callables';
import {
  FUNCTIONS_REGION,
  SERVICE_TIMEOUT_SECONDS,
  type CallableDefinition,
  type ServiceName,
} from '@domain/api/definition';
import {
  ApiError,
  type ApiErrorDetails,
  type ErrorCode,
} from '@domain/api/errors';
import {
  HttpsError,
  onCall,
  type CallableFunction,
  type CallableOptions,
  type CallableRequest,
  type FunctionsErrorCode,
} from 'firebase-functions/https';
import {mixed, object, string} from 'yup';
import {coordinateSecret} from '../privacy/keys';
import {authorizeCaller, type Caller} from './authorizeCaller';
import type {FunctionAdapters, Handlers} from './handler';
import {parseRequest} from './parseRequest';

export type Service = CallableFunction<unknown, Promise<unknown>>;

/** The compiler cannot relate a runtime name to its handler's parameter types; the definition's schema and access do. */
type UntypedHandler = (
  request: unknown,
  context: FunctionAdapters & Caller,
) => Promise<unknown>;

const RESOURCES: Record<ServiceName, CallableOptions> = {
  api: {memory: '512MiB'},
  // Optimising occupies the event loop, so a second request on the instance would wait.
  optimizer: {memory: '1GiB', concurrency: 1},
  // One large workbook can take half of the memory.
  files: {memory: '1GiB', concurrency: 1},
};

const HTTPS_ERROR_CODES: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  unauthenticated: 'unauthenticated',
  permissionDenied: 'permission-denied',
  memberInactive: 'permission-denied',
  invalidRequest: 'invalid-argument',
  notFound: 'not-found',
  unavailable: 'unavailable',
};

const envelopeSchema = object({
  name: string().required(),
  request: mixed().required(),
});

function toHttpsError({errorCode, message, params}: ApiError): HttpsError {
  const details: ApiErrorDetails = {errorCode, params};
  return new HttpsError(
    HTTPS_ERROR_CODES[errorCode] ?? 'failed-precondition',
    message,
    details,
  );
}

/** Returns the Cloud Function that authorises, validates and runs each callable of `serviceName`. */
export function createService(
  serviceName: ServiceName,
  handlers: Handlers<Callables>,
  adapters: FunctionAdapters,
): Service {
  async function runCallable({
    data,
    auth,
  }: CallableRequest<unknown>): Promise<unknown> {
    const {name, request} = parseRequest(envelopeSchema, data);
    if (!isCallableName(name) || CALLABLES[name].service !== serviceName) {
      throw new ApiError(
        'invalidRequest',
        `name (${name}) is not a callable of service ${serviceName}`,
      );
    }
    const definition: CallableDefinition = CALLABLES[name];
    const caller = await authorizeCaller(definition, auth?.token, request);
    const handler = handlers[name] as UntypedHandler;
    return handler(parseRequest(definition.requestSchema, request), {
      ...adapters,
      ...caller,
    });
  }

  const options: CallableOptions = {
    ...RESOURCES[serviceName],
    region: FUNCTIONS_REGION,
    timeoutSeconds: SERVICE_TIMEOUT_SECONDS[serviceName],
    secrets: [coordinateSecret],
  };
  return onCall(options, async call => {
    try {
      return await runCallable(call);
    } catch (error) {
      throw error instanceof ApiError ? toHttpsError(error) : error;
    }
  });
}
