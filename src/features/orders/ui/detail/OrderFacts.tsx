import {formatTimeWindow} from '@/entities/order/model/formatTimeWindow';
import {useMembers} from '@/entities/member/model/useMembers';
import {MemberAvatar} from '@/entities/member/ui/MemberAvatar';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {useAsyncAction} from '@/shared/lib/useAsyncAction';
import {useServices} from '@/shared/services/ServicesContext';
import {ListGroup, ListRow} from '@/shared/ui/ListRow';
import type {Order} from '@domain/model/order';
import {findDialableNumber} from '@domain/orders/phoneNumber';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import Hash from 'lucide-react-native/icons/hash';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Phone from 'lucide-react-native/icons/phone';
import Truck from 'lucide-react-native/icons/truck';
import {useTranslation} from 'react-i18next';

export function OrderFacts({order}: {order: Order}): React.JSX.Element {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const {sharing} = useServices().platform;
  const driver = useMembers().data?.find(
    member => member.id === order.driverId,
  );
  const timeWindow = formatTimeWindow(t, order);
  const {phoneNumber, instructions, externalOrderId} = order;
  const phoneCall = useAsyncAction((text: string) =>
    sharing.openUrl(`tel:${findDialableNumber(text)}`),
  );

  return (
    <ListGroup>
      <ListRow
        icon={Calendar}
        title={t('orders.fields.serviceDate')}
        value={formatDate(order.serviceDate)}
      />
      {timeWindow !== null && (
        <ListRow
          icon={Clock}
          title={t('orders.fields.timeWindow')}
          value={timeWindow}
        />
      )}
      {driver && (
        <ListRow
          icon={Truck}
          title={t('orders.fields.driver')}
          value={driver.name}
          trailing={<MemberAvatar member={driver} size={32} />}
        />
      )}
      {phoneNumber !== null && (
        <ListRow
          icon={Phone}
          title={t('orders.fields.phoneNumber')}
          value={phoneNumber}
          onPress={() => phoneCall.run(phoneNumber)}
        />
      )}
      {externalOrderId !== null && (
        <ListRow
          icon={Hash}
          title={t('orders.fields.externalOrderId')}
          description={externalOrderId}
        />
      )}
      {instructions !== null && (
        <ListRow
          icon={MessageSquareText}
          title={t('orders.fields.instructions')}
          description={instructions}
        />
      )}
    </ListGroup>
  );
}
