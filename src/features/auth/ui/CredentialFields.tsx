import {FormTextField} from '@/shared/form/FormFields';
import {MIN_PASSWORD_LENGTH} from '@domain/api/accountFields';
import type {Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {Credentials} from '../model/useAuthForm';

interface CredentialFieldProps<TValues> {
  control: Control<Credentials, unknown, TValues>;
  onSubmitEditing(): unknown;
}

export function EmailField<TValues>({
  returnKeyType = 'next',
  ...props
}: CredentialFieldProps<TValues> & {
  returnKeyType?: 'next' | 'send';
}): React.JSX.Element {
  const {t} = useTranslation();
  return (
    <FormTextField
      {...props}
      name="email"
      label={t('auth.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType={returnKeyType}
    />
  );
}

export function PasswordField<TValues>({
  isNew = false,
  ...props
}: CredentialFieldProps<TValues> & {isNew?: boolean}): React.JSX.Element {
  const {t} = useTranslation();
  return (
    <FormTextField
      {...props}
      name="password"
      label={t(isNew ? 'auth.newPassword' : 'auth.password')}
      hint={
        isNew
          ? t('auth.newPasswordHint', {min: MIN_PASSWORD_LENGTH})
          : undefined
      }
      secureTextEntry
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
    />
  );
}
