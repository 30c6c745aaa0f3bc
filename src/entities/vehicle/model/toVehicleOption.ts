import type {Option} from '@/shared/ui/option';
import type {Vehicle} from '@domain/model/vehicle';
import type {TFunction} from 'i18next';

export function toVehicleOption(
  t: TFunction,
  {id, plate, model, deleted}: Vehicle,
): Option<string> {
  return {
    value: id,
    label: plate,
    description: deleted ? t('vehicles.deletedOption', {model}) : model,
  };
}
