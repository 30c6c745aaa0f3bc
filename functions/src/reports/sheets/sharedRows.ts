import {getMonthRange, toKstWallClock, type KstMonth} from '@domain/time/kst';
import type {Row} from 'write-excel-file/node';
import type {ReportContext} from '../readReportContext';

const PERIOD_DATE_FORMAT = 'YYYY. MM. DD.';

/** `2027. 01. 01. ～ 2027. 12. 31.` */
export function formatPeriod(
  firstMonth: KstMonth,
  lastMonth: KstMonth = firstMonth,
): string {
  const {startAt, endAt} = getMonthRange(firstMonth, lastMonth);
  return [startAt, endAt - 1]
    .map(instant => toKstWallClock(instant).format(PERIOD_DATE_FORMAT))
    .join(' ～ ');
}

/** Says that a driver's report is partial. For a complete report the row is blank. */
export function buildPartialNoticeRow({partialDriverName}: ReportContext): Row {
  if (partialDriverName === null) {
    return [];
  }
  return [
    {
      value: `※ 일부 자료: ${partialDriverName} 님의 운행만 담겨 있습니다. 전체 자료는 관리자가 내보낼 수 있습니다.`,
      fontWeight: 'bold',
      textColor: '#C00000',
      alignVertical: 'center',
      height: 24,
    },
  ];
}
