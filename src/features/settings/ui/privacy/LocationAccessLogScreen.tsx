import {useFormatters} from '@/shared/i18n/useFormatters';
import {Card} from '@/shared/ui/Card';
import {EmptyState} from '@/shared/ui/EmptyState';
import {IconBox} from '@/shared/ui/IconBox';
import {MonthStepper} from '@/shared/ui/MonthStepper';
import {QueryList} from '@/shared/ui/QueryList';
import {Screen} from '@/shared/ui/Screen';
import {Tag} from '@/shared/ui/Tag';
import {Text} from '@/shared/ui/Text';
import type {LocationAccessLog} from '@domain/model/locationAccessLog';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Radar from 'lucide-react-native/icons/radar';
import Route from 'lucide-react-native/icons/route';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useLocationAccessLogScreen} from '../../model/useLocationAccessLogScreen';

const ACCESS_ICONS = {liveMap: Radar, track: Route};

function AccessCard({log}: {log: LocationAccessLog}): React.JSX.Element {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  return (
    <Card className="flex-row items-center gap-3">
      <IconBox icon={ACCESS_ICONS[log.type]} />
      <View className="flex-1">
        <Text numberOfLines={1} className="font-bold">
          {log.viewerName}
        </Text>
        <Text className="text-sm text-foregroundMuted">
          {formatDateTime(log.accessedAt)}
        </Text>
      </View>
      <Tag text={t(`privacy.accessLog.types.${log.type}`)} />
    </Card>
  );
}

export function LocationAccessLogScreen(): React.JSX.Element {
  const {t} = useTranslation();
  const {logsQuery, month, currentMonth, setMonth} =
    useLocationAccessLogScreen();
  return (
    <Screen title={t('privacy.accessLog.title')}>
      <QueryList
        query={logsQuery}
        header={
          <MonthStepper value={month} max={currentMonth} onChange={setMonth} />
        }
        renderItem={log => <AccessCard log={log} />}
        emptyState={
          <EmptyState
            icon={EyeOff}
            title={t('privacy.accessLog.empty')}
            message={t('privacy.accessLog.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
