import {useTheme} from '@/shared/theme/ThemeProvider';
import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Backdrop} from './Backdrop';

const PADDING = 20;
const RADIUS = 28;

// The library's own background and handle announce themselves in English.
function SheetBackground({
  style,
}: BottomSheetBackgroundProps): React.JSX.Element {
  const {colors} = useTheme();
  return (
    <View
      style={[
        style,
        {
          backgroundColor: colors.card,
          borderTopLeftRadius: RADIUS,
          borderTopRightRadius: RADIUS,
        },
      ]}
    />
  );
}

export function SheetHandle(): React.JSX.Element {
  return (
    <View className="items-center pb-3 pt-2.5">
      <View className="h-1.5 w-14 rounded-full bg-outline" />
    </View>
  );
}

export function BottomSheetFrame({
  onClose,
  children,
}: PropsWithChildren<{onClose(): void}>): React.JSX.Element {
  const insets = useSafeAreaInsets();
  return (
    <>
      <Backdrop onPress={onClose} />
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        keyboardBlurBehavior="restore"
        topInset={insets.top + PADDING}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onClose={onClose}>
        <BottomSheetScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{
            paddingHorizontal: PADDING,
            paddingBottom: insets.bottom + PADDING,
          }}>
          {children}
        </BottomSheetScrollView>
      </BottomSheet>
    </>
  );
}
