import {savePublishedRoute} from '@dev/fixtures/savePublishedRoute';
import {readSentPushMessages} from '@dev/functions/fakePushSender';
import {findRoute} from '@functions/routes/readPublishedRoute';
import {readStoredDocument} from '@tests/support/database';
import {
  createOrderTestContext,
  PIN,
  readOrder,
  SERVICE_DATE,
  UNKNOWN_ADDRESS,
} from './orderTestSetup';

const NEXT_DATE = '2027-03-03';

let company, callApi, route, deliveredOrder, failedOrder, pendingOrder;

beforeEach(async () => {
  const context = await createOrderTestContext();
  const published = await savePublishedRoute(context.driver, {
    route: {serviceDate: SERVICE_DATE},
    orders: [
      {status: 'delivered'},
      {status: 'failed', failReason: '부재'},
      PIN,
      {},
    ],
  });
  ({company, callApi} = context);
  route = published.route;
  [deliveredOrder, failedOrder, pendingOrder] = published.orders;
});

function updatePendingOrder(changes) {
  return callApi('updateOrder', {
    ...pendingOrder,
    orderId: pendingOrder.id,
    ...changes,
  });
}

describe('updateOrder', () => {
  it("copies new instructions to the driver's stop", async () => {
    await updatePendingOrder({instructions: '후문으로'});

    expect(
      (await readStoredDocument('routeStops', pendingOrder.id)).instructions,
    ).toBe('후문으로');
  });

  it('keeps the pin when only the unit changes', async () => {
    await updatePendingOrder({address: `${pendingOrder.address}, 302호`});

    expect(await readOrder(pendingOrder.id)).toMatchObject(PIN);
  });

  it('moves the stop to a new address', async () => {
    await updatePendingOrder({address: '서울 송파구 토성로 52'});

    expect(
      await readStoredDocument('routeStops', pendingOrder.id),
    ).toMatchObject({lat: 37.5293, lng: 127.1156});
  });

  it.each([{address: UNKNOWN_ADDRESS}, {serviceDate: NEXT_DATE}])(
    'removes the stop after a change to %o',
    async changes => {
      await updatePendingOrder(changes);

      expect(
        await readStoredDocument('routeStops', pendingOrder.id),
      ).toBeUndefined();
    },
  );

  it('refuses a deleted order', async () => {
    await callApi('deleteOrders', {orderIds: [pendingOrder.id]});

    await expect(updatePendingOrder({label: '새 이름'})).rejects.toMatchObject({
      errorCode: 'notFound',
    });
  });
});

describe('deleteOrders', () => {
  it('closes the gap in the route', async () => {
    await callApi('deleteOrders', {orderIds: [pendingOrder.id]});

    expect(await findRoute(route.id)).toMatchObject({
      stopCount: 3,
      stops: [{seq: 1}, {seq: 2}, {seq: 3}],
    });
  });

  it('sends routeChanged once for a repeated request', async () => {
    await callApi('deleteOrders', {orderIds: [pendingOrder.id]});
    await callApi('deleteOrders', {orderIds: [pendingOrder.id]});

    expect(await readSentPushMessages(company.id)).toMatchObject([
      {type: 'routeChanged', stopCount: 1},
    ]);
  });

  it('refuses a delivered order', async () => {
    await expect(
      callApi('deleteOrders', {orderIds: [deliveredOrder.id]}),
    ).rejects.toMatchObject({errorCode: 'orderDelivered'});
  });

  it("refuses another company's manager", async () => {
    const otherCompany = await createOrderTestContext();

    await expect(
      otherCompany.callApi('deleteOrders', {orderIds: [pendingOrder.id]}),
    ).rejects.toMatchObject({errorCode: 'notFound'});
  });
});

describe('rescheduleOrders', () => {
  const rescheduleFailedOrder = () =>
    callApi('rescheduleOrders', {
      orderIds: [failedOrder.id],
      serviceDate: NEXT_DATE,
    });

  it('makes a failed order ready on serviceDate', async () => {
    await rescheduleFailedOrder();

    expect(await readOrder(failedOrder.id)).toMatchObject({
      status: 'ready',
      serviceDate: NEXT_DATE,
      driverId: null,
      failReason: null,
    });
  });

  it('appends one event to the timeline for a repeated request', async () => {
    await rescheduleFailedOrder();
    await rescheduleFailedOrder();

    const {events} = await readOrder(failedOrder.id);
    expect(events.map(event => event.type)).toEqual([
      'created',
      'assigned',
      'rescheduled',
    ]);
  });
});
