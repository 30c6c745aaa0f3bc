import {formatStopTime} from '@/entities/route/model/formatStopTime';
import {useCurrentEtas} from '@/entities/route/model/useCurrentEtas';
import {StopBadge} from '@/entities/route/ui/StopBadge';
import {Text} from '@/shared/ui/Text';
import {isLate, isPending} from '@domain/deliveries/progress';
import type {RouteWithStops} from '@domain/deliveries/routeWithStops';
import type {RouteStop} from '@domain/model/route';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

interface StopRowProps {
  stop: RouteStop;
  highlightColor?: string;
}

function StopRow({stop, highlightColor}: StopRowProps): React.JSX.Element {
  const {t} = useTranslation();
  return (
    <View
      accessible
      role="listitem"
      className="min-h-10 flex-row items-center gap-3 py-1">
      <StopBadge stop={stop} highlightColor={highlightColor} />
      <View className="flex-1">
        <Text numberOfLines={2} className="text-sm font-medium">
          {stop.label}
        </Text>
        {stop.failReason !== null && (
          <Text className="text-xs text-error">{stop.failReason}</Text>
        )}
        {isLate(stop) && (
          <Text className="text-xs text-warning">
            {t('liveMap.late', {time: stop.windowEnd})}
          </Text>
        )}
      </View>
      <Text className="text-sm text-foregroundMuted">
        {formatStopTime(t, stop)}
      </Text>
    </View>
  );
}

interface RouteDetailProps {
  route: RouteWithStops;
  driverName: string;
  color: string;
}

export function RouteDetail({
  route,
  driverName,
  color,
}: RouteDetailProps): React.JSX.Element {
  const {t} = useTranslation();
  const {stops} = useCurrentEtas(route);
  const nextStop = stops.find(isPending);
  return (
    <View
      role="list"
      aria-label={t('liveMap.routeDetail', {name: driverName})}
      className="-mt-1 px-4 pb-2">
      {stops.map(stop => (
        <StopRow
          key={stop.id}
          stop={stop}
          highlightColor={stop === nextStop ? color : undefined}
        />
      ))}
    </View>
  );
}
