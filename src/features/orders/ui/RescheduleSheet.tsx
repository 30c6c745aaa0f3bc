import {useToday} from '@/shared/lib/useNow';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import {DateStepper} from '@/shared/ui/Stepper';
import type {Order} from '@domain/model/order';
import {addDays} from '@domain/time/kst';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useOrderCommands} from '../model/useOrderCommands';

interface RescheduleSheetProps {
  orders: readonly Order[];
  onClose(): void;
}

export function RescheduleSheet({
  orders,
  onClose,
}: RescheduleSheetProps): React.JSX.Element {
  const {t} = useTranslation();
  const {rescheduleOrders} = useOrderCommands();
  const today = useToday();
  const hasOrderOfToday = orders.some(order => order.serviceDate === today);
  const [serviceDate, setServiceDate] = useState(
    hasOrderOfToday ? addDays(today, 1) : today,
  );
  return (
    <ConfirmSheet
      icon={CalendarClock}
      title={t('orders.rescheduling.title', {count: orders.length})}
      message={t('orders.rescheduling.message')}
      confirmTitle={t('orders.rescheduling.confirm')}
      onConfirm={() => rescheduleOrders(orders, serviceDate)}
      onClose={onClose}>
      <DateStepper value={serviceDate} min={today} onChange={setServiceDate} />
    </ConfirmSheet>
  );
}
