import type {Tone} from '@/shared/theme/tones';
import type {LucideIcon} from 'lucide-react-native';
import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {IconBox} from './IconBox';
import {Text} from './Text';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  tone?: Tone;
}

/** Its children are the buttons for the next action. */
export function EmptyState({
  icon,
  title,
  message,
  tone,
  children,
}: PropsWithChildren<EmptyStateProps>): React.JSX.Element {
  return (
    <View className="grow items-center justify-center gap-4 px-6 py-10">
      <IconBox icon={icon} tone={tone} isLarge />
      <View className="max-w-sm gap-1">
        <Text
          role="heading"
          aria-level={2}
          className="text-center text-lg font-bold">
          {title}
        </Text>
        {message !== undefined && (
          <Text className="text-center text-sm text-foregroundMuted">
            {message}
          </Text>
        )}
      </View>
      <View className="flex-row flex-wrap justify-center gap-2 self-stretch">
        {children}
      </View>
    </View>
  );
}
