import {useIsWideScreen} from '@/shared/lib/useIsWideScreen';
import type {ColorToken} from '@/shared/theme/palette';
import {useTheme} from '@/shared/theme/ThemeProvider';
import {cn} from '@gluestack-ui/utils/nativewind-utils';
import type {LucideIcon} from 'lucide-react-native';
import {ActivityIndicator, Pressable} from 'react-native';
import {Icon} from './Icon';
import {Text} from './Text';

const VARIANTS = {
  plain: {
    className: 'hover:bg-control',
    color: 'foregroundMuted',
    iconSize: 20,
  },
  /** The menu or back button on the brand header. */
  navigation: {className: 'hover:bg-white/10', color: 'onSolid', iconSize: 24},
  /** An action on the brand header. A wide screen has room to show its label too. */
  header: {className: 'hover:bg-white/10', color: 'onSolid', iconSize: 22},
  subtle: {className: 'bg-brandSubtle', color: 'brandText', iconSize: 20},
  /** Above a map. */
  floating: {
    className: 'border border-outline bg-card shadow-md',
    color: 'foreground',
    iconSize: 20,
  },
} satisfies Record<
  string,
  {className: string; color: ColorToken; iconSize: number}
>;

interface IconButtonProps {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  onPress(): unknown;
  variant?: keyof typeof VARIANTS;
  isLoading?: boolean;
  isDisabled?: boolean;
  className?: string;
}

function WideScreenLabel({label}: {label: string}): React.JSX.Element | null {
  return useIsWideScreen() ? (
    <Text className="pr-1 text-sm font-bold text-onSolid">{label}</Text>
  ) : null;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  isLoading = false,
  isDisabled = false,
  className,
}: IconButtonProps): React.JSX.Element {
  const {colors} = useTheme();
  const {className: variantClassName, color, iconSize} = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={cn(
        'h-11 min-w-11 flex-row items-center justify-center gap-1.5 rounded-xl px-2.5 active:opacity-60',
        variantClassName,
        isDisabled && 'opacity-40',
        className,
      )}>
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon icon={icon} size={iconSize} color={color} />
      )}
      {variant === 'header' && <WideScreenLabel label={label} />}
    </Pressable>
  );
}
