import {useMembers} from '@/entities/member/model/useMembers';
import {useVehicles} from '@/entities/vehicle/model/useVehicles';
import {useMembership} from '@/shared/auth/useSession';
import {useOpenScreen} from '@/shared/navigation/useOpenScreen';
import type {QueryResult} from '@/shared/query/queryResult';
import {useDerivedQuery} from '@/shared/query/useLiveQuery';
import {hasRole, type Member} from '@domain/model/member';
import {sortBy} from 'es-toolkit';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';

export interface MemberListItem extends Member {
  displayName: string;
  plate: string | null;
}

interface MembersScreenModel {
  membersQuery: QueryResult<MemberListItem[]>;
  canEdit: boolean;
  openInviteForm(): void;
  openMember(member: MemberListItem): void;
}

export function useMembersScreen(): MembersScreenModel {
  const {t} = useTranslation();
  const {member: currentMember} = useMembership();
  const openScreen = useOpenScreen();
  const vehicles = useVehicles().data;

  const toListItems = useCallback(
    (members: Member[]) =>
      sortBy(members, [member => !member.active, 'name']).map(member => ({
        ...member,
        displayName:
          member.id === currentMember.id
            ? t('members.self', {name: member.name})
            : member.name,
        plate:
          vehicles?.find(({id}) => id === member.defaultVehicleId)?.plate ??
          null,
      })),
    [currentMember.id, t, vehicles],
  );

  return {
    membersQuery: useDerivedQuery(useMembers(), toListItems),
    canEdit: hasRole(currentMember, 'admin'),
    openInviteForm: () => openScreen('MemberInvite'),
    openMember: member => openScreen('MemberEdit', {memberId: member.id}),
  };
}
