import {useFormatters} from '@/shared/i18n/useFormatters';
import type {OutboxRequest} from '@/shared/outbox/outboxOperation';
import {useServices} from '@/shared/services/ServicesContext';
import type {OperationPayload} from '@domain/api/callables';
import type {TripChanges} from '@domain/api/trips';
import type {Trip} from '@domain/model/trip';
import {getTripOrderingKey} from './tripOrderingKey';

type TripReference = Pick<Trip, 'id' | 'startedAt'>;

/** Each command resolves once its operation is stored in the outbox. */
interface TripCommands {
  addTrip(payload: OperationPayload<'addTrip'>): Promise<void>;
  editTrip(trip: TripReference, changes: TripChanges): Promise<void>;
  deleteTrip(trip: TripReference): Promise<void>;
}

export function useTripCommands(): TripCommands {
  const {outbox} = useServices();
  const {formatDateTime} = useFormatters();

  function describeTrip(
    trip: TripReference,
  ): Pick<OutboxRequest, 'orderingKey' | 'label'> {
    return {
      orderingKey: getTripOrderingKey(trip.id),
      label: formatDateTime(trip.startedAt),
    };
  }

  return {
    addTrip: payload =>
      outbox.enqueue({
        ...describeTrip({id: payload.tripId, startedAt: payload.startedAt}),
        name: 'addTrip',
        payload,
      }),
    editTrip: (trip, changes) =>
      outbox.enqueue({
        ...describeTrip(trip),
        name: 'editTrip',
        payload: {tripId: trip.id, changes},
      }),
    deleteTrip: trip =>
      outbox.enqueue({
        ...describeTrip(trip),
        name: 'deleteTrip',
        payload: {tripId: trip.id},
      }),
  };
}
