import {describeRevisionsQuery} from '@/entities/trip/model/tripQueries';
import {formatKm} from '@/shared/i18n/formatters';
import {useFormatters} from '@/shared/i18n/useFormatters';
import type {QueryResult} from '@/shared/query/queryResult';
import {useLiveQuery} from '@/shared/query/useLiveQuery';
import type {Trip} from '@domain/model/trip';
import type {EditableTripField, TripRevision} from '@domain/model/tripRevision';
import {orderBy} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {usePlateLookup} from './usePlateLookup';

interface HistoryEntry {
  id: string;
  title: string;
  time: string;
  changes: string[];
}

/** Returns the revisions of `trip` as text, newest first. */
export function useTripHistory(trip: Trip): QueryResult<HistoryEntry[]> {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const getPlate = usePlateLookup();
  const query = useLiveQuery(describeRevisionsQuery(trip));

  function formatPreviousValues(
    previous: NonNullable<TripRevision['previous']>,
  ): Partial<Record<EditableTripField, string>> {
    return {
      purpose: t(`common.purposes.${previous.purpose}`),
      manualOdometerStartKm: formatKm(previous.odometerStartKm),
      manualOdometerEndKm: formatKm(previous.odometerEndKm),
      vehicleId: getPlate(previous.vehicleId),
      startedAt: formatDateTime(previous.startedAt),
      endedAt: formatDateTime(previous.endedAt ?? previous.startedAt),
    };
  }

  function toHistoryEntry(revision: TripRevision): HistoryEntry {
    const {id, action, editorName, editedAt, changedFields, previous} =
      revision;
    const previousValues = previous ? formatPreviousValues(previous) : {};
    return {
      id,
      title: t(`tripLog.history.actions.${action}`, {name: editorName}),
      time: formatDateTime(editedAt),
      changes: changedFields.map(fieldName => {
        const field = t(`tripLog.fields.${fieldName}`);
        const value = previousValues[fieldName];
        return value === undefined
          ? t('tripLog.history.changed', {field})
          : t('tripLog.history.previousValue', {field, value});
      }),
    };
  }

  const revisions = query.data && orderBy(query.data, ['editedAt'], ['desc']);
  return {...query, data: revisions?.map(toHistoryEntry)};
}
