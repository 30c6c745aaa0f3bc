import {markDuplicates} from './findDuplicates';

const ORDER = {
  rowNumber: 1,
  label: '푸른꽃집',
  address: '서울 마포구 월드컵로 212',
  externalOrderId: null,
};
const NUMBERED_ORDER = {...ORDER, externalOrderId: '1'};

function listDuplicates(orders, storedOrders) {
  return markDuplicates(orders, {
    importedOrders: [],
    ordersOfDate: [],
    ...storedOrders,
  }).map(order => order.duplicate);
}

it('marks a repeated row with the number of the first', () => {
  expect(listDuplicates([ORDER, {...ORDER, rowNumber: 2}])).toEqual([
    null,
    {type: 'repeatedRow', rowNumber: 1},
  ]);
});

it('does not mark two order numbers for one recipient', () => {
  expect(
    listDuplicates([NUMBERED_ORDER, {...ORDER, externalOrderId: '2'}]),
  ).toEqual([null, null]);
});

it('marks an order that the date already has', () => {
  expect(listDuplicates([ORDER], {ordersOfDate: [ORDER]})).toEqual([
    {type: 'existingOrder'},
  ]);
});

it('marks an imported order number whose address was corrected since', () => {
  const importedOrders = [
    {...NUMBERED_ORDER, address: '서울 마포구 월드컵로 240'},
  ];

  expect(listDuplicates([NUMBERED_ORDER], {importedOrders})).toEqual([
    {type: 'alreadyImported'},
  ]);
});

it('does not mark a reused order number with another recipient and building', () => {
  const importedOrders = [
    {...NUMBERED_ORDER, label: '달빛서점', address: '서울 중구 세종대로 110'},
  ];

  expect(listDuplicates([NUMBERED_ORDER], {importedOrders})).toEqual([null]);
});
