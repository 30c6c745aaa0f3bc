import {FormCard} from '@/shared/form/FormCard';
import {useRootNavigation} from '@/shared/navigation/rootNavigation';
import {CenteredScreen} from '@/shared/ui/CenteredScreen';
import {useTranslation} from 'react-i18next';
import {useSignInScreen} from '../model/useSignInScreen';
import {EmailField, PasswordField} from './CredentialFields';
import {ForgotPasswordButton} from './ForgotPasswordButton';
import {LinkPrompt} from './LinkPrompt';

export function SignInScreen(): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const {form, submission} = useSignInScreen();

  return (
    <CenteredScreen title={t('common.appName')} message={t('common.tagline')}>
      <FormCard
        submission={submission}
        submitTitle={t('auth.signIn')}
        secondaryAction={<ForgotPasswordButton />}>
        <EmailField
          control={form.control}
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordField
          control={form.control}
          onSubmitEditing={submission.submit}
        />
      </FormCard>
      <LinkPrompt
        question={t('auth.signUp.question')}
        title={t('auth.signUp.open')}
        onPress={() => navigation.navigate('SignUp')}
      />
    </CenteredScreen>
  );
}
