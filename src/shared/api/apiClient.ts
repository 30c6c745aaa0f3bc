import {
  CALLABLES,
  type CallableName,
  type CallableRequest,
  type CallableResponse,
} from '@domain/api/callables';
import {SERVICE_TIMEOUT_SECONDS} from '@domain/api/definition';
import {ApiError, type ApiErrorDetails} from '@domain/api/errors';
import {MS_PER_SECOND} from '@domain/time/units';
import {
  FunctionsError,
  httpsCallable,
  type Functions,
} from 'firebase/functions';

/** Calls a callable of `domain/api`. It rejects only with an ApiError. */
export type ApiClient = <TName extends CallableName>(
  name: TName,
  request: CallableRequest<TName>,
) => Promise<CallableResponse<TName>>;

function isApiErrorDetails(details: unknown): details is ApiErrorDetails {
  return (
    typeof details === 'object' && details !== null && 'errorCode' in details
  );
}

function toApiError(error: unknown): ApiError {
  if (error instanceof FunctionsError && isApiErrorDetails(error.details)) {
    return new ApiError(
      error.details.errorCode,
      error.message,
      error.details.params,
    );
  }
  return new ApiError('unavailable', String(error));
}

export function createApiClient(functions: Functions): ApiClient {
  return async function callApi(name, request) {
    const {service} = CALLABLES[name];
    const callService = httpsCallable<unknown, CallableResponse<typeof name>>(
      functions,
      service,
      {
        timeout: SERVICE_TIMEOUT_SECONDS[service] * MS_PER_SECOND,
      },
    );
    try {
      // The SDK would send an undefined field as null; JSON omits it.
      const response = await callService({
        name,
        request: JSON.parse(JSON.stringify(request)),
      });
      return response.data;
    } catch (error) {
      throw toApiError(error);
    }
  };
}
