import {MemberAvatar} from '@/entities/member/ui/MemberAvatar';
import type {TableColumn} from '@/shared/ui/Table';
import {Text} from '@/shared/ui/Text';
import type {TFunction} from 'i18next';
import type {MemberListItem} from '../model/useMembersScreen';
import {MemberRoleTag} from './MemberRoleTag';

export function createMemberColumns(
  t: TFunction,
): TableColumn<MemberListItem>[] {
  return [
    {
      title: t('members.name'),
      flex: 1.5,
      renderCell: member => (
        <>
          <MemberAvatar member={member} size={32} isMuted={!member.active} />
          <Text numberOfLines={1} className="shrink font-bold">
            {member.displayName}
          </Text>
        </>
      ),
    },
    {title: t('auth.email'), flex: 2, renderCell: member => member.email},
    {
      title: t('members.department'),
      renderCell: member => member.department ?? '–',
    },
    {
      title: t('members.defaultVehicle'),
      renderCell: member => member.plate ?? '–',
    },
    {
      title: t('members.role'),
      renderCell: member => <MemberRoleTag member={member} />,
    },
  ];
}
