import {MemberAvatar} from '@/entities/member/ui/MemberAvatar';
import {getRouteColor} from '@/shared/theme/routeColors';
import {useTheme} from '@/shared/theme/ThemeProvider';
import {Card} from '@/shared/ui/Card';
import {Text} from '@/shared/ui/Text';
import {computeProgress, isPending} from '@domain/deliveries/progress';
import {toKstTime} from '@domain/time/kst';
import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {useStore} from 'zustand';
import type {DriverEntry} from '../model/driverEntries';
import type {Fleet} from '../model/useLiveMapScreen';
import {DriverStatusTag} from './DriverStatusTag';
import {RouteDetail} from './RouteDetail';
import {StopSegments} from './StopSegments';

interface DriverCardProps {
  entry: DriverEntry;
  fleet: Fleet;
}

function describeRoute(t: TFunction, {route}: DriverEntry): string {
  const nextStop = route?.stops.find(isPending);
  if (nextStop) {
    return t('liveMap.nextStop', {label: nextStop.label});
  }
  return route?.finishedAt
    ? t('liveMap.finishedAt', {time: toKstTime(route.finishedAt)})
    : t('liveMap.noRoute');
}

/** A driver's status and progress. The selected driver's card also lists the route's stops. */
export function DriverCard({entry, fleet}: DriverCardProps): React.JSX.Element {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {member, route} = entry;
  const {livePositions, selectDriver} = fleet;
  const isSelected = entry === fleet.selectedEntry;
  const isStale = useStore(
    livePositions.store,
    ({positions}) => positions?.get(member.id)?.isStale ?? false,
  );
  const routeColor = getRouteColor(member.colorIndex);

  return (
    <Card isSelected={isSelected} className="mb-2 overflow-hidden p-0">
      <Pressable
        role="button"
        aria-expanded={isSelected}
        onPress={() => selectDriver(isSelected ? undefined : member.id)}
        className="gap-3 px-4 py-3.5 active:bg-control">
        <View className="flex-row items-center gap-3">
          <MemberAvatar member={member} isMuted={isStale} />
          <View className="flex-1">
            <View className="flex-row items-center gap-2">
              <Text numberOfLines={1} className="shrink font-bold">
                {member.name}
              </Text>
              <DriverStatusTag
                entry={entry}
                livePositions={livePositions}
                isStale={isStale}
              />
            </View>
            <Text numberOfLines={1} className="text-sm text-foregroundMuted">
              {describeRoute(t, entry)}
            </Text>
          </View>
          {route && (
            <Text className="text-foregroundMuted">
              <Text className="text-xl font-bold">
                {computeProgress(route.stops).deliveredCount}
              </Text>
              {` / ${route.stops.length}`}
            </Text>
          )}
        </View>
        {route && (
          <StopSegments
            stops={route.stops}
            deliveredColor={isStale ? colors.neutralSolid : routeColor}
          />
        )}
      </Pressable>
      {route && isSelected && (
        <RouteDetail
          route={route}
          driverName={member.name}
          color={routeColor}
        />
      )}
    </Card>
  );
}
