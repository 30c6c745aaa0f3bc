import {formatKm} from '@/shared/i18n/formatters';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {Card} from '@/shared/ui/Card';
import {IconButton} from '@/shared/ui/IconButton';
import {Tag} from '@/shared/ui/Tag';
import {Text} from '@/shared/ui/Text';
import type {FuelSettlement} from '@domain/reports/fuelSettlement';
import type {KstMonth} from '@domain/time/kst';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import {useTranslation} from 'react-i18next';

interface SettlementTotalProps {
  month: KstMonth;
  settlement: FuelSettlement;
  onChangeRate?(): void;
}

export function SettlementTotal({
  month,
  settlement,
  onChangeRate,
}: SettlementTotalProps): React.JSX.Element {
  const {t} = useTranslation();
  const {formatKrw, formatMonth} = useFormatters();
  return (
    <Card className="items-center gap-1.5 rounded-3xl py-6">
      <Text className="text-sm text-foregroundMuted">
        {t('reports.settlement.total', {month: formatMonth(month)})}
      </Text>
      <Text
        adjustsFontSizeToFit
        numberOfLines={1}
        className="text-3xl font-bold">
        {formatKrw(settlement.amountKrw)}
      </Text>
      <Tag
        tone="brand"
        text={t('reports.settlement.formula', {
          distance: formatKm(settlement.businessKm),
          rate: formatKrw(settlement.rateKrwPerKm),
        })}
      />
      {onChangeRate && (
        <IconButton
          icon={SlidersHorizontal}
          label={t('reports.settlement.changeRate')}
          onPress={onChangeRate}
          className="absolute right-2 top-2"
        />
      )}
    </Card>
  );
}
