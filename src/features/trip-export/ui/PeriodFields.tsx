import {Field} from '@/shared/ui/Field';
import {MonthStepper} from '@/shared/ui/MonthStepper';
import {SegmentedControl} from '@/shared/ui/SegmentedControl';
import {MAX_EXPORT_MONTH_COUNT} from '@domain/api/reports';
import type {KstMonth} from '@domain/time/kst';
import {useTranslation} from 'react-i18next';
import {
  createPeriod,
  PERIOD_MODES,
  setFirstMonth,
  setLastMonth,
  type ExportPeriod,
} from '../model/exportPeriod';

interface PeriodFieldsProps {
  period: ExportPeriod;
  maxMonth: KstMonth;
  onChange(period: ExportPeriod): void;
}

export function PeriodFields({
  period,
  maxMonth,
  onChange,
}: PeriodFieldsProps): React.JSX.Element {
  const {t} = useTranslation();
  const label = t('reports.tripExport.period');
  const modeOptions = PERIOD_MODES.map(value => ({
    value,
    label: t(`reports.tripExport.periodModes.${value}`),
  }));

  return (
    <>
      <Field label={label}>
        <SegmentedControl
          label={label}
          options={modeOptions}
          value={period.mode}
          onChange={mode => onChange(createPeriod(mode, period.lastMonth))}
        />
      </Field>
      {period.mode === 'month' ? (
        <MonthStepper
          value={period.lastMonth}
          max={maxMonth}
          onChange={month => onChange(createPeriod('month', month))}
        />
      ) : (
        <>
          <Field label={t('reports.tripExport.firstMonth')}>
            <MonthStepper
              value={period.firstMonth}
              max={maxMonth}
              onChange={month => onChange(setFirstMonth(period, month))}
            />
          </Field>
          <Field
            label={t('reports.tripExport.lastMonth')}
            hint={t('reports.tripExport.rangeHint', {
              max: MAX_EXPORT_MONTH_COUNT,
            })}>
            <MonthStepper
              value={period.lastMonth}
              max={maxMonth}
              onChange={month => onChange(setLastMonth(period, month))}
            />
          </Field>
        </>
      )}
    </>
  );
}
