import {generateId} from '@domain/model/generateId';
import {buildOrderWorkbook} from '@tests/support/buildOrderWorkbook';
import {readStoredDocuments} from '@tests/support/database';
import {
  createOrderTestContext,
  FIELDS,
  SERVICE_DATE,
  UNKNOWN_ADDRESS,
} from './orderTestSetup';

const ROW = {...FIELDS, rowNumber: 1, externalOrderId: null};
const NUMBERED_ROW = {...ROW, externalOrderId: 'A-1'};

let company, callApi, createOrder;

beforeEach(async () => {
  ({company, callApi, createOrder} = await createOrderTestContext());
});

function importOrders(orders, importId = generateId()) {
  return callApi('importOrders', {importId, serviceDate: SERVICE_DATE, orders});
}

function readOrders() {
  return readStoredDocuments('orders', company.id);
}

it('stores an order at a saved address as ready', async () => {
  await createOrder();

  await importOrders([ROW]);

  expect(await readOrders()).toMatchObject([
    {status: 'ready'},
    {status: 'ready'},
  ]);
});

it('leaves other addresses to geocodeOrders', async () => {
  await importOrders([ROW, {...ROW, rowNumber: 2, address: UNKNOWN_ADDRESS}]);

  await callApi('geocodeOrders', {
    orderIds: (await readOrders()).map(order => order.id),
  });

  expect(await readOrders()).toMatchObject([
    {status: 'ready'},
    {status: 'needs_location'},
  ]);
});

it('creates no second copy for a repeated request', async () => {
  const importId = generateId();

  await importOrders([ROW], importId);
  await importOrders([ROW], importId);

  expect(await readOrders()).toHaveLength(1);
});

it('skips an order number of an earlier import', async () => {
  await importOrders([NUMBERED_ROW]);

  expect(await importOrders([NUMBERED_ROW])).toEqual({importedCount: 0});
});

it('skips an imported order number that sorts after many other imported ones', async () => {
  const buildRows = numbers =>
    [...numbers].map((externalOrderId, rowNumber) => ({
      ...ROW,
      externalOrderId,
      rowNumber,
    }));
  await importOrders(buildRows('BCDEFGHIJK'));

  expect(await importOrders(buildRows('AK'))).toEqual({importedCount: 1});
});

it('imports the order number of a deleted order again', async () => {
  await importOrders([NUMBERED_ROW]);
  await callApi('deleteOrders', {
    orderIds: (await readOrders()).map(order => order.id),
  });

  expect(await importOrders([NUMBERED_ROW])).toEqual({importedCount: 1});
});

it("accepts an order number's second address in a later request of the same import", async () => {
  const importId = generateId();
  await importOrders([NUMBERED_ROW], importId);

  await importOrders(
    [{...NUMBERED_ROW, rowNumber: 2, address: UNKNOWN_ADDRESS}],
    importId,
  );

  expect(await readOrders()).toHaveLength(2);
});

it('previewOrderFile marks an order number that was imported for another date', async () => {
  await importOrders([NUMBERED_ROW]);
  const workbook = await buildOrderWorkbook({
    주문: [
      ['주문번호', '수취인명', '주소'],
      ['A-1', ROW.label, ROW.address],
    ],
  });

  const {orders} = await callApi('previewOrderFile', {
    serviceDate: '2027-03-03',
    fileName: 'orders.xlsx',
    base64: workbook.toString('base64'),
  });

  expect(orders).toMatchObject([{duplicate: {type: 'alreadyImported'}}]);
});
