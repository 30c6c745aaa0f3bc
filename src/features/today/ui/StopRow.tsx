import {shortenAddress} from '@/entities/order/model/shortenAddress';
import {formatStopTime} from '@/entities/route/model/formatStopTime';
import {StopBadge} from '@/entities/route/ui/StopBadge';
import {Card} from '@/shared/ui/Card';
import {Tag} from '@/shared/ui/Tag';
import {Text} from '@/shared/ui/Text';
import {isLate, isPending} from '@domain/deliveries/progress';
import type {RouteStop} from '@domain/model/route';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SyncTag, TimeWindowTag} from './StopFacts';

interface StopRowProps {
  stop: RouteStop;
  onPress(stop: RouteStop): void;
}

export function StopRow({stop, onPress}: StopRowProps): React.JSX.Element {
  const {t} = useTranslation();
  return (
    <Card
      onPress={() => onPress(stop)}
      className="flex-row items-center gap-3 py-2.5">
      <StopBadge stop={stop} />
      <View className="flex-1">
        <Text numberOfLines={1} className="font-bold">
          {stop.label}
        </Text>
        <Text numberOfLines={1} className="text-sm text-foregroundMuted">
          {stop.failReason ?? shortenAddress(stop.address)}
        </Text>
        {stop.requiresPickup && isPending(stop) && (
          <Text className="text-sm font-medium text-warning">
            {t('today.stop.pickup')}
          </Text>
        )}
      </View>
      <View className="items-end gap-0.5">
        <Text className="text-sm text-foregroundMuted">
          {formatStopTime(t, stop)}
        </Text>
        {isLate(stop) && <Tag text={t('today.stop.late')} tone="warning" />}
        {isPending(stop) && !isLate(stop) && <TimeWindowTag stop={stop} />}
        <SyncTag stop={stop} />
      </View>
    </Card>
  );
}
