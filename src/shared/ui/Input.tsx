import {useTheme} from '@/shared/theme/ThemeProvider';
import {cn} from '@gluestack-ui/utils/nativewind-utils';
import type {LucideIcon} from 'lucide-react-native';
import {
  createContext,
  useContext,
  useState,
  type ComponentProps,
  type ComponentType,
  type ReactNode,
} from 'react';
import {TextInput, View} from 'react-native';
import {Icon} from './Icon';
import {MAX_FONT_SCALE, Text} from './Text';

export type NativeInputProps = ComponentProps<typeof TextInput>;

export interface InputProps extends NativeInputProps {
  /** The accessible name. */
  label: string;
  isInvalid?: boolean;
  icon?: LucideIcon;
  /** A unit shown after the value, such as `km`. */
  unit?: string;
  trailing?: ReactNode;
  inputClassName?: string;
}

/** A bottom sheet provides its own input component, because it moves above the keyboard only for that one. */
export const NativeInputContext =
  createContext<ComponentType<NativeInputProps>>(TextInput);

export function Input({
  label,
  isInvalid = false,
  icon,
  unit,
  trailing,
  className,
  inputClassName,
  onFocus,
  onBlur,
  ...inputProps
}: InputProps): React.JSX.Element {
  const {colors, colorScheme} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const NativeInput = useContext(NativeInputContext);

  return (
    <View
      className={cn(
        'min-h-12 flex-row items-center gap-2 rounded-xl border border-outline bg-card pl-3.5',
        !trailing && 'pr-3.5',
        isFocused && 'border-brand',
        isInvalid && 'border-error',
        className,
      )}>
      {icon && <Icon icon={icon} size={18} color="foregroundMuted" />}
      <NativeInput
        // Blurring would close the keyboard just before the next field opens it again.
        submitBehavior={
          inputProps.returnKeyType === 'next' ? 'submit' : undefined
        }
        {...inputProps}
        aria-label={label}
        aria-invalid={isInvalid}
        placeholderTextColor={colors.neutralSolid}
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        className={cn(
          'min-w-0 flex-1 self-stretch px-0 py-2.5 font-sans text-[16px] text-foreground web:outline-none',
          inputProps.multiline && 'min-h-24',
          inputClassName,
        )}
      />
      {unit !== undefined && (
        <Text className="text-sm text-foregroundMuted">{unit}</Text>
      )}
      {trailing}
    </View>
  );
}
