import {useDisclosure} from '@/shared/lib/useDisclosure';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {InfoRow} from '@/shared/ui/InfoRow';
import {Notice} from '@/shared/ui/Notice';
import UserRound from 'lucide-react-native/icons/user-round';
import type {ComponentType} from 'react';
import {useTranslation} from 'react-i18next';
import {
  useInviteAcceptance,
  type InviteAcceptanceOptions,
} from '../model/useInviteAcceptance';
import {InvitePasswordForm} from './InvitePasswordForm';

interface InviteAcceptanceProps extends InviteAcceptanceOptions {
  SignOutSheet: ComponentType<{onClose(): void}>;
}

/** Offers the way to accept that fits the session: a password, one press, or a sign-out first. */
export function InviteAcceptance({
  SignOutSheet,
  ...options
}: InviteAcceptanceProps): React.JSX.Element {
  const {t} = useTranslation();
  const {token, invite} = options;
  const {session, passwordForm, joinAsCurrentUser} =
    useInviteAcceptance(options);
  const signOutSheet = useDisclosure();
  const hasMembership = 'member' in session;

  return (
    <>
      {'user' in session ? (
        <Card className="gap-4 rounded-3xl p-5">
          <InfoRow
            icon={UserRound}
            title={t('auth.invite.currentAccount')}
            message={session.user.email}
          />
          {hasMembership && (
            <Notice tone="warning" message={t('errors.alreadyMember')} />
          )}
          {!hasMembership && session.user.email !== invite.email && (
            <Notice
              tone="warning"
              message={t('auth.invite.otherAddress', {email: invite.email})}
            />
          )}
          {!hasMembership && (
            <Button
              title={t('auth.invite.joinAsCurrentUser')}
              isLoading={joinAsCurrentUser.isRunning}
              onPress={joinAsCurrentUser.run}
            />
          )}
          <Button
            title={t('auth.invite.useOtherAccount')}
            variant="secondary"
            onPress={signOutSheet.open}
          />
        </Card>
      ) : (
        <InvitePasswordForm
          token={token}
          invite={invite}
          passwordForm={passwordForm}
        />
      )}
      {signOutSheet.isOpen && <SignOutSheet onClose={signOutSheet.close} />}
    </>
  );
}
