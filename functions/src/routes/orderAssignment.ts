import type {Member} from '@domain/model/member';
import type {OrderEvent, OrderEventType} from '@domain/model/order';
import {encodeStoredFields} from '@domain/model/storedFields';
import {FieldValue, type Transaction} from 'firebase-admin/firestore';
import {getCollection, updateDocument} from '../database/database';

function appendEvent(type: OrderEventType, driverName?: string): FieldValue {
  const event: OrderEvent = {
    type,
    occurredAt: Date.now(),
    ...(driverName && {driverName}),
  };
  return FieldValue.arrayUnion(encodeStoredFields(event));
}

export function assignOrder(
  transaction: Transaction,
  orderId: string,
  driver: Member,
): void {
  updateDocument(transaction, getCollection('orders').doc(orderId), {
    status: 'assigned',
    driverId: driver.id,
    publishedDriverIds: FieldValue.arrayUnion(driver.id),
    events: appendEvent('assigned', driver.name),
  });
}

export function unassignOrder(
  transaction: Transaction,
  orderId: string,
  driverName?: string,
): void {
  updateDocument(transaction, getCollection('orders').doc(orderId), {
    status: 'ready',
    driverId: null,
    events: appendEvent('unassigned', driverName),
  });
}
