import {useDisclosure} from '@/shared/lib/useDisclosure';
import {Button} from '@/shared/ui/Button';
import {Icon} from '@/shared/ui/Icon';
import {Notice} from '@/shared/ui/Notice';
import {Text} from '@/shared/ui/Text';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Play from 'lucide-react-native/icons/play';
import Smartphone from 'lucide-react-native/icons/smartphone';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {useStartControls} from './useStartControls';
import {VehiclePickerSheet} from './VehiclePickerSheet';

export function StartControls(): React.JSX.Element {
  const {t} = useTranslation();
  const {
    vehicle,
    chooseVehicle,
    start,
    tripOfOtherPhone,
    showTripOfOtherPhone,
  } = useStartControls();
  const picker = useDisclosure();

  return (
    <>
      {tripOfOtherPhone && (
        <Notice
          tone="warning"
          icon={Smartphone}
          message={t('tracking.otherPhone.notice')}
          action={{
            title: t('tracking.otherPhone.action'),
            onPress: () => showTripOfOtherPhone(tripOfOtherPhone),
          }}
        />
      )}
      <View className="flex-row items-center gap-3">
        <Pressable
          role="button"
          onPress={picker.open}
          className="min-h-[60px] flex-1 justify-center active:opacity-60">
          <Text className="text-xs font-medium text-foregroundMuted">
            {t('tracking.vehicle.label')}
          </Text>
          <View className="flex-row items-center gap-1">
            <Text
              numberOfLines={1}
              adjustsFontSizeToFit
              className="shrink text-xl font-bold">
              {vehicle?.plate ?? t('common.select')}
            </Text>
            <Icon icon={ChevronDown} size={20} color="foregroundMuted" />
          </View>
        </Pressable>
        <Button
          title={t('tracking.start')}
          icon={Play}
          size="large"
          className="min-w-[44%]"
          isDisabled={tripOfOtherPhone !== null}
          isLoading={start.isRunning}
          onPress={start.run}
        />
      </View>
      {picker.isOpen && (
        <VehiclePickerSheet
          vehicleId={vehicle?.id}
          onSelect={chooseVehicle}
          onClose={picker.close}
        />
      )}
    </>
  );
}
