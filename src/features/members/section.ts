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
    {name: 'Members', path: 'drivers', component: MembersScreen},
    {
      name: 'MemberInvite',
      path: 'drivers/new',
      component: MemberInviteScreen,
      minimumRole: 'admin',
    },
    {
      name: 'MemberEdit',
      path: 'drivers/:memberId',
      component: MemberEditScreen,
      minimumRole: 'admin',
    },
    {
      name: 'StartPosition',
      path: 'drivers/:memberId/start-position',
      component: StartPositionScreen,
      minimumRole: 'admin',
    },
  ],
};
