import {savePublishedRoute} from '@dev/fixtures/savePublishedRoute';
import {addDays, toEpochMs, toKstDate} from '@domain/time/kst';
import {captureConnectionStates} from '../support/captureConnectionStates';
import {getDevPanel} from '../support/devPanel';
import {expect, test} from '../support/fixtures';
import {saveRoutesInProgress} from '../support/saveRoutesInProgress';
import {
  captureState,
  captureVariants,
  seedTestCompany,
} from '../support/screenshots';

const pressButton = (page, name) =>
  page.getByRole('button', {name, exact: true}).last().click();

async function openToday(openApp) {
  const company = await seedTestCompany();
  const [route] = await saveRoutesInProgress(company);
  const [driver] = company.drivers;
  const page = await openApp({user: driver, isPhone: true});
  await expect(page.getByText('위치 공유 중')).toBeVisible();
  return {page, driver, route};
}

test('today while recording', async ({openApp}) => {
  const {page, driver} = await openToday(openApp);
  await pressButton(page, '운행 시작');
  await expect(page.getByRole('button', {name: '운행 종료'})).toBeVisible();
  await getDevPanel(page).drive('3.2 km');
  // The elapsed time would keep two frames from being equal.
  await page.clock.setFixedTime(Date.now());
  await captureVariants(page, 'today', driver);

  await pressButton(page, '메뉴 열기');
  await captureState(page, 'today-drawer');
  await page.getByRole('navigation').getByText('오늘 업무 마치기').click();
  await captureState(page, 'today-finish-sheet');
});

test('today sheets', async ({openApp}) => {
  const {page, route} = await openToday(openApp);
  await pressButton(page, new RegExp(route.stops[3].label));
  await captureState(page, 'today-stop-sheet');
  await pressButton(page, '실패');
  await page.getByRole('radio', {name: '부재'}).click();
  await captureState(page, 'today-failure-sheet');
  await pressButton(page, '취소');

  await pressButton(page, '길안내');
  await captureState(page, 'today-navigation-sheet');
  await pressButton(page, '닫기');

  await pressButton(page, '위치 공유 중');
  await captureState(page, 'today-sharing-sheet');
  await pressButton(page, '닫기');

  await pressButton(page, '지도 크게 보기');
  await captureState(page, 'today-full-map');
});

test('today offline and finished', async ({openApp}) => {
  const {page} = await openToday(openApp);
  const devPanel = getDevPanel(page);
  await devPanel.setSetting('Never');
  await captureState(page, 'today-location-denied');
  await devPanel.setSetting('Always');

  await devPanel.setSetting('Airplane mode');
  await pressButton(page, '배송 완료');
  await captureState(page, 'today-unsent-result');

  await pressButton(page, '오늘 업무 마치기');
  await pressButton(page, '마치기');
  await expect(page.getByText('업무를 마쳤습니다')).toBeHidden();
  await captureState(page, 'today-finished');
});

test('today without a connection', async ({openApp}) => {
  const {page} = await openToday(openApp);
  await expect(page.getByTestId('map-loading')).toBeHidden();
  await captureConnectionStates(page, 'today');
});

test('today without a route', async ({openApp}) => {
  const [driver] = (await seedTestCompany()).drivers;
  const serviceDate = addDays(toKstDate(Date.now()), 1);
  await savePublishedRoute(driver, {
    stopCount: 9,
    route: {serviceDate, departureAt: toEpochMs(serviceDate, '09:00')},
  });
  const page = await openApp({user: driver, isPhone: true});
  await expect(page.getByText('오늘 배송이 없습니다')).toBeVisible();
  await captureState(page, 'today-empty');
});
