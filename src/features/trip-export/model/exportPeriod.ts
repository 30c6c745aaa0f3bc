import {MAX_EXPORT_MONTH_COUNT} from '@domain/api/reports';
import {addMonths, getYear, type KstMonth} from '@domain/time/kst';

export const PERIOD_MODES = ['month', 'range'] as const;
type PeriodMode = (typeof PERIOD_MODES)[number];

export interface ExportPeriod {
  mode: PeriodMode;
  firstMonth: KstMonth;
  lastMonth: KstMonth;
}

function clampMonth(month: KstMonth, min: KstMonth, max: KstMonth): KstMonth {
  if (month < min) {
    return min;
  }
  return month > max ? max : month;
}

/** A range starts as the fiscal year up to `month`, which is what the tax authority asks for. */
export function createPeriod(mode: PeriodMode, month: KstMonth): ExportPeriod {
  return {
    mode,
    firstMonth: mode === 'month' ? month : `${getYear(month)}-01`,
    lastMonth: month,
  };
}

// Moving one end of a range moves the other end as far as needed to keep the range valid.

export function setFirstMonth(
  period: ExportPeriod,
  firstMonth: KstMonth,
): ExportPeriod {
  return {
    ...period,
    firstMonth,
    lastMonth: clampMonth(
      period.lastMonth,
      firstMonth,
      addMonths(firstMonth, MAX_EXPORT_MONTH_COUNT - 1),
    ),
  };
}

export function setLastMonth(
  period: ExportPeriod,
  lastMonth: KstMonth,
): ExportPeriod {
  return {
    ...period,
    lastMonth,
    firstMonth: clampMonth(
      period.firstMonth,
      addMonths(lastMonth, 1 - MAX_EXPORT_MONTH_COUNT),
      lastMonth,
    ),
  };
}
