import type {ColorToken} from '@/shared/theme/palette';
import {cn} from '@gluestack-ui/utils/nativewind-utils';
import type {LucideIcon} from 'lucide-react-native';
import {Pressable} from 'react-native';
import {Icon} from './Icon';

const VARIANTS = {
  plain: {className: 'hover:bg-control', color: 'foregroundMuted'},
  /** On the brand header. */
  header: {className: 'hover:bg-white/10', color: 'onSolid'},
  subtle: {className: 'bg-brandSubtle', color: 'brandText'},
  /** Above a map. */
  floating: {
    className: 'border border-outline bg-card shadow-md',
    color: 'foreground',
  },
} satisfies Record<string, {className: string; color: ColorToken}>;

interface IconButtonProps {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  onPress(): unknown;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  isDisabled = false,
  className,
}: IconButtonProps): React.JSX.Element {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={cn(
        'h-11 w-11 items-center justify-center rounded-xl active:opacity-60',
        VARIANTS[variant].className,
        isDisabled && 'opacity-40',
        className,
      )}>
      <Icon
        icon={icon}
        size={variant === 'header' ? 24 : 20}
        color={VARIANTS[variant].color}
      />
    </Pressable>
  );
}
