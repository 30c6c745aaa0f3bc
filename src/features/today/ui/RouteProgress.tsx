import {formatKm} from '@/shared/i18n/formatters';
import {useTheme} from '@/shared/theme/ThemeProvider';
import {ProgressBar} from '@/shared/ui/ProgressBar';
import {Text} from '@/shared/ui/Text';
import {computeProgress} from '@domain/deliveries/progress';
import {getRemainingPath} from '@domain/deliveries/routePaths';
import type {RouteWithStops} from '@domain/deliveries/routeWithStops';
import {computePathLengthKm} from '@domain/geo/position';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

export function RouteProgress({
  route,
}: {
  route: RouteWithStops;
}): React.JSX.Element {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {deliveredCount, failedCount, totalCount} = computeProgress(
    route.stops,
  );
  const remainingKm = computePathLengthKm(getRemainingPath(route));

  return (
    <View className="gap-2">
      <View className="flex-row items-baseline justify-between gap-3">
        <Text role="heading" aria-level={2} className="text-lg font-bold">
          {t('today.progress', {
            completedCount: deliveredCount + failedCount,
            totalCount,
          })}
        </Text>
        <Text className="shrink text-right text-sm text-foregroundMuted">
          {t('today.remainingDistance', {distance: formatKm(remainingKm)})}
        </Text>
      </View>
      <ProgressBar
        segments={[
          {fraction: deliveredCount / totalCount, color: colors.brand},
          {fraction: failedCount / totalCount, color: colors.error},
        ]}
      />
    </View>
  );
}
