import type {LocalTrip} from '@/entities/trip/model/applyPendingOperations';
import {useTrip} from '@/entities/trip/model/useTrip';
import {useTripCommands} from '@/entities/trip/model/useTripCommands';
import {useDisclosure, type Disclosure} from '@/shared/lib/useDisclosure';
import {useMonthParam} from '@/shared/navigation/useMonthParam';
import {useScreenParams} from '@/shared/navigation/useScreenParams';
import type {QueryResult} from '@/shared/query/queryResult';
import {useServices} from '@/shared/services/ServicesContext';
import type {Trip} from '@domain/model/trip';
import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

interface TripEditScreenModel {
  tripQuery: QueryResult<LocalTrip | null>;
  deleteSheet: Disclosure;
  deleteTrip(trip: Trip): Promise<void>;
  goBack(): void;
}

export function useTripEditScreen(): TripEditScreenModel {
  const {t} = useTranslation();
  const {toasts} = useServices();
  const {goBack} = useNavigation();
  const commands = useTripCommands();
  const [params] = useScreenParams('TripEdit');
  const {month} = useMonthParam(params.month);
  const [hasDeleted, setHasDeleted] = useState(false);
  // A slash from a mistyped URL would make an invalid document path.
  const tripId = encodeURIComponent(params.tripId);

  // It goes back after the render that removes the form, whose guard would ask about unsaved input.
  useEffect(() => {
    if (hasDeleted) {
      goBack();
    }
  }, [hasDeleted, goBack]);

  return {
    tripQuery: useTrip(tripId, month),
    deleteSheet: useDisclosure(),
    async deleteTrip(trip) {
      await commands.deleteTrip(trip);
      toasts.showToast(t('tripLog.deletion.done'));
      setHasDeleted(true);
    },
    goBack,
  };
}
