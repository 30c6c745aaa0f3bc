import {buildOrder} from '@dev/fixtures/builders';
import {generateId} from '@domain/model/generateId';
import {readStoredDocuments, saveDocuments} from '@tests/support/database';
import {createTestClient} from '@tests/support/testClient';
import {
  createOrderTestContext,
  FIELDS,
  LIBRARY_POSITION,
  UNKNOWN_ADDRESS,
} from './orderTestSetup';

let company, driver, createOrder;

beforeEach(async () => {
  ({company, driver, createOrder} = await createOrderTestContext());
});

it('stores a found address as ready', async () => {
  expect(await createOrder()).toMatchObject({
    status: 'ready',
    ...LIBRARY_POSITION,
  });
});

it('stores an unknown address as needs_location', async () => {
  expect(await createOrder({address: UNKNOWN_ADDRESS})).toMatchObject({
    status: 'needs_location',
    lat: null,
  });
});

it('does not use an approximate position as the location', async () => {
  expect(await createOrder({address: '서울 강남구 코엑스'})).toMatchObject({
    lat: null,
    geocodeFailure: {status: 'approximate'},
  });
});

it('applies a repeated request to the first order', async () => {
  const {id} = await createOrder();

  await createOrder({orderId: id, label: '열린도서관 2층'});

  expect(await readStoredDocuments('orders', company.id)).toMatchObject([
    {label: '열린도서관 2층'},
  ]);
});

it('refuses windowEnd before windowStart', async () => {
  await expect(
    createOrder({windowStart: '14:00', windowEnd: '11:00'}),
  ).rejects.toMatchObject({errorCode: 'invalidRequest'});
});

it("refuses the id of another company's order", async () => {
  const foreignOrder = buildOrder({companyId: generateId()});
  await saveDocuments('orders', [foreignOrder]);

  await expect(createOrder({orderId: foreignOrder.id})).rejects.toMatchObject({
    errorCode: 'notFound',
  });
});

it('refuses a driver', async () => {
  const {callApi} = await createTestClient(driver);

  await expect(
    callApi('createOrder', {...FIELDS, orderId: generateId()}),
  ).rejects.toMatchObject({errorCode: 'permissionDenied'});
});
