import {formatKm} from '@/shared/i18n/formatters';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import Gauge from 'lucide-react-native/icons/gauge';
import {useTranslation} from 'react-i18next';
import type {ValueConfirmation} from '../../model/useConfirmedSubmission';

export function ImplausibleValueSheet({
  value,
  ...handlers
}: ValueConfirmation): React.JSX.Element {
  const {t} = useTranslation();
  const entered = formatKm(value.enteredKm);
  const message =
    value.type === 'reading'
      ? t('tripLog.implausible.reading', {
          entered,
          expected: formatKm(value.expectedKm),
        })
      : t('tripLog.implausible.distance', {entered});
  return (
    <ConfirmSheet
      {...handlers}
      icon={Gauge}
      tone="warning"
      title={t('tripLog.implausible.title')}
      message={message}
      cancelTitle={t('tripLog.implausible.cancel')}
      confirmTitle={t('tripLog.implausible.confirm')}
    />
  );
}
