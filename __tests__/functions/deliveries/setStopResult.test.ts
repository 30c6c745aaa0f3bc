import {buildStopResultRequest} from '@dev/fixtures/buildStopResultRequest';
import {savePublishedRoute} from '@dev/fixtures/savePublishedRoute';
import {MS_PER_HOUR} from '@domain/time/units';
import {readStoredDocument} from '@tests/support/database';
import {createTestClient} from '@tests/support/testClient';
import {createTestCompany, createTestMember} from '@tests/support/testCompany';

let company;
let route;
let stop;
let callApi;

beforeEach(async () => {
  const testCompany = await createTestCompany();
  company = testCompany.company;
  ({route} = await savePublishedRoute(testCompany.driver, {stopCount: 1}));
  [stop] = route.stops;
  ({callApi} = await createTestClient(testCompany.driver));
});

const reportResult = overrides =>
  callApi('setStopResult', buildStopResultRequest(stop, overrides));
const readOrder = () => readStoredDocument('orders', stop.orderId);
const readStop = () => readStoredDocument('routeStops', stop.id);
const readRoute = () => readStoredDocument('routes', route.id);

it('stores the time of the tap on the stop and its order', async () => {
  const queuedAt = Date.now() - MS_PER_HOUR;

  await reportResult({queuedAt});

  expect(await readStop()).toMatchObject({
    status: 'delivered',
    completedAt: queuedAt,
  });
  expect(await readOrder()).toMatchObject({
    status: 'delivered',
    deliveredAt: queuedAt,
  });
});

it('stores no completedAt in the future', async () => {
  await reportResult({queuedAt: Date.now() + MS_PER_HOUR});

  expect((await readStop()).completedAt).toBeLessThanOrEqual(Date.now());
});

it('stores failReason on the order', async () => {
  await reportResult({status: 'failed', failReason: ' 부재 '});

  expect(await readOrder()).toMatchObject({
    status: 'failed',
    failReason: '부재',
  });
});

it('refuses a failure with a blank failReason', async () => {
  await expect(
    reportResult({status: 'failed', failReason: ' '}),
  ).rejects.toMatchObject({errorCode: 'invalidRequest'});
});

it('finishes the route with its last stop', async () => {
  await reportResult();

  expect(await readRoute()).toMatchObject({status: 'done'});
});

it('reopens the order and the route on undo', async () => {
  await reportResult();

  await reportResult({status: 'pending'});

  expect(await readOrder()).toMatchObject({
    status: 'assigned',
    deliveredAt: null,
  });
  expect(await readRoute()).toMatchObject({
    status: 'published',
    finishedAt: null,
  });
});

it('does not apply a repeated operation again', async () => {
  await reportResult({operationId: 'first'});
  await reportResult({status: 'pending'});

  await reportResult({operationId: 'first'});

  expect(await readStop()).toMatchObject({status: 'pending'});
});

it('refuses a driver that the order was not published to', async () => {
  const otherDriver = await createTestMember(company);
  ({callApi} = await createTestClient(otherDriver));

  await expect(reportResult({ownerUid: otherDriver.id})).rejects.toMatchObject({
    errorCode: 'permissionDenied',
  });
});

it("treats another company's order as missing", async () => {
  const {admin: otherAdmin} = await createTestCompany();
  ({callApi} = await createTestClient(otherAdmin));

  await expect(reportResult({ownerUid: otherAdmin.id})).rejects.toMatchObject({
    errorCode: 'notFound',
  });
});
