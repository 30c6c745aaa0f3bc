import {TONE_STYLES, type Tone} from '@/shared/theme/tones';
import {cn} from '@gluestack-ui/utils/nativewind-utils';
import {Pressable, View} from 'react-native';
import {Text} from './Text';

interface ChipProps {
  text: string;
  isSelected: boolean;
  onPress(): void;
  /** The tone while it is not selected. */
  tone?: Tone;
}

/** One choice of a filter or a short list. Its parent has `role="radiogroup"`. */
export function Chip({
  text,
  isSelected,
  onPress,
  tone = 'neutral',
}: ChipProps): React.JSX.Element {
  const {backgroundClassName, textClassName} = TONE_STYLES[tone];
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className="min-h-11 justify-center rounded-full active:opacity-70">
      <View
        className={cn(
          'min-h-9 justify-center rounded-full px-3.5',
          isSelected ? 'bg-brand' : backgroundClassName,
        )}>
        <Text
          className={cn(
            'text-sm font-bold',
            isSelected ? 'text-onSolid' : textClassName,
          )}>
          {text}
        </Text>
      </View>
    </Pressable>
  );
}
