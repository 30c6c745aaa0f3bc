import {formatKm} from '@/shared/i18n/formatters';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {useTheme} from '@/shared/theme/ThemeProvider';
import {Card} from '@/shared/ui/Card';
import {ProgressBar} from '@/shared/ui/ProgressBar';
import {Text} from '@/shared/ui/Text';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {SettlementRow} from '../model/useFuelSettlementScreen';
import {DriverAvatar, ReviewTags} from './SettlementRowParts';

export function SettlementCard({
  row,
  onPress,
}: {
  row: SettlementRow;
  onPress(): void;
}): React.JSX.Element {
  const {t} = useTranslation();
  const {formatKrw} = useFormatters();
  const {colors} = useTheme();
  return (
    <Card className="gap-3" onPress={onPress}>
      <View className="flex-row items-center gap-3">
        <DriverAvatar row={row} />
        <View className="flex-1">
          <View className="flex-row items-center gap-2">
            <Text numberOfLines={1} className="flex-1 font-bold">
              {row.driverName}
            </Text>
            <Text className="text-lg font-bold">
              {formatKrw(row.amountKrw)}
            </Text>
          </View>
          <View className="flex-row flex-wrap justify-between gap-x-2">
            <Text className="text-sm text-foregroundMuted">
              {t('reports.settlement.formula', {
                distance: formatKm(row.businessKm),
                rate: formatKrw(row.rateKrwPerKm),
              })}
            </Text>
            <Text className="text-sm text-foregroundMuted">
              {t('reports.settlement.commute', {
                distance: formatKm(row.commuteKm),
              })}
            </Text>
          </View>
        </View>
      </View>
      <ProgressBar
        segments={[
          {fraction: row.businessFraction, color: colors.brand},
          {fraction: row.commuteFraction, color: colors.successSolid},
        ]}
      />
      <ReviewTags row={row} />
    </Card>
  );
}
