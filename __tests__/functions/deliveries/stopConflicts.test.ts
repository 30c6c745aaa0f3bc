import {buildStopResultRequest} from '@dev/fixtures/buildStopResultRequest';
import {savePublishedRoute} from '@dev/fixtures/savePublishedRoute';
import {readSentPushMessages} from '@dev/functions/fakePushSender';
import {addDays} from '@domain/time/kst';
import {readStoredDocument} from '@tests/support/database';
import {reassignStop} from '@tests/support/reassignStop';
import {createTestClient} from '@tests/support/testClient';
import {createTestCompany} from '@tests/support/testCompany';

const FAILURE = {status: 'failed', failReason: '부재'};

let driver;
let otherDriver;
let otherRoute;
let stop;
let callAsAdmin;

beforeEach(async () => {
  const {admin, drivers} = await createTestCompany({driverCount: 2});
  [driver, otherDriver] = drivers;
  [stop] = (await savePublishedRoute(driver, {stopCount: 1})).route.stops;
  otherRoute = (await savePublishedRoute(otherDriver, {stopCount: 2})).route;
  callAsAdmin = (await createTestClient(admin)).callApi;
});

async function reportResult(reporter, overrides) {
  const {callApi} = await createTestClient(reporter);
  await callApi(
    'setStopResult',
    buildStopResultRequest(stop, {ownerUid: reporter.id, ...overrides}),
  );
}

const readOrder = () => readStoredDocument('orders', stop.orderId);
const readStop = () => readStoredDocument('routeStops', stop.id);

describe('after the stop was moved to another driver', () => {
  beforeEach(() => reassignStop(callAsAdmin, stop, otherDriver));

  it("a delivery takes the stop back from that driver's route", async () => {
    await reportResult(driver);

    expect(await readStop()).toMatchObject({
      status: 'delivered',
      routeId: stop.routeId,
    });
    expect(await readStoredDocument('routes', otherRoute.id)).toMatchObject({
      stopCount: 2,
    });
  });

  it('a delivery notifies that driver', async () => {
    await reportResult(driver);

    expect(await readSentPushMessages(driver.companyId)).toContainEqual(
      expect.objectContaining({driverId: otherDriver.id, stopCount: 2}),
    );
  });

  it("a delivery overrides that driver's failure", async () => {
    await reportResult(otherDriver, FAILURE);

    await reportResult(driver);

    expect(await readOrder()).toMatchObject({
      status: 'delivered',
      failReason: null,
    });
  });

  it('the first of two deliveries is kept', async () => {
    await reportResult(otherDriver);

    await reportResult(driver);

    expect(await readOrder()).toMatchObject({
      status: 'delivered',
      driverId: otherDriver.id,
    });
  });

  it('a failure only joins the timeline', async () => {
    await reportResult(driver, FAILURE);

    const order = await readOrder();
    expect(order).toMatchObject({status: 'assigned', driverId: otherDriver.id});
    expect(order.events.at(-1)).toMatchObject({
      type: 'failed',
      driverName: '김도윤',
    });
  });

  it("an undo leaves that driver's delivery", async () => {
    await reportResult(otherDriver);

    await reportResult(driver, {status: 'pending'});

    expect(await readOrder()).toMatchObject({status: 'delivered'});
  });
});

describe('after the order was deleted', () => {
  beforeEach(() => callAsAdmin('deleteOrders', {orderIds: [stop.orderId]}));

  it('a delivery restores the order and its stop', async () => {
    await reportResult(driver);

    expect(await readOrder()).toMatchObject({
      status: 'delivered',
      deleted: false,
    });
    expect(await readStop()).toMatchObject({status: 'delivered', seq: 1});
  });

  it('a failure leaves it deleted', async () => {
    await reportResult(driver, FAILURE);

    expect(await readOrder()).toMatchObject({deleted: true});
  });
});

it('a delivery returns a rescheduled order to the date of its route', async () => {
  await callAsAdmin('rescheduleOrders', {
    orderIds: [stop.orderId],
    serviceDate: addDays(stop.serviceDate, 1),
  });

  await reportResult(driver);

  expect(await readOrder()).toMatchObject({
    status: 'delivered',
    serviceDate: stop.serviceDate,
  });
});

it('accepts a failure that was queued before the driver was deactivated', async () => {
  const queuedAt = Date.now() - 1;
  await callAsAdmin('deactivateMember', {memberId: driver.id});

  await reportResult(driver, {...FAILURE, queuedAt});

  expect(await readOrder()).toMatchObject(FAILURE);
});
