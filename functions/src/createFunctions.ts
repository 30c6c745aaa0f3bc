import type {ServiceName} from '@domain/api/definition';
import {initializeApp} from 'firebase-admin/app';
import {accountHandlers} from './accounts/handlers';
import {createService, type Service} from './callable/createService';
import type {FunctionAdapters} from './callable/handler';
import {deliveryHandlers} from './deliveries/handlers';
import {dispatchHandlers} from './dispatch/handlers';
import {orderHandlers} from './orders/handlers';
import {reportHandlers} from './reports/handlers';
import {tripHandlers} from './trips/handlers';
import {vehicleHandlers} from './vehicles/handlers';

const handlers = {
  ...accountHandlers,
  ...deliveryHandlers,
  ...dispatchHandlers,
  ...orderHandlers,
  ...reportHandlers,
  ...tripHandlers,
  ...vehicleHandlers,
};

export function createFunctions(
  adapters: FunctionAdapters,
): Record<ServiceName, Service> {
  initializeApp();
  return {
    api: createService('api', handlers, adapters),
    optimizer: createService('optimizer', handlers, adapters),
    files: createService('files', handlers, adapters),
  };
}
