import {isTrackUpload} from '@/shared/outbox/outboxOperation';
import type {OutboxState} from '@/shared/outbox/outboxState';
import {useServices} from '@/shared/services/ServicesContext';
import {useStore} from 'zustand';

function countUnsyncedTrips({queuedOperations}: OutboxState): number {
  const tripIds = queuedOperations
    .filter(operation => !isTrackUpload(operation))
    .flatMap(({payload}) => ('tripId' in payload ? [payload.tripId] : []));
  return new Set(tripIds).size;
}

/** Counts the trips with a change that the server has not applied, refused ones included. */
export function useUnsyncedTripCount(): number {
  return useStore(useServices().outbox.store, countUnsyncedTrips);
}
