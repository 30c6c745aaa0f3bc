import {buildVehicle} from '@dev/fixtures/builders';
import {saveDocuments, updateStoredDocument} from '@tests/support/database';
import {readTaxForm, readWorkbook} from '@tests/support/readWorkbook';
import {createReportCompany, REPORT_MONTH} from '@tests/support/reportCompany';
import {createTestClient} from '@tests/support/testClient';

let company, vehicle, admin, drivers, saveTrips;

beforeEach(async () => {
  ({company, vehicle, admin, drivers, saveTrips} = await createReportCompany());
});

async function exportTripLog(overrides = {}, user = admin) {
  const {callApi} = await createTestClient(user);
  return callApi('exportTripLog', {
    firstMonth: REPORT_MONTH,
    lastMonth: REPORT_MONTH,
    vehicleId: vehicle.id,
    ...overrides,
  });
}

async function exportTaxForm(overrides, user) {
  return readTaxForm(await exportTripLog(overrides, user));
}

describe('rows', () => {
  it('writes a trip with numeric readings', async () => {
    await updateStoredDocument('members', drivers[0].id, {
      department: '배송팀',
    });
    await saveTrips({
      distanceKm: 3.2,
      originLabel: '물류센터',
      destLabel: '역삼동',
      note: '납품',
    });

    expect((await exportTaxForm()).trips).toEqual([
      {
        date: '2026-03-02',
        department: '배송팀',
        driverName: '김도윤',
        odometerStartKm: 10000,
        odometerEndKm: 10003.2,
        distanceKm: 3.2,
        commuteKm: null,
        businessKm: 3.2,
        remarks: '물류센터 → 역삼동 · 납품',
      },
    ]);
  });

  it('leaves both business columns empty for a personal trip', async () => {
    await saveTrips({purpose: 'personal'});

    expect((await exportTaxForm()).trips).toMatchObject([
      {distanceKm: 10, commuteKm: null, businessKm: null},
    ]);
  });

  it.each([{deleted: true}, {status: 'recording'}])(
    'omits a trip with %j',
    async overrides => {
      await saveTrips(overrides);

      expect((await exportTaxForm()).trips).toEqual([]);
    },
  );

  it('keeps a note of =1+1 as text', async () => {
    await saveTrips({note: '=1+1'});

    expect((await exportTaxForm()).worksheet.getCell('I13').value).toBe('=1+1');
  });

  it('makes a row high enough for each line of a note', async () => {
    await saveTrips({originLabel: '', destLabel: '', note: 'A\nB\nC\nD'});

    expect((await exportTaxForm()).worksheet.getRow(13).height).toBe(67);
  });

  it('stays readable with markup and a control character in a note', async () => {
    await saveTrips({note: '<b>&\u0008'});

    expect((await exportTaxForm()).trips[0].remarks).toContain('<b>&');
  });

  it.each([
    ['2026-01', '2026-01-31'],
    ['2026-02', '2026-02-01'],
  ])('splits trips at Korean midnight for %s', async (month, expectedDate) => {
    await saveTrips(
      {startedAt: Date.parse('2026-01-31T23:50:00+09:00')},
      {startedAt: Date.parse('2026-02-01T00:10:00+09:00')},
    );

    expect(
      (await exportTaxForm({firstMonth: month, lastMonth: month})).trips,
    ).toMatchObject([{date: expectedDate}]);
  });
});

describe('totals', () => {
  it('counts commuting as business use and personal trips in the total', async () => {
    await saveTrips(
      {distanceKm: 10},
      {distanceKm: 20},
      {purpose: 'commute'},
      {purpose: 'personal'},
    );

    expect((await exportTaxForm()).footer).toEqual({
      totalKm: 50,
      businessUseKm: 40,
      businessUseShare: 0.8,
    });
  });

  it('gives commute and general business km separately above the footer', async () => {
    await saveTrips({distanceKm: 0.1}, {distanceKm: 0.2}, {purpose: 'commute'});

    expect((await exportTaxForm()).rows.at(-3)).toEqual([
      '합 계',
      null,
      null,
      null,
      null,
      10.3,
      10,
      0.3,
      null,
    ]);
  });

  it('writes all gaps as one line of unrecorded km', async () => {
    await saveTrips({odometerGapKm: 5}, {odometerGapKm: 15});

    expect((await exportTaxForm()).rows.at(-4)).toEqual([
      '미기록 주행거리',
      null,
      null,
      null,
      null,
      20,
      null,
      null,
      '계기판 공백 2건',
    ]);
  });

  it('lowers the share by unrecorded km', async () => {
    await saveTrips({distanceKm: 10, odometerGapKm: 30});

    expect((await exportTaxForm()).footer).toEqual({
      totalKm: 40,
      businessUseKm: 10,
      businessUseShare: 0.25,
    });
  });

  it('shows no share for an empty month', async () => {
    expect((await exportTaxForm()).footer).toEqual({
      totalKm: 0,
      businessUseKm: 0,
      businessUseShare: null,
    });
  });
});

