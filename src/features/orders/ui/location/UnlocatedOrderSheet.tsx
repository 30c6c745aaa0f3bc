import {useDisclosure} from '@/shared/lib/useDisclosure';
import {useOpenScreen} from '@/shared/navigation/useOpenScreen';
import {Button} from '@/shared/ui/Button';
import {Sheet} from '@/shared/ui/Sheet';
import type {Order} from '@domain/model/order';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import {useTranslation} from 'react-i18next';
import {formatGeocodeFailure} from '../../model/formatOrder';
import {AddressCorrectionSheet} from './AddressCorrectionSheet';
import {LocationButtons} from './LocationButtons';

interface UnlocatedOrderSheetProps {
  order: Order;
  onClose(): void;
}

export function UnlocatedOrderSheet({
  order,
  onClose,
}: UnlocatedOrderSheetProps): React.JSX.Element {
  const {t} = useTranslation();
  const openScreen = useOpenScreen();
  const correction = useDisclosure();

  function openOrderScreen(name: 'OrderLocations' | 'OrderDetail'): void {
    onClose();
    openScreen(name, {orderId: order.id});
  }

  if (correction.isOpen) {
    return <AddressCorrectionSheet order={order} onClose={onClose} />;
  }
  return (
    <Sheet
      icon={MapPinOff}
      tone="warning"
      title={formatGeocodeFailure(t, order)}
      message={t('orders.location.message', {address: order.address})}
      onClose={onClose}>
      <LocationButtons
        onCorrectAddress={correction.open}
        onPickOnMap={() => openOrderScreen('OrderLocations')}
      />
      <Button
        title={t('orders.detail.title')}
        variant="link"
        size="small"
        className="-my-2"
        onPress={() => openOrderScreen('OrderDetail')}
      />
    </Sheet>
  );
}
