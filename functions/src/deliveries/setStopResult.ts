import {ApiError} from '@domain/api/errors';
import {
  buildStopResult,
  isReportApplicable,
} from '@domain/deliveries/stopResult';
import {isLocated} from '@domain/dispatch/board/routeStops';
import type {Member} from '@domain/model/member';
import type {Order} from '@domain/model/order';
import {getPublishedRouteId} from '@domain/model/route';
import type {Transaction} from 'firebase-admin/firestore';
import type {Handler} from '../callable/handler';
import {runOperation} from '../callable/runOperation';
import {getCollection} from '../database/database';
import {readCompanyDocument} from '../database/readCompanyDocument';
import {notifyDrivers} from '../routes/notifyDrivers';
import {readPublishedRoute} from '../routes/readPublishedRoute';
import {getActionTime} from './getActionTime';
import {applyOrderReport, logOrderReport} from './updateReportedOrder';
import {writeStopResult} from './writeStopResult';

async function readOrderOfDriver(
  transaction: Transaction,
  orderId: string,
  driver: Member,
): Promise<Order> {
  const order = await readCompanyDocument(
    getCollection('orders').doc(orderId),
    driver.companyId,
    transaction,
  );
  if (!order.publishedDriverIds.includes(driver.id)) {
    throw new ApiError(
      'permissionDenied',
      `publishedDriverIds of orders/${orderId} must include ${driver.id}`,
    );
  }
  return order;
}

export const setStopResult: Handler<'setStopResult'> = async (
  request,
  {member: driver, pushSender},
) => {
  const {orderId, serviceDate, stopPosition} = request;
  const reportedAt = getActionTime(request);
  const result = buildStopResult(request, reportedAt);
  const report = {...result, driver, serviceDate, reportedAt};

  const routeChange = await runOperation(request, driver, async transaction => {
    const order = await readOrderOfDriver(transaction, orderId, driver);
    if (!isReportApplicable({...report, driverId: driver.id}, order)) {
      if (report.status !== 'pending') {
        logOrderReport(transaction, order, report);
      }
      return undefined;
    }
    const route = await readPublishedRoute(
      transaction,
      getPublishedRouteId(driver.id, serviceDate),
    );
    const locatedOrder = isLocated(order) ? order : {...order, ...stopPosition};
    const change = await writeStopResult(
      transaction,
      route,
      locatedOrder,
      result,
    );
    applyOrderReport(transaction, locatedOrder, report);
    return change;
  });

  if (routeChange) {
    const {storedRoute, writtenRoute} = routeChange;
    await notifyDrivers(pushSender, [storedRoute], [writtenRoute]);
  }
};
