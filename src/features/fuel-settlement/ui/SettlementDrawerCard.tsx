import {useFormatters} from '@/shared/i18n/useFormatters';
import {useCallableQuery} from '@/shared/query/useCallableQuery';
import {Icon} from '@/shared/ui/Icon';
import {Skeleton} from '@/shared/ui/Skeleton';
import {Text} from '@/shared/ui/Text';
import {toKstMonth} from '@domain/time/kst';
import {useDrawerStatus} from '@react-navigation/drawer';
import Fuel from 'lucide-react-native/icons/fuel';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

function AmountSkeleton(): React.JSX.Element {
  return <Skeleton className="my-1 h-5 w-28 bg-outline" />;
}

function CurrentAmount(): React.JSX.Element {
  const {formatKrw} = useFormatters();
  const {data, error} = useCallableQuery('getFuelSettlement', {
    month: toKstMonth(Date.now()),
  });
  if (!data && !error) {
    return <AmountSkeleton />;
  }
  return (
    <Text className="text-xl font-bold">
      {data ? formatKrw(data.amountKrw) : '–'}
    </Text>
  );
}

/** This month's settlement so far. It loads each time the drawer opens. */
export function SettlementDrawerCard(): React.JSX.Element {
  const {t} = useTranslation();
  const isDrawerOpen = useDrawerStatus() === 'open';
  return (
    <View
      accessible
      className="flex-row items-center gap-3 rounded-3xl border border-outline bg-control p-3.5">
      <View className="h-11 w-11 items-center justify-center rounded-xl bg-card">
        <Icon icon={Fuel} size={22} color="brandText" />
      </View>
      <View className="flex-1">
        <Text className="text-xs text-foregroundMuted">
          {t('reports.settlement.drawerTitle')}
        </Text>
        {isDrawerOpen ? <CurrentAmount /> : <AmountSkeleton />}
      </View>
    </View>
  );
}
