import {TONE_STYLES, type Tone} from '@/shared/theme/tones';
import {cn} from '@gluestack-ui/utils/nativewind-utils';
import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';
import {Icon} from './Icon';

interface IconBoxProps {
  icon: LucideIcon;
  tone?: Tone;
  isLarge?: boolean;
}

export function IconBox({
  icon,
  tone = 'brand',
  isLarge = false,
}: IconBoxProps): React.JSX.Element {
  const {backgroundClassName, iconColor} = TONE_STYLES[tone];
  return (
    <View
      className={cn(
        'items-center justify-center',
        isLarge ? 'h-16 w-16 rounded-3xl' : 'h-11 w-11 rounded-xl',
        backgroundClassName,
      )}>
      <Icon icon={icon} size={isLarge ? 30 : 22} color={iconColor} />
    </View>
  );
}
