import {MemberAvatar} from '@/entities/member/ui/MemberAvatar';
import {useMembership} from '@/shared/auth/useSession';
import {Logo} from '@/shared/ui/Logo';
import {Text} from '@/shared/ui/Text';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

function useCompanyAndRoleText(): string {
  const {t} = useTranslation();
  const {member, company} = useMembership();
  return `${company.name} · ${t(`common.roles.${member.role}`)}`;
}

export function DrawerHeader(): React.JSX.Element {
  const {member} = useMembership();
  const companyAndRole = useCompanyAndRoleText();
  const insets = useSafeAreaInsets();
  return (
    <View className="bg-header" style={{paddingTop: insets.top}}>
      <View className="px-5 py-5">
        <Text numberOfLines={1} className="text-sm text-white/90">
          {companyAndRole}
        </Text>
        <Text numberOfLines={1} className="text-2xl font-bold text-onSolid">
          {member.name}
        </Text>
      </View>
    </View>
  );
}

export function SidebarHeader(): React.JSX.Element {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View className="bg-header" style={{paddingTop: insets.top}}>
      <View className="h-14 flex-row items-center gap-2.5 px-4">
        <Logo size={32} isInverted />
        <Text className="text-xl font-bold text-onSolid">
          {t('common.appName')}
        </Text>
      </View>
    </View>
  );
}

export function SidebarAccount(): React.JSX.Element {
  const {member} = useMembership();
  const companyAndRole = useCompanyAndRoleText();
  return (
    <View className="flex-row items-center gap-3 px-1 pt-2">
      <MemberAvatar member={member} />
      <View className="flex-1">
        <Text numberOfLines={1} className="font-bold">
          {member.name}
        </Text>
        <Text numberOfLines={1} className="text-xs text-foregroundMuted">
          {companyAndRole}
        </Text>
      </View>
    </View>
  );
}
