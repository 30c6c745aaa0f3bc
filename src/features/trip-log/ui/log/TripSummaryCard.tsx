import {formatKmValue} from '@/shared/i18n/formatters';
import {useIsWideScreen} from '@/shared/lib/useIsWideScreen';
import {Card} from '@/shared/ui/Card';
import {Text} from '@/shared/ui/Text';
import type {TripSummary} from '@domain/trips/summarizeTrips';
import {cn} from '@gluestack-ui/utils/nativewind-utils';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {PurposeBreakdown} from './PurposeBreakdown';

export function TripSummaryCard({
  summary,
}: {
  summary: TripSummary;
}): React.JSX.Element {
  const {t} = useTranslation();
  const isWideScreen = useIsWideScreen();
  return (
    <Card
      className={cn(
        'gap-3 rounded-3xl p-5',
        isWideScreen && 'flex-row items-center gap-12 px-6',
      )}>
      <View
        className={cn(
          'flex-row flex-wrap justify-between gap-y-2',
          isWideScreen ? 'gap-x-8' : 'gap-x-2',
        )}>
        <View accessible>
          <Text className="text-sm text-foregroundMuted">
            {t('tripLog.summary.total')}
          </Text>
          <Text className="text-3xl font-bold">
            {formatKmValue(summary.totalKm)}
            <Text className="text-foregroundMuted"> km</Text>
          </Text>
        </View>
        {summary.businessUsePercent !== null && (
          <View accessible className="gap-1.5">
            <Text className="text-sm text-foregroundMuted">
              {t('tripLog.summary.businessUse')}
            </Text>
            <Text className="text-2xl font-bold text-brandText">
              {summary.businessUsePercent.toFixed(1)}%
            </Text>
          </View>
        )}
      </View>
      <PurposeBreakdown summary={summary} />
    </Card>
  );
}
