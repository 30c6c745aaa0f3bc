import {updateStoredDocument} from '@tests/support/database';
import {readWorkbook} from '@tests/support/readWorkbook';
import {createReportCompany, REPORT_MONTH} from '@tests/support/reportCompany';
import {createTestClient} from '@tests/support/testClient';

let company, admin, driver;

beforeEach(async () => {
  const reportCompany = await createReportCompany();
  ({company, admin, driver} = reportCompany);
  await reportCompany.saveTrips(
    {distanceKm: 10, originLabel: '물류센터', destLabel: '역삼동'},
    {distanceKm: 20, status: 'edited'},
    {distanceKm: 10, purpose: 'commute'},
    {distanceKm: 99, deleted: true},
    {
      distanceKm: 4.2,
      driverId: reportCompany.drivers[1].id,
      driverName: '박서준',
    },
  );
});

async function callAs(user, name) {
  const {callApi} = await createTestClient(user);
  return callApi(name, {month: REPORT_MONTH});
}

describe('getFuelSettlement', () => {
  it('gives a manager one row per driver', async () => {
    expect((await callAs(admin, 'getFuelSettlement')).drivers).toMatchObject([
      {driverName: '김도윤', businessKm: 30, commuteKm: 10, amountKrw: 7500},
      {driverName: '박서준', businessKm: 4.2, commuteKm: 0, amountKrw: 1050},
    ]);
  });

  it('gives a driver only their own row and total', async () => {
    expect(await callAs(driver, 'getFuelSettlement')).toMatchObject({
      amountKrw: 7500,
      drivers: [{driverName: '김도윤'}],
    });
  });

  it("keeps a month's amounts when a later month has a new rate", async () => {
    await updateStoredDocument('companies', company.id, {
      fuelRates: [
        ...company.fuelRates,
        {effectiveMonth: '2026-04', rateKrwPerKm: 300},
      ],
    });

    expect(await callAs(admin, 'getFuelSettlement')).toMatchObject({
      rateKrwPerKm: 250,
      amountKrw: 8550,
    });
  });
});

describe('exportFuelSettlement', () => {
  async function exportSheets(user) {
    return readWorkbook(await callAs(user, 'exportFuelSettlement'));
  }

  it('has the summary and one claim per driver', async () => {
    expect((await exportSheets(admin)).map(sheet => sheet.name)).toEqual([
      '정산 요약',
      '김도윤',
      '박서준',
    ]);
  });

  it('gives a driver only their own claim', async () => {
    expect((await exportSheets(driver)).map(sheet => sheet.name)).toEqual([
      '정산 요약',
      '김도윤',
    ]);
  });

  it('totals the drivers in the summary', async () => {
    const [summary] = await exportSheets(admin);

    expect(summary.rows.slice(-3)).toEqual([
      [null, '김도윤', 30, 10, 250, 7500, '수정 1건'],
      [null, '박서준', 4.2, 0, 250, 1050, null],
      ['합 계', null, 34.2, 10, null, 8550, null],
    ]);
  });

  it('lists the business trips, their total, the rate and the amount in a claim', async () => {
    const [, claim] = await exportSheets(admin);

    expect(claim.rows.slice(5, 10).map(row => row[5])).toEqual([
      10, 20, 30, 250, 7500,
    ]);
  });
});
