import {sumKm} from '@domain/geo/tenths';
import type {
  DriverSettlement,
  FuelSettlement,
} from '@domain/reports/fuelSettlement';
import type {KstMonth} from '@domain/time/kst';
import type {Row} from 'write-excel-file/node';
import type {ReportContext} from '../readReportContext';
import {
  createHeaderCell,
  createNumberCell,
  createRemarksCell,
  createRow,
  createSumCell,
  createTableRow,
  createTextCell,
  createTitleCell,
  getRowRange,
  KM_FORMAT,
  KRW_FORMAT,
} from '../workbook/cells';
import type {ReportSheet} from '../workbook/writeWorkbook';
import {buildPartialNoticeRow, formatPeriod} from './sharedRows';

const COLUMN_TITLES = [
  '부서',
  '성명',
  '업무 거리(㎞)',
  '출퇴근 거리(㎞)',
  '단가(원/㎞)',
  '정산 금액(원)',
  '비고',
];
const COLUMN_WIDTHS = [11, 11, 14, 16, 16, 15, 25];

function formatRemarks({
  editedTripCount,
  overlappingTripCount,
}: DriverSettlement): string {
  return [
    editedTripCount > 0 && `수정 ${editedTripCount}건`,
    overlappingTripCount > 0 && `계기판 겹침 ${overlappingTripCount}건`,
  ]
    .filter(Boolean)
    .join(', ');
}

function buildDriverRow(
  driver: DriverSettlement,
  rateKrwPerKm: number,
  context: ReportContext,
): Row {
  return createTableRow(COLUMN_WIDTHS, [
    createTextCell(context.departmentsByDriverId.get(driver.driverId)),
    createTextCell(driver.driverName),
    createNumberCell(driver.businessKm, KM_FORMAT),
    createNumberCell(driver.commuteKm, KM_FORMAT),
    createNumberCell(rateKrwPerKm, KRW_FORMAT),
    createNumberCell(driver.amountKrw, KRW_FORMAT),
    createRemarksCell(formatRemarks(driver)),
  ]);
}

/** Builds the month's summary, with one row per driver. */
export function buildSettlementSheet(
  context: ReportContext,
  month: KstMonth,
  settlement: FuelSettlement,
): ReportSheet {
  const {company} = context;
  const heading = [
    createRow(
      createTitleCell('유류비 정산서', {
        columnSpan: COLUMN_TITLES.length,
        height: 44,
      }),
    ),
    createRow(
      createHeaderCell('회사명'),
      createTextCell(company.name, {columnSpan: 3}),
      createHeaderCell('사업자등록번호'),
      createTextCell(company.bizRegNo, {columnSpan: 2}),
    ),
    createRow(
      createHeaderCell('정산 기간'),
      createTextCell(formatPeriod(month), {columnSpan: 3}),
      createHeaderCell('정산 기준'),
      createTextCell('업무 거리 × 단가 (출퇴근·개인 운행 제외)', {
        columnSpan: 2,
      }),
    ),
    buildPartialNoticeRow(context),
  ];
  const tableHeader = [COLUMN_TITLES.map(title => createHeaderCell(title))];
  const body = settlement.drivers.map(driver =>
    buildDriverRow(driver, settlement.rateKrwPerKm, context),
  );
  const bodyRange = getRowRange([...heading, ...tableHeader], body);
  const totalRow = createRow(
    createHeaderCell('합 계', {columnSpan: 2, fontWeight: 'bold'}),
    createSumCell(settlement.businessKm, KM_FORMAT, 'C', bodyRange),
    createSumCell(
      sumKm(settlement.drivers.map(driver => driver.commuteKm)),
      KM_FORMAT,
      'D',
      bodyRange,
    ),
    createTextCell(null),
    createSumCell(settlement.amountKrw, KRW_FORMAT, 'F', bodyRange),
    createTextCell(null),
  );

  return {
    name: '정산 요약',
    columnWidths: COLUMN_WIDTHS,
    rows: [...heading, ...tableHeader, ...body, totalRow],
    repeatedRows: getRowRange(heading, tableHeader),
  };
}
