import {formatKmValue} from '@/shared/i18n/formatters';
import {useAsyncAction} from '@/shared/lib/useAsyncAction';
import {Button} from '@/shared/ui/Button';
import {Text} from '@/shared/ui/Text';
import type {Recording} from '@/tracking/recording/recordingState';
import {useTracking} from '@/tracking/TrackingContext';
import {cn} from '@gluestack-ui/utils/nativewind-utils';
import Square from 'lucide-react-native/icons/square';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatDuration} from './formatDuration';
import {useElapsedMs} from './useElapsedMs';

export function RecordingControls({
  recording,
}: {
  recording: Recording;
}): React.JSX.Element {
  const {t} = useTranslation();
  const {plate, hasSignal, distanceKm, startedAt} = recording;
  const stop = useAsyncAction(useTracking().controls.requestStop);
  const elapsedMs = useElapsedMs(startedAt);

  return (
    <View className="flex-row items-center gap-3">
      <View accessible className="flex-1">
        <View className="flex-row items-center gap-1.5">
          <View
            className={cn(
              'h-2 w-2 rounded-full',
              hasSignal ? 'bg-error' : 'bg-foregroundMuted',
            )}
          />
          <Text className="shrink text-xs font-medium text-foregroundMuted">
            {hasSignal
              ? t('tracking.recordingVehicle', {plate})
              : t('tracking.searchingSignal')}
          </Text>
        </View>
        <Text className="text-sm font-medium leading-9 text-foregroundMuted">
          <Text className="text-2xl font-bold">
            {formatKmValue(distanceKm)}
          </Text>
          {` km · ${formatDuration(elapsedMs)}`}
        </Text>
      </View>
      <Button
        title={t('tracking.stop')}
        icon={Square}
        variant="danger"
        size="large"
        className="min-w-[44%]"
        isLoading={stop.isRunning}
        onPress={stop.run}
      />
    </View>
  );
}
