import {useDisclosure} from '@/shared/lib/useDisclosure';
import {Button} from '@/shared/ui/Button';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import type {Trip} from '@domain/model/trip';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import {useTranslation} from 'react-i18next';
import {formatReadings} from '../../model/formatTrip';
import {useResetReadings} from '../../model/useResetReadings';

export function ResetReadingsButton({
  trip,
}: {
  trip: Trip;
}): React.JSX.Element | null {
  const {t} = useTranslation();
  const sheet = useDisclosure();
  const {isAvailable, automaticReadings, resetReadings} =
    useResetReadings(trip);
  if (!isAvailable) {
    return null;
  }
  return (
    <>
      <Button
        title={t('tripLog.reset.action')}
        icon={RotateCcw}
        variant="secondary"
        size="small"
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <ConfirmSheet
          icon={RotateCcw}
          title={t('tripLog.reset.title')}
          message={t('tripLog.reset.message', {
            readings: formatReadings(automaticReadings),
          })}
          confirmTitle={t('tripLog.reset.confirm')}
          onConfirm={resetReadings}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
