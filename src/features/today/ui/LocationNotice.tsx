import {Notice} from '@/shared/ui/Notice';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import {useTranslation} from 'react-i18next';
import {useSharingIndicator} from '../model/useSharingIndicator';

/** Asks for the location permission when a route needs sharing and the driver has not started a trip. */
export function LocationNotice(): React.JSX.Element | null {
  const {t} = useTranslation();
  const {status, enableLocation} = useSharingIndicator();
  if (status !== 'noPermission') {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon={MapPinOff}
      message={t('today.sharing.messages.noPermission')}
      action={{
        title: t('today.sharing.allowLocation'),
        onPress: enableLocation,
      }}
    />
  );
}
