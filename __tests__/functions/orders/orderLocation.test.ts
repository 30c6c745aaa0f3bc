import {
  createOrderTestContext,
  FIELDS,
  LIBRARY_POSITION,
  PIN,
  readOrder,
  UNKNOWN_ADDRESS,
} from './orderTestSetup';

let callApi, createOrder, orderId;

beforeEach(async () => {
  ({callApi, createOrder} = await createOrderTestContext());
  orderId = (await createOrder({address: `${UNKNOWN_ADDRESS}, 3층`})).id;
});

describe('setOrderPosition', () => {
  it("makes the company's next order to that building ready", async () => {
    await callApi('setOrderPosition', {orderId, position: PIN});

    expect(await createOrder({address: '분당구 정자일로95 B1'})).toMatchObject({
      status: 'ready',
      ...PIN,
    });
  });

  it('also locates the waiting orders to that building', async () => {
    const waitingOrder = await createOrder({address: UNKNOWN_ADDRESS});

    await callApi('setOrderPosition', {orderId, position: PIN});

    expect(await readOrder(waitingOrder.id)).toMatchObject({
      status: 'ready',
      ...PIN,
    });
  });

  it('does not save the pin for another company', async () => {
    const otherCompany = await createOrderTestContext();

    await callApi('setOrderPosition', {orderId, position: PIN});

    expect(
      (await otherCompany.createOrder({address: UNKNOWN_ADDRESS})).status,
    ).toBe('needs_location');
  });

  it("replaces the geocoder's position for later orders", async () => {
    const geocodedOrder = await createOrder();

    await callApi('setOrderPosition', {
      orderId: geocodedOrder.id,
      position: PIN,
    });

    expect(await createOrder()).toMatchObject(PIN);
  });
});

describe('correctOrderAddress', () => {
  it('makes the next order with the uncorrected text ready', async () => {
    await callApi('correctOrderAddress', {orderId, address: FIELDS.address});

    expect(await createOrder({address: UNKNOWN_ADDRESS})).toMatchObject(
      LIBRARY_POSITION,
    );
  });

  it('refuses an address that is not found', async () => {
    await expect(
      callApi('correctOrderAddress', {orderId, address: '없는길 99'}),
    ).rejects.toMatchObject({errorCode: 'addressNotFound'});
  });
});

it('geocodeOrders keeps a pin that was set after resetGeocoding', async () => {
  await callApi('resetGeocoding', {orderIds: [orderId]});
  await callApi('setOrderPosition', {orderId, position: PIN});

  await callApi('geocodeOrders', {orderIds: [orderId]});

  expect(await readOrder(orderId)).toMatchObject({status: 'ready', ...PIN});
});
