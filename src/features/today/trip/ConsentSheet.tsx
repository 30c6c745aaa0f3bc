import {useOpenScreen} from '@/shared/navigation/useOpenScreen';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useTranslation} from 'react-i18next';

export function ConsentSheet({onClose}: {onClose(): void}): React.JSX.Element {
  const {t} = useTranslation();
  const openScreen = useOpenScreen();
  return (
    <ConfirmSheet
      icon={ShieldCheck}
      title={t('tracking.consent.title')}
      message={t('tracking.consent.message')}
      confirmTitle={t('tracking.consent.confirm')}
      onConfirm={() => openScreen('LocationPrivacy')}
      onClose={onClose}
    />
  );
}
