import {useAsyncAction} from '@/shared/lib/useAsyncAction';
import {Button} from '@/shared/ui/Button';
import {Sheet} from '@/shared/ui/Sheet';
import {useTracking} from '@/tracking/TrackingContext';
import type {LucideIcon} from 'lucide-react-native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Pause from 'lucide-react-native/icons/pause';
import Radio from 'lucide-react-native/icons/radio';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  useSharingIndicator,
  type IndicatorStatus,
} from '../model/useSharingIndicator';

export const STATUS_ICONS: Record<IndicatorStatus, LucideIcon> = {
  sharing: Radio,
  paused: Pause,
  noConsent: EyeOff,
  noPermission: MapPinOff,
  offDuty: EyeOff,
};

interface SharingSheetProps {
  onOpenPrivacy(): void;
  onClose(): void;
}

export function SharingSheet({
  onOpenPrivacy,
  onClose,
}: SharingSheetProps): React.JSX.Element {
  const {t} = useTranslation();
  const {sharing} = useTracking();
  const {status, enableLocation} = useSharingIndicator();
  const isPaused = status === 'paused';
  const pauseToggle = useAsyncAction(async () => {
    onClose();
    await sharing.setIsPaused(!isPaused);
  });

  return (
    <Sheet
      title={t(`today.sharing.statuses.${status}`)}
      message={t(`today.sharing.messages.${status}`)}
      icon={STATUS_ICONS[status]}
      tone={status === 'sharing' ? 'success' : 'neutral'}
      onClose={onClose}>
      <View className="gap-2">
        {status === 'noPermission' && (
          <Button
            title={t('today.sharing.allowLocation')}
            onPress={enableLocation}
          />
        )}
        {status !== 'noConsent' && (
          <Button
            title={t(isPaused ? 'today.sharing.resume' : 'today.sharing.pause')}
            variant={isPaused ? 'primary' : 'secondary'}
            onPress={pauseToggle.run}
          />
        )}
        <Button
          title={t('today.sharing.openPrivacy')}
          variant={status === 'noConsent' ? 'primary' : 'link'}
          onPress={onOpenPrivacy}
        />
      </View>
    </Sheet>
  );
}
