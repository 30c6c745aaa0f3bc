import type {orderCallables} from '@domain/api/orders';
import type {Handlers} from '../callable/handler';
import {correctOrderAddress} from './correctOrderAddress';
import {createOrder} from './createOrder';
import {deleteOrders} from './deleteOrders';
import {geocodeOrders} from './geocodeOrders';
import {importOrders} from './importOrders';
import {previewOrderFile} from './previewOrderFile';
import {previewPastedOrders} from './previewPastedOrders';
import {rescheduleOrders} from './rescheduleOrders';
import {resetGeocoding} from './resetGeocoding';
import {setOrderPosition} from './setOrderPosition';
import {updateOrder} from './updateOrder';

export const orderHandlers: Handlers<typeof orderCallables> = {
  correctOrderAddress,
  createOrder,
  deleteOrders,
  geocodeOrders,
  importOrders,
  previewOrderFile,
  previewPastedOrders,
  rescheduleOrders,
  resetGeocoding,
  setOrderPosition,
  updateOrder,
};
