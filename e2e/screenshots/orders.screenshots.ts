import {buildOrder} from '@dev/fixtures/builders';
import {PUBLIC_BUILDINGS} from '@dev/fixtures/publicBuildings';
import {savePublishedRoute} from '@dev/fixtures/savePublishedRoute';
import {addDays, toKstDate} from '@domain/time/kst';
import {MS_PER_HOUR} from '@domain/time/units';
import {buildOrderWorkbook} from '@tests/support/buildOrderWorkbook';
import {saveDocuments, updateStoredDocument} from '@tests/support/database';
import {createTestCompany} from '@tests/support/testCompany';
import {captureConnectionStates} from '../support/captureConnectionStates';
import {expect, test} from '../support/fixtures';
import {captureState, captureVariants} from '../support/screenshots';

async function createKoreanCompany() {
  const testCompany = await createTestCompany();
  await updateStoredDocument('members', testCompany.admin.id, {language: 'ko'});
  return testCompany;
}

function buildBuildingOrders(companyId, startIndex, endIndex, overrides) {
  return PUBLIC_BUILDINGS.slice(startIndex, endIndex).map(
    ({name, address, position}, index) =>
      buildOrder({
        ...position,
        companyId,
        label: name,
        address,
        phoneNumber: `010-0000-${1001 + index}`,
        ...overrides,
      }),
  );
}

/** Stores a day in progress, with an order of each status. */
async function createBusyCompany() {
  const {company, admin, driver} = await createKoreanCompany();
  const now = Date.now();
  const driverName = driver.name;
  const {orders} = await savePublishedRoute(driver, {
    orders: [
      {status: 'delivered', deliveredAt: now - MS_PER_HOUR},
      {
        status: 'failed',
        failReason: '부재',
        phoneNumber: '010-0000-2001',
        instructions: '1층 안내 데스크에 맡겨 주세요',
        events: [
          {type: 'created', occurredAt: now - 3 * MS_PER_HOUR},
          {type: 'assigned', occurredAt: now - 2 * MS_PER_HOUR, driverName},
          {type: 'failed', occurredAt: now, driverName, failReason: '부재'},
        ],
      },
      {windowStart: '14:00', windowEnd: '16:00'},
      {},
    ],
  });
  const unlocated = {
    companyId: company.id,
    status: 'needs_location',
    lat: null,
    lng: null,
  };
  await saveDocuments('orders', [
    ...buildBuildingOrders(company.id, 13, 23),
    ...buildBuildingOrders(company.id, 23, 24, {
      serviceDate: addDays(toKstDate(now), -1),
    }),
    buildOrder({
      ...unlocated,
      label: '새봄약국',
      address: '서초역 근처 새봄빌딩',
    }),
    buildOrder({...unlocated, label: '푸른꽃집', address: '양재 꽃시장 나동'}),
  ]);
  return {admin, failedOrder: orders[1]};
}

function pressButton(page, name) {
  return page.getByRole('button', {name}).last().click();
}

test('order list', async ({openApp}) => {
  const {admin} = await createBusyCompany();
  const page = await openApp({user: admin, path: '/orders'});
  await expect(page.getByText('오늘로 옮기기')).toBeVisible();
  await captureVariants(page, 'orders', admin);

  await pressButton(page, '한꺼번에 처리');
  await captureState(page, 'orders-bulk-sheet');
  await pressButton(page, '닫기');

  await pressButton(page, '주문 검색');
  await page.getByRole('textbox').fill('없는 가게');
  await captureState(page, 'orders-no-match');
  await pressButton(page, '검색 닫기');

  await captureConnectionStates(page, 'orders');
});

test('orders that need a location', async ({openApp}) => {
  const {admin} = await createBusyCompany();
  const page = await openApp({user: admin, path: '/orders'});
  await pressButton(page, '새봄약국');
  await captureVariants(page, 'order-location-sheet', admin);

  await pressButton(page, '지도에서 선택');
  await captureVariants(page, 'order-locations', admin);

  await pressButton(page, '주소 수정');
  await pressButton(page, '다시 찾기');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureState(page, 'order-address-sheet-error');
  await pressButton(page, '닫기');

  await captureConnectionStates(page, 'order-locations');
});

