import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Field, type FieldProps} from './Field';
import {IconButton} from './IconButton';
import {Input, type InputProps} from './Input';

export type TextFieldProps = FieldProps & Omit<InputProps, 'isInvalid'>;

export function TextField({
  label,
  hint,
  errorMessage,
  className,
  secureTextEntry,
  trailing,
  ...inputProps
}: TextFieldProps): React.JSX.Element {
  const {t} = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  const revealButton = (
    <IconButton
      icon={isRevealed ? EyeOff : Eye}
      label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
      onPress={() => setIsRevealed(!isRevealed)}
    />
  );

  return (
    <Field
      label={label}
      hint={hint}
      errorMessage={errorMessage}
      className={className}>
      <Input
        {...inputProps}
        label={label}
        isInvalid={errorMessage !== undefined}
        secureTextEntry={secureTextEntry && !isRevealed}
        trailing={secureTextEntry ? revealButton : trailing}
      />
    </Field>
  );
}
