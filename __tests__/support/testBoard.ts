import {buildOrder} from '@dev/fixtures/builders';
import {buildOperationFields} from '@dev/fixtures/buildOperationFields';
import {saveReadyOrders, TEST_DEPOT} from '@dev/fixtures/saveReadyOrders';
import {offsetPosition} from '@domain/geo/position';
import {addDays, toKstDate} from '@domain/time/kst';
import {readDay} from '@functions/dispatch/dispatchDay';
import {readDayRoutes} from '@functions/dispatch/readBoard';
import {memoize} from 'es-toolkit';
import {readStoredDocument, saveDocuments} from './database';
import {createTestClient} from './testClient';
import {createTestCompany} from './testCompany';

/** Returns a new company with a depot, and its admin's actions on the board of tomorrow, whose ETAs do not depend on the clock. */
export async function createTestBoard(companyOptions = {}) {
  const testCompany = await createTestCompany({
    driverCount: 2,
    depot: TEST_DEPOT,
    ...companyOptions,
  });
  const getClient = memoize(createTestClient);
  const {admin, drivers} = testCompany;
  const {companyId} = admin;

  function forDate(serviceDate) {
    /** Calls a dispatch callable with the current version, unless `request` has an `expectedVersion`. */
    async function call(name, request = {}, manager = admin) {
      const {version} = await readDay(companyId, serviceDate);
      const {callApi} = await getClient(manager);
      return callApi(name, {serviceDate, expectedVersion: version, ...request});
    }

    /** Returns the draft or published routes, indexed like `drivers`. */
    async function readRoutes(filter) {
      const routes = await readDayRoutes({companyId, serviceDate}, filter);
      return drivers.map(({id}) => routes.find(route => route.driverId === id));
    }

    async function readLabels(filter) {
      const routes = await readRoutes(filter);
      return routes.map(route => route?.stops.map(stop => stop.label) ?? []);
    }

    return {
      ...testCompany,
      serviceDate,
      forDate,
      call,
      readDraftRoutes: () => readRoutes({isDraft: true}),
      readPublishedRoutes: () => readRoutes({isDraft: false}),
      readDraftLabels: () => readLabels({isDraft: true}),
      readPublishedLabels: () => readLabels({isDraft: false}),

      addOrders: (orderCount, overrides) =>
        saveReadyOrders(orderCount, {companyId, serviceDate, ...overrides}),

      /** Stores a ready order at an offset from the depot. */
      async addOrder(label, {northM = 0, eastM = 0, ...overrides} = {}) {
        const position = offsetPosition(TEST_DEPOT, northM, eastM);
        const order = buildOrder({
          ...position,
          companyId,
          serviceDate,
          label,
          ...overrides,
        });
        await saveDocuments('orders', [order]);
        return order;
      },

      moveOrders: (orders, driver) =>
        call('moveStops', {
          orderIds: orders.map(order => order.id),
          toDriverId: driver?.id ?? null,
        }),

      /** Reports a result as the driver that the order is assigned to. */
      async reportResult(order, status = 'delivered') {
        const {driverId} = await readStoredDocument('orders', order.id);
        const driver = drivers.find(({id}) => id === driverId);
        const {callApi} = await getClient(driver);
        await callApi('setStopResult', {
          ...buildOperationFields(driver),
          serviceDate,
          orderId: order.id,
          status,
          failReason: null,
          stopPosition: order,
        });
      },
    };
  }

  return forDate(addDays(toKstDate(Date.now()), 1));
}

/** Returns a board whose draft gives E1, E2 and E3, east of the depot, to the first driver, and W1 and W2 to the second. */
export async function createDraftBoard() {
  const board = await createTestBoard();
  const [E1, E2, E3, W1, W2] = await Promise.all([
    board.addOrder('E1', {eastM: 1000}),
    board.addOrder('E2', {eastM: 2000}),
    board.addOrder('E3', {eastM: 3000}),
    board.addOrder('W1', {eastM: -4000}),
    board.addOrder('W2', {eastM: -5000}),
  ]);
  await board.moveOrders([E1, E2, E3], board.drivers[0]);
  await board.moveOrders([W1, W2], board.drivers[1]);
  return {...board, orders: {E1, E2, E3, W1, W2}};
}
