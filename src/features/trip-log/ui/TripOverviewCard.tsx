import {formatKm} from '@/shared/i18n/formatters';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {useOpenScreen} from '@/shared/navigation/useOpenScreen';
import {Card} from '@/shared/ui/Card';
import {IconBox} from '@/shared/ui/IconBox';
import {IconButton} from '@/shared/ui/IconButton';
import {Text} from '@/shared/ui/Text';
import {mayKeepTrack, type Trip} from '@domain/model/trip';
import {toKstDate} from '@domain/time/kst';
import Car from 'lucide-react-native/icons/car';
import MapIcon from 'lucide-react-native/icons/map';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatTimeRange} from '../model/formatTrip';
import {usePlateLookup} from '../model/usePlateLookup';

export function TripOverviewCard({trip}: {trip: Trip}): React.JSX.Element {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const openScreen = useOpenScreen();
  const getPlate = usePlateLookup();
  const {gpsDistanceKm} = trip;
  const distanceSource =
    gpsDistanceKm === null
      ? t('tripLog.marks.manual')
      : t('tripLog.gpsDistance', {distance: formatKm(gpsDistanceKm)});

  return (
    <Card className="flex-row items-center gap-3 p-3">
      <IconBox icon={Car} />
      <View className="flex-1">
        <Text className="font-bold">
          {formatDate(toKstDate(trip.startedAt))} {formatTimeRange(trip)}
        </Text>
        <View className="flex-row flex-wrap gap-x-2">
          <Text className="shrink text-sm text-foregroundMuted">
            {getPlate(trip.vehicleId)} · {trip.driverName}
          </Text>
          <Text className="text-sm font-medium text-foregroundMuted">
            {distanceSource}
          </Text>
        </View>
      </View>
      {gpsDistanceKm !== null && mayKeepTrack(trip) && (
        <IconButton
          icon={MapIcon}
          variant="subtle"
          label={t('tripLog.track.open')}
          onPress={() => openScreen('TripTrack', {tripId: trip.id})}
        />
      )}
    </Card>
  );
}
