import type {InferType} from 'yup';
import {accountCallables} from './accounts';
import type {OperationFields, ResponseType} from './definition';
import {deliveryCallables} from './deliveries';
import {dispatchCallables} from './dispatch';
import {orderCallables} from './orders';
import {reportCallables} from './reports';
import {tripCallables} from './trips';
import {vehicleCallables} from './vehicles';

export const CALLABLES = {
  ...accountCallables,
  ...deliveryCallables,
  ...dispatchCallables,
  ...orderCallables,
  ...reportCallables,
  ...tripCallables,
  ...vehicleCallables,
};

export type Callables = typeof CALLABLES;
export type CallableName = keyof Callables;

export type CallableRequest<TName extends CallableName> = InferType<
  Callables[TName]['requestSchema']
>;

export type CallableResponse<TName extends CallableName> =
  Callables[TName]['response'] extends ResponseType<infer TResponse>
    ? TResponse
    : never;

/** The callables that the app sends through the outbox. */
export type OperationName = {
  [TName in CallableName]: Callables[TName] extends {isOperation: true}
    ? TName
    : never;
}[CallableName];

/** An operation's request without the fields that the outbox adds. */
export type OperationPayload<TName extends OperationName> = Omit<
  CallableRequest<TName>,
  keyof OperationFields
>;

export function isCallableName(name: string): name is CallableName {
  return Object.hasOwn(CALLABLES, name);
}
