import {formatKm} from '@/shared/i18n/formatters';
import type {TableColumn} from '@/shared/ui/Table';
import {Text} from '@/shared/ui/Text';
import type {Vehicle} from '@domain/model/vehicle';
import type {TFunction} from 'i18next';

export function createVehicleColumns(t: TFunction): TableColumn<Vehicle>[] {
  return [
    {
      title: t('vehicles.plate'),
      renderCell: vehicle => <Text className="font-bold">{vehicle.plate}</Text>,
    },
    {title: t('vehicles.model'), renderCell: vehicle => vehicle.model},
    {
      title: t('vehicles.fuelType'),
      renderCell: vehicle => t(`vehicles.fuelTypes.${vehicle.fuelType}`),
    },
    {
      title: t('vehicles.odometer'),
      isNumeric: true,
      renderCell: vehicle => formatKm(vehicle.odometerKm),
    },
  ];
}
