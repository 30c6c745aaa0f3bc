import {useRevealFocusedInput} from '@/shared/lib/useRevealFocusedInput';
import type {PropsWithChildren} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/** A scrolling column of cards, centred on a wide screen. */
export function ScrollContent({
  children,
}: PropsWithChildren): React.JSX.Element {
  const insets = useSafeAreaInsets();
  const revealProps = useRevealFocusedInput();
  return (
    <ScrollView
      {...revealProps}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{paddingBottom: insets.bottom}}>
      <View className="w-full max-w-2xl gap-3 self-center p-4">{children}</View>
    </ScrollView>
  );
}
