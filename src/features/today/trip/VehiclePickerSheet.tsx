import {useVehicles} from '@/entities/vehicle/model/useVehicles';
import {formatKm} from '@/shared/i18n/formatters';
import {OptionSheet} from '@/shared/ui/OptionSheet';
import {QueryView} from '@/shared/ui/QueryView';
import {Sheet} from '@/shared/ui/Sheet';
import {Text} from '@/shared/ui/Text';
import type {Vehicle} from '@domain/model/vehicle';
import {keyBy} from 'es-toolkit';
import Car from 'lucide-react-native/icons/car';
import {useTranslation} from 'react-i18next';

interface VehiclePickerSheetProps {
  vehicleId?: string;
  onSelect(vehicle: Vehicle): unknown;
  onClose(): void;
}

export function VehiclePickerSheet({
  vehicleId,
  onSelect,
  onClose,
}: VehiclePickerSheetProps): React.JSX.Element {
  const {t} = useTranslation();
  const vehiclesQuery = useVehicles();
  const vehicles = vehiclesQuery.data ?? [];
  const sheetProps = {title: t('tracking.vehicle.choose'), icon: Car, onClose};

  if (vehicles.length === 0) {
    return (
      <Sheet {...sheetProps}>
        <QueryView query={vehiclesQuery}>
          {() => (
            <Text className="pb-2 text-foregroundMuted">
              {t('tracking.vehicle.empty')}
            </Text>
          )}
        </QueryView>
      </Sheet>
    );
  }
  return (
    <OptionSheet
      {...sheetProps}
      options={vehicles.map(vehicle => ({
        value: vehicle.id,
        label: vehicle.plate,
        description: `${vehicle.model} · ${formatKm(vehicle.odometerKm)}`,
      }))}
      value={vehicleId}
      onSelect={id => onSelect(keyBy(vehicles, vehicle => vehicle.id)[id])}
    />
  );
}
