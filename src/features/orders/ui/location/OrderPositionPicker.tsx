import {useMembership} from '@/shared/auth/useSession';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {PositionPicker} from '@/shared/map/PositionPicker';
import {Button} from '@/shared/ui/Button';
import {Text} from '@/shared/ui/Text';
import type {Order} from '@domain/model/order';
import {getOrderPosition} from '@domain/orders/orderChanges';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useOrderCommands} from '../../model/useOrderCommands';
import {AddressCorrectionSheet} from './AddressCorrectionSheet';

interface OrderPositionPickerProps {
  order: Order;
  secondaryAction?: ReactNode;
  onSaved?(): void;
}

export function OrderPositionPicker({
  order,
  secondaryAction,
  onSaved,
}: OrderPositionPickerProps): React.JSX.Element {
  const {t} = useTranslation();
  const {depot} = useMembership().company;
  const {setOrderPosition} = useOrderCommands();
  const correction = useDisclosure();
  const {geocodeFailure} = order;

  return (
    <>
      <View className="flex-row items-center gap-3 border-b border-outline bg-card px-4 py-3">
        <View className="flex-1">
          <Text numberOfLines={1} className="font-bold">
            {order.label}
          </Text>
          <Text
            selectable
            numberOfLines={2}
            className="text-sm text-foregroundMuted">
            {order.address}
          </Text>
        </View>
        <Button
          title={t('orders.location.correctAddress')}
          variant="secondary"
          size="small"
          onPress={correction.open}
        />
      </View>
      <PositionPicker
        key={order.address}
        initialPosition={getOrderPosition(order)}
        approximatePosition={
          geocodeFailure?.status === 'approximate'
            ? geocodeFailure.position
            : depot
        }
        secondaryAction={secondaryAction}
        onConfirm={position => setOrderPosition(order, position).then(onSaved)}
      />
      {correction.isOpen && (
        <AddressCorrectionSheet order={order} onClose={correction.close} />
      )}
    </>
  );
}
