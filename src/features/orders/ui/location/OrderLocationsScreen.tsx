import {Button} from '@/shared/ui/Button';
import {EmptyState} from '@/shared/ui/EmptyState';
import {QueryView} from '@/shared/ui/QueryView';
import {Screen} from '@/shared/ui/Screen';
import {useNavigation} from '@react-navigation/native';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import {useTranslation} from 'react-i18next';
import {useOrderLocationsScreen} from '../../model/useOrderLocationsScreen';
import {OrderPositionPicker} from './OrderPositionPicker';

export function OrderLocationsScreen(): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {ordersQuery, currentOrder, skipOrder} = useOrderLocationsScreen();
  const count = ordersQuery.data?.length ?? 0;
  const title = t('orders.location.title');

  if (!currentOrder) {
    return (
      <Screen title={title}>
        <QueryView query={ordersQuery}>
          {() => (
            <EmptyState
              icon={MapPinCheck}
              tone="success"
              title={t('orders.location.finished')}>
              <Button
                title={t('common.done')}
                className="min-w-32"
                onPress={navigation.goBack}
              />
            </EmptyState>
          )}
        </QueryView>
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      subtitle={t('orders.location.remaining', {value: count})}>
      <OrderPositionPicker
        key={currentOrder.id}
        order={currentOrder}
        secondaryAction={
          count > 1 && (
            <Button
              title={t('orders.location.skip')}
              variant="neutral"
              onPress={() => skipOrder(currentOrder)}
            />
          )
        }
      />
    </Screen>
  );
}
