import {formatInteger} from '@/shared/i18n/formatters';
import {Card} from '@/shared/ui/Card';
import {IconBox} from '@/shared/ui/IconBox';
import {Statistic} from '@/shared/ui/Statistic';
import {Text} from '@/shared/ui/Text';
import {computeProgress} from '@domain/deliveries/progress';
import type {RouteWithStops} from '@domain/deliveries/routeWithStops';
import {toKstTime} from '@domain/time/kst';
import {compact} from 'es-toolkit';
import PackageCheck from 'lucide-react-native/icons/package-check';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

export function DaySummary({
  route,
}: {
  route: RouteWithStops;
}): React.JSX.Element {
  const {t} = useTranslation();
  const {deliveredCount, failedCount} = computeProgress(route.stops);
  const workTime = compact([route.startedAt, route.finishedAt])
    .map(toKstTime)
    .join('–');

  return (
    <Card className="gap-4 rounded-3xl">
      <View className="flex-row items-center gap-3">
        <IconBox icon={PackageCheck} tone="success" />
        <View className="flex-1">
          <Text role="heading" aria-level={2} className="text-lg font-bold">
            {t('today.summary.title')}
          </Text>
          <Text className="text-sm text-foregroundMuted">
            {t('today.summary.thanks')}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap justify-between gap-3 border-t border-outline px-1 pt-3">
        <Statistic
          label={t('today.stop.delivered')}
          value={formatInteger(deliveredCount)}
        />
        <Statistic
          label={t('today.stop.failed')}
          value={formatInteger(failedCount)}
        />
        <Statistic label={t('today.summary.workTime')} value={workTime} />
      </View>
    </Card>
  );
}
