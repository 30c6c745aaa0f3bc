import type {ColorToken} from '@/shared/theme/palette';
import {useTheme} from '@/shared/theme/ThemeProvider';
import {createButton} from '@gluestack-ui/core/button/creator';
import {cn} from '@gluestack-ui/utils/nativewind-utils';
import type {LucideIcon} from 'lucide-react-native';
import {ActivityIndicator, Pressable, View} from 'react-native';
import {Icon} from './Icon';
import {Text} from './Text';

const ButtonRoot = createButton({
  Root: Pressable,
  Text,
  Group: View,
  Spinner: ActivityIndicator,
  Icon,
});

const VARIANTS = {
  primary: {className: 'bg-brand', color: 'onSolid'},
  secondary: {className: 'bg-brandSubtle', color: 'brandText'},
  neutral: {className: 'bg-control', color: 'foreground'},
  danger: {className: 'bg-errorSolid', color: 'onSolid'},
  dangerSubtle: {className: 'bg-errorSubtle', color: 'error'},
  link: {className: 'bg-transparent', color: 'brandText'},
} satisfies Record<string, {className: string; color: ColorToken}>;

const DISABLED_VARIANT = {
  className: 'bg-control',
  color: 'foregroundMuted',
} as const;

const SIZES = {
  small: {
    className: 'min-h-11 rounded-xl px-3',
    textClassName: 'text-sm',
    iconSize: 16,
  },
  medium: {
    className: 'min-h-12 rounded-xl px-4',
    textClassName: 'text-base',
    iconSize: 18,
  },
  large: {
    className: 'min-h-[60px] rounded-2xl px-5',
    textClassName: 'text-lg',
    iconSize: 20,
  },
};

export interface ButtonProps {
  title: string;
  onPress(): unknown;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: LucideIcon;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `title` as the accessible name. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  title,
  onPress,
  variant = 'primary',
  size = 'medium',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel,
  className,
}: ButtonProps): React.JSX.Element {
  const {colors} = useTheme();
  const {className: variantClassName, color} = isDisabled
    ? DISABLED_VARIANT
    : VARIANTS[variant];
  const {className: sizeClassName, textClassName, iconSize} = SIZES[size];

  return (
    <ButtonRoot
      aria-label={accessibilityLabel ?? title}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={cn(
        'flex-row items-center justify-center gap-2 py-2 web:hover:brightness-95 active:opacity-70',
        variantClassName,
        sizeClassName,
        className,
      )}>
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isLoading && icon && <Icon icon={icon} size={iconSize} color={color} />}
      <Text
        className={cn('shrink text-center font-bold', textClassName)}
        style={{color: colors[color]}}>
        {title}
      </Text>
    </ButtonRoot>
  );
}
