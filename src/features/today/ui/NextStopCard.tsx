import {shortenAddress} from '@/entities/order/model/shortenAddress';
import {StopBadge} from '@/entities/route/ui/StopBadge';
import {useMembership} from '@/shared/auth/useSession';
import {getRouteColor} from '@/shared/theme/routeColors';
import {Card} from '@/shared/ui/Card';
import {IconButton} from '@/shared/ui/IconButton';
import {Text} from '@/shared/ui/Text';
import type {RouteStop} from '@domain/model/route';
import Phone from 'lucide-react-native/icons/phone';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import type {StopCommands} from '../model/useRouteView';
import {useStopContact} from '../model/useStopContact';
import {StopActions} from './StopActions';
import {StopNotes, StopTags} from './StopFacts';

interface NextStopCardProps {
  stop: RouteStop;
  commands: StopCommands;
}

export function NextStopCard({
  stop,
  commands,
}: NextStopCardProps): React.JSX.Element {
  const {t} = useTranslation();
  const {member} = useMembership();
  const {callRecipient} = useStopContact();
  const {phoneNumber} = stop;

  return (
    <Card isSelected className="gap-3">
      <View className="gap-2">
        <View className="flex-row items-start gap-2">
          <Pressable
            role="button"
            onPress={() => commands.showDetails(stop)}
            className="min-h-11 flex-1 flex-row gap-3 active:opacity-60">
            <StopBadge
              stop={stop}
              highlightColor={getRouteColor(member.colorIndex)}
            />
            <View className="flex-1">
              <Text numberOfLines={2} className="text-xl font-bold">
                {stop.label}
              </Text>
              <Text className="text-foregroundMuted">
                {shortenAddress(stop.address)}
              </Text>
            </View>
          </Pressable>
          {phoneNumber !== null && (
            <IconButton
              icon={Phone}
              variant="subtle"
              label={t('today.stop.call', {phoneNumber})}
              onPress={() => callRecipient(phoneNumber)}
            />
          )}
        </View>
        <View className="pl-10">
          <StopTags stop={stop} />
        </View>
      </View>
      <StopNotes stop={stop} />
      <StopActions stop={stop} commands={commands} />
    </Card>
  );
}
