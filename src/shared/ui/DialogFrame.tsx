import type {PropsWithChildren} from 'react';
import {ScrollView, View} from 'react-native';
import {Backdrop} from './Backdrop';

export function DialogFrame({
  onClose,
  children,
}: PropsWithChildren<{onClose(): void}>): React.JSX.Element {
  return (
    <View className="flex-1 items-center justify-center p-8">
      <Backdrop onPress={onClose} />
      <View className="max-h-full w-full max-w-lg overflow-hidden rounded-[28px] bg-card">
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="p-6">
          {children}
        </ScrollView>
      </View>
    </View>
  );
}
