import {PurposeTag} from '@/entities/trip/ui/PurposeTag';
import {formatKm} from '@/shared/i18n/formatters';
import {ListGroup, ListRow} from '@/shared/ui/ListRow';
import {Notice} from '@/shared/ui/Notice';
import {Screen} from '@/shared/ui/Screen';
import {ScrollContent} from '@/shared/ui/ScrollContent';
import type {Trip} from '@domain/model/trip';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {useTranslation} from 'react-i18next';
import {formatEndpoints, formatReadings} from '../model/formatTrip';
import {TripHistory} from './TripHistory';
import {TripOverviewCard} from './TripOverviewCard';

export function DeletedTripDetails({trip}: {trip: Trip}): React.JSX.Element {
  const {t} = useTranslation();
  return (
    <Screen title={t('tripLog.deletion.deletedTrip')}>
      <ScrollContent>
        <Notice
          tone="neutral"
          icon={Trash2}
          message={t('tripLog.deletion.notice')}
        />
        <TripOverviewCard trip={trip} />
        <ListGroup>
          <ListRow
            title={t('tripLog.fields.purpose')}
            trailing={<PurposeTag purpose={trip.purpose} />}
          />
          <ListRow
            title={t('tripLog.columns.endpoints')}
            value={formatEndpoints(t, trip)}
          />
          <ListRow
            title={t('tripLog.columns.odometer')}
            value={formatReadings(trip)}
          />
          <ListRow
            title={t('tripLog.fields.distanceKm')}
            value={formatKm(trip.distanceKm)}
          />
          {trip.note !== null && (
            <ListRow title={t('tripLog.fields.note')} description={trip.note} />
          )}
        </ListGroup>
        <TripHistory trip={trip} />
      </ScrollContent>
    </Screen>
  );
}
