import {useServices} from '@/shared/services/ServicesContext';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import {useTranslation} from 'react-i18next';

export function WithdrawConsentSheet({
  onClose,
}: {
  onClose(): void;
}): React.JSX.Element {
  const {t} = useTranslation();
  const {callApi, toasts} = useServices();

  async function withdrawConsent(): Promise<void> {
    await callApi('setLocationConsent', {isGranted: false});
    toasts.showToast(t('privacy.withdrawal.done'));
  }

  return (
    <ConfirmSheet
      icon={MapPinOff}
      tone="error"
      title={t('privacy.withdrawal.title')}
      message={t('privacy.withdrawal.message')}
      confirmTitle={t('privacy.withdrawal.confirm')}
      onConfirm={withdrawConsent}
      onClose={onClose}
    />
  );
}
