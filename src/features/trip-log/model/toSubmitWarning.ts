import type {SubmitWarning} from '@/shared/form/useWarnedSubmission';
import {formatKm} from '@/shared/i18n/formatters';
import type {ImplausibleValue} from '@domain/trips/plausibility';
import type {TFunction} from 'i18next';

export function toSubmitWarning(
  t: TFunction,
  value: ImplausibleValue | null,
): SubmitWarning | null {
  if (!value) {
    return null;
  }
  const entered = formatKm(value.enteredKm);
  const message =
    value.type === 'reading'
      ? t('tripLog.implausible.reading', {
          entered,
          expected: formatKm(value.expectedKm),
        })
      : t('tripLog.implausible.distance', {entered});
  return {title: t('tripLog.implausible.title'), message};
}
