import {useVehicles} from '@/entities/vehicle/model/useVehicles';
import {useMembership} from '@/shared/auth/useSession';
import {formatKm} from '@/shared/i18n/formatters';
import {useOpenScreen} from '@/shared/navigation/useOpenScreen';
import {Button} from '@/shared/ui/Button';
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
  const openScreen = useOpenScreen();
  const isAdmin = useMembership().member.role === 'admin';
  const vehiclesQuery = useVehicles();
  const vehicles = vehiclesQuery.data ?? [];
  const sheetProps = {title: t('tracking.vehicle.choose'), icon: Car, onClose};

  function openVehicleForm(): void {
    onClose();
    openScreen('VehicleCreate');
  }

  if (vehicles.length === 0) {
    return (
      <Sheet {...sheetProps}>
        <QueryView query={vehiclesQuery}>
          {() => (
            <>
              <Text className="text-foregroundMuted">
                {t('tracking.vehicle.empty')}
              </Text>
              {isAdmin && (
                <Button title={t('vehicles.add')} onPress={openVehicleForm} />
              )}
            </>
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
