import {useDisclosure} from '@/shared/lib/useDisclosure';
import {useToday} from '@/shared/lib/useNow';
import {toDateParams} from '@/shared/navigation/useDateParam';
import {useOpenScreen} from '@/shared/navigation/useOpenScreen';
import {BottomBar} from '@/shared/ui/BottomBar';
import {Button} from '@/shared/ui/Button';
import type {Order} from '@domain/model/order';
import {StackActions, useNavigation} from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {RescheduleSheet} from '../RescheduleSheet';

export function CreatedOrderBar({order}: {order: Order}): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openScreen = useOpenScreen();
  const params = toDateParams(order.serviceDate, useToday());
  return (
    <BottomBar>
      <View className="flex-row gap-2">
        <Button
          title={t('orders.form.addAnother')}
          icon={Plus}
          variant="secondary"
          className="flex-1"
          onPress={() =>
            navigation.dispatch(StackActions.replace('OrderCreate', params))
          }
        />
        <Button
          title={t('common.done')}
          className="flex-1"
          onPress={() => openScreen('Orders', params)}
        />
      </View>
    </BottomBar>
  );
}

export function RescheduleBar({
  order,
}: {
  order: Order;
}): React.JSX.Element | null {
  const {t} = useTranslation();
  const sheet = useDisclosure();
  const today = useToday();
  if (order.status === 'delivered') {
    return null;
  }
  const needsNewDate = order.status === 'failed' || order.serviceDate < today;
  return (
    <BottomBar>
      <Button
        title={t('orders.rescheduling.action')}
        icon={CalendarClock}
        variant={needsNewDate ? 'primary' : 'secondary'}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <RescheduleSheet orders={[order]} onClose={sheet.close} />
      )}
    </BottomBar>
  );
}
