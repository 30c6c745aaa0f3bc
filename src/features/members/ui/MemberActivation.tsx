import {useAsyncAction} from '@/shared/lib/useAsyncAction';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {useServices} from '@/shared/services/ServicesContext';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import {ListRow} from '@/shared/ui/ListRow';
import {Notice} from '@/shared/ui/Notice';
import type {Member} from '@domain/model/member';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import {useTranslation} from 'react-i18next';

export function DeactivateRow({
  member: {id: memberId, name},
}: {
  member: Member;
}): React.JSX.Element {
  const {t} = useTranslation();
  const {callApi, toasts} = useServices();
  const sheet = useDisclosure();

  async function deactivateMember(): Promise<void> {
    await callApi('deactivateMember', {memberId});
    toasts.showToast(t('members.deactivation.done', {name}));
  }

  return (
    <>
      <ListRow
        isDestructive
        icon={UserRoundX}
        title={t('members.deactivation.action')}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <ConfirmSheet
          icon={UserRoundX}
          tone="error"
          title={t('members.deactivation.title', {name})}
          message={t('members.deactivation.message')}
          confirmTitle={t('members.deactivation.action')}
          onConfirm={deactivateMember}
          onClose={sheet.close}
        />
      )}
    </>
  );
}

export function DeactivatedNotice({
  member: {id: memberId, name},
}: {
  member: Member;
}): React.JSX.Element {
  const {t} = useTranslation();
  const {callApi, toasts} = useServices();
  const reactivation = useAsyncAction(async () => {
    await callApi('reactivateMember', {memberId});
    toasts.showToast(t('members.deactivation.undone', {name}));
  });
  return (
    <Notice
      tone="warning"
      icon={UserRoundX}
      message={t('members.deactivation.notice')}
      action={{
        title: t('members.deactivation.undo'),
        onPress: reactivation.run,
      }}
    />
  );
}