describe('layout', () => {
  it('names the company, the vehicle and the period', async () => {
    const {rows} = await exportTaxForm({
      firstMonth: '2026-01',
      lastMonth: '2026-12',
    });

    expect(rows.flat()).toEqual(
      expect.arrayContaining([
        '법인명',
        '한결물류',
        '123-45-67891',
        '포터 II',
        '12가3456',
        '사업연도',
        '2026. 01. 01.\n～\n2026. 12. 31.',
      ]),
    );
  });

  it("uses a sole proprietor's terms", async () => {
    await updateStoredDocument('companies', company.id, {
      businessEntityType: 'soleProprietor',
    });

    expect((await exportTaxForm()).rows.flat()).toEqual(
      expect.arrayContaining([
        '상호명',
        '과세기간',
        '⑪과세기간 총주행 거리(㎞)',
      ]),
    );
  });

  it('merges the three header rows', async () => {
    expect((await exportTaxForm()).worksheet.model.merges).toEqual(
      expect.arrayContaining(['A10:A12', 'B10:C10', 'D10:I10', 'G11:H11']),
    );
  });

  it('prints on A4, one page wide, with repeated headers', async () => {
    expect((await exportTaxForm()).worksheet.pageSetup).toMatchObject({
      paperSize: 9,
      fitToPage: true,
      fitToWidth: 1,
      fitToHeight: 0,
      printTitlesRow: '10:12',
    });
  });

  it('prints the sheet name and the page number on each page', async () => {
    const {worksheet} = await exportTaxForm();

    expect(worksheet.headerFooter.oddFooter).toBe('&L&A&R&P / &N');
  });

  it('makes a valid file name from the model 포터[냉동]/1톤', async () => {
    await updateStoredDocument('vehicles', vehicle.id, {
      model: '포터[냉동]/1톤',
    });

    expect((await exportTripLog()).fileName).toBe(
      '운행기록부_12가3456 포터 냉동 1톤_2026-03.xlsx',
    );
  });
});

describe('selection', () => {
  async function exportSheetNames() {
    const sheets = await readWorkbook(await exportTripLog({vehicleId: null}));
    return sheets.map(sheet => sheet.name);
  }

  it('writes one sheet per vehicle', async () => {
    await saveDocuments('vehicles', [
      buildVehicle({companyId: company.id, plate: '34나7812', model: '레이'}),
    ]);

    expect(await exportSheetNames()).toEqual([
      '12가3456 포터 II',
      '34나7812 레이',
    ]);
  });

  it('includes a deleted vehicle that has trips in the period', async () => {
    await saveTrips({});
    await updateStoredDocument('vehicles', vehicle.id, {deleted: true});

    expect(await exportSheetNames()).toEqual(['12가3456 포터 II']);
  });

  it('refuses a company without vehicles', async () => {
    await updateStoredDocument('vehicles', vehicle.id, {deleted: true});

    await expect(exportSheetNames()).rejects.toMatchObject({
      errorCode: 'noVehicleToExport',
    });
  });

  it.each(['2027-03', '2026-02'])(
    'refuses lastMonth %s for firstMonth 2026-03',
    async lastMonth => {
      await expect(exportTripLog({lastMonth})).rejects.toMatchObject({
        errorCode: 'invalidRequest',
      });
    },
  );

  it('gives a driver only their own rows', async () => {
    await saveTrips({}, {driverId: drivers[1].id, driverName: '박서준'});

    expect((await exportTaxForm({}, drivers[0])).trips).toMatchObject([
      {driverName: '김도윤'},
    ]);
  });

  it("says that a driver's export is partial", async () => {
    expect((await exportTaxForm({}, drivers[0])).rows[3][0]).toContain(
      '일부 자료: 김도윤',
    );
  });
});
