import type {LocalTrip} from '@/entities/trip/model/applyPendingOperations';
import {formatKm} from '@/shared/i18n/formatters';
import {Text} from '@/shared/ui/Text';
import {cn} from '@gluestack-ui/utils/nativewind-utils';
import {compact} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {formatEndpoints, formatTimeRange} from '../../model/formatTrip';
import {OdometerIssueNotices} from '../OdometerIssueNotices';
import {TripTags} from './TripTags';

interface TripRowProps {
  trip: LocalTrip;
  plate: string;
  showsDriver: boolean;
  /** The rows of a day form one card. */
  isFirst: boolean;
  isLast: boolean;
  onPress(trip: LocalTrip): void;
}

export function TripRow({
  trip,
  plate,
  showsDriver,
  isFirst,
  isLast,
  onPress,
}: TripRowProps): React.JSX.Element {
  const {t} = useTranslation();
  const details = compact([
    formatTimeRange(trip),
    plate,
    showsDriver && trip.driverName,
  ]);
  return (
    <View
      className={cn(
        'overflow-hidden border-x border-b border-outline bg-card',
        isFirst && 'rounded-t-2xl border-t',
        isLast && 'mb-2 rounded-b-2xl',
      )}>
      <Pressable
        role="button"
        onPress={() => onPress(trip)}
        className="gap-1 px-4 py-3 active:bg-control">
        <View className="flex-row gap-3">
          <Text numberOfLines={2} className="flex-1 font-bold">
            {formatEndpoints(t, trip)}
          </Text>
          <Text className="font-bold">{formatKm(trip.distanceKm)}</Text>
        </View>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Text className="shrink text-sm text-foregroundMuted">
            {details.join(' · ')}
          </Text>
          <TripTags trip={trip} />
        </View>
      </Pressable>
      <OdometerIssueNotices trip={trip} className="px-3 pb-3" />
    </View>
  );
}
