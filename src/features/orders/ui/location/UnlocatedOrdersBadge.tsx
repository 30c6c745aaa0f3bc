import {useUnlocatedOrders} from '@/entities/order/model/orderQueries';
import {formatInteger} from '@/shared/i18n/formatters';
import {Tag} from '@/shared/ui/Tag';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

export function UnlocatedOrdersBadge(): React.JSX.Element | null {
  const {t} = useTranslation();
  const count = useUnlocatedOrders().data?.length ?? 0;
  if (count === 0) {
    return null;
  }
  return (
    <View role="img" aria-label={t('orders.location.count', {count})}>
      <Tag tone="warning" icon={MapPinOff} text={formatInteger(count)} />
    </View>
  );
}