test('order detail', async ({openApp}) => {
  const {admin, failedOrder} = await createBusyCompany();
  const page = await openApp({user: admin, path: `/orders/${failedOrder.id}`});
  await expect(page.getByText('진행 내역')).toBeVisible();
  await captureVariants(page, 'order-detail', admin);

  await pressButton(page, '배송일 변경');
  await captureState(page, 'order-reschedule-sheet');
  await pressButton(page, '취소');
  await pressButton(page, '주문 삭제');
  await captureState(page, 'order-delete-sheet');
  await pressButton(page, '취소');

  await captureConnectionStates(page, 'order-detail');
});

test('order form', async ({openApp}) => {
  const {admin} = await createKoreanCompany();
  const page = await openApp({user: admin, path: '/orders'});
  await expect(page.getByText('이 날짜에는 주문이 없습니다')).toBeVisible();
  await captureState(page, 'orders-empty');

  await pressButton(page, '주문 추가');
  await page.getByLabel('받는 분').fill('강남구보건소');
  await page.getByLabel('시작 시간').fill('14:00');
  await page.getByLabel('종료 시간').fill('11:00');
  await pressButton(page, '저장');
  await captureVariants(page, 'order-form-error', admin);

  await page.getByLabel('주소').fill('서울 강남구 선릉로 668, 2층');
  await page.getByLabel('희망 종료 시간', {exact: true}).fill('16:00');
  await pressButton(page, '저장');
  await expect(page.getByText('진행 내역')).toBeVisible();
  await captureState(page, 'order-created');

  await pressButton(page, '계속 추가');
  await page.getByLabel('받는 분').fill('새봄약국');
  await page.getByLabel('주소').fill('서초역 근처 새봄빌딩');
  await pressButton(page, '저장');
  await expect(page.getByText('주소를 찾지 못했습니다')).toBeVisible();
  await captureState(page, 'order-created-without-location');
});

test('order import', async ({openApp}) => {
  const {admin} = await createKoreanCompany();
  const page = await openApp({user: admin, path: '/orders/import'});
  await expect(page.getByLabel('주문 붙여넣기')).toBeVisible();
  await captureVariants(page, 'order-import', admin);

  async function chooseFile(name, buffer) {
    const fileChooser = page.waitForEvent('filechooser');
    await pressButton(page, '파일 선택');
    await (await fileChooser).setFiles({name, buffer, mimeType: ''});
  }

  await chooseFile('주문.xls', Buffer.from('<html><table></table></html>'));
  await expect(page.getByRole('alert')).toBeVisible();
  await captureState(page, 'order-import-error');

  const rows = [
    ['주문자명', '주소'],
    ['푸른꽃집', '서울 강남구 테헤란로 152'],
  ];
  await chooseFile(
    '1월 주문.xlsx',
    await buildOrderWorkbook({오전: rows, 오후: rows}),
  );
  await expect(page.getByRole('button', {name: '적용'})).toBeVisible();
  await captureVariants(page, 'order-import-columns', admin);
  await pressButton(page, '취소');

  await chooseFile(
    '주간 배송.xlsx',
    await buildOrderWorkbook({
      주문: [
        ['받는 분', '주소', '배송희망일'],
        ['푸른꽃집', '서울 강남구 테헤란로 152', '2020-03-01'],
        ['달빛서점', '서울 마포구 월드컵로 212'],
      ],
    }),
  );
  await expect(page.getByText('배송일이 다른 1건 제외')).toBeVisible();
  await captureState(page, 'order-import-other-date');
  await pressButton(page, '다시 입력');

  const lines = PUBLIC_BUILDINGS.map(
    ({name, address}) => `${name}, ${address}`,
  );
  await page
    .getByLabel('주문 붙여넣기')
    .fill([...lines, '푸른꽃집', lines[0]].join('\n'));
  await pressButton(page, '미리 보기');
  await expect(page.getByText('주소가 없습니다.')).toBeVisible();
  await captureVariants(page, 'order-import-preview', admin);

  // The second batch of lookups gets no response, which holds the progress at one half.
  let lookupCount = 0;
  await page.route('**/api', route => {
    const isLookup = route.request().postData()?.includes('geocodeOrders');
    return isLookup && ++lookupCount > 1 ? undefined : route.continue();
  });
  await pressButton(page, '주문 40건 등록');
  await expect(page.getByText('20 / 40')).toBeVisible();
  await captureState(page, 'orders-geocoding');
});
