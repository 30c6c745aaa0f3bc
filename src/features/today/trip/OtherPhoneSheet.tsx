import {useFormatters} from '@/shared/i18n/useFormatters';
import {useServices} from '@/shared/services/ServicesContext';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import {buildDiscardRequest} from '@/tracking/recording/tripRequests';
import type {Trip} from '@domain/model/trip';
import Smartphone from 'lucide-react-native/icons/smartphone';
import {useTranslation} from 'react-i18next';

interface OtherPhoneSheetProps {
  trip: Trip;
  onClose(): void;
}

export function OtherPhoneSheet({
  trip,
  onClose,
}: OtherPhoneSheetProps): React.JSX.Element {
  const {t} = useTranslation();
  const {outbox} = useServices();
  const startedAt = useFormatters().formatDateTime(trip.startedAt);

  return (
    <ConfirmSheet
      icon={Smartphone}
      tone="warning"
      title={t('tracking.otherPhone.title')}
      message={t('tracking.otherPhone.message', {startedAt})}
      confirmTitle={t('tracking.otherPhone.confirm')}
      onConfirm={() => outbox.enqueue(buildDiscardRequest(trip.id, startedAt))}
      onClose={onClose}
    />
  );
}
