import {cn} from '@gluestack-ui/utils/nativewind-utils';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {Icon} from './Icon';
import {Text} from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  errorMessage?: string;
  className?: string;
}

export function FieldError({message}: {message: string}): React.JSX.Element {
  return (
    <View className="flex-row gap-1.5">
      <View className="pt-0.5">
        <Icon icon={CircleAlert} size={16} color="error" />
      </View>
      <Text role="alert" className="flex-1 text-sm text-error">
        {message}
      </Text>
    </View>
  );
}

/** Puts a label above a control, and its error or hint below. The control sets its own accessible name. */
export function Field({
  label,
  hint,
  errorMessage,
  className,
  children,
}: PropsWithChildren<FieldProps>): React.JSX.Element {
  return (
    <View className={cn('gap-1.5', className)}>
      <Text className="text-sm font-medium">{label}</Text>
      {children}
      {errorMessage !== undefined && <FieldError message={errorMessage} />}
      {errorMessage === undefined && hint !== undefined && (
        <Text className="text-xs text-foregroundMuted">{hint}</Text>
      )}
    </View>
  );
}
