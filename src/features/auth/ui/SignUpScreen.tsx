import {FormCard} from '@/shared/form/FormCard';
import {useLeaveRootScreen} from '@/shared/navigation/rootNavigation';
import {CenteredScreen} from '@/shared/ui/CenteredScreen';
import {Notice} from '@/shared/ui/Notice';
import MailOpen from 'lucide-react-native/icons/mail-open';
import {useTranslation} from 'react-i18next';
import {useSignUpScreen} from '../model/useSignUpScreen';
import {EmailField, PasswordField} from './CredentialFields';
import {LinkPrompt} from './LinkPrompt';

export function SignUpScreen(): React.JSX.Element {
  const {t} = useTranslation();
  const leaveScreen = useLeaveRootScreen();
  const {form, submission} = useSignUpScreen();

  return (
    <CenteredScreen
      title={t('auth.signUp.title')}
      message={t('auth.signUp.message')}>
      <FormCard submission={submission} submitTitle={t('auth.signUp.submit')}>
        <EmailField
          control={form.control}
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordField
          isNew
          control={form.control}
          onSubmitEditing={submission.submit}
        />
      </FormCard>
      <Notice tone="brand" icon={MailOpen} message={t('auth.invitedHint')} />
      <LinkPrompt
        question={t('auth.signUp.hasAccount')}
        title={t('auth.signIn')}
        onPress={leaveScreen}
      />
    </CenteredScreen>
  );
}
