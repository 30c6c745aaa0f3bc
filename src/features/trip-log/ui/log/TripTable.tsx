import type {LocalTrip} from '@/entities/trip/model/applyPendingOperations';
import {formatKm} from '@/shared/i18n/formatters';
import {TableRow, type TableColumn} from '@/shared/ui/Table';
import {Text} from '@/shared/ui/Text';
import {cn} from '@gluestack-ui/utils/nativewind-utils';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  formatEndpoints,
  formatReadings,
  formatTimeRange,
} from '../../model/formatTrip';
import {usePlateLookup} from '../../model/usePlateLookup';
import {listVisibleIssues, OdometerIssueNotices} from '../OdometerIssueNotices';
import {TripTags} from './TripTags';

function EndpointsCell({trip}: {trip: LocalTrip}): React.JSX.Element {
  const {t} = useTranslation();
  return (
    <View className="shrink">
      <Text numberOfLines={1} className="text-sm font-bold">
        {formatEndpoints(t, trip)}
      </Text>
      {trip.note !== null && (
        <Text numberOfLines={1} className="text-xs text-foregroundMuted">
          {trip.note}
        </Text>
      )}
    </View>
  );
}

export function useTripColumns(): TableColumn<LocalTrip>[] {
  const {t} = useTranslation();
  const getPlate = usePlateLookup();
  return [
    {title: t('tripLog.columns.time'), flex: 1.2, renderCell: formatTimeRange},
    {
      title: t('tripLog.columns.endpoints'),
      flex: 2,
      renderCell: trip => <EndpointsCell trip={trip} />,
    },
    {
      title: t('tripLog.columns.vehicleAndDriver'),
      flex: 1.6,
      renderCell: trip => `${getPlate(trip.vehicleId)} · ${trip.driverName}`,
    },
    {
      title: t('tripLog.columns.odometer'),
      flex: 1.7,
      isNumeric: true,
      renderCell: trip => (
        <Text className="shrink text-right text-sm text-foregroundMuted">
          {formatReadings(trip)}
        </Text>
      ),
    },
    {
      title: t('tripLog.fields.purpose'),
      flex: 1.9,
      isNumeric: true,
      renderCell: trip => <TripTags trip={trip} />,
    },
    {
      title: t('tripLog.fields.distanceKm'),
      isNumeric: true,
      renderCell: trip => (
        <Text className="text-sm font-bold">{formatKm(trip.distanceKm)}</Text>
      ),
    },
  ];
}

interface TripTableRowProps {
  trip: LocalTrip;
  columns: TableColumn<LocalTrip>[];
  isLast: boolean;
  onPress(trip: LocalTrip): void;
}

export function TripTableRow({
  trip,
  columns,
  isLast,
  onPress,
}: TripTableRowProps): React.JSX.Element {
  return (
    <>
      <TableRow
        columns={columns}
        item={trip}
        isLast={isLast && listVisibleIssues(trip).length === 0}
        onPress={onPress}
      />
      <OdometerIssueNotices
        trip={trip}
        className={cn(
          '-mt-px border-x border-b border-outline bg-card px-5 pb-3',
          isLast && 'rounded-b-2xl',
        )}
      />
    </>
  );
}
