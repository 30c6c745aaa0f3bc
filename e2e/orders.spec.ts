import {buildOrderWorkbook} from '@tests/support/buildOrderWorkbook';
import {createTestCompany} from '@tests/support/testCompany';
import {expect, test} from './support/fixtures';

test("a workbook from the browser's file chooser becomes a ready order", async ({
  openApp,
}) => {
  const {admin} = await createTestCompany();
  const page = await openApp({user: admin, path: '/orders/import'});
  const buffer = await buildOrderWorkbook({
    Delivery: [
      ['주문번호', '등록상품명', '수취인이름', '수취인전화번호', '수취인 주소'],
      ['3100001', '화분', '푸른꽃집', 1000007001, '서울 마포구 월드컵로 212'],
      ['3100001', '흙', '푸른꽃집', 1000007001, '서울 마포구 월드컵로 212'],
    ],
  });

  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', {name: 'Choose an Excel or CSV file'}).click();
  await (
    await fileChooser
  ).setFiles({name: 'DeliveryList.xlsx', mimeType: '', buffer});
  await page.getByRole('button', {name: 'Add 1 order'}).click();

  await expect(
    page.getByRole('button', {name: /푸른꽃집.*010-0000-7001.*Ready/}),
  ).toBeVisible();
});

test('a URL with a malformed order id shows the missing state', async ({
  openApp,
}) => {
  const {admin} = await createTestCompany();

  const page = await openApp({user: admin, path: '/orders/a%2Fb'});

  await expect(
    page.getByText('This order was deleted or does not exist'),
  ).toBeVisible();
});

test('a URL with an invalid date and status shows today', async ({openApp}) => {
  const {admin} = await createTestCompany();

  const page = await openApp({
    user: admin,
    path: '/orders?date=2027-02-30&status=lost',
  });

  await expect(page.getByText(/^Today · /)).toBeVisible();
});
