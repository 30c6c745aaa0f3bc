import type {LocalTrip} from '@/entities/trip/model/applyPendingOperations';
import {PurposeTag} from '@/entities/trip/ui/PurposeTag';
import {Tag} from '@/shared/ui/Tag';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

export function TripTags({trip}: {trip: LocalTrip}): React.JSX.Element {
  const {t} = useTranslation();
  const editMark = trip.gpsDistanceKm === null ? 'manual' : 'edited';
  return (
    <View className="shrink grow flex-row flex-wrap justify-end gap-1">
      {trip.isPending && (
        <Tag text={t('tripLog.marks.pending')} tone="warning" />
      )}
      {trip.hasSignalGap && (
        <Tag text={t('tripLog.marks.signalGap')} tone="warning" />
      )}
      {trip.status === 'edited' && (
        <Tag text={t(`tripLog.marks.${editMark}`)} />
      )}
      <PurposeTag purpose={trip.purpose} />
    </View>
  );
}
