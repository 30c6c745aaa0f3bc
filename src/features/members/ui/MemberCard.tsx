import {MemberAvatar} from '@/entities/member/ui/MemberAvatar';
import {Card} from '@/shared/ui/Card';
import {Text} from '@/shared/ui/Text';
import {compact} from 'es-toolkit';
import {View} from 'react-native';
import type {MemberListItem} from '../model/useMembersScreen';
import {MemberRoleTag} from './MemberRoleTag';

interface MemberCardProps {
  member: MemberListItem;
  onPress?(member: MemberListItem): void;
}

export function MemberCard({
  member,
  onPress,
}: MemberCardProps): React.JSX.Element {
  return (
    <Card
      className="flex-row items-center gap-3"
      onPress={onPress && (() => onPress(member))}>
      <MemberAvatar member={member} size={44} isMuted={!member.active} />
      <View className="flex-1">
        <Text numberOfLines={1} className="font-bold">
          {member.displayName}
        </Text>
        <Text numberOfLines={1} className="text-sm text-foregroundMuted">
          {compact([member.plate, member.department]).join(' · ') ||
            member.email}
        </Text>
      </View>
      <MemberRoleTag member={member} />
    </Card>
  );
}
