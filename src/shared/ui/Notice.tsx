import {TONE_STYLES, type Tone} from '@/shared/theme/tones';
import {cn} from '@gluestack-ui/utils/nativewind-utils';
import type {LucideIcon} from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {Pressable, View} from 'react-native';
import {Icon} from './Icon';
import {Text} from './Text';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: {title: string; onPress(): unknown};
  className?: string;
}

/** An inline message, such as the reason that a form was not saved. */
export function Notice({
  message,
  tone = 'error',
  icon = CircleAlert,
  action,
  className,
}: NoticeProps): React.JSX.Element {
  const {backgroundClassName, textClassName, iconColor} = TONE_STYLES[tone];
  return (
    <View
      className={cn(
        'min-h-11 flex-row items-center gap-2 rounded-xl px-3',
        backgroundClassName,
        className,
      )}>
      <Icon icon={icon} size={18} color={iconColor} />
      <Text
        role={tone === 'error' ? 'alert' : undefined}
        className={cn('shrink grow py-2.5 text-sm font-medium', textClassName)}>
        {message}
      </Text>
      {action && (
        <Pressable
          role="button"
          onPress={() => action.onPress()}
          className="min-h-11 min-w-11 max-w-[45%] items-end justify-center active:opacity-60">
          <Text
            className={cn(
              'text-right text-sm font-bold underline',
              textClassName,
            )}>
            {action.title}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
