import {FormCard} from '@/shared/form/FormCard';
import {useIsWideScreen} from '@/shared/lib/useIsWideScreen';
import {
  APP_URL_PREFIX,
  getInvitePath,
} from '@/shared/navigation/rootNavigation';
import {useServices} from '@/shared/services/ServicesContext';
import {TextField} from '@/shared/ui/TextField';
import type {InvitePreview} from '@domain/model/invite';
import {useTranslation} from 'react-i18next';
import type {AuthForm} from '../model/useAuthForm';
import {PasswordField} from './CredentialFields';
import {ForgotPasswordButton} from './ForgotPasswordButton';
import {LinkPrompt} from './LinkPrompt';

interface InvitePasswordFormProps {
  token: string;
  invite: InvitePreview;
  passwordForm: AuthForm<{password: string}>;
}

export function InvitePasswordForm({
  token,
  invite: {email, hasAccount},
  passwordForm: {form, submission},
}: InvitePasswordFormProps): React.JSX.Element {
  const {t} = useTranslation();
  const {phone, platform} = useServices();
  const isMobileBrowser = !useIsWideScreen() && phone === null;

  return (
    <>
      <FormCard
        submission={submission}
        submitTitle={t(
          hasAccount ? 'auth.invite.signInAndJoin' : 'auth.invite.join',
        )}
        secondaryAction={hasAccount && <ForgotPasswordButton />}>
        {/* An input rather than text, so that a password manager saves the address with the password. */}
        <TextField
          readOnly
          label={t('auth.email')}
          hint={t(
            hasAccount
              ? 'auth.invite.existingAccountHint'
              : 'auth.invite.newAccountHint',
          )}
          value={email}
          autoComplete="username"
          inputClassName="text-foregroundMuted"
        />
        <PasswordField
          isNew={!hasAccount}
          control={form.control}
          onSubmitEditing={submission.submit}
        />
      </FormCard>
      {isMobileBrowser && (
        <LinkPrompt
          question={t('auth.invite.hasApp')}
          title={t('auth.openApp')}
          onPress={() =>
            platform.sharing.openUrl(APP_URL_PREFIX + getInvitePath(token))
          }
        />
      )}
    </>
  );
}
