import {cn} from '@gluestack-ui/utils/nativewind-utils';
import {Text as NativeText, type TextProps} from 'react-native';

export const MAX_FONT_SCALE = 1.6;

export function Text({
  className,
  style,
  ...props
}: TextProps): React.JSX.Element {
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={cn('font-sans text-base text-foreground', className)}
      style={[{fontVariant: ['tabular-nums']}, style]}
      {...props}
    />
  );
}
