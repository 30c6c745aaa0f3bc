import {Notice} from '@/shared/ui/Notice';
import {useIsRecording} from '@/tracking/useTrackingState';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import {useTranslation} from 'react-i18next';
import {useSharingIndicator} from '../model/useSharingIndicator';

/** Asks for the location permission when a route needs sharing. During a trip, TripNotice does. */
export function LocationNotice(): React.JSX.Element | null {
  const {t} = useTranslation();
  const {status, enableLocation} = useSharingIndicator();
  const isRecording = useIsRecording();
  if (status !== 'noPermission' || isRecording) {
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
