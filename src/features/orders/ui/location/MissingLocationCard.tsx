import {useDisclosure} from '@/shared/lib/useDisclosure';
import {Card} from '@/shared/ui/Card';
import {IconBox} from '@/shared/ui/IconBox';
import {Text} from '@/shared/ui/Text';
import type {Order} from '@domain/model/order';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatGeocodeFailure} from '../../model/formatOrder';
import {AddressCorrectionSheet} from './AddressCorrectionSheet';
import {LocationButtons} from './LocationButtons';

interface MissingLocationCardProps {
  order: Order;
  onPickOnMap(): void;
}

export function MissingLocationCard({
  order,
  onPickOnMap,
}: MissingLocationCardProps): React.JSX.Element {
  const {t} = useTranslation();
  const correction = useDisclosure();
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconBox icon={MapPinOff} tone="warning" />
        <Text className="flex-1 text-lg font-bold">
          {formatGeocodeFailure(t, order)}
        </Text>
      </View>
      <Text className="text-sm text-foregroundMuted">
        {t('orders.location.message', {address: order.address})}
      </Text>
      <LocationButtons
        onCorrectAddress={correction.open}
        onPickOnMap={onPickOnMap}
      />
      {correction.isOpen && (
        <AddressCorrectionSheet order={order} onClose={correction.close} />
      )}
    </Card>
  );
}
