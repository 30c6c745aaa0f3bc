import {FormCard} from '@/shared/form/FormCard';
import {useLeaveRootScreen} from '@/shared/navigation/rootNavigation';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {CenteredScreen} from '@/shared/ui/CenteredScreen';
import {InfoRow} from '@/shared/ui/InfoRow';
import MailCheck from 'lucide-react-native/icons/mail-check';
import {useTranslation} from 'react-i18next';
import {usePasswordResetScreen} from '../model/usePasswordResetScreen';
import {EmailField} from './CredentialFields';

export function PasswordResetScreen(): React.JSX.Element {
  const {t} = useTranslation();
  const leaveScreen = useLeaveRootScreen();
  const {form, submission} = usePasswordResetScreen();

  if (submission.isSaved) {
    return (
      <CenteredScreen title={t('auth.reset.title')}>
        <Card className="gap-4 rounded-3xl p-5">
          <InfoRow
            icon={MailCheck}
            tone="success"
            title={t('auth.reset.sentTitle')}
            message={t('auth.reset.sentMessage', {
              email: form.getValues('email').trim(),
            })}
          />
          <Button title={t('auth.backToSignIn')} onPress={leaveScreen} />
        </Card>
      </CenteredScreen>
    );
  }
  return (
    <CenteredScreen
      title={t('auth.reset.title')}
      message={t('auth.reset.message')}>
      <FormCard
        submission={submission}
        submitTitle={t('auth.reset.submit')}
        secondaryAction={
          <Button
            title={t('auth.backToSignIn')}
            variant="link"
            size="small"
            onPress={leaveScreen}
          />
        }>
        <EmailField
          control={form.control}
          returnKeyType="send"
          onSubmitEditing={submission.submit}
        />
      </FormCard>
    </CenteredScreen>
  );
}
