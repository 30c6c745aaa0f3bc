import {useRevealFocusedInput} from '@/shared/lib/useRevealFocusedInput';
import type {PropsWithChildren} from 'react';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Logo} from './Logo';
import {Text} from './Text';

interface CenteredScreenProps extends PropsWithChildren {
  title: string;
  message?: string;
}

/** The frame of the screens outside the drawer, such as sign-in: the logo above one centred column. */
export function CenteredScreen({
  title,
  message,
  children,
}: CenteredScreenProps): React.JSX.Element {
  const insets = useSafeAreaInsets();
  const revealProps = useRevealFocusedInput();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      className="flex-1"
      style={{paddingTop: insets.top}}>
      <ScrollView
        {...revealProps}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          flexGrow: 1,
          justifyContent: 'center',
          paddingBottom: insets.bottom,
        }}>
        <View className="w-full max-w-[452px] gap-4 self-center px-4 py-8">
          <View className="items-center gap-1 pb-2">
            <Logo size={68} />
            <Text
              role="heading"
              className="pt-3 text-center text-2xl font-bold">
              {title}
            </Text>
            {message !== undefined && (
              <Text className="text-center text-foregroundMuted">
                {message}
              </Text>
            )}
          </View>
          {children}
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
