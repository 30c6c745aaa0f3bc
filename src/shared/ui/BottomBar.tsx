import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/** Holds a screen's primary actions within reach of a thumb, above the home indicator. */
export function BottomBar({children}: PropsWithChildren): React.JSX.Element {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="border-t border-outline bg-card"
      style={{paddingBottom: insets.bottom}}>
      <View className="w-full max-w-2xl gap-2 self-center px-4 py-3">
        {children}
      </View>
    </View>
  );
}
