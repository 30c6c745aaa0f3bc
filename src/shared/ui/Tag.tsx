import {TONE_STYLES, type Tone} from '@/shared/theme/tones';
import {cn} from '@gluestack-ui/utils/nativewind-utils';
import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';
import {Icon} from './Icon';
import {Text} from './Text';

interface TagProps {
  text: string;
  tone?: Tone;
  icon?: LucideIcon;
  className?: string;
}

export function Tag({
  text,
  tone = 'neutral',
  icon,
  className,
}: TagProps): React.JSX.Element {
  const {backgroundClassName, textClassName, iconColor} = TONE_STYLES[tone];
  return (
    <View
      className={cn(
        'min-h-6 flex-row items-center gap-1 rounded-full px-2.5',
        backgroundClassName,
        className,
      )}>
      {icon && <Icon icon={icon} size={13} color={iconColor} />}
      <Text
        numberOfLines={1}
        className={cn('shrink text-xs font-bold', textClassName)}>
        {text}
      </Text>
    </View>
  );
}
