import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {EmptyState} from '@/shared/ui/EmptyState';
import {IconButton} from '@/shared/ui/IconButton';
import {QueryList} from '@/shared/ui/QueryList';
import {Screen} from '@/shared/ui/Screen';
import {SectionHeading} from '@/shared/ui/SectionHeading';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import {useTranslation} from 'react-i18next';
import {useMembersScreen} from '../model/useMembersScreen';
import {createMemberColumns} from './createMemberColumns';
import {MemberCard} from './MemberCard';
import {PendingInvites} from './PendingInvites';

export function MembersScreen(): React.JSX.Element {
  const {t} = useTranslation();
  const {membersQuery, canEdit, openInviteForm, openMember} =
    useMembersScreen();
  const onMemberPress = canEdit ? openMember : undefined;
  const memberCount = membersQuery.data?.length;

  const invitePrompt = (
    <EmptyState
      icon={Users}
      title={t('members.empty')}
      message={t('members.emptyMessage')}>
      <Button
        title={t('members.invite.add')}
        icon={UserPlus}
        onPress={openInviteForm}
      />
    </EmptyState>
  );
  const header = memberCount !== undefined && (
    <>
      {memberCount === 1 && <Card className="p-0">{invitePrompt}</Card>}
      {canEdit && <PendingInvites />}
      <SectionHeading
        title={t('members.listTitle')}
        detail={String(memberCount)}
      />
    </>
  );

  return (
    <Screen
      title={t('navigation.sections.members')}
      actions={
        canEdit && (
          <IconButton
            icon={UserPlus}
            variant="header"
            label={t('members.invite.add')}
            onPress={openInviteForm}
          />
        )
      }>
      <QueryList
        query={membersQuery}
        header={header}
        table={{columns: createMemberColumns(t), onRowPress: onMemberPress}}
        renderItem={member => (
          <MemberCard member={member} onPress={onMemberPress} />
        )}
        emptyState={invitePrompt}
      />
    </Screen>
  );
}
