import {ApiError} from '@domain/api/errors';
import {hasDraft} from '@domain/dispatch/board/boardState';
import {isWorking} from '@domain/dispatch/board/daySettings';
import {planDay} from '@domain/dispatch/board/planDay';
import {isLocated} from '@domain/dispatch/board/routeStops';
import {
  MAX_DRIVER_COUNT,
  MAX_ORDER_COUNT,
} from '@domain/dispatch/optimizer/planRoutes';
import type {DispatchDay} from '@domain/model/dispatchDay';
import type {Handler} from '../callable/handler';
import {getCollection, readDocuments} from '../database/database';
import {readCompany} from '../database/readCompany';
import {assertVersion, readDay} from './dispatchDay';
import {queryDayOrders, readDayRoutes} from './readBoard';
import {readPairBiases} from './readPairBiases';
import {saveDraftChange} from './saveDraft';

/** Counts without reading the orders, so that a day above the limit is refused at once. */
async function countOrdersToAssign(day: DispatchDay): Promise<number> {
  const readyOrders = queryDayOrders(day).where('status', '==', 'ready');
  const snapshot = await readyOrders.count().get();
  return snapshot.data().count + day.unassignedOrderIds.length;
}

function assertWithinLimits(driverCount: number, orderCount: number): void {
  if (driverCount === 0) {
    throw new ApiError('noActiveDrivers', 'driverCount must be > 0');
  }
  if (driverCount > MAX_DRIVER_COUNT) {
    throw new ApiError(
      'dispatchDriverLimit',
      `driverCount (${driverCount}) must be <= ${MAX_DRIVER_COUNT}`,
      {limit: MAX_DRIVER_COUNT},
    );
  }
  if (orderCount > MAX_ORDER_COUNT) {
    throw new ApiError(
      'dispatchOrderLimit',
      `orderCount (${orderCount}) must be <= ${MAX_ORDER_COUNT}`,
      {limit: MAX_ORDER_COUNT},
    );
  }
}

export const runAutoDispatch: Handler<'runAutoDispatch'> = async (
  {serviceDate, expectedVersion},
  {member: {companyId}},
) => {
  const [day, company, members] = await Promise.all([
    readDay(companyId, serviceDate),
    readCompany(companyId),
    readDocuments(getCollection('members').where('companyId', '==', companyId)),
  ]);
  assertVersion(day, expectedVersion);
  const drivers = members.filter(member => isWorking(member, day));
  const orderCount = await countOrdersToAssign(day);
  assertWithinLimits(drivers.length, orderCount);

  const [orders, publishedRoutes, draftRoutes] = await Promise.all([
    readDocuments(queryDayOrders(day)),
    readDayRoutes(day, {isDraft: false}),
    readDayRoutes(day, {isDraft: true}),
  ]);
  const state = {day, publishedRoutes, draftRoutes};
  // A run without new orders still brings a draft up to date.
  if (orderCount === 0 && !hasDraft(state)) {
    throw new ApiError(
      'noReadyOrders',
      `serviceDate (${serviceDate}) has no ready order`,
    );
  }

  const pairBiases = await readPairBiases(day, orders.filter(isLocated));
  const routes = planDay(
    {...state, day: {...day, pairBiases}, company, members, orders},
    Date.now(),
  );
  return saveDraftChange(state, routes, {pairBiases, unassignedOrderIds: []});
};
