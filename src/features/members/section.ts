import type {Section} from '@/shared/navigation/section';
import Users from 'lucide-react-native/icons/users';
import {MemberEditScreen} from './ui/MemberEditScreen';
import {MemberInviteScreen} from './ui/MemberInviteScreen';
import {MembersScreen} from './ui/MembersScreen';
import {StartPositionScreen} from './ui/StartPositionScreen';

declare module '@/shared/navigation/screenParams' {
  interface ScreenParams {
    MemberInvite: undefined;
    MemberEdit: {memberId: string};
    StartPosition: {memberId: string};
  }
}

export const membersSection: Section = {
  id: 'members',
  group: 'company',
  icon: Users,
  minimumRole: 'manager',
  screens: [
    {name: 'Members', component: MembersScreen},
    {name: 'MemberInvite', component: MemberInviteScreen, minimumRole: 'admin'},
    {name: 'MemberEdit', component: MemberEditScreen, minimumRole: 'admin'},
    {
      name: 'StartPosition',
      component: StartPositionScreen,
      minimumRole: 'admin',
    },
  ],
};
