import {FormTextField} from '@/shared/form/FormFields';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {CenteredScreen} from '@/shared/ui/CenteredScreen';
import {Notice} from '@/shared/ui/Notice';
import {useTranslation} from 'react-i18next';
import {useSignInScreen} from '../model/useSignInScreen';

export function SignInScreen(): React.JSX.Element {
  const {t} = useTranslation();
  const {form, submission} = useSignInScreen();

  return (
    <CenteredScreen title={t('common.appName')} message={t('common.tagline')}>
      <Card className="gap-4 rounded-3xl p-5">
        <FormTextField
          control={form.control}
          name="email"
          label={t('auth.email')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <FormTextField
          control={form.control}
          name="password"
          label={t('auth.password')}
          secureTextEntry
          autoComplete="current-password"
          autoCapitalize="none"
          returnKeyType="go"
          onSubmitEditing={submission.submit}
        />
        {submission.errorMessage !== null && (
          <Notice message={submission.errorMessage} />
        )}
        <Button
          title={t('auth.signIn')}
          isLoading={submission.isSubmitting || submission.isSaved}
          onPress={submission.submit}
        />
      </Card>
    </CenteredScreen>
  );
}
