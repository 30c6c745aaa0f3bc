import {Button} from '@/shared/ui/Button';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import {EmptyState} from '@/shared/ui/EmptyState';
import {QueryView} from '@/shared/ui/QueryView';
import {Screen} from '@/shared/ui/Screen';
import SearchX from 'lucide-react-native/icons/search-x';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {useTranslation} from 'react-i18next';
import {useTripEditScreen} from '../model/useTripEditScreen';
import {DeletedTripDetails} from './DeletedTripDetails';
import {TripEditForm} from './form/TripEditForm';

export function TripEditScreen(): React.JSX.Element {
  const {t} = useTranslation();
  const {tripQuery, deleteSheet, deleteTrip, goBack} = useTripEditScreen();
  const trip = tripQuery.data;

  if (!trip) {
    return (
      <Screen title={t('tripLog.edit')}>
        <QueryView query={tripQuery}>
          {() => (
            <EmptyState
              icon={SearchX}
              title={t('tripLog.notFound')}
              message={t('tripLog.notFoundMessage')}>
              <Button
                title={t('tripLog.openLog')}
                variant="secondary"
                onPress={goBack}
              />
            </EmptyState>
          )}
        </QueryView>
      </Screen>
    );
  }
  if (trip.deleted) {
    return <DeletedTripDetails trip={trip} />;
  }
  return (
    <>
      <TripEditForm key={trip.id} trip={trip} onDelete={deleteSheet.open} />
      {deleteSheet.isOpen && (
        <ConfirmSheet
          icon={Trash2}
          tone="error"
          title={t('tripLog.deletion.title')}
          message={t('tripLog.deletion.message')}
          confirmTitle={t('common.delete')}
          onConfirm={() => deleteTrip(trip)}
          onClose={deleteSheet.close}
        />
      )}
    </>
  );
}
