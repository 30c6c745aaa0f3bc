import {useDisclosure} from '@/shared/lib/useDisclosure';
import {useOpenScreen} from '@/shared/navigation/useOpenScreen';
import {Icon} from '@/shared/ui/Icon';
import {Text} from '@/shared/ui/Text';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {useSharingIndicator} from '../model/useSharingIndicator';
import {SharingSheet, STATUS_ICONS} from './SharingSheet';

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
