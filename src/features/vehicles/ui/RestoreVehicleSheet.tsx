import {useServices} from '@/shared/services/ServicesContext';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import type {Vehicle} from '@domain/model/vehicle';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import {useTranslation} from 'react-i18next';

interface RestoreVehicleSheetProps {
  vehicle: Vehicle;
  onClose(): void;
}

export function RestoreVehicleSheet({
  vehicle,
  onClose,
}: RestoreVehicleSheetProps): React.JSX.Element {
  const {t} = useTranslation();
  const {callApi, toasts} = useServices();
  const {plate} = vehicle;

  async function restoreVehicle(): Promise<void> {
    await callApi('createVehicle', vehicle);
    toasts.showToast(t('vehicles.restored', {plate}));
  }

  return (
    <ConfirmSheet
      icon={ArchiveRestore}
      title={t('vehicles.restoreTitle', {plate})}
      message={t('vehicles.restoreMessage')}
      confirmTitle={t('vehicles.restore')}
      onConfirm={restoreVehicle}
      onClose={onClose}
    />
  );
}
