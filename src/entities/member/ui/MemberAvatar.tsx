import {getRouteColor} from '@/shared/theme/routeColors';
import {useTheme} from '@/shared/theme/ThemeProvider';
import {Avatar} from '@/shared/ui/Avatar';
import type {Member} from '@domain/model/member';

interface MemberAvatarProps {
  member: Pick<Member, 'name' | 'colorIndex'>;
  size?: number;
  /** Shows grey in place of the member's colour. */
  isMuted?: boolean;
}

export function MemberAvatar({
  member,
  size,
  isMuted = false,
}: MemberAvatarProps): React.JSX.Element {
  const {colors} = useTheme();
  return (
    <Avatar
      name={member.name}
      size={size}
      color={isMuted ? colors.neutralSolid : getRouteColor(member.colorIndex)}
    />
  );
}
