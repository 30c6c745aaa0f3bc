import {useAsyncAction} from '@/shared/lib/useAsyncAction';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {useServices} from '@/shared/services/ServicesContext';
import {Button} from '@/shared/ui/Button';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import {Sheet} from '@/shared/ui/Sheet';
import type {Invite} from '@domain/model/invite';
import Link from 'lucide-react-native/icons/link';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import Mail from 'lucide-react-native/icons/mail';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {InviteLinkSheet} from './InviteLinkSheet';

interface PendingInviteSheetProps {
  invite: Invite;
  onClose(): void;
}

/** Reissues or revokes an invite. */
export function PendingInviteSheet({
  invite,
  onClose,
}: PendingInviteSheetProps): React.JSX.Element {
  const {t} = useTranslation();
  const {callApi, toasts} = useServices();
  const [newToken, setNewToken] = useState<string | null>(null);
  const revokeConfirmation = useDisclosure();
  const reissue = useAsyncAction(async () => {
    const {token} = await callApi('issueInvite', invite);
    setNewToken(token);
  });

  async function revokeInvite(): Promise<void> {
    await callApi('revokeInvite', {inviteId: invite.id});
    toasts.showToast(t('members.invite.revoked'));
  }

  if (newToken !== null) {
    return (
      <InviteLinkSheet
        invite={{...invite, token: newToken}}
        onClose={onClose}
      />
    );
  }
  if (revokeConfirmation.isOpen) {
    return (
      <ConfirmSheet
        icon={Link2Off}
        tone="error"
        title={t('members.invite.revokeTitle', {name: invite.name})}
        message={t('members.invite.revokeMessage')}
        cancelTitle={t('common.close')}
        confirmTitle={t('members.invite.revoke')}
        onConfirm={revokeInvite}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      icon={Mail}
      title={invite.name}
      message={t('members.invite.manageMessage')}
      onClose={onClose}>
      <View className="gap-2">
        <Button
          title={t('members.invite.reissue')}
          icon={Link}
          isLoading={reissue.isRunning}
          onPress={reissue.run}
        />
        <Button
          title={t('members.invite.revoke')}
          variant="dangerSubtle"
          onPress={revokeConfirmation.open}
        />
      </View>
    </Sheet>
  );
}
