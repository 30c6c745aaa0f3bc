import {formatKm} from '@/shared/i18n/formatters';
import {Card} from '@/shared/ui/Card';
import {IconBox} from '@/shared/ui/IconBox';
import {Text} from '@/shared/ui/Text';
import type {Vehicle} from '@domain/model/vehicle';
import Car from 'lucide-react-native/icons/car';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

interface VehicleCardProps {
  vehicle: Vehicle;
  onPress?(vehicle: Vehicle): void;
}

export function VehicleCard({
  vehicle,
  onPress,
}: VehicleCardProps): React.JSX.Element {
  const {t} = useTranslation();
  return (
    <Card
      className="flex-row items-center gap-3"
      onPress={onPress && (() => onPress(vehicle))}>
      <IconBox icon={Car} tone={vehicle.deleted ? 'neutral' : 'brand'} />
      <View className="flex-1">
        <Text className="font-bold">{vehicle.plate}</Text>
        <Text numberOfLines={1} className="text-sm text-foregroundMuted">
          {vehicle.model} · {t(`vehicles.fuelTypes.${vehicle.fuelType}`)}
        </Text>
      </View>
      <Text className="font-bold">{formatKm(vehicle.odometerKm)}</Text>
    </Card>
  );
}
