import {formatKm} from '@/shared/i18n/formatters';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {ListGroup, ListRow} from '@/shared/ui/ListRow';
import {Sheet} from '@/shared/ui/Sheet';
import type {Trip} from '@domain/model/trip';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatEndpoints} from '../../model/formatTrip';

interface DeletedTripsProps {
  trips: readonly Trip[];
  onTripPress(trip: Trip): void;
}

/** Leads to the history of the month's deleted trips. */
export function DeletedTrips({
  trips,
  onTripPress,
}: DeletedTripsProps): React.JSX.Element {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const sheet = useDisclosure();
  const title = t('tripLog.deletion.deletedTrips');

  function openTrip(trip: Trip): void {
    sheet.close();
    onTripPress(trip);
  }

  return (
    <View className="pt-3">
      <ListGroup>
        <ListRow
          icon={Trash2}
          title={title}
          value={t('tripLog.deletion.count', {tripCount: trips.length})}
          onPress={sheet.open}
        />
      </ListGroup>
      {sheet.isOpen && (
        <Sheet title={title} icon={Trash2} tone="neutral" onClose={sheet.close}>
          <ListGroup>
            {trips.map(trip => (
              <ListRow
                key={trip.id}
                title={formatEndpoints(t, trip)}
                description={`${formatDateTime(trip.startedAt)} · ${trip.driverName}`}
                value={formatKm(trip.distanceKm)}
                onPress={() => openTrip(trip)}
              />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </View>
  );
}
