import {useTheme} from '@/shared/theme/ThemeProvider';
import BottomSheet, {
  BottomSheetScrollView,
  BottomSheetTextInput,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {cssInterop} from 'nativewind';
import type {ComponentType, PropsWithChildren} from 'react';
import {View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Backdrop} from './Backdrop';
import {NativeInputContext, type NativeInputProps} from './Input';

const PADDING = 20;
const RADIUS = 28;

const SheetTextInput = cssInterop(BottomSheetTextInput, {
  className: 'style',
}) as ComponentType<NativeInputProps>;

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
    <GestureHandlerRootView>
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
          <NativeInputContext value={SheetTextInput}>
            {children}
          </NativeInputContext>
        </BottomSheetScrollView>
      </BottomSheet>
    </GestureHandlerRootView>
  );
}
