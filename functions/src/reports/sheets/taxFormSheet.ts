import {sumKm} from '@domain/geo/tenths';
import type {Vehicle} from '@domain/model/vehicle';
import type {KstMonth} from '@domain/time/kst';
import {summarizeTrips, type TripSummary} from '@domain/trips/summarizeTrips';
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
  getRowRange,
  KM_FORMAT,
  PERCENT_FORMAT,
  ROW_HEIGHT,
} from '../workbook/cells';
import type {RowRange} from '../workbook/printSetup';
import type {ReportSheet} from '../workbook/writeWorkbook';
import {formatPeriod} from './sharedRows';
import {
  buildTaxFormHeading,
  buildTaxFormTableHeader,
  TAX_FORM_TERMS,
} from './taxFormHeader';

// A date, B department, C name, D and E readings, F distance, G commute, H business, I remarks.
const COLUMN_WIDTHS = [16, 9, 9, 11, 11, 11, 12, 15, 26];

function formatRemarks({originLabel, destLabel, note}: ReportTrip): string {
  const endpoints =
    originLabel || destLabel ? `${originLabel} → ${destLabel}`.trim() : '';
  return [endpoints, note].filter(Boolean).join(' · ');
}

function buildTripRow(trip: ReportTrip, context: ReportContext): Row {
  return createTableRow(COLUMN_WIDTHS, [
    createDateCell(trip.startedAt),
    createTextCell(context.departmentsByDriverId.get(trip.driverId)),
    createTextCell(trip.driverName),
    createNumberCell(trip.odometerStartKm, KM_FORMAT),
    createNumberCell(trip.odometerEndKm, KM_FORMAT),
    createNumberCell(trip.distanceKm, KM_FORMAT),
    createNumberCell(
      trip.purpose === 'commute' ? trip.distanceKm : null,
      KM_FORMAT,
    ),
    createNumberCell(
      trip.purpose === 'business' ? trip.distanceKm : null,
      KM_FORMAT,
    ),
    createRemarksCell(formatRemarks(trip)),
  ]);
}

function buildUnrecordedRow({unrecordedKm, gapCount}: TripSummary): Row {
  return createRow(
    createTextCell('미기록 주행거리', {columnSpan: 5, height: ROW_HEIGHT}),
    createNumberCell(unrecordedKm, KM_FORMAT),
    createNumberCell(null, KM_FORMAT),
    createNumberCell(null, KM_FORMAT),
    createRemarksCell(`계기판 공백 ${gapCount}건`),
  );
}

function buildTotalRow(summary: TripSummary, bodyRange: RowRange): Row {
  return createRow(
    createHeaderCell('합 계', {columnSpan: 5, fontWeight: 'bold'}),
    createSumCell(summary.totalKm, KM_FORMAT, 'F', bodyRange),
    createSumCell(summary.commuteKm, KM_FORMAT, 'G', bodyRange),
    createSumCell(summary.businessKm, KM_FORMAT, 'H', bodyRange),
    createTextCell(null),
  );
}

function buildFooterRows(
  summary: TripSummary,
  periodTerm: string,
  totalRowNumber: number,
): Row[] {
  const {totalKm, commuteKm, businessKm, businessUsePercent} = summary;
  const style = {align: 'center', fontWeight: 'bold', height: 28} as const;
  const totalFormula = `F${totalRowNumber}`;
  const businessUseFormula = `G${totalRowNumber}+H${totalRowNumber}`;
  const shareCell =
    businessUsePercent === null
      ? createTextCell(null)
      : createNumberCell(businessUsePercent / 100, PERCENT_FORMAT, {
          ...style,
          formula: `ROUND((${businessUseFormula})/${totalFormula},3)`,
        });
  return [
    createRow(
      createTextCell(null, {columnSpan: 3, rowSpan: 2}),
      createHeaderCell(`⑪${periodTerm} 총주행 거리(㎞)`, {
        columnSpan: 3,
        height: 34,
      }),
      createHeaderCell(`⑫${periodTerm} 업무용 사용거리(㎞)`, {columnSpan: 2}),
      createHeaderCell('⑬업무사용비율(⑫/⑪)'),
    ),
    createRow(
      null,
      null,
      null,
      createNumberCell(totalKm, KM_FORMAT, {
        ...style,
        columnSpan: 3,
        formula: totalFormula,
      }),
      createNumberCell(sumKm([commuteKm, businessKm]), KM_FORMAT, {
        ...style,
        columnSpan: 2,
        formula: businessUseFormula,
      }),
      shareCell,
    ),
  ];
}

/** Builds 업무용승용차 운행기록부 for one vehicle from its logged trips, oldest first. */
export function buildTaxFormSheet(
  context: ReportContext,
  {firstMonth, lastMonth}: {firstMonth: KstMonth; lastMonth: KstMonth},
  vehicle: Vehicle,
  trips: readonly ReportTrip[],
): ReportSheet {
  const summary = summarizeTrips(trips);
  const heading = buildTaxFormHeading(
    context,
    formatPeriod(firstMonth, lastMonth),
    vehicle,
  );
  const tableHeader = buildTaxFormTableHeader();
  const body = trips.map(trip => buildTripRow(trip, context));
  if (summary.unrecordedKm > 0) {
    body.push(buildUnrecordedRow(summary));
  }
  const bodyRange = getRowRange([...heading, ...tableHeader], body);
  const footer = buildFooterRows(
    summary,
    TAX_FORM_TERMS[context.company.businessEntityType].period,
    bodyRange.lastRowNumber + 1,
  );

  return {
    name: `${vehicle.plate} ${vehicle.model}`,
    columnWidths: COLUMN_WIDTHS,
    rows: [
      ...heading,
      ...tableHeader,
      ...body,
      buildTotalRow(summary, bodyRange),
      ...footer,
    ],
    repeatedRows: getRowRange(heading, tableHeader),
  };
}
