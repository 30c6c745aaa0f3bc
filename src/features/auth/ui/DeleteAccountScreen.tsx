import type {SignedInSession} from '@/shared/auth/session';
import {FormCard} from '@/shared/form/FormCard';
import {useLeaveRootScreen} from '@/shared/navigation/rootNavigation';
import {Button} from '@/shared/ui/Button';
import {CenteredScreen} from '@/shared/ui/CenteredScreen';
import {InfoRow} from '@/shared/ui/InfoRow';
import {Notice} from '@/shared/ui/Notice';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {useDeleteAccountScreen} from '../model/useDeleteAccountScreen';
import {PasswordField} from './CredentialFields';

export function DeleteAccountScreen({
  session,
}: {
  session: SignedInSession;
}): React.JSX.Element {
  const {t} = useTranslation();
  const leaveScreen = useLeaveRootScreen();
  const {form, submission} = useDeleteAccountScreen(session.user);
  const isAdmin =
    session.status === 'active' && session.member.role === 'admin';

  return (
    <CenteredScreen
      title={t('auth.deletion.title')}
      message={session.user.email}>
      <FormCard
        submission={submission}
        submitTitle={t('auth.deletion.submit')}
        submitVariant="danger"
        secondaryAction={
          <Button
            title={t('common.cancel')}
            variant="link"
            onPress={leaveScreen}
          />
        }>
        <InfoRow
          icon={Trash2}
          tone="error"
          title={t('auth.deletion.removedTitle')}
          message={t('auth.deletion.removedMessage')}
        />
        <InfoRow
          icon={NotebookText}
          tone="neutral"
          title={t('auth.deletion.keptTitle')}
          message={t('auth.deletion.keptMessage')}
        />
        {isAdmin && (
          <Notice tone="warning" message={t('auth.deletion.adminWarning')} />
        )}
        <PasswordField
          control={form.control}
          onSubmitEditing={Keyboard.dismiss}
        />
      </FormCard>
    </CenteredScreen>
  );
}
