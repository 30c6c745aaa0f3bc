import {buildOperationFields} from '@dev/fixtures/buildOperationFields';
import {savePublishedRoute} from '@dev/fixtures/savePublishedRoute';
import {readStoredDocument} from '@tests/support/database';
import {createTestClient} from '@tests/support/testClient';
import {createTestCompany} from '@tests/support/testCompany';

async function prepareRoute(options) {
  const {driver} = await createTestCompany();
  const {route, orders} = await savePublishedRoute(driver, options);
  const {callApi} = await createTestClient(driver);
  return {
    orders,
    readRoute: () => readStoredDocument('routes', route.id),
    sendOperation: (name, overrides) =>
      callApi(name, {
        ...buildOperationFields(driver),
        serviceDate: route.serviceDate,
        ...overrides,
      }),
  };
}

it("startRoute keeps the time of the driver's first action", async () => {
  const {sendOperation, readRoute} = await prepareRoute();

  await sendOperation('startRoute', {queuedAt: 1000});
  await sendOperation('startRoute', {queuedAt: 2000});

  expect(await readRoute()).toMatchObject({startedAt: 1000});
});

it('finishDay returns a pending order to the dispatcher', async () => {
  const {sendOperation, orders} = await prepareRoute();

  await sendOperation('finishDay');

  expect(await readStoredDocument('orders', orders[0].id)).toMatchObject({
    status: 'ready',
    driverId: null,
  });
});

it('finishDay ends the route with its completed stops, at the time of the tap', async () => {
  const {sendOperation, readRoute} = await prepareRoute({
    orders: [{status: 'delivered'}, {}],
  });
  const queuedAt = Date.now();

  await sendOperation('finishDay', {queuedAt});

  expect(await readRoute()).toMatchObject({
    status: 'done',
    stopCount: 1,
    finishedAt: queuedAt,
  });
});
