import {MemberAvatar} from '@/entities/member/ui/MemberAvatar';
import {useMembership} from '@/shared/auth/useSession';
import {useOpenScreen} from '@/shared/navigation/useOpenScreen';
import {Card} from '@/shared/ui/Card';
import {Icon} from '@/shared/ui/Icon';
import {Screen} from '@/shared/ui/Screen';
import {ScrollContent} from '@/shared/ui/ScrollContent';
import {Text} from '@/shared/ui/Text';
import {hasRole} from '@domain/model/member';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AccountSettings} from './AccountSettings';
import {AppSettings} from './AppSettings';
import {CompanySettings} from './CompanySettings';
import {LocationSettings} from './LocationSettings';

export function SettingsScreen(): React.JSX.Element {
  const {t} = useTranslation();
  const {member} = useMembership();
  const openScreen = useOpenScreen();

  return (
    <Screen title={t('navigation.sections.settings')}>
      <ScrollContent>
        <Card
          className="flex-row items-center gap-3 rounded-3xl"
          onPress={() => openScreen('Profile')}>
          <MemberAvatar member={member} size={48} />
          <View className="flex-1">
            <Text numberOfLines={1} className="text-lg font-bold">
              {member.name}
            </Text>
            <Text numberOfLines={1} className="text-sm text-foregroundMuted">
              {member.email}
            </Text>
          </View>
          <Icon icon={ChevronRight} size={18} color="foregroundMuted" />
        </Card>
        {hasRole(member, 'admin') && <CompanySettings />}
        <LocationSettings />
        <AppSettings />
        <AccountSettings />
      </ScrollContent>
    </Screen>
  );
}
