import {useAsyncAction} from '@/shared/lib/useAsyncAction';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {useOpenScreen} from '@/shared/navigation/useOpenScreen';
import {Button} from '@/shared/ui/Button';
import {Icon} from '@/shared/ui/Icon';
import {Sheet} from '@/shared/ui/Sheet';
import {Text} from '@/shared/ui/Text';
import {useTracking} from '@/tracking/TrackingContext';
import type {LucideIcon} from 'lucide-react-native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Pause from 'lucide-react-native/icons/pause';
import Radio from 'lucide-react-native/icons/radio';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {
  useSharingIndicator,
  type IndicatorStatus,
} from '../model/useSharingIndicator';

const STATUS_ICONS: Record<IndicatorStatus, LucideIcon> = {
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

function SharingSheet({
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

/** Says in the header whether the location is shared, and opens the controls. */
export function SharingBadge(): React.JSX.Element {
  const {t} = useTranslation();
  const openScreen = useOpenScreen();
  const {status} = useSharingIndicator();
  const sheet = useDisclosure();

  function openPrivacy(): void {
    sheet.close();
    openScreen('LocationPrivacy');
  }

  return (
    <>
      <Pressable
        role="button"
        onPress={sheet.open}
        className="min-h-11 justify-center px-2.5 active:opacity-70">
        <View className="min-h-7 flex-row items-center gap-1.5 rounded-full bg-white/15 px-3">
          <Icon icon={STATUS_ICONS[status]} size={14} color="onSolid" />
          <Text className="text-xs font-bold text-onSolid">
            {t(`today.sharing.statuses.${status}`)}
          </Text>
        </View>
      </Pressable>
      {sheet.isOpen && (
        <SharingSheet onOpenPrivacy={openPrivacy} onClose={sheet.close} />
      )}
    </>
  );
}
