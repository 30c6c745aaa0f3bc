import {formatKm, formatKmValue} from '@/shared/i18n/formatters';
import {Text} from '@/shared/ui/Text';
import type {TripSummary} from '@domain/trips/summarizeTrips';
import {cn} from '@gluestack-ui/utils/nativewind-utils';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

const SEGMENTS = [
  {
    field: 'businessKm',
    labelKey: 'common.purposes.business',
    className: 'bg-brand',
  },
  {
    field: 'commuteKm',
    labelKey: 'common.purposes.commute',
    className: 'bg-successSolid',
  },
  {
    field: 'personalKm',
    labelKey: 'common.purposes.personal',
    className: 'bg-neutralSolid',
  },
  {
    field: 'unrecordedKm',
    labelKey: 'tripLog.summary.unrecorded',
    className: 'bg-warning',
  },
] as const;

/** A stacked bar of the km by purpose, and its legend. */
export function PurposeBreakdown({
  summary,
}: {
  summary: TripSummary;
}): React.JSX.Element {
  const {t} = useTranslation();
  const barSegments = SEGMENTS.filter(({field}) => summary[field] > 0);
  const legendSegments = SEGMENTS.filter(
    ({field}) => field !== 'unrecordedKm' || summary.unrecordedKm > 0,
  );

  return (
    <View className="grow gap-3">
      <View className="h-2 flex-row gap-0.5 overflow-hidden rounded-full">
        {barSegments.map(({field, className}) => (
          <View
            key={field}
            className={cn('min-w-1', className)}
            style={{flexGrow: summary[field] / summary.totalKm}}
          />
        ))}
      </View>
      <View className="flex-row flex-wrap gap-x-1 gap-y-2">
        {legendSegments.map(({field, labelKey, className}) => (
          <View
            key={field}
            accessible
            role="group"
            aria-label={`${t(labelKey)} ${formatKm(summary[field])}`}
            className="grow">
            <View className="flex-row items-center gap-1">
              <View className={cn('h-2 w-2 rounded-full', className)} />
              <Text className="text-xs text-foregroundMuted">
                {t(labelKey)}
              </Text>
            </View>
            <Text className="font-bold">{formatKmValue(summary[field])}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}
