import {toEpochMs, toKstMonth} from '@domain/time/kst';
import {launchApp} from '@tests/support/launchApp';
import {readTaxForm} from '@tests/support/readWorkbook';
import {createReportCompany} from '@tests/support/reportCompany';

let taxForm;

// With 3 trips in a month (2 business, 1 commute), export the month.
beforeEach(async () => {
  const {admin, saveTrips} = await createReportCompany();
  const monthStartAt = toEpochMs(`${toKstMonth(Date.now())}-01`);
  await saveTrips(
    {startedAt: monthStartAt, purpose: 'business', distanceKm: 10},
    {startedAt: monthStartAt + 1, purpose: 'business', distanceKm: 20},
    {startedAt: monthStartAt + 2, purpose: 'commute', distanceKm: 10},
  );

  const app = await launchApp({user: admin});
  await app.openSection('Trip log');
  await app.press('Export');
  await app.press('Export to Excel');
  await app.findByText(/^Created 운행기록부/);
  taxForm = await readTaxForm(app.device.platform.sharing.sharedFiles[0]);
});

it('the spreadsheet has 3 rows', () => {
  expect(taxForm.trips).toMatchObject([
    {
      driverName: '김도윤',
      odometerStartKm: 10000,
      odometerEndKm: 10010,
      distanceKm: 10,
      commuteKm: null,
      businessKm: 10,
    },
    {
      driverName: '김도윤',
      odometerStartKm: 10010,
      odometerEndKm: 10030,
      distanceKm: 20,
      commuteKm: null,
      businessKm: 20,
    },
    {
      driverName: '김도윤',
      odometerStartKm: 10030,
      odometerEndKm: 10040,
      distanceKm: 10,
      commuteKm: 10,
      businessKm: null,
    },
  ]);
});

it('the spreadsheet has the required columns', () => {
  const columnTitles = taxForm.worksheet
    .getRow(12)
    .values.slice(1)
    .map(title => title.replaceAll('\n', ' '));

  expect(columnTitles).toEqual([
    '③사용일자 (요일)',
    '부서',
    '성명',
    '⑤주행 전 계기판의 거리(㎞)',
    '⑥주행 후 계기판의 거리(㎞)',
    '⑦주행거리 (㎞)',
    '⑧출·퇴근용 (㎞)',
    '⑨일반 업무용 (㎞)',
    '⑩비 고',
  ]);
});

it('the spreadsheet has the totals and the business share', () => {
  expect(taxForm.footer).toEqual({
    totalKm: 40,
    businessUseKm: 40,
    businessUseShare: 1,
  });
});
