import {formatKm, formatKmValue} from '@/shared/i18n/formatters';
import {Button} from '@/shared/ui/Button';
import {Notice} from '@/shared/ui/Notice';
import {Sheet} from '@/shared/ui/Sheet';
import {Statistic} from '@/shared/ui/Statistic';
import {Text} from '@/shared/ui/Text';
import type {EndedTrip} from '@/tracking/recording/recordingState';
import {toKstTime} from '@domain/time/kst';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatDuration} from './formatDuration';
import {TripPurposeField} from './TripPurposeField';
import {useTripSummary} from './useTripSummary';

interface TripSummarySheetProps {
  endedTrip: EndedTrip;
  onClose(): void;
}

export function TripSummarySheet({
  endedTrip,
  onClose,
}: TripSummarySheetProps): React.JSX.Element {
  const {t} = useTranslation();
  const {trip, changePurpose, openTripEdit} = useTripSummary(
    endedTrip,
    onClose,
  );
  const {plate, startedAt, endedAt, distanceKm, hasSignalGap} = endedTrip;

  return (
    <Sheet
      icon={CircleCheck}
      tone="success"
      title={t('tracking.summary.title')}
      onClose={onClose}>
      <View className="gap-3 rounded-2xl bg-background p-4">
        <View accessible>
          <Text className="text-sm text-foregroundMuted">
            {`${plate} · ${toKstTime(startedAt)}–${toKstTime(endedAt)}`}
          </Text>
          <Text className="text-3xl font-bold">
            {formatKmValue(distanceKm)}
            <Text className="font-medium text-foregroundMuted"> km</Text>
          </Text>
        </View>
        <View className="flex-row gap-3 border-t border-outline pt-3">
          <Statistic
            className="flex-1"
            label={t('tracking.summary.duration')}
            value={formatDuration(endedAt - startedAt)}
          />
          {trip && (
            <Statistic
              className="flex-1"
              label={t('tracking.summary.odometer')}
              value={formatKm(trip.odometerEndKm)}
            />
          )}
        </View>
      </View>
      {hasSignalGap && (
        <Notice tone="warning" message={t('tripLog.form.signalGap')} />
      )}
      {trip && <TripPurposeField trip={trip} onChange={changePurpose} />}
      <View className="flex-row gap-2">
        <Button
          title={t('tracking.summary.edit')}
          variant="neutral"
          className="flex-1"
          onPress={openTripEdit}
        />
        <Button title={t('common.done')} className="flex-1" onPress={onClose} />
      </View>
    </Sheet>
  );
}
