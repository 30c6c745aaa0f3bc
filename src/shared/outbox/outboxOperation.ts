import type {OperationName, OperationPayload} from '@domain/api/callables';
import type {OperationFields} from '@domain/api/definition';
import type {ApiErrorDetails} from '@domain/api/errors';

export type OutboxRequest<TName extends OperationName = OperationName> = {
  [TKey in TName]: {
    name: TKey;
    payload: OperationPayload<TKey>;
    /** Operations with one key, such as `trip/ID`, reach the server strictly in order. */
    orderingKey: string;
    /** Names the trip or order in the list of what is waiting. */
    label: string;
    recordingStartedAt?: OperationFields['recordingStartedAt'];
  };
}[TName];

export type OutboxOperation = OutboxRequest &
  OperationFields & {
    /** Ascending in the order of queueing, whatever the device's clock does. */
    sequence: number;
    /** Why the server refused the last attempt that reached it. */
    refusal: ApiErrorDetails | null;
  };

/** An operation that screens show as applied. */
export type PendingOperation = OutboxOperation & {isAcknowledged: boolean};

export function isTrackUpload(operation: OutboxRequest): boolean {
  return operation.name === 'uploadTrackChunk';
}
