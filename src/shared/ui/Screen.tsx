import {ConnectionBanner} from '@/shared/connection/ConnectionBanner';
import {usePlatformComponents} from '@/shared/platform/components';
import type {PropsWithChildren} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';
import {ScreenHeader, type ScreenHeaderProps} from './ScreenHeader';

/** The frame of every screen of a member: the brand header, the connection banner and the content. */
export function Screen({
  children,
  ...headerProps
}: PropsWithChildren<ScreenHeaderProps>): React.JSX.Element {
  const {FocusRestorer} = usePlatformComponents();
  return (
    // Android draws edge to edge, so it needs the padding as iOS does.
    <KeyboardAvoidingView behavior="padding" className="flex-1">
      <ScreenHeader {...headerProps} />
      <ConnectionBanner />
      <View className="flex-1">{children}</View>
      {FocusRestorer && <FocusRestorer />}
    </KeyboardAvoidingView>
  );
}
