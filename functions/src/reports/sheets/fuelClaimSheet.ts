import type {DriverSettlement} from '@domain/reports/fuelSettlement';
import type {KstMonth} from '@domain/time/kst';
import type {Row} from 'write-excel-file/node';
import type {ReportContext} from '../readReportContext';
import type {ReportTrip} from '../readReportTrips';
import {
  createDateCell,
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
import type {RowRange} from '../workbook/printSetup';
import type {ReportSheet} from '../workbook/writeWorkbook';
import {formatPeriod} from './sharedRows';

const COLUMN_TITLES = [
  '운행일자',
  '차량 번호',
  '출발지',
  '도착지',
  '비고',
  '업무 거리(㎞)',
];
const COLUMN_WIDTHS = [16, 14, 16, 16, 20, 14];
const LABEL_STYLE = {
  columnSpan: COLUMN_TITLES.length - 1,
  fontWeight: 'bold',
} as const;
const FULL_WIDTH_STYLE = {
  columnSpan: COLUMN_TITLES.length,
  alignVertical: 'center',
  height: 32,
} as const;

interface FuelClaim {
  month: KstMonth;
  rateKrwPerKm: number;
  driver: DriverSettlement;
  businessTrips: readonly ReportTrip[];
}

function buildHeading(
  {company, departmentsByDriverId}: ReportContext,
  {month, driver}: FuelClaim,
): Row[] {
  return [
    createRow(
      createTitleCell('유류비 청구서', {...FULL_WIDTH_STYLE, height: 44}),
    ),
    createRow(
      createHeaderCell('회사명'),
      createTextCell(company.name, {columnSpan: 2}),
      createHeaderCell('청구 기간'),
      createTextCell(formatPeriod(month), {columnSpan: 2}),
    ),
    createRow(
      createHeaderCell('부서'),
      createTextCell(departmentsByDriverId.get(driver.driverId), {
        columnSpan: 2,
      }),
      createHeaderCell('성명'),
      createTextCell(driver.driverName, {columnSpan: 2}),
    ),
    [],
  ];
}

function buildTripRow(trip: ReportTrip, plate: string | undefined): Row {
  return createTableRow(COLUMN_WIDTHS, [
    createDateCell(trip.startedAt),
    createTextCell(plate),
    createTextCell(trip.originLabel),
    createTextCell(trip.destLabel),
    createRemarksCell(trip.note),
    createNumberCell(trip.distanceKm, KM_FORMAT),
  ]);
}

function buildFooter(
  {driver, rateKrwPerKm}: FuelClaim,
  bodyRange: RowRange,
): Row[] {
  const amountFormula = `ROUND(F${bodyRange.lastRowNumber + 1}*F${bodyRange.lastRowNumber + 2},0)`;
  return [
    createRow(
      createHeaderCell('업무 거리 합계(㎞)', LABEL_STYLE),
      createSumCell(driver.businessKm, KM_FORMAT, 'F', bodyRange),
    ),
    createRow(
      createHeaderCell('단가(원/㎞)', LABEL_STYLE),
      createNumberCell(rateKrwPerKm, KRW_FORMAT),
    ),
    createRow(
      createHeaderCell('청구 금액(원)', LABEL_STYLE),
      createNumberCell(driver.amountKrw, KRW_FORMAT, {
        fontWeight: 'bold',
        formula: amountFormula,
      }),
    ),
    [],
    createRow({
      ...FULL_WIDTH_STYLE,
      value: '위와 같이 유류비를 청구합니다.',
      align: 'center',
    }),
    createRow({
      ...FULL_WIDTH_STYLE,
      value: `청구인   ${driver.driverName}   (서명 또는 인)`,
      align: 'right',
    }),
  ];
}

/** Builds one driver's fuel expense claim. The amount is rounded once, on the total distance. */
export function buildFuelClaimSheet(
  context: ReportContext,
  claim: FuelClaim,
): ReportSheet {
  const platesByVehicleId = new Map(
    context.vehicles.map(({id, plate}) => [id, plate]),
  );
  const heading = buildHeading(context, claim);
  const tableHeader = [COLUMN_TITLES.map(title => createHeaderCell(title))];
  const body = claim.businessTrips.map(trip =>
    buildTripRow(trip, platesByVehicleId.get(trip.vehicleId)),
  );
  const footer = buildFooter(
    claim,
    getRowRange([...heading, ...tableHeader], body),
  );

  return {
    name: claim.driver.driverName,
    columnWidths: COLUMN_WIDTHS,
    rows: [...heading, ...tableHeader, ...body, ...footer],
    repeatedRows: getRowRange(heading, tableHeader),
  };
}
