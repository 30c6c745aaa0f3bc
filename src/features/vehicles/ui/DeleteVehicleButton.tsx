import {useDisclosure} from '@/shared/lib/useDisclosure';
import {useServices} from '@/shared/services/ServicesContext';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import {IconButton} from '@/shared/ui/IconButton';
import type {Vehicle} from '@domain/model/vehicle';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {useTranslation} from 'react-i18next';

export function DeleteVehicleButton({
  vehicle,
}: {
  vehicle: Vehicle;
}): React.JSX.Element {
  const {t} = useTranslation();
  const {callApi, toasts} = useServices();
  const sheet = useDisclosure();
  const {id: vehicleId, plate} = vehicle;

  async function deleteVehicle(): Promise<void> {
    await callApi('deleteVehicle', {vehicleId});
    toasts.showToast(t('vehicles.deleted', {plate}));
  }

  return (
    <>
      <IconButton
        icon={Trash2}
        variant="header"
        label={t('vehicles.delete')}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <ConfirmSheet
          icon={Trash2}
          tone="error"
          title={t('vehicles.deleteTitle', {plate})}
          message={t('vehicles.deleteMessage')}
          confirmTitle={t('common.delete')}
          onConfirm={deleteVehicle}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
