import {useAndroidBackButton} from '@/shared/lib/useAndroidBackButton';
import {SheetHandle} from '@/shared/ui/BottomSheetFrame';
import {Button} from '@/shared/ui/Button';
import {Text} from '@/shared/ui/Text';
import BottomSheet, {BottomSheetFlatList} from '@gorhom/bottom-sheet';
import {useIsFocused} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {computeFleetProgress, type DriverEntry} from '../model/driverEntries';
import type {Fleet} from '../model/useLiveMapScreen';
import {DriverCard} from './DriverCard';
import {FleetMap} from './FleetMap';
import {FleetNotices} from './FleetNotices';

const PANEL_HEIGHT_FRACTION = 0.38;
const EDGE_PADDING = 16;

function PanelBackground(): React.JSX.Element {
  return (
    <View className="absolute inset-0 rounded-t-[28px] bg-background shadow-lg" />
  );
}

function AllDriversButton({onPress}: {onPress(): void}): React.JSX.Element {
  const {t} = useTranslation();
  // The screen stays mounted behind other sections, where it must not take the back button.
  useAndroidBackButton(onPress, useIsFocused());
  return (
    <Button
      title={t('liveMap.allDrivers')}
      icon={ChevronLeft}
      variant="link"
      size="small"
      className="-ml-3"
      onPress={onPress}
    />
  );
}

function PanelHeading({fleet}: {fleet: Fleet}): React.JSX.Element {
  const {t} = useTranslation();
  const progress = computeFleetProgress(fleet.entries);
  return (
    <View className="-mt-2 min-h-11 flex-row items-center justify-between gap-3 px-5">
      {fleet.selectedEntry ? (
        <AllDriversButton onPress={() => fleet.selectDriver(undefined)} />
      ) : (
        <Text role="heading" aria-level={2} className="text-lg font-bold">
          {t('liveMap.driverCount', {count: fleet.entries.length})}
        </Text>
      )}
      {progress.totalCount > 0 && !fleet.selectedEntry && (
        <Text className="shrink text-sm text-foregroundMuted">
          {t('liveMap.progress', {...progress})}
        </Text>
      )}
    </View>
  );
}

/** The map, with the driver list or the selected driver's route in a panel that can be dragged over it. */
export function PhoneLayout({fleet}: {fleet: Fleet}): React.JSX.Element {
  const insets = useSafeAreaInsets();
  const panelHeight = Math.round(
    useWindowDimensions().height * PANEL_HEIGHT_FRACTION,
  );
  const snapPoints = useMemo(() => [panelHeight, '96%'], [panelHeight]);

  return (
    <View className="flex-1 overflow-hidden">
      <FleetMap fleet={fleet} paddingBottom={panelHeight} />
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animateOnMount={false}
        enableDynamicSizing={false}
        snapPoints={snapPoints}
        backgroundComponent={PanelBackground}
        handleComponent={SheetHandle}>
        <PanelHeading fleet={fleet} />
        <BottomSheetFlatList<DriverEntry>
          data={fleet.selectedEntry ? [fleet.selectedEntry] : fleet.entries}
          keyExtractor={entry => entry.member.id}
          renderItem={({item}) => <DriverCard entry={item} fleet={fleet} />}
          ListHeaderComponent={<FleetNotices fleet={fleet} />}
          contentContainerStyle={{
            paddingHorizontal: EDGE_PADDING,
            paddingBottom: insets.bottom,
          }}
        />
      </BottomSheet>
    </View>
  );
}
