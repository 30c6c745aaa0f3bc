import type {StopReport} from '@domain/deliveries/stopResult';
import type {Member} from '@domain/model/member';
import type {Order, OrderEvent} from '@domain/model/order';
import type {KstDate} from '@domain/time/kst';
import type {EpochMs} from '@domain/time/units';
import type {Transaction} from 'firebase-admin/firestore';
import {getCollection, updateDocument} from '../database/database';

interface OrderReport extends StopReport {
  driver: Member;
  serviceDate: KstDate;
  reportedAt: EpochMs;
}

function appendEvent(order: Order, report: OrderReport): OrderEvent[] {
  const {status, failReason, driver, reportedAt} = report;
  const event: OrderEvent = {
    type: status === 'pending' ? 'reopened' : status,
    occurredAt: reportedAt,
    driverName: driver.name,
    ...(failReason !== null && {failReason}),
  };
  return [...order.events, event];
}

/** Makes `report` the order's outcome, which also reverts a reassignment, a new date or a deletion. */
export function applyOrderReport(
  transaction: Transaction,
  order: Order,
  report: OrderReport,
): void {
  const {status, failReason, driver, serviceDate, reportedAt} = report;
  updateDocument(transaction, getCollection('orders').doc(order.id), {
    status: status === 'pending' ? 'assigned' : status,
    failReason,
    deliveredAt: status === 'delivered' ? reportedAt : null,
    driverId: driver.id,
    serviceDate,
    lat: order.lat,
    lng: order.lng,
    deleted: false,
    events: appendEvent(order, report),
  });
}

/** Adds a report that does not change the outcome to the timeline, so that the dispatcher still learns of the visit. */
export function logOrderReport(
  transaction: Transaction,
  order: Order,
  report: OrderReport,
): void {
  updateDocument(transaction, getCollection('orders').doc(order.id), {
    events: appendEvent(order, report),
  });
}
