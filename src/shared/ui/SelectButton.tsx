import {cn} from '@gluestack-ui/utils/nativewind-utils';
import type {LucideIcon} from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';
import {Icon} from './Icon';
import {Text} from './Text';

interface SelectButtonProps {
  /** The accessible name is `label: text`. */
  label: string;
  text: string | null;
  onPress(): void;
  icon?: LucideIcon;
  isInvalid?: boolean;
  className?: string;
}

/** Looks like an input and opens a picker. */
export function SelectButton({
  label,
  text,
  onPress,
  icon = ChevronDown,
  isInvalid = false,
  className,
}: SelectButtonProps): React.JSX.Element {
  const {t} = useTranslation();
  const visibleText = text ?? t('common.select');
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${visibleText}`}
      onPress={onPress}
      className={cn(
        'min-h-12 flex-row items-center gap-2 rounded-xl border bg-card px-3.5 active:bg-control',
        isInvalid ? 'border-error' : 'border-outline',
        className,
      )}>
      <Text
        numberOfLines={1}
        className={cn('shrink grow', text === null && 'text-foregroundMuted')}>
        {visibleText}
      </Text>
      <Icon icon={icon} size={18} color="foregroundMuted" />
    </Pressable>
  );
}
